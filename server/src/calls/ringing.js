import {AppLeg} from './AppLeg.js';
import {startConversation} from './conversation.js';
import {
  APP_AUDIO_WITHIN_SEC,
  APP_AWAKE_WITHIN_SEC,
  RING_SEC,
  RING_WHILE_WAKING_SEC,
  WAKE_TEXTS_PER_HOUR,
} from './limits.js';
import {countWakesInHour, updateRunningCall} from './queries.js';
import {takeMessage} from './voicemail.js';

async function wakeUser(call, {db, waker, publicUrl}) {
  const {phoneE164, textWhenUnreachable} = call.user;
  if (
    textWhenUnreachable &&
    (await countWakesInHour(db, call.user.id, call.startedAt)) <
      WAKE_TEXTS_PER_HOUR
  ) {
    await updateRunningCall(db, call.id, {wokeUser: true});
    await waker.wake({
      phoneE164,
      remoteE164: call.remoteE164,
      link: `${publicUrl()}/app/call/${call.id}`,
    });
  }
}

/** Rings every app of the account until one takes the call, or the mailbox does. */
export function ringApps(call, context) {
  const app = new AppLeg(call, context.apps);
  let awake = false;
  let cancelDeadline;

  async function giveUp(reason) {
    cancelDeadline();
    app.close('voicemail');
    call.bridge.disconnectApp();
    await takeMessage(call, reason, context);
  }

  function setDeadline(seconds, reason) {
    cancelDeadline?.();
    cancelDeadline = call.after(seconds, () =>
      giveUp(reason ?? (awake ? 'no_answer' : 'unreachable')),
    );
  }

  const cancelWaking = call.after(APP_AWAKE_WITHIN_SEC, () => {
    setDeadline(RING_WHILE_WAKING_SEC - APP_AWAKE_WITHIN_SEC);
    return call.attempt(() => wakeUser(call, context));
  });

  function awaitAudio() {
    cancelWaking();
    if (!app.isClosed) {
      setDeadline(APP_AUDIO_WITHIN_SEC, 'unreachable');
    }
  }

  app.once('awake', () => {
    awake = true;
    cancelWaking();
  });
  app.once('declined', () => {
    cancelWaking();
    call.run(() => giveUp('declined'));
  });
  app.once('answered', awaitAudio);
  app.once('connected', () =>
    call.run(async () => {
      app.off('answered', awaitAudio);
      cancelWaking();
      cancelDeadline();
      await call.leg.answer();
      await call.run(() => startConversation(call, app, context));
    }),
  );

  setDeadline(RING_SEC);
  app.show({phase: 'incoming'});
}
