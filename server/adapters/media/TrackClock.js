import {decodeSample} from './g711.js';
import {samplesOfMs} from './samples.js';

const MEASURE_OVER = samplesOfMs(2000);
const TOLERATED_DRIFT = samplesOfMs(40);
const LONGEST_LAG = samplesOfMs(120);
const LONGEST_LEAD = samplesOfMs(10000);
const QUIET = 100;

const isQuiet = audio =>
  audio.every(byte => Math.abs(decodeSample(byte)) < QUIET);

/**
 * Places one side's frames on the call clock. Their timestamps decide, so the
 * network's loss and jitter move nothing. Where the sender's clock drifts from
 * ours, the difference is made up in its quiet moments.
 */
export class TrackClock {
  #run = null;
  #shift = 0;
  #end = 0;
  #measureUntil = 0;
  #bestLead = -Infinity;
  #drift = 0;

  /**
   * The sample at which the frame starts, or null to leave it out. What lies
   * before `earliest` can no longer change.
   *
   * @param {import('./IncomingStream.js').Frame} frame
   */
  place({run, offset, late, audio}, now, earliest) {
    const arrival = now - audio.length;
    if (late) {
      const at = offset + this.#shift;
      return run === this.#run && at >= earliest ? at : null;
    }
    if (run !== this.#run) {
      this.#run = run;
      this.#anchor(Math.max(arrival, this.#end, earliest) - offset, now);
    } else if (offset + this.#shift < earliest) {
      // Held up too long for its place. Late words are better than lost ones.
      this.#anchor(earliest - offset, now);
    } else if (this.#drift !== 0 && this.#makeUpDrift(audio)) {
      return null;
    }

    const at = offset + this.#shift;
    if (at > now + LONGEST_LEAD) {
      this.#run = null;
      return null;
    }
    this.#measure(at - arrival, now);
    this.#end = at + audio.length;
    return at;
  }

  isBefore({run, offset}, sample) {
    return run === this.#run && offset + this.#shift < sample;
  }

  #anchor(shift, now) {
    this.#shift = shift;
    this.#drift = 0;
    this.#bestLead = -Infinity;
    this.#measureUntil = now + MEASURE_OVER;
  }

  // The packet that was delayed least says most about the sender's clock.
  #measure(lead, now) {
    const best = Math.max(this.#bestLead, lead);
    this.#bestLead = best;
    if (now >= this.#measureUntil) {
      this.#anchor(this.#shift, now);
      this.#drift = Math.abs(best) > TOLERATED_DRIFT ? best : 0;
    }
  }

  /** Returns whether the frame was given up for it. */
  #makeUpDrift(audio) {
    const quiet = isQuiet(audio);
    let step = 0;
    if (this.#drift > 0) {
      // Nobody hears one sample go missing.
      step = quiet && this.#drift >= audio.length ? audio.length : 1;
    } else if (quiet || this.#drift < -LONGEST_LAG) {
      step = this.#drift;
    }
    this.#shift -= step;
    this.#drift -= step;
    this.#bestLead -= step;
    return step === audio.length;
  }
}
