import {SAMPLE_RATE} from '../../../src/ports/spool.js';
import {joinSamples, totalLength} from './samples.js';

const ENOUGH = 7 * SAMPLE_RATE;
const TOO_MUCH = 10 * SAMPLE_RATE;
const LEAST_CONTEXT = 2 * SAMPLE_RATE;
const SHORTEST_CLIP = 5 * SAMPLE_RATE;
const LONGEST_WAIT = 30 * SAMPLE_RATE;

/**
 * Packs one side's utterances, without the silence between them, into clips for
 * the model. A clip opens with speech already recognised, since a word or two
 * alone are easily misheard. `parts` says where in it the new utterances lie.
 */
export function createClipPacker(onClip) {
  let waiting = [];
  let earlier = new Int16Array();

  const waitingAudio = () => waiting.map(({samples}) => samples);

  function flush() {
    if (waiting.length === 0) {
      return;
    }
    const fresh = joinSamples(waitingAudio());
    const context = earlier.subarray(
      -Math.max(LEAST_CONTEXT, SHORTEST_CLIP - fresh.length),
    );
    let offset = context.length;
    const parts = waiting.map(({start, samples}) => ({
      startSec: start / SAMPLE_RATE,
      fromSec: offset / SAMPLE_RATE,
      toSec: (offset += samples.length) / SAMPLE_RATE,
    }));
    onClip({
      parts,
      samples: joinSamples([context, fresh, waiting.at(-1).lookahead]),
    });
    earlier = joinSamples([earlier, fresh]).slice(-SHORTEST_CLIP);
    waiting = [];
  }

  return {
    add(utterance) {
      waiting.push(utterance);
      if (totalLength(waitingAudio()) >= ENOUGH) {
        flush();
      }
    },

    /** Keeps short both the work left for the hang-up and the other side's wait. */
    keepUp(undecided) {
      if (
        totalLength(waitingAudio()) + undecided.length >= TOO_MUCH ||
        undecided.start - waiting[0]?.start >= LONGEST_WAIT
      ) {
        flush();
      }
    },

    flush,
    waitingFrom: () => waiting[0]?.start ?? Infinity,
  };
}
