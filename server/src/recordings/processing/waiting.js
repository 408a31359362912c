const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30000;

/** Something that happens once. Waiting for it throws as soon as `signal` aborts. */
export function createMilestone({clock, signal}) {
  const waiters = new Set();
  const wakeAll = () => waiters.forEach(wake => wake());
  signal.addEventListener('abort', wakeAll);

  const milestone = {
    reached: false,

    reach() {
      milestone.reached = true;
      wakeAll();
    },

    async wait({atMostMs} = {}) {
      if (!milestone.reached && !signal.aborted) {
        let wake;
        const woken = new Promise(resolve => (wake = resolve));
        const cancelTimer = atMostMs && clock.after(atMostMs, wake);
        waiters.add(wake);
        await woken;
        waiters.delete(wake);
        cancelTimer?.();
      }
      signal.throwIfAborted();
    },
  };
  return milestone;
}

/** Repeats `attempt`, ever more slowly, until it succeeds or `signal` aborts. */
export async function persist({clock, signal, log}, step, attempt) {
  const never = createMilestone({clock, signal});
  for (let delayMs = FIRST_RETRY_MS; ; delayMs *= 2) {
    signal.throwIfAborted();
    try {
      return await attempt();
    } catch (err) {
      signal.throwIfAborted();
      log.warn({err}, `Could not ${step}, and will try again`);
    }
    await never.wait({atMostMs: Math.min(delayMs, LAST_RETRY_MS)});
  }
}
