import {setTimeout as sleep} from 'node:timers/promises';

/**
 * Repeats `probe` until it returns something truthy without throwing, and
 * returns that. The limit is generous: it ends a failing test, and times nothing.
 */
export async function eventually(probe, {withinMs = 30000, everyMs = 25} = {}) {
  const deadline = performance.now() + withinMs;
  let cause;
  while (performance.now() < deadline) {
    try {
      const value = await probe();
      if (value) {
        return value;
      }
    } catch (error) {
      cause = error;
    }
    await sleep(everyMs);
  }
  throw new Error(`This never came true: ${probe}`, {cause});
}
