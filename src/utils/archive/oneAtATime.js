/**
 * Wraps a task that brings something up to date. Runs never overlap, and all
 * calls made during one run share the next.
 */
export function oneAtATime(task) {
  let last = Promise.resolve();
  let waiting = false;
  const run = () => {
    waiting = false;
    return task();
  };
  return () => {
    if (!waiting) {
      waiting = true;
      last = last.then(run, run);
    }
    return last;
  };
}
