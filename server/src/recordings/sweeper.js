const EVERY_MS = 15000;
const TOPIC = 'recordings:sweep';

/** Runs one at a time. Requests made during a run share the next one. */
function inTurns(work) {
  let last = Promise.resolve();
  let next = null;
  return function run() {
    next ??= last = last.then(() => {
      next = null;
      return work();
    });
    return next;
  };
}

/** Repeats the chores by which this node heals. One that fails or hangs holds up no other. */
export function createSweeper({bus, clock, log}, chores) {
  let closed = false;
  let cancelTimer;
  let unsubscribe;

  const runners = Object.entries(chores).map(([chore, work]) =>
    inTurns(async () => {
      if (!closed) {
        await work().catch(err =>
          log.warn({err, chore}, 'A sweep failed and will be repeated'),
        );
      }
    }),
  );
  const sweep = () => Promise.all(runners.map(run => run()));

  function sweepRegularly() {
    cancelTimer = clock.after(EVERY_MS, sweepRegularly);
    sweep();
  }

  return {
    start() {
      unsubscribe = bus.subscribe(TOPIC, sweep);
      sweepRegularly();
    },

    sweepEveryNode: () => bus.publish(TOPIC, {}),

    async close() {
      closed = true;
      cancelTimer?.();
      unsubscribe?.();
      await sweep();
    },
  };
}
