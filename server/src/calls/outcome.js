import {SHORTEST_RECORDING_SEC} from '#contract';

/** A call's outcome in the whole seconds that are stored, shown and billed. */
export function finalValues({durationSec, talkSec, ...outcome}) {
  // Rounded down, so that a call shown as 1:00 costs one minute.
  const whole = seconds => (seconds > 0 ? Math.max(1, Math.floor(seconds)) : 0);
  const hasFailed = outcome.endReason === 'failed' && !outcome.connectedAt;
  return {
    ...outcome,
    status: hasFailed ? 'failed' : 'ended',
    durationSec: whole(durationSec),
    talkSec: outcome.voicemailReason ? 0 : whole(talkSec),
  };
}

/** The outcome of a call that its node died in: only what was recorded counts. */
export function outcomeAfterCrash(row, spooled) {
  const durationSec = spooled?.durationSec ?? 0;
  const connectedAt = row.connectedAt ?? (spooled && row.startedAt);
  return {
    connectedAt,
    endedAt: connectedAt
      ? new Date(connectedAt.getTime() + durationSec * 1000)
      : row.aliveAt,
    durationSec,
    // With no stored connection, the audio may be a free voicemail.
    talkSec: row.connectedAt ? durationSec : 0,
    announced: row.announced,
    voicemailReason: row.voicemailReason,
    endReason: 'failed',
  };
}

/** What the user is told about an inbound call that they did not take. */
export function noticeFor({
  direction,
  connectedAt,
  durationSec,
  voicemailReason,
  endReason,
}) {
  if (direction !== 'inbound' || (connectedAt && !voicemailReason)) {
    return null;
  }
  return {
    kind: durationSec >= SHORTEST_RECORDING_SEC ? 'voicemail' : 'missed_call',
    reason:
      voicemailReason ??
      (endReason === 'missed' ? 'caller_hung_up' : 'unreachable'),
  };
}
