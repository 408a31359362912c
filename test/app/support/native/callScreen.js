import {
  crash,
  nativeHalfOf,
  nativeModule,
  onIos,
  phoneState,
  sendEvent,
} from './bridge';
import {player} from './player';

const OUTPUTS = onIos
  ? {Phone: 'Receiver', Speaker: 'Speaker', Bluetooth: 'BluetoothHFP'}
  : {Phone: 'EARPIECE', Speaker: 'SPEAKER', Bluetooth: 'BLUETOOTH'};

/**
 * The system's side of a call. `call` is null or `{id, handle, name, state, muted, held}`,
 * and `notification` is what Android's foreground service shows. The system creates a
 * call once `busyUntil` has settled, and rings for none while `refusesToRing` is set.
 */
export const callScreen = phoneState(() => ({
  call: null,
  busyUntil: null,
  refusesToRing: false,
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

function activateAudio() {
  // CallKeep makes up this notice, for WebRTC's sake.
  player.endInterruption();
  sendEvent('RNCallKeepDidActivateAudioSession');
}

function close(id) {
  if (callScreen.call?.id === id) {
    callScreen.call = null;
    if (onIos) {
      sendEvent('RNCallKeepDidDeactivateAudioSession');
    }
  }
}

const answer = action('RNCallKeepPerformAnswerCallAction', call => {
  // Android goes on ringing until the app says that the call is active.
  call.state = onIos ? 'active' : call.state;
  activateAudio();
});
const end = action('RNCallKeepPerformEndCallAction', ({id}) => close(id));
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

async function create(state, id, handle, name) {
  if (typeof handle !== 'string') {
    return crash('A call was shown with no handle.');
  }
  await callScreen.busyUntil;
  callScreen.call = {id, handle, name, state, muted: false, held: false};
}

async function ring(callUUID, handle, name) {
  const [shown, refused] = onIos
    ? ['RNCallKeepDidDisplayIncomingCall', 'RNCallKeepDidDisplayIncomingCall']
    : ['RNCallKeepShowIncomingCallUi', 'RNCallKeepOnIncomingConnectionFailed'];
  if (callScreen.refusesToRing) {
    sendEvent(refused, {
      callUUID,
      ...(onIos && {errorCode: 'FilteredByDoNotDisturb'}),
    });
  } else {
    await create('ringing', callUUID, handle, name);
    sendEvent(shown, {callUUID});
  }
}

async function dial(callUUID, handle, name) {
  await create('dialing', callUUID, handle, name);
  sendEvent('RNCallKeepDidReceiveStartCallAction', {callUUID});
  activateAudio();
}

const change = (id, changes) =>
  callScreen.call?.id === id && Object.assign(callScreen.call, changes);
const activate = id => change(id, {state: 'active'});

const IOS_ONLY = {
  displayIncomingCall: (id, handle, type, video, name) =>
    ring(id, handle, name),
  _startCallActionEventListenerAdded() {},
  reportConnectedOutgoingCallWithUUID: activate,
  setMutedCall: mute,
};

const ANDROID_ONLY = {
  displayIncomingCall: ring,
  rejectCall: end,
  setCurrentCallActive: activate,
  setAudioRoute: async (id, route) => chooseRoute(route),
  getAudioRoutes: async () =>
    Object.keys(OUTPUTS)
      .filter(type => type !== 'Bluetooth' || callScreen.hasBluetooth)
      .map(type => ({name: type, type})),
};

callScreen.callKeep = nativeModule(
  'RNCallKeep',
  nativeHalfOf('react-native-callkeep'),
  {
    ...(onIos ? IOS_ONLY : ANDROID_ONLY),
    setup() {},
    startCall: dial,
    answerIncomingCall: answer,
    endCall: end,
    reportEndCallWithUUID: close,
    setOnHold: hold,
    updateDisplay: (id, name) => change(id, {name}),
  },
);

callScreen.inCallManager = nativeModule(
  'InCallManager',
  nativeHalfOf('react-native-incall-manager'),
  {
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
  },
);

if (!onIos) {
  callScreen.service = nativeModule('SaidsoCalls', 'android/app/src', {
    show(status, caller) {
      callScreen.notification = status === 'OFF' ? null : {status, caller};
    },
  });
}
