import {AppState} from 'react-native';
import {
  nativeError,
  nativeHalfOf,
  nativeModule,
  onIos,
  phoneState,
  sendEvent,
} from './bridge';

const CAPABILITIES = [
  'PLAY',
  'PAUSE',
  'STOP',
  'SEEK_TO',
  'JUMP_FORWARD',
  'JUMP_BACKWARD',
];

/** `player.send('remote-pause')` acts as the lock screen or the decoder. */
export const player = phoneState(() => ({
  track: null,
  state: 'none',
  playWhenReady: false,
  position: 0,
  rate: 1,
  timesStarted: 0,
}));
player.send = sendEvent;

// The player belongs to the process, which all launches in one test file share.
let isSetUp = false;
let resumesByItself = false;

function enter(state) {
  player.state = state;
  sendEvent('playback-state', {state});
}

function setPlayWhenReady(playWhenReady) {
  if (playWhenReady !== player.playWhenReady) {
    player.playWhenReady = playWhenReady;
    player.timesStarted += Number(playWhenReady);
    sendEvent('playback-play-when-ready-changed', {playWhenReady});
  }
  if (player.track) {
    enter(playWhenReady ? 'playing' : 'paused');
  }
}

const COMMANDS = {
  updateOptions() {},
  play: () => setPlayWhenReady(true),
  pause: () => setPlayWhenReady(false),
  seekTo(position) {
    player.position = position;
  },
  seekBy(offset) {
    player.position = Math.max(0, player.position + offset);
  },
  setRate(rate) {
    player.rate = rate;
  },
  load(track) {
    Object.assign(player, {track, position: 0});
    enter('loading');
    enter(player.playWhenReady ? 'playing' : 'ready');
  },
  reset() {
    Object.assign(player, {track: null, position: 0});
    setPlayWhenReady(false);
    enter('none');
  },
};

const afterSetUp = command => async argument => {
  if (!isSetUp) {
    throw nativeError(
      'player_not_initialized',
      'The player is not initialized. Call setupPlayer first.',
    );
  }
  return command(argument);
};

player.endProcess = () => (isSetUp = false);

/** iOS does not ask whether anything was playing when the interruption began. */
player.endInterruption = () =>
  isSetUp && resumesByItself && setPlayWhenReady(true);

player.native = nativeModule(
  'TrackPlayerModule',
  nativeHalfOf('react-native-track-player'),
  {
    ...Object.fromEntries([
      ...CAPABILITIES.map((name, index) => [`CAPABILITY_${name}`, index]),
      ...Object.entries(COMMANDS).map(([name, run]) => [name, afterSetUp(run)]),
    ]),

    async setupPlayer({autoHandleInterruptions}) {
      if (isSetUp) {
        throw nativeError(
          'player_already_initialized',
          'The player has already been initialized via setupPlayer.',
        );
      }
      if (!onIos && AppState.currentState !== 'active') {
        throw nativeError(
          'android_cannot_setup_player_in_background',
          'On Android the app must be in the foreground when setting up the player.',
        );
      }
      isSetUp = true;
      resumesByItself = onIos && autoHandleInterruptions;
    },
  },
);
