import {startRecording} from './conversation.js';
import {LONGEST_MESSAGE_SEC, MESSAGES_PER_DAY} from './limits.js';
import {countMessagesInDay, updateRunningCall} from './queries.js';

/** Answers a call only to say one thing. */
export async function sayAndHangUp(call, prompt) {
  await call.leg.answer();
  await call.bridge.play(prompt, 'trunk');
  call.end('hung_up');
}

// A forwarded call has skipped the carrier's voicemail, and sending it back would loop.
export async function takeMessage(call, reason, context) {
  const {db} = context;
  call.voicemailReason = reason;
  const earlierMessages = await call.attempt(async () => {
    // From here on the call no longer keeps the user busy.
    await updateRunningCall(db, call.id, {voicemailReason: reason});
    return countMessagesInDay(db, call.user.id, call.startedAt);
  });
  if (earlierMessages >= MESSAGES_PER_DAY) {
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
