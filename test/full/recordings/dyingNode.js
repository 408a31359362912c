// A node that records one call and is killed at the moment its arguments name.
import {ownerOn, turnsOf} from '../../server/recordings/owner.js';
import {startTestServer} from '../../support/server.js';

const [moment, dataDir, databaseUrl] = process.argv.slice(2);
const server = await startTestServer({dataDir, databaseUrl});
const {encoder, storage, speech} = server;
const {encode, put, transcribe} = {...encoder, ...storage, ...speech};
const die = () => process.kill(process.pid, 'SIGKILL');

async function* dyingAfterFirst(items) {
  for await (const item of items) {
    yield item;
    die();
  }
}

const MOMENTS = {
  encoding: () =>
    (encoder.encode = (audio, options) =>
      encode(dyingAfterFirst(audio), options)),
  storing: () => (storage.put = (...file) => put(...file).then(die)),
  transcription: () =>
    (speech.transcribe = (...input) => dyingAfterFirst(transcribe(...input))),
  deletion: () => (storage.remove = die),
};
MOMENTS[moment]();

const owner = await ownerOn(server);
const {id} = await owner.record({
  durationSec: 10,
  segments: turnsOf('One.', 'Two.'),
});
await owner.api(`DELETE /recordings/${id}`);
