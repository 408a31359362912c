import TrackPlayer, {
  Event,
  PitchAlgorithm,
  State,
} from 'react-native-track-player';
import {readAudioLink} from '../api/recordings';
import {fileUrl} from '../files/disk';
import {downloadPath} from '../files/downloads';
import {toasts} from '../hooks/useToast';
import {selectOnCall} from '../stores/slices/call';
import {selectDownloaded} from '../stores/slices/downloads';
import {
  bufferingSet,
  playingSet,
  selectPlayer,
  trackAdvanced,
  trackFinished,
} from '../stores/slices/player';
import {oneAtATime} from '../utils/archive/oneAtATime';
import {setUpPlayer} from './setUpPlayer';

const LINK_MARGIN_MS = 30_000;

/** Keeps the one audio player in step with the store, in both directions. */
export function drivePlayer({store}) {
  const wanted = () => selectPlayer(store.getState());
  let isSetUp = false;
  // What the audio player holds: {id, renewAt, playing, rate, seekCount}.
  let loaded = null;
  let holdsAudio = false;
  let failedAtSec = null;

  async function findAudio(id) {
    if (selectDownloaded(store.getState(), id)) {
      return {url: fileUrl(downloadPath(id)), renewAt: Infinity};
    }
    const {url, expiresAt} = await readAudioLink(id);
    // The floor keeps a fast device clock from renewing at every step.
    const renewAt = Math.max(
      Date.parse(expiresAt) - LINK_MARGIN_MS,
      Date.now() + LINK_MARGIN_MS,
    );
    return {url, renewAt};
  }

  async function load({id, title, subtitle, durationSec}) {
    loaded = null;
    store.dispatch(bufferingSet(true));
    await (isSetUp ? TrackPlayer.pause() : setUpPlayer());
    isSetUp = true;
    const {url, renewAt} = await findAudio(id);
    holdsAudio = true;
    await TrackPlayer.load({
      url,
      title,
      artist: subtitle,
      duration: durationSec,
      contentType: 'audio/mpeg',
      pitchAlgorithm: PitchAlgorithm.Voice,
    });
    loaded = {id, renewAt, playing: false};
  }

  async function unload() {
    const sounding = loaded?.playing;
    loaded = null;
    failedAtSec = null;
    if (sounding) {
      await TrackPlayer.pause();
    }
    // Resetting gives up the iOS audio session, which a call is using.
    if (holdsAudio && !selectOnCall(store.getState())) {
      holdsAudio = false;
      await TrackPlayer.reset();
    }
  }

  async function apply({playing, rate, seekCount, positionSec}) {
    const before = loaded;
    loaded = {...before, playing, rate, seekCount};
    if (before.playing && !playing) {
      await TrackPlayer.pause();
    }
    if (before.seekCount !== seekCount) {
      await TrackPlayer.seekTo(positionSec);
    }
    if (before.rate !== rate) {
      await TrackPlayer.setRate(rate);
    }
    if (!before.playing && playing) {
      await TrackPlayer.play();
    }
  }

  function needsLoading({track, playing, seekCount}) {
    if (!playing || loaded?.id !== track.id) {
      return playing;
    }
    // Resuming and seeking ask the server again; a running stream does not.
    const asksAgain = !loaded.playing || loaded.seekCount !== seekCount;
    return asksAgain && Date.now() > loaded.renewAt;
  }

  function giveUp(error) {
    failedAtSec = null;
    store.dispatch(playingSet(false));
    toasts.showError(error);
  }

  const follow = oneAtATime(async () => {
    try {
      if (needsLoading(wanted())) {
        await load(wanted().track);
      }
      const current = loaded && loaded.id === wanted().track?.id;
      await (current ? apply(wanted()) : unload());
    } catch (error) {
      giveUp(error);
    }
  });

  // Even a moment of playing would take the microphone from a call on iOS.
  function followUnlessOnCall() {
    if (wanted().playing && selectOnCall(store.getState())) {
      store.dispatch(playingSet(false));
    } else {
      follow();
    }
  }

  const handlers = {
    [Event.RemotePlay]: () => store.dispatch(playingSet(true)),
    [Event.PlaybackState]({state}) {
      const waiting = state === State.Loading || state === State.Buffering;
      store.dispatch(bufferingSet(waiting));
    },
    // The lock screen, a headset or another app's sound.
    [Event.PlaybackPlayWhenReadyChanged]({playWhenReady}) {
      if (loaded.playing !== playWhenReady) {
        loaded.playing = playWhenReady;
        store.dispatch(playingSet(playWhenReady));
      }
    },
    [Event.PlaybackProgressUpdated]({position}) {
      if (loaded.seekCount === wanted().seekCount && !wanted().buffering) {
        store.dispatch(trackAdvanced(position));
      }
    },
    [Event.PlaybackQueueEnded]: () => store.dispatch(trackFinished()),
    // Usually the link has run out. A fresh one goes on from the same second.
    [Event.PlaybackError]() {
      const {positionSec} = wanted();
      loaded = null;
      if (failedAtSec !== null && Math.abs(positionSec - failedAtSec) < 1) {
        giveUp(new Error('This recording could not be played. Try again.'));
      } else {
        failedAtSec = positionSec;
        follow();
      }
    },
  };

  const subscriptions = Object.entries(handlers).map(([event, handler]) =>
    TrackPlayer.addEventListener(event, payload => {
      if (loaded && loaded.id === wanted().track?.id) {
        handler(payload);
      }
    }),
  );
  const unsubscribe = store.subscribe(followUnlessOnCall);
  return () => {
    unsubscribe();
    subscriptions.forEach(subscription => subscription.remove());
  };
}
