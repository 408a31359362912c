import CallKeep from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';
import {telephony} from './telephony';

/** Returns a switch for `start`, which in turn returns how to stop. */
function switchFor(start) {
  let stop = null;
  return on => {
    if (on) {
      stop ??= start();
    } else {
      stop?.();
      stop = null;
    }
  };
}

function playRingback() {
  InCallManager.startRingback(telephony.ringback);
  return () => InCallManager.stopRingback();
}

/** Where a call is heard. The system picks the route, and the app shows what it picked. */
export function createAudioOutput(onRouteChange) {
  const setRingback = switchFor(playRingback);
  const setAtEar = switchFor(telephony.watchForEar);
  // Speaker, Receiver or BluetoothHFP on iOS; SPEAKER, EARPIECE or BLUETOOTH on Android.
  let route = '';
  let onCall = false;

  CallKeep.addEventListener('didChangeAudioRoute', ({output}) => {
    if (onCall) {
      route = output.toLowerCase();
      onRouteChange();
    }
  });

  return {
    /** Returns what the call's state gains on a phone. */
    follow({phase, earlyMedia}) {
      onCall = phase !== 'ended';
      if (!onCall) {
        route = '';
      }
      const speaker = route === 'speaker';
      const bluetooth = route.startsWith('bluetooth');
      setRingback(phase === 'ringing' && !earlyMedia);
      setAtEar(onCall && phase !== 'incoming' && !speaker && !bluetooth);
      return {hasSpeaker: true, speaker, bluetooth};
    },

    setSpeaker(callId, on) {
      // After a failure the button still shows the route in use.
      telephony.setSpeaker(callId, on).catch(() => {});
    },
  };
}
