import assert from 'node:assert/strict';
import {createHash, randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {parse} from 'csv-parse/sync';
import {unzipSync} from 'fflate';
import {ownerOn, turnsOf} from '../owner.js';

const timeZone = 'Pacific/Honolulu';
const startedAt = '2027-01-08T02:30:00Z';

async function exportZip({api}, request) {
  const prepared = await api.ok('POST /exports', {timeZone, ...request});
  const zip = new Uint8Array(await (await fetch(prepared.url)).arrayBuffer());
  const files = unzipSync(zip);
  const textOf = name => Buffer.from(files[name]).toString();
  const index = parse(textOf('index.csv'), {bom: true, columns: true});
  return {...prepared, bytes: zip.length, files, textOf, index};
}

export function testExports(server) {
  test('a ZIP holds each MP3 and transcript under its name in the device’s time zone, with checksums', async () => {
    const owner = await ownerOn(server);
    const recording = await owner.record({
      startedAt,
      segments: turnsOf('Aloha.', 'Hello.'),
      pauses: [{startSec: 2, endSec: 3}],
    });
    const zip = await exportZip(owner, {names: {'+14165550123': 'Café/東京'}});
    const name = 'Café 東京_2027-01-07_1630';

    const checked = [`${name}.mp3`, `${name}.txt`, 'index.csv'];
    assert.deepEqual(Object.keys(zip.files), [...checked, 'SHA256SUMS.txt']);
    assert.deepEqual(
      Buffer.from(zip.files[`${name}.mp3`]),
      await owner.audio(recording),
    );
    assert.match(
      zip.textOf(`${name}.txt`),
      /\[0:00\] Café\/東京: Aloha\.\n\[0:01\] Me: Hello\.\n\[0:02\] \[Not recorded/,
    );
    assert.equal(
      zip.textOf('SHA256SUMS.txt'),
      checked
        .map(
          file =>
            `${createHash('sha256').update(zip.files[file]).digest('hex')}  ${file}\n`,
        )
        .join(''),
    );
    assert.equal(zip.index[0].Started, '2027-01-07 16:30:00 UTC-10:00');
    assert.ok(Math.abs(zip.approximateBytes / zip.bytes - 1) < 0.1);
  });

  test('only names that would collide on a disk get a suffix', async () => {
    const owner = await ownerOn(server);
    const names = {'+14165550101': 'Ann', '+14165550102': 'ANN'};
    for (const remoteE164 of [...Object.keys(names), null]) {
      await owner.record({startedAt, remoteE164});
    }
    const {index} = await exportZip(owner, {names});
    assert.deepEqual(index.map(row => row['Audio file'].toLowerCase()).sort(), [
      'ann_2027-01-07_1630.mp3',
      'ann_2027-01-07_1630_2.mp3',
      'unknown caller_2027-01-07_1630.mp3',
    ]);
  });

  test('the index’s cells stay text in a spreadsheet', async () => {
    const owner = await ownerOn(server);
    const {id} = await owner.record({startedAt});
    const tag = await owner.api.ok('POST /tags', {name: '007'});
    await owner.api.ok(`PUT /recordings/${id}/tags/${tag.id}`);
    await owner.api.ok(`PATCH /recordings/${id}`, {title: '=1+1'});
    await owner.api.ok(`PUT /recordings/${id}/notes/${randomUUID()}`, {
      text: 'He said "no",\nthen yes',
    });
    const names = {'+14165550123': 'May\x005'};
    const [named] = (await exportZip(owner, {names})).index;
    assert.equal(named.Name, "'May 5");
    const [row] = (await exportZip(owner)).index;
    assert.deepEqual(
      [row['Audio file'], row.Number, row.Title, row.Tags, row.Notes],
      [
        "'+14165550123_2027-01-07_1630.mp3",
        '(416) 555-0123',
        "'=1+1",
        "'007",
        'He said "no",\nthen yes',
      ],
    );
  });

  test('a selection or a tag exports only the account’s own part of it', async () => {
    const [owner, stranger] = [await ownerOn(server), await ownerOn(server)];
    const [chosen, foreign] = [await owner.record(), await stranger.record()];
    await owner.record();
    const tag = await owner.api.ok('POST /tags', {name: 'O’Neil (2)'});
    await owner.api.ok(`PUT /recordings/${chosen.id}/tags/${tag.id}`);

    for (const request of [
      {recordingIds: [chosen.id, foreign.id]},
      {tagId: tag.id},
    ]) {
      const {count, index} = await exportZip(owner, request);
      assert.deepEqual([count, index.length], [1, 1]);
    }
    for (const request of [{recordingIds: [chosen.id]}, {tagId: tag.id}]) {
      assert.equal(
        (await stranger.api('POST /exports', {timeZone, ...request})).status,
        404,
      );
    }
  });

  test('contact names cannot be read without the link, which cannot be altered and expires', async () => {
    const owner = await ownerOn(server);
    await owner.record();
    const {url} = await exportZip(owner, {
      names: {'+14165550123': 'Deep Throat'},
    });
    const saved = await server.db
      .selectFrom('exports')
      .selectAll()
      .where('userId', '=', owner.user.id)
      .executeTakeFirst();
    const readable =
      JSON.stringify(saved) + Buffer.from(saved.sealedRequest, 'base64');
    assert.ok(!readable.includes('Throat'));
    assert.ok(!readable.includes(new URL(url).searchParams.get('signature')));

    assert.equal((await fetch(`${url}x`)).status, 403);
    assert.equal(
      (await fetch(url.replace('expires=', 'expires=9'))).status,
      403,
    );
    server.clock.advance(601000);
    assert.equal((await fetch(url)).status, 403);
  });
}
