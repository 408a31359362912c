import {EventEmitter, once} from 'node:events';

const tenthOf = ({progress}) => Math.floor(progress * 10);

/** Holds the model's status, and tells listeners and the log of changes that matter. */
export function createStatus(initial, log) {
  const events = new EventEmitter().setMaxListeners(0);
  let status = initial;

  function report(before) {
    const {state, activity, progress, problem} = status;
    if (state === 'ready') {
      log.info('The speech model is ready');
    } else if (state === 'unavailable') {
      if (problem !== before.problem) {
        log.warn(`Calls get no text for now. ${problem}`);
      }
    } else if (
      activity &&
      (activity !== before.activity || tenthOf(status) > tenthOf(before))
    ) {
      log.info(`${activity}: ${Math.floor(progress * 100)}%`);
    }
  }

  return {
    get: () => status,

    set(next, {quietly = false} = {}) {
      const before = status;
      status = next;
      if (!quietly) {
        report(before);
      }
      if (next.state !== before.state) {
        events.emit('state');
      }
    },

    onChange(listener) {
      events.on('state', listener);
    },

    async untilReady(signal) {
      while (status.state === 'loading') {
        await once(events, 'state', {signal});
      }
      if (status.state === 'unavailable') {
        throw new Error(status.problem);
      }
    },
  };
}
