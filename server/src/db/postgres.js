import pg from 'pg';

const RELISTEN_MS = 1000;

// Counts come back as numbers, as they do from the embedded engine.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export function openPostgres({url, log}) {
  const options = {
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    types,
  };
  const onLost = error => log.warn({err: error}, 'Lost a database connection');
  const pool = new pg.Pool(options);
  // A client that is in use reports its errors only to its own listeners.
  pool.on('connect', client => client.on('error', onLost));
  pool.on('error', onLost);

  let listener;
  let retry;
  let closed = false;

  async function listen(channel, onPayload) {
    const client = new pg.Client(options);
    listener = client;
    client.on('error', onLost);
    client.on('notification', ({payload}) => onPayload(payload));
    client.once('end', () => {
      if (!closed) {
        retry = setTimeout(listen, RELISTEN_MS, channel, onPayload);
      }
    });
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      onLost(error);
      await client.end();
    }
  }

  async function close() {
    closed = true;
    clearTimeout(retry);
    await Promise.all([listener?.end(), pool.end()]);
  }

  return {pool, listen, close};
}
