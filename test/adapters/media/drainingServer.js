// Stands in for a server with one call, which answers each signal with an offer from its bridge.
import {openMedia} from '../../../server/adapters/media/index.js';
import {testLog} from '../../support/log.js';

const media = await openMedia({
  host: '127.0.0.1',
  spoolFolder: process.argv[2],
  log: testLog,
});
const bridge = await media.openBridge();
await bridge.startRecording('draining');

async function report() {
  await bridge.play('warning', 'trunk');
  process.send(await bridge.negotiator.createOffer().catch(String));
}

process.on('SIGINT', report).on('SIGTERM', report);
process.send('ready');
