import {crash, nativeModule, onIos, phoneState, sendEvent} from './bridge';

const OUTPUTS = onIos
  ? {Phone: 'Receiver', Speaker: 'Speaker', Bluetooth: 'BluetoothHFP'}
  : {Phone: 'EARPIECE', Speaker: 'SPEAKER', Bluetooth: 'BLUETOOTH'};

/**
 * The system's side of a call. `call` is null or `{id, handle, name, state, muted, held}`,
 * and `notification` is what Android's foreground service shows.
 */
export const callScreen = phoneState(() => ({
  call: null,
  route: 'Phone',
  hasBluetooth: false,
  ringback: false,
  watchesForEar: false,
  notification: null,
}));

const set = changes => () => {
  Object.assign(callScreen, changes);
};

// The system reports an action in the same way whether the user or the app began it.
const action = (event, change) => (callUUID, value) => {
  if (callScreen.call?.id === callUUID) {
    sendEvent(event, {callUUID, ...change(callScreen.call, value)});
  }
};

const answer = action('RNCallKeepPerformAnswerCallAction', call => {
  // Android goes on ringing until the app says that the call is active.
  call.state = onIos ? 'active' : call.state;
  sendEvent('RNCallKeepDidActivateAudioSession');
});
const end = action('RNCallKeepPerformEndCallAction', set({call: null}));
const mute = action('RNCallKeepDidPerformSetMutedCallAction', (call, muted) => {
  call.muted = muted;
  return {muted};
});
const hold = action('RNCallKeepDidToggleHoldAction', (call, held) => {
  call.held = held;
  return {hold: held};
});
const press = action('RNCallKeepDidPerformDTMFAction', (call, digits) => ({
  digits,
}));

function chooseRoute(route) {
  callScreen.route = route;
  callScreen.hasBluetooth ||= route === 'Bluetooth';
  sendEvent('RNCallKeepDidChangeAudioRoute', {output: OUTPUTS[route]});
}

/** What the user does on the system's screen, a headset or Android's notification. */
callScreen.user = {
  answer: () => answer(callScreen.call.id),
  end: () => end(callScreen.call.id),
  mute: muted => mute(callScreen.call.id, muted),
  hold: held => hold(callScreen.call.id, held),
  press: digits => press(callScreen.call.id, digits),
  chooseRoute,
  silence: () =>
    sendEvent('RNCallKeepOnSilenceIncomingCall', {
      callUUID: callScreen.call.id,
    }),
  tapNotification: button => sendEvent('SaidsoCallsButton', button),
};

function show(state, id, handle, name) {
  if (typeof handle !== 'string') {
    return crash('A call was shown with no handle.');
  }
  callScreen.call = {id, handle, name, state, muted: false, held: false};
}

const change = (id, changes) =>
  callScreen.call?.id === id && Object.assign(callScreen.call, changes);
const activate = id => change(id, {state: 'active'});

const IOS_ONLY = {
  displayIncomingCall: (id, handle, type, video, name) =>
    show('ringing', id, handle, name),
  reportConnectedOutgoingCallWithUUID: activate,
  setMutedCall: mute,
};

const ANDROID_ONLY = {
  displayIncomingCall: (...details) => show('ringing', ...details),
  rejectCall: end,
  setCurrentCallActive: activate,
  setAudioRoute: async (id, route) => chooseRoute(route),
  getAudioRoutes: async () =>
    Object.keys(OUTPUTS)
      .filter(type => type !== 'Bluetooth' || callScreen.hasBluetooth)
      .map(type => ({name: type, type})),
};

callScreen.callKeep = nativeModule('RNCallKeep', {
  ...(onIos ? IOS_ONLY : ANDROID_ONLY),
  setup() {},
  startCall: (...details) => show('dialing', ...details),
  answerIncomingCall: answer,
  endCall: end,
  reportEndCallWithUUID: set({call: null}),
  setOnHold: hold,
  updateDisplay: (id, name) => change(id, {name}),
});

callScreen.inCallManager = nativeModule('InCallManager', {
  startRingback: set({ringback: true}),
  stopRingback: set({ringback: false}),
  startProximitySensor: set({watchesForEar: true}),
  stopProximitySensor: set({watchesForEar: false}),
  turnScreenOff() {},
  turnScreenOn() {},
  setMicrophoneMute: muted =>
    !onIos && callScreen.call && callScreen.user.mute(muted),
  setForceSpeakerphoneOn(flag) {
    const usual = callScreen.hasBluetooth ? 'Bluetooth' : 'Phone';
    chooseRoute(flag === 1 ? 'Speaker' : usual);
  },
});

if (!onIos) {
  callScreen.service = nativeModule('SaidsoCalls', {
    show(status, caller) {
      callScreen.notification = status === 'OFF' ? null : {status, caller};
    },
  });
}
