import {fileAt} from '../privateFiles.js';

export const Event = {
  PlaybackState: 'playback-state',
  PlaybackError: 'playback-error',
  PlaybackQueueEnded: 'playback-queue-ended',
  PlaybackPlayWhenReadyChanged: 'playback-play-when-ready-changed',
  PlaybackProgressUpdated: 'playback-progress-updated',
  RemotePlay: 'remote-play',
  RemotePause: 'remote-pause',
  RemoteStop: 'remote-stop',
  RemoteSeek: 'remote-seek',
  RemoteJumpForward: 'remote-jump-forward',
  RemoteJumpBackward: 'remote-jump-backward',
};

export const State = {
  Loading: 'loading',
  Buffering: 'buffering',
  Playing: 'playing',
  Paused: 'paused',
};

// Each capability is the Media Session action of the same meaning.
export const Capability = {
  Play: 'play',
  Pause: 'pause',
  Stop: 'stop',
  SeekTo: 'seekto',
  JumpForward: 'seekforward',
  JumpBackward: 'seekbackward',
};

// Options that only a phone reads.
export const AndroidAudioContentType = {};
export const AppKilledPlaybackBehavior = {};
export const IOSCategoryMode = {};
export const PitchAlgorithm = {};

const REMOTE_EVENTS = {
  [Capability.Play]: Event.RemotePlay,
  [Capability.Pause]: Event.RemotePause,
  [Capability.Stop]: Event.RemoteStop,
  [Capability.SeekTo]: Event.RemoteSeek,
  [Capability.JumpForward]: Event.RemoteJumpForward,
  [Capability.JumpBackward]: Event.RemoteJumpBackward,
};

const audio = Object.assign(document.createElement('audio'), {id: 'player'});
const events = new EventTarget();

const emit = (type, detail) =>
  events.dispatchEvent(new CustomEvent(type, {detail}));
const emitState = state => emit(Event.PlaybackState, {state});

const AUDIO_HANDLERS = {
  waiting: () => emitState(State.Buffering),
  playing: () => emitState(State.Playing),
  play: () => emit(Event.PlaybackPlayWhenReadyChanged, {playWhenReady: true}),
  pause() {
    // A failure pauses the element, but the listener still wants to hear it.
    if (!audio.error) {
      emit(Event.PlaybackPlayWhenReadyChanged, {playWhenReady: false});
      emitState(State.Paused);
    }
  },
  timeupdate() {
    if (!audio.paused && audio.readyState > audio.HAVE_METADATA) {
      emit(Event.PlaybackProgressUpdated, {position: audio.currentTime});
    }
  },
  ended: () => emit(Event.PlaybackQueueEnded),
  error: () => emit(Event.PlaybackError, {message: audio.error?.message}),
};

async function reset() {
  URL.revokeObjectURL(audio.src);
  audio.removeAttribute('src');
  audio.load();
  navigator.mediaSession.metadata = null;
}

export default {
  async setupPlayer() {
    for (const [type, handler] of Object.entries(AUDIO_HANDLERS)) {
      audio.addEventListener(type, handler);
    }
    document.body.append(audio);
  },

  registerPlaybackService: factory => factory()(),

  async updateOptions({capabilities, forwardJumpInterval: interval}) {
    for (const action of capabilities) {
      navigator.mediaSession.setActionHandler(action, ({seekTime}) =>
        emit(REMOTE_EVENTS[action], {position: seekTime, interval}),
      );
    }
  },

  addEventListener(type, listener) {
    const relay = event => listener(event.detail);
    events.addEventListener(type, relay);
    return {remove: () => events.removeEventListener(type, relay)};
  },

  async load({url, title, artist}) {
    await reset();
    audio.src = url.startsWith('file:')
      ? URL.createObjectURL(await fileAt(url))
      : url;
    navigator.mediaSession.metadata = new MediaMetadata({title, artist});
  },

  // As on a phone, the outcome arrives as an event. A browser that wants a tap
  // first sends none, so that refusal is reported here.
  async play() {
    audio.play().catch(error => {
      if (error.name === 'NotAllowedError') {
        AUDIO_HANDLERS.pause();
      }
    });
  },

  pause: async () => audio.pause(),

  async seekTo(position) {
    audio.currentTime = position;
  },

  async seekBy(offset) {
    audio.currentTime += offset;
  },

  async setRate(rate) {
    audio.defaultPlaybackRate = rate;
    audio.playbackRate = rate;
  },

  reset,
};
