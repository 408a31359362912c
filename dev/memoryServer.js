// `npm run start:memory`: the real server on a database in memory, with fakes
// plugged in and one account that has sample recordings. Calls are simulated.
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {formatNumber} from '#contract';
import {closeAdapters} from '../server/bin/adapters.js';
import {stopSignal} from '../server/bin/signals.js';
import {openDatabase} from '../server/src/db/index.js';
import {startServer} from '../server/src/server.js';
import {signInByText} from './api.js';
import {fakeAdapters, fakeSettings} from './fakes/index.js';
import {lineNumbers, userNumber} from './numbers.js';
import {seedSamples} from './seed/recordings.js';
import {DEV_FOLDER, terminalLog as log, usualOrFreePort} from './terminal.js';
import {buildWebApp} from './web/build.js';

const phoneE164 = userNumber(42);
const dataDir = await mkdtemp(join(tmpdir(), 'saidso-'));
const webFolder = join(DEV_FOLDER, 'web-memory');
const [database, adapters] = await Promise.all([
  openDatabase({log}),
  fakeAdapters({dataDir, log}),
  buildWebApp({outDir: webFolder, variant: 'memory'}),
]);
const settings = {
  ...fakeSettings(dataDir),
  httpListen: {host: '127.0.0.1', port: await usualOrFreePort(8080)},
  lines: lineNumbers(100),
  webFolder,
};
const {context, url, close} = await startServer({
  database,
  adapters,
  settings,
  log,
});

const {user} = await signInByText({
  url,
  phoneE164,
  lastTextTo: () => adapters.sms.sent.at(-1).text,
});
await seedSamples(context, user.id);
for (const outbox of [adapters.sms, adapters.mail]) {
  outbox.send = async ({to, text}) => console.log(`To ${to}: ${text}`);
}
console.log(
  `Open ${url} and sign in as ${formatNumber(phoneE164)}. Codes are printed here.`,
);

await stopSignal();
await close();
await closeAdapters(adapters);
await rm(dataDir, {recursive: true});
process.exit();
