import {formatDuration, RECONNECT_GRACE_SEC} from '#contract';

const PHASES = {
  incoming: 'Incoming call',
  connecting: 'Connecting…',
  dialing: 'Calling…',
  ringing: 'Ringing…',
  ended: 'Call ended',
};

const ENDINGS = {
  they_hung_up: 'They hung up.',
  missed: 'You missed a call.',
  voicemail: 'The call went to voicemail.',
  elsewhere: 'The call was answered on another device.',
  busy: 'The line is busy.',
  declined: 'They declined the call.',
  no_answer: 'Nobody answered.',
  invalid_number: 'That number is not in service.',
  no_balance: 'The call ended because your balance ran out.',
  too_long: 'The call ended because it reached the time limit.',
  lost: 'The call ended because the connection was lost.',
  failed: 'The call failed. Try again.',
};

const CUTS = {
  no_balance: 'Your balance is running out.',
  too_long: 'This call is at its time limit.',
};

/** Undefined when the user ended it, and so knows why. */
export const whyEnded = ({direction, endReason}) =>
  direction === 'inbound' && endReason === 'declined'
    ? undefined
    : ENDINGS[endReason];

export function statusOf(call, elapsedSec) {
  const hold = call.held
    ? 'On hold'
    : call.heldByThem && 'They put you on hold';
  const clock = formatDuration(elapsedSec);
  return PHASES[call.phase] ?? (hold ? `${hold} · ${clock}` : clock);
}

/** What the user must know at once, most urgent first. */
export const alertsFor = (call, elapsedSec) =>
  [
    call.reconnecting && {
      icon: 'wifi-sync',
      title: 'Reconnecting…',
      message: `The call is kept for ${RECONNECT_GRACE_SEC} seconds.`,
    },
    call.cut && {
      icon: 'timer-sand',
      title: CUTS[call.cut.reason],
      message: `The call ends in ${formatDuration(Math.ceil(call.cut.atSec - elapsedSec))}.`,
    },
    call.recording === 'failed' && {
      kind: 'danger',
      icon: 'alert-circle-outline',
      title: 'This call is not being recorded.',
      message: 'The server cannot save audio right now.',
    },
  ].filter(Boolean);
