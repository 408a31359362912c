// `npm start`: the real server and adapters, with the test carrier as the telephone network.
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {systemClock as clock} from '../server/adapters/clock/index.js';
import {startNode} from '../server/bin/node.js';
import {OperatorError} from '../server/bin/OperatorError.js';
import {NEEDED_TO_SERVE, readSettings} from '../server/bin/settings.js';
import {stopSignal} from '../server/bin/signals.js';
import {startCarrier} from './carrier/index.js';
import {MADE_UP_PLAN} from './fakes/lookup.js';
import {createApprovingReceipts} from './fakes/receipts.js';
import {lineNumbers} from './numbers.js';
import {DEV_FOLDER, usualOrFreePort, terminalLog as log} from './terminal.js';
import {buildWebApp} from './web/build.js';
import {dialRoute} from './web/dialRoute.js';

const {host} = parseArgs({
  options: {host: {type: 'string', default: '127.0.0.1'}},
}).values;
const webFolder = join(DEV_FOLDER, 'web');

console.log('Building the app and starting the server…');
const carrier = await startCarrier({
  log,
  lineOf,
  port: await usualOrFreePort(8090),
  stateFile: join(DEV_FOLDER, 'carrier.json'),
});
const [node] = await Promise.all([
  serve(),
  buildWebApp({outDir: webFolder}),
]).catch(error => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
await carrier.connect({
  sipAddress: node.context.trunk.address,
  appUrl: node.url,
});

console.log(`
Saidso is running. Open these two pages side by side:

  The app          ${node.url}
  The other phone  ${carrier.url}

Sign in to the app as (415) 555-0142. Your code arrives on the other phone,
which can then call you. No call or text leaves this machine. Ctrl+C stops.
Firefox carries no audio over 127.0.0.1: use SAIDSO_WEBRTC_HOST=0.0.0.0 npm start.
`);
if (host !== '127.0.0.1') {
  console.log(
    `For a phone on this network, put this line in .env:\n\n  SAIDSO_SERVER_URL=${node.url}\n`,
  );
}

await stopSignal();
await node.close();
await carrier.close();
process.exit();

async function serve() {
  const settings = readSettings(NEEDED_TO_SERVE, {
    SAIDSO_DATA_DIR: join(DEV_FOLDER, 'data'),
    SAIDSO_HTTP_LISTEN: `${host}:${await usualOrFreePort(8080, host)}`,

    SAIDSO_SIP_LISTEN: '127.0.0.1:0',
    SAIDSO_TRUNK_URL: carrier.trunkUrl,
    SAIDSO_SMS_URL: carrier.smsUrl,
    SAIDSO_MAIL_URL: carrier.mailUrl,
    SAIDSO_MAIL_FROM: 'saidso@example.com',
    SAIDSO_LINES: lineNumbers(100).join(),
    SAIDSO_MEXICO_PLAN: MADE_UP_PLAN,
    // No other setting is passed on, so this can never reach a real database or trunk.
    SAIDSO_WEBRTC_HOST: process.env.SAIDSO_WEBRTC_HOST ?? host,
    SAIDSO_SPEECH_MODEL: process.env.SAIDSO_SPEECH_MODEL,
    XDG_CACHE_HOME: process.env.XDG_CACHE_HOME,
  });
  return startNode(
    {...settings, webFolder, httpPlugins: [dialRoute(carrier)]},
    log,
    {receipts: createApprovingReceipts({clock})},
  );
}

async function lineOf(phoneE164) {
  const lines = await node.context.lines.list();
  return lines.find(line => line.ownerE164 === phoneE164)?.numberE164 ?? null;
}
