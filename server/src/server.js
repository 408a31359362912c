import {createAccounts} from './accounts/index.js';
import {openBus} from './apps/bus.js';
import {createApps} from './apps/index.js';
import {serveAppSocket} from './apps/socket.js';
import {createBilling} from './billing/index.js';
import {createCalls} from './calls/index.js';
import {vacuumChangedTables} from './db/vacuum.js';
import {createDestinations} from './destinations/index.js';
import {createHealth} from './health.js';
import {createHttp} from './http/index.js';
import {startJobs} from './jobs/index.js';
import {createLines} from './lines/index.js';
import {createNotices} from './notices/index.js';
import {assertAdapters} from './ports/index.js';
import {createRecordings} from './recordings/index.js';
import {createTags} from './tags/index.js';

// Each area is given the areas above it. It may return `handlers` for its
// routes, `start` (run in this order) and `close` (run in reverse).
const AREAS = {
  health: createHealth,
  apps: createApps,
  notices: createNotices,
  billing: createBilling,
  lines: createLines,
  destinations: createDestinations,
  recordings: createRecordings,
  tags: createTags,
  calls: createCalls,
  accounts: createAccounts,
};

/** Starts one node on the database and adapters that its entry opened. */
export async function startServer({database, adapters, settings, log}) {
  assertAdapters(adapters);
  const {db} = database;
  const jobs = await startJobs({pool: database.pool, log});
  const bus = await openBus({database, log});
  const publicUrl = () => settings.publicUrl ?? http.listeningOrigin;
  const context = {...adapters, db, jobs, bus, settings, log, publicUrl};
  for (const [name, create] of Object.entries(AREAS)) {
    context[name] = create({...context});
  }
  const areas = Object.keys(AREAS).map(name => context[name]);

  const http = await createHttp({
    handlers: Object.assign({}, ...areas.map(area => area.handlers)),
    authenticate: context.accounts.authenticate,
    onSocket: socket => serveAppSocket(socket, context),
    settings,
    log,
  });
  await http.listen(settings.httpListen);
  for (const area of areas) {
    await area.start?.();
  }
  if (database.embedded) {
    await jobs.repeat('vacuum', '17 * * * *', () => vacuumChangedTables(db));
  }

  async function close() {
    await context.calls.hangUpAll();
    await http.close();
    for (const area of areas.toReversed()) {
      await area.close?.();
    }
    await jobs.close();
    await bus.close();
  }

  let closing;
  return {
    context,
    url: http.listeningOrigin,
    close: () => (closing ??= close()),
  };
}
