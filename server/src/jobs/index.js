import {setImmediate as nextTurn} from 'node:timers/promises';
import PgBoss from 'pg-boss';

const RETRYING = {retryLimit: 100000, retryDelay: 15};
const DEADLOCK = '40P01';

// pg-boss sends whole "begin; …; commit" scripts, which a failure leaves open.
async function executeSql(pool, text, values) {
  const client = await pool.connect();
  try {
    return await client.query(text, values ?? []);
  } catch (error) {
    await client.query('rollback');
    if (error.code !== DEADLOCK) {
      throw error;
    }
  } finally {
    client.release();
  }
  // Nodes that start together can deadlock while they create their queues.
  return executeSql(pool, text, values);
}

/** Work that must survive a restart, shared among all nodes and workers. */
export async function startJobs({pool, log}) {
  const underWay = new Set();
  function track(task) {
    underWay.add(task);
    return task.finally(() => underWay.delete(task));
  }

  const boss = new PgBoss({
    db: {executeSql: (text, values) => track(executeSql(pool, text, values))},
  });
  boss.on('error', error => log.warn({err: error}, 'The job queue failed'));
  await boss.start();
  const workers = new Set();

  /** A failed job is retried until it succeeds, unless `options` says otherwise. */
  const define = (name, options) =>
    boss.createQueue(name, {...RETRYING, ...options});

  /** Resolves with a function that stops taking these jobs. */
  async function work(name, handle) {
    const id = await boss.work(name, async ([job]) => {
      try {
        await track(handle(job.data));
      } catch (error) {
        log.error({err: error, job: name}, 'A job failed');
        throw error;
      }
    });
    const worker = {name, id};
    workers.add(worker);
    return () => {
      workers.delete(worker);
      return boss.offWork({id});
    };
  }

  return {
    define,
    work,

    async send(name, data, options = {}) {
      await boss.send(name, data, options);
      [...workers]
        .filter(worker => worker.name === name)
        .forEach(({id}) => boss.notifyWorker(id));
    },

    /** Runs `handle` on one node at each tick of `cron`. */
    async repeat(name, cron, handle) {
      await define(name, {
        policy: 'short',
        retryLimit: 0,
        retentionMinutes: 60,
      });
      await work(name, handle);
      await boss.schedule(name, cron);
    },

    // pg-boss's own stop waits neither for a job that it is still fetching
    // nor for the query that records a job's outcome.
    async close() {
      await boss.stop({timeout: 5000});
      while (underWay.size > 0) {
        await Promise.allSettled(underWay);
        await nextTurn();
      }
    },
  };
}
