import assert from 'node:assert/strict';
import {createHash, randomBytes} from 'node:crypto';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import test from 'node:test';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import {openSpeech} from '../../../server/adapters/speech/index.js';
import {openHubModel} from '../../../server/adapters/speech/model/hub.js';
import {silence} from '../../support/audio.js';
import {testLog as log} from '../../support/log.js';
import {scratchFolder} from '../../support/scratch.js';
import {turnsOf} from '../../support/speech.js';

const model = 'maker/model';
const WEIGHTS = 'model.safetensors';
const FILES = {
  [WEIGHTS]: randomBytes(4000),
  'config.json': Buffer.from('{"model_type": "whisper"}'),
};

async function startHub(t) {
  const root = scratchFolder();
  const listing = Object.entries(FILES).map(([path, bytes]) => {
    writeFileSync(join(root, path), bytes);
    const oid = createHash('sha256').update(bytes).digest('hex');
    return {path, size: bytes.length, lfs: {oid}};
  });
  const ranges = [];
  const hub = Fastify({forceCloseConnections: true})
    .addHook('onRequest', async ({headers}) => {
      ranges.push(headers.range);
    })
    .get(`/api/models/${model}/tree/main`, () => listing)
    .register(fastifyStatic, {root, prefix: `/${model}/resolve/main/`});
  t.after(() => hub.close());
  return {ranges, hubUrl: await hub.listen({host: '127.0.0.1', port: 0})};
}

async function downloadAfter(t, earlierBytes) {
  const {hubUrl, ranges} = await startHub(t);
  const folder = scratchFolder();
  const path = join(folder, WEIGHTS);
  writeFileSync(path, earlierBytes);
  const {download} = await openHubModel({hubUrl, model}, folder);
  return {path, ranges, download: () => download(WEIGHTS)};
}

test('a download that broke off goes on where it stopped', async t => {
  const {path, ranges, download} = await downloadAfter(
    t,
    FILES[WEIGHTS].subarray(0, 1500),
  );
  await download();
  assert.equal(ranges.at(-1), 'bytes=1500-');
  assert.deepEqual(readFileSync(path), FILES[WEIGHTS]);
});

test('a damaged download is thrown away, and the next try is whole', async t => {
  const {path, download} = await downloadAfter(t, 'damaged');
  await assert.rejects(download(), /does not match its checksum/);
  assert.equal(existsSync(path), false);
  await download();
  assert.deepEqual(readFileSync(path), FILES[WEIGHTS]);
});

for (const [name, problem] of [
  [model, /is not a Parakeet TDT model/],
  ['maker/unknown', /answered 404/],
  ['not a name', /neither a folder nor a model’s name/],
  ['none', /switched off/],
]) {
  test(`the model "${name}" is unavailable, and the status says why`, async t => {
    const {hubUrl} = await startHub(t);
    const cacheDir = scratchFolder();
    const speech = openSpeech({model: name, hubUrl, cacheDir, log});
    t.after(speech.close);
    await assert.rejects(turnsOf(speech, {them: silence(1)}), problem);
    assert.equal(speech.status().state, 'unavailable');
  });
}
