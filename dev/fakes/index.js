import {join} from 'node:path';
import {systemClock} from '../../server/adapters/clock/index.js';
import {openMp3Encoder} from '../../server/adapters/mp3/index.js';
import {openSpool} from '../../server/adapters/spool/index.js';
import {openFolderStorage} from '../../server/adapters/storage/folder.js';
import {createTextWaker} from '../../server/adapters/waker/index.js';
import {createFakeLookup} from './lookup.js';
import {createFakeMedia} from './media.js';
import {createOutbox} from './outbox.js';
import {createApprovingReceipts} from './receipts.js';
import {createFakeSpeech} from './speech.js';
import {createFakeTrunk} from './trunk.js';

/** A server's adapters with nothing behind them but a folder. */
export async function fakeAdapters({dataDir, log}, overrides = {}) {
  const {clock = systemClock, sms = createOutbox()} = overrides;
  const spoolFolder = join(dataDir, 'spool');
  return {
    clock,
    sms,
    mail: createOutbox(),
    waker: createTextWaker({sms}),
    trunk: createFakeTrunk(),
    media: createFakeMedia({spoolFolder, clock}),
    speech: createFakeSpeech(),
    lookup: await createFakeLookup(),
    receipts: createApprovingReceipts({clock}),
    spool: await openSpool({folder: spoolFolder}),
    encoder: await openMp3Encoder({log}),
    storage: await openFolderStorage({folder: join(dataDir, 'audio')}),
    ...overrides,
  };
}

export const fakeSettings = dataDir => ({
  dataDir,
  httpListen: {host: '127.0.0.1', port: 0},
  webFolder: join(import.meta.dirname, '../../web/dist'),
  nodeId: dataDir,
  secret: 'This secret is for development only.',
  lines: [],
  maxCalls: 200,
  requestsPerMinute: 1000000,
  codesPerAddressHour: 1000000,
  codesPerServerHour: 1000000,
});
