import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';

const CHANNEL = 'saidso';

/**
 * Messages by topic, to this node and, on PostgreSQL, to every other. Delivery
 * here needs no database, so a running call outlives an outage.
 */
export async function openBus({database, log}) {
  const topics = new EventEmitter().setMaxListeners(0);
  const origin = randomUUID();
  let lastNotify = Promise.resolve();

  await database.listen?.(CHANNEL, payload => {
    const {from, topic, message} = JSON.parse(payload);
    if (from !== origin) {
      topics.emit(topic, message);
    }
  });

  // One at a time, since the pool would otherwise reorder them.
  function notifyOthers(payload) {
    lastNotify = lastNotify
      .then(() =>
        database.pool.query('select pg_notify($1, $2)', [CHANNEL, payload]),
      )
      .catch(error =>
        log.warn({err: error}, 'Could not reach the other nodes'),
      );
  }

  return {
    /** `message` is JSON of less than 8,000 bytes. */
    publish(topic, message) {
      queueMicrotask(() => topics.emit(topic, message));
      if (database.listen) {
        notifyOthers(JSON.stringify({from: origin, topic, message}));
      }
    },

    subscribe(topic, listener) {
      topics.on(topic, listener);
      return () => topics.off(topic, listener);
    },

    close: () => lastNotify,
  };
}
