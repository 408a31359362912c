import {DeviceEventEmitter} from 'react-native';
import CallKeep from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';

async function privateRoute() {
  const routes = await CallKeep.getAudioRoutes();
  return routes.some(({type}) => type === 'Bluetooth') ? 'Bluetooth' : 'Phone';
}

/** What Android's Telecom does differently from iOS. */
export const telephony = {
  available: true,
  ringback: '_DTMF_',
  createdEvents: ['didReceiveStartCallAction', 'showIncomingCallUi'],
  refusedEvents: ['createIncomingConnectionFailed'],

  // A managed account would have to be switched on by hand, and would then be
  // offered for every call that the user dials, forwarding codes included.
  setUp: () => CallKeep.setup({android: {selfManaged: true}}),

  reportConnected: ({id}) => CallKeep.setCurrentCallActive(id),

  // CallKeep's own mute never reaches the system, whose next route change would undo it.
  setMuted: (callId, muted) => InCallManager.setMicrophoneMute(muted),

  setSpeaker: async (callId, on) =>
    CallKeep.setAudioRoute(callId, on ? 'Speaker' : await privateRoute()),

  watchForEar() {
    const sensor = DeviceEventEmitter.addListener('Proximity', ({isNear}) =>
      isNear ? InCallManager.turnScreenOff() : InCallManager.turnScreenOn(),
    );
    InCallManager.startProximitySensor();
    return () => {
      sensor.remove();
      InCallManager.stopProximitySensor();
      InCallManager.turnScreenOn();
    };
  },

  // The mute holds for the whole phone.
  tidyUp: ({muted}) => muted && InCallManager.setMicrophoneMute(false),
};
