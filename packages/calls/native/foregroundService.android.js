import {
  AppRegistry,
  DeviceEventEmitter,
  Linking,
  NativeModules,
} from 'react-native';
import CallKeep from 'react-native-callkeep';

function statusOf({call, silencedId, standby, connected}) {
  if (call?.phase === 'incoming') {
    return call.id === silencedId ? 'SILENCED' : 'RINGING';
  }
  if (call) {
    return 'ON_CALL';
  }
  if (standby) {
    return connected ? 'READY' : 'CONNECTING';
  }
  return 'OFF';
}

/** Drives CallsService.kt, which keeps the app alive and shows the call's notification. */
export function createForegroundService(calls) {
  const facts = {};
  let shown = null;

  function update(news) {
    Object.assign(facts, news);
    const status = statusOf(facts);
    const caller = facts.call ? facts.name : '';
    if (status !== shown?.status || caller !== shown.caller) {
      shown = {status, caller};
      NativeModules.SaidsoCalls.show(status, caller);
    }
  }

  // The native side ends this task. While it is open, timers run in the background.
  AppRegistry.registerHeadlessTask(
    'SaidsoCalls',
    () => () => new Promise(() => {}),
  );

  DeviceEventEmitter.addListener('SaidsoCallsButton', button => {
    if (button === 'answer') {
      // If answering fails the call rings on, and its screen can say why.
      Promise.allSettled([calls.answer(), Linking.openURL('saidso://call')]);
    } else {
      calls.hangUp();
    }
  });
  CallKeep.addEventListener('silenceIncomingCall', ({callUUID}) =>
    update({silencedId: callUUID}),
  );

  return {
    update,

    /** Android may have refused the service, or its microphone, to an app in the background. */
    insist() {
      shown = null;
      update({});
    },
  };
}
