import {joinSamples, levelOf, STEP, stepsIn} from './samples.js';

const QUIETEST_SOUND_DB = -60;
const ABOVE_NOISE_DB = 8;
const NOISE_STEPS = stepsIn(2);
const LEAD_STEPS = stepsIn(0.2);
const TRAIL_STEPS = stepsIn(0.2);
const PAUSE_STEPS = LEAD_STEPS + TRAIL_STEPS;
const LONGEST_STEPS = stepsIn(8);
const EARLIEST_CUT_STEPS = stepsIn(3);
const LOOKAHEAD_STEPS = stepsIn(0.8);
const LULL_REACH_STEPS = stepsIn(0.1);

function deepestLull(steps) {
  const levels = [];
  for (let at = EARLIEST_CUT_STEPS; at < steps.length - LOOKAHEAD_STEPS; at++) {
    const around = steps.slice(at - LULL_REACH_STEPS, at + LULL_REACH_STEPS);
    levels.push(around.reduce((sum, {level}) => sum + level, 0));
  }
  return EARLIEST_CUT_STEPS + levels.lastIndexOf(Math.min(...levels));
}

const audioOf = steps => joinSamples(steps.map(({samples}) => samples));

/**
 * Finds the stretches of one side that stand out from its noise, and gives each
 * to `onUtterance` as `{start, samples, lookahead}`. One that runs on too long
 * is cut at a lull, and `lookahead` then holds what comes next.
 */
export function createUtteranceFinder(onUtterance) {
  const recentLevels = new Float32Array(NOISE_STEPS).fill(-Infinity);
  const held = [];
  let stepCount = 0;
  let quietSteps = Infinity;

  const heldFrom = () => (stepCount - held.length) * STEP;
  const isOpen = () => quietSteps < PAUSE_STEPS;

  function release(count, lookaheadSteps) {
    onUtterance({
      start: heldFrom(),
      samples: audioOf(held.splice(0, count)),
      lookahead: audioOf(held.slice(0, lookaheadSteps)),
    });
  }

  const finish = () => release(held.length - quietSteps + TRAIL_STEPS, 0);

  /** Takes the next step of audio. */
  function hear(samples) {
    const level = levelOf(samples);
    const wasOpen = isOpen();
    recentLevels[stepCount++ % NOISE_STEPS] = level;
    held.push({samples, level});
    const standsOut =
      level > QUIETEST_SOUND_DB &&
      recentLevels.some(noise => level > noise + ABOVE_NOISE_DB);
    quietSteps = standsOut ? 0 : quietSteps + 1;

    if (!isOpen()) {
      if (wasOpen) {
        finish();
      }
      held.splice(0, held.length - LEAD_STEPS);
    } else if (held.length >= LONGEST_STEPS) {
      release(deepestLull(held), LOOKAHEAD_STEPS);
    }
  }

  return {
    hear,
    end() {
      if (isOpen()) {
        finish();
      }
    },
    /** The sound that has been neither released nor dropped. */
    undecided: () => ({start: heldFrom(), length: held.length * STEP}),
  };
}
