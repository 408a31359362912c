import {startRecording} from './conversation.js';
import {LONGEST_MESSAGE_SEC, MESSAGES_PER_DAY} from './limits.js';
import {countMessagesInDay, updateRunningCall} from './queries.js';

/** Answers a call only to say one thing. */
export async function sayAndHangUp(call, prompt) {
  await call.leg.answer();
  await call.bridge.play(prompt, 'trunk');
  call.end('hung_up');
}

/** Resolves with whether there is room. From here on the call no longer keeps the user busy. */
const enterMailbox = (call, {db, billing, clock}) =>
  db.transaction().execute(async trx => {
    await billing.lockAccount(trx, call.user.id);
    const inMailbox =
      (await countMessagesInDay(trx, call.user.id, clock.now())) <
      MESSAGES_PER_DAY;
    await updateRunningCall(trx, call.id, {
      inMailbox,
      voicemailReason: call.voicemailReason,
    });
    return inMailbox;
  });

// A forwarded call has skipped the carrier's voicemail, and sending it back would loop.
export async function takeMessage(call, reason, context) {
  call.voicemailReason = reason;
  // If the database cannot say, the message is taken.
  if ((await call.attempt(() => enterMailbox(call, context))) === false) {
    call.voicemailReason = 'mailbox_full';
    return sayAndHangUp(call, 'mailboxFull');
  }
  await call.leg.answer();
  await call.bridge.play('greeting', 'trunk');
  await call.run(() => startRecording(call, context));
  call.after(LONGEST_MESSAGE_SEC - call.elapsedSec, () =>
    call.end('too_long', {durationSec: LONGEST_MESSAGE_SEC}),
  );
}
