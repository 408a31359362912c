/**
 * @typedef {object} Clock
 * @property {() => Date} now
 * @property {() => number} steadyMs Only moves forward, whatever is done to the date.
 * @property {(ms: number, run: () => void) => () => void} after Returns a function that cancels the timer.
 */
export const CLOCK = ['now', 'steadyMs', 'after'];
