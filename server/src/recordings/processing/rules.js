import {SHORTEST_RECORDING_SEC} from '#contract';

const CLOCK_SLACK_SEC = 2;

/**
 * What becomes of a call that has ended, or null if nothing is kept. `spooled`
 * is this node's audio of it, if any, and `elsewhere` says another node carried it.
 */
export function outcomeOf({callSec, spooled, elsewhere}) {
  const spooledSec = spooled?.durationSec ?? 0;
  // A call that was settled while its node was down went on for longer than its row says.
  const durationSec =
    spooledSec > callSec + CLOCK_SLACK_SEC ? Math.floor(spooledSec) : callSec;
  if (durationSec < SHORTEST_RECORDING_SEC) {
    return null;
  }
  return {
    state: spooledSec > 0 || elsewhere ? 'processing' : 'failed',
    durationSec,
    pauses: spooled?.pauses ?? [],
  };
}
