const STEPS = 160;
const MAX_BUCKETS = 16 * STEPS;
// A call with only line noise draws flat, not scaled up to look like speech.
const QUIETEST_FULL_HEIGHT = 0.05;

/** One side's energy over time, in buckets that widen so that memory stays the same. */
function createEnergyLog() {
  const buckets = new Float64Array(MAX_BUCKETS);
  let bucketSamples = 1;
  let count = 0;

  function widen() {
    for (let index = 0; index < MAX_BUCKETS / 2; index += 1) {
      buckets[index] = buckets[2 * index] + buckets[2 * index + 1];
    }
    buckets.fill(0, MAX_BUCKETS / 2);
    bucketSamples *= 2;
  }

  return {
    add(samples) {
      for (let index = 0; index < samples.length; index += 1) {
        if (count === MAX_BUCKETS * bucketSamples) {
          widen();
        }
        buckets[Math.floor(count / bucketSamples)] +=
          samples[index] * samples[index];
        count += 1;
      }
    },

    loudness() {
      const perStep = Math.ceil(count / bucketSamples) / STEPS;
      return Array.from({length: STEPS}, (_, step) => {
        const from = Math.floor(step * perStep);
        const to = Math.max(from + 1, Math.floor((step + 1) * perStep));
        const energy = buckets.subarray(from, to).reduce((a, b) => a + b);
        return Math.sqrt(energy / ((to - from) * bucketSamples));
      });
    },
  };
}

/** Each side's loudness from 0 to 100, in equal steps over a call of any length. */
export function createWaveform() {
  const logs = {them: createEnergyLog(), me: createEnergyLog()};
  return {
    add({them, me}) {
      logs.them.add(them);
      logs.me.add(me);
    },

    levels() {
      const them = logs.them.loudness();
      const me = logs.me.loudness();
      const full = Math.max(QUIETEST_FULL_HEIGHT, ...them, ...me);
      const scale = loudness => Math.round((100 * loudness) / full);
      return {them: them.map(scale), me: me.map(scale)};
    },
  };
}
