import {join} from 'node:path';
import {startCarrier} from '../../dev/carrier/index.js';
import {MADE_UP_PLAN} from '../../dev/fakes/lookup.js';
import {createApprovingReceipts} from '../../dev/fakes/receipts.js';
import {createFakeSpeech} from '../../dev/fakes/speech.js';
import {dialRoute} from '../../dev/web/dialRoute.js';
import {startNode} from '../../server/bin/node.js';
import {NEEDED_TO_SERVE, readSettings} from '../../server/bin/settings.js';
import {apiClient, signInByText} from '../../dev/api.js';
import {createTestClock} from './clock.js';
import {seedDataFolder} from './database.js';
import {testLog as log} from './log.js';
import {lineNumbers, userNumber} from '../../dev/numbers.js';
import {scratchFolder} from './scratch.js';

export const WEB_FOLDER =
  process.env.SAIDSO_TEST_WEB ?? join(import.meta.dirname, '../../.dev/web');

export const environmentFor = (carrier, dataDir) => ({
  PATH: process.env.PATH,
  XDG_CACHE_HOME: process.env.XDG_CACHE_HOME,
  SAIDSO_DATA_DIR: dataDir,
  SAIDSO_HTTP_LISTEN: '127.0.0.1:0',
  SAIDSO_SIP_LISTEN: '127.0.0.1:0',
  SAIDSO_TRUNK_URL: carrier.trunkUrl,
  SAIDSO_SMS_URL: carrier.smsUrl,
  SAIDSO_LINES: lineNumbers(200).join(),
  SAIDSO_MAIL_URL: carrier.mailUrl,
  SAIDSO_MAIL_FROM: 'saidso@example.com',
  SAIDSO_MEXICO_PLAN: MADE_UP_PLAN,
  SAIDSO_CODES_PER_ADDRESS_HOUR: '1000',
  SAIDSO_REQUESTS_PER_MINUTE: '1000000',
});

let signUps = 0;

/** Signs in with the code that the carrier received; as a new account unless a number is given. */
export const signInThrough = (
  carrier,
  url,
  phoneE164 = userNumber(signUps++),
  device = {},
) => signInByText({url, phoneE164, lastTextTo: carrier.lastTextTo, ...device});

/**
 * The server in this process, on its real adapters and the test carrier, with a
 * clock that can be moved and a store that approves. Speech is scripted unless
 * `realSpeech` is set.
 */
export async function startStack({
  environment,
  adapters,
  realSpeech,
  webFolder = WEB_FOLDER,
} = {}) {
  const dataDir = scratchFolder();
  await seedDataFolder(dataDir);
  const carrier = await startCarrier({log});
  const clock = adapters?.clock ?? createTestClock();
  const settings = readSettings(NEEDED_TO_SERVE, {
    ...environmentFor(carrier, dataDir),
    ...environment,
  });
  const {context, url, close} = await startNode(
    {...settings, webFolder, httpPlugins: [dialRoute(carrier)]},
    log,
    {
      clock,
      receipts: createApprovingReceipts({clock}),
      ...(!realSpeech && {speech: createFakeSpeech()}),
      ...adapters,
    },
  );
  const sipAddress = context.trunk.address;
  await carrier.connect({sipAddress, appUrl: url});

  return {
    ...context,
    url,
    dataDir,
    carrier,
    sipAddress,
    api: apiClient(url),
    signIn: (...who) => signInThrough(carrier, url, ...who),
    async close() {
      await close();
      await carrier.close();
    },
  };
}
