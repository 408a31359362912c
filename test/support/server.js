import {join} from 'node:path';
import {fakeAdapters, fakeSettings} from '../../dev/fakes/index.js';
import {openDatabase} from '../../server/src/db/index.js';
import {startServer} from '../../server/src/server.js';
import {apiClient, signInByText} from '../../dev/api.js';
import {createTestClock} from './clock.js';
import {seedDataFolder} from './database.js';
import {testLog} from './log.js';
import {lineNumbers, userNumber} from '../../dev/numbers.js';
import {scratchFolder} from './scratch.js';

/**
 * The real server with fakes plugged in. Pass an earlier server's `dataDir`
 * to restart it, or a `databaseUrl` to run on PostgreSQL.
 */
export async function startTestServer({
  dataDir: usedDataDir,
  databaseUrl,
  log = testLog,
  ...overrides
} = {}) {
  const dataDir = usedDataDir ?? scratchFolder();
  if (!usedDataDir && !databaseUrl) {
    await seedDataFolder(dataDir);
  }
  const database = await openDatabase({
    url: databaseUrl,
    folder: join(dataDir, 'database'),
    log,
  });
  const adapters = await fakeAdapters(
    {dataDir, log},
    {clock: createTestClock(), ...overrides.adapters},
  );
  const settings = {
    ...fakeSettings(dataDir),
    lines: lineNumbers(100),
    ...overrides.settings,
  };
  const {context, url, close} = await startServer({
    database,
    adapters,
    settings,
    log,
  });
  let signUps = 0;

  return {
    ...context,
    url,
    dataDir,
    api: apiClient(url),

    /** Resolves with `{token, user, recorderLine, plan, api}`; a new account unless a number is given. */
    signIn: (phoneE164 = userNumber(signUps++), device = {}) =>
      signInByText({
        url,
        phoneE164,
        lastTextTo: number =>
          adapters.sms.sent.findLast(({to}) => to === number).text,
        ...device,
      }),

    async close() {
      await close();
      await Promise.all(
        Object.values(adapters).map(adapter => adapter?.close?.()),
      );
      await database.close();
    },
  };
}
