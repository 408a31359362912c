import {unlessAborted} from '../unlessAborted.js';

const MOST_ATTEMPTS = 3;

/** Clips waiting for the model: the most urgent goes first, and among equals the oldest. */
export function createQueue() {
  const waiting = new Set();
  let current = null;

  return {
    add(samples, {urgency, signal}) {
      const job = {samples, urgency, attempts: 0};
      const result = new Promise((resolve, reject) =>
        Object.assign(job, {resolve, reject}),
      );
      waiting.add(job);
      return unlessAborted(result, signal).finally(() => waiting.delete(job));
    },

    /** The samples to work on next, unless work is under way or there is none. */
    take() {
      if (current || waiting.size === 0) {
        return null;
      }
      current = [...waiting].reduce((best, job) =>
        job.urgency() > best.urgency() ? job : best,
      );
      current.attempts++;
      return current.samples;
    },

    finish(words) {
      waiting.delete(current);
      current.resolve(words);
      current = null;
    },

    /** Leaves the work under way for the next process, unless it is what kills them. */
    interrupt() {
      if (current?.attempts >= MOST_ATTEMPTS) {
        current.reject(
          new Error('The speech recogniser keeps stopping on this audio.'),
        );
      }
      current = null;
    },

    failAll: error => waiting.forEach(job => job.reject(error)),
  };
}
