import {firstCharacters} from '#contract';

const LONGEST_NAME = 28;

const REASONS = {
  trial_ended: ['Your trial has ended, so the call did not ring.', 'plan'],
  no_balance: ['Your balance is empty, so the call did not ring.', 'plan'],
  no_notifications: [
    'Notifications were off, so the call could not ring.',
    'notifications',
  ],
  declined: ['You declined the call.'],
  busy: ['You were on another call.'],
  signed_out: ['You were signed out, so the call did not ring.'],
  no_answer: ['The call rang and was not answered.'],
  unreachable: ['Saidso was closed or offline, so the call could not ring.'],
  caller_hung_up: ['They hung up before you answered.'],
  mailbox_full: ['Your voicemail was full for the day.'],
};

/** What happened, why, and the `remedy` that keeps it from happening again. */
export function describeNotice({kind, reason}, name) {
  const start = firstCharacters(name, LONGEST_NAME);
  const caller = start === name ? name : `${start.trim()}…`;
  const stop = start === name ? '.' : '';
  if (kind === 'line_released') {
    return {
      icon: 'phone-off-outline',
      title: 'Your recorder line was released.',
      why: 'Turn forwarding off, or callers cannot reach you. Your recordings stay.',
      remedy: 'forwarding',
    };
  }
  if (kind === 'line_turned_on') {
    return {
      icon: 'phone-forward-outline',
      title: 'The recorder line now shows On.',
      why: `A call from ${caller} reached it, but it may have been a robocall. Test forwarding to be sure.`,
      remedy: 'forwarding',
    };
  }
  const [why, remedy] = REASONS[reason] ?? [];
  return kind === 'voicemail'
    ? {icon: 'voicemail', title: `Voicemail from ${caller}${stop}`, why, remedy}
    : {
        icon: 'phone-missed',
        title: `Missed call from ${caller}${stop}`,
        why,
        remedy,
      };
}
