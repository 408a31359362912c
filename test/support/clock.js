/** A clock that runs in real time and can also be moved ahead. */
export function createTestClock(start = new Date()) {
  const origin = performance.now();
  const timers = new Set();
  let skippedMs = 0;
  const steadyMs = () => performance.now() - origin + skippedMs;

  function cancel(timer) {
    clearTimeout(timer.handle);
    timers.delete(timer);
  }

  function fire(timer) {
    cancel(timer);
    timer.run();
  }

  function arm(timer) {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(
      fire,
      Math.max(0, Math.ceil(timer.dueMs - steadyMs())),
      timer,
    );
  }

  const firstDueBy = limitMs =>
    [...timers]
      .filter(timer => timer.dueMs <= limitMs)
      .sort((a, b) => a.dueMs - b.dueMs)[0];

  return {
    steadyMs,
    now: () => new Date(start.getTime() + steadyMs()),

    after(ms, run) {
      const timer = {dueMs: steadyMs() + ms, run};
      timers.add(timer);
      arm(timer);
      return () => cancel(timer);
    },

    /** Each timer on the way fires at its own time. */
    advance(ms) {
      const targetMs = steadyMs() + ms;
      for (let timer; (timer = firstDueBy(targetMs));) {
        skippedMs += Math.max(0, timer.dueMs - steadyMs());
        fire(timer);
      }
      skippedMs += Math.max(0, targetMs - steadyMs());
      timers.forEach(arm);
    },
  };
}
