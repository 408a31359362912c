import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {MAX_NOTES_PER_RECORDING} from '#contract';
import {seedArchive} from '../../../../dev/seed/archive.js';
import {eventually} from '../../../support/eventually.js';
import {filesOf, idsOf, ownerOn, turnsOf} from '../owner.js';

export function testEditing(server) {
  const {db} = server;
  const rowsOf = (table, where) =>
    db
      .selectFrom(table)
      .selectAll()
      .where(({and}) => and(where))
      .execute();

  async function recordWithEverything({api, record}) {
    const {id} = await record({segments: turnsOf('A confidential matter.')});
    const tag = await api.ok('POST /tags', {name: 'Legal'});
    await api.ok(`PUT /recordings/${id}/tags/${tag.id}`);
    await api.ok(`PATCH /recordings/${id}`, {title: 'Confidential'});
    await api.ok(`PUT /recordings/${id}/notes/${randomUUID()}`, {
      text: 'Confidential',
    });
    return (await rowsOf('recordings', {id}))[0];
  }

  async function assertNothingLeftOf({id, audioKey}) {
    for (const table of [
      'segments',
      'notes',
      'recordingTags',
      'searchEntries',
    ]) {
      assert.deepEqual(await rowsOf(table, {recordingId: id}), [], table);
    }
    assert.doesNotMatch(
      JSON.stringify(await rowsOf('recordings', {id})),
      /confidential|\+1416/i,
    );
    await eventually(async () => !(await filesOf(server)).includes(audioKey));
  }

  test('renaming changes the title and not one byte of the MP3', async () => {
    const owner = await ownerOn(server);
    const recording = await owner.record();
    const before = await owner.audio(recording);
    const renamed = await owner.api.ok(`PATCH /recordings/${recording.id}`, {
      title: ' Lease ',
    });
    assert.equal(renamed.title, 'Lease');
    assert.deepEqual(await owner.audio(recording), before);
  });

  test('a correction keeps the machine’s words, and reaches the preview and search', async () => {
    const owner = await ownerOn(server);
    const recording = await owner.record({
      segments: turnsOf('Fifteen dollars.', 'Agreed.'),
    });
    const {segments} = await owner.transcript(recording);
    const correct = text =>
      owner.api.ok(
        `PATCH /recordings/${recording.id}/transcript/${segments[0].id}`,
        {text},
      );

    await correct('Fifty dolars.');
    assert.equal(
      (await correct('Fifty dollars.')).originalText,
      'Fifteen dollars.',
    );
    assert.equal(
      (await owner.read(recording)).previewText,
      'Fifty dollars. Agreed.',
    );
    assert.deepEqual(idsOf(await owner.search('fifty')), [recording.id]);
    assert.deepEqual(await owner.search('fifteen'), []);
    assert.equal((await correct('Fifteen dollars.')).originalText, null);
  });

  test('saving a note twice leaves one, and bookmarks come in order of time', async () => {
    const owner = await ownerOn(server);
    const recording = await owner.record();
    const route = id => `/recordings/${recording.id}/notes/${id}`;
    const [note, late, early] = [randomUUID(), randomUUID(), randomUUID()];
    await owner.api.ok(`PUT ${route(note)}`, {text: 'Draft'});
    await owner.api.ok(`PUT ${route(note)}`, {text: 'Final'});
    await owner.api.ok(`PUT ${route(late)}`, {atSec: 2});
    await owner.api.ok(`PUT ${route(early)}`, {text: 'Price', atSec: 0});
    assert.equal(
      (await owner.api(`PUT ${route(note)}`, {text: ' '})).status,
      400,
    );
    assert.deepEqual(
      (await owner.read(recording)).notes.map(({text}) => text),
      ['Price', '', 'Final'],
    );

    await owner.api.ok(`DELETE ${route(early)}`);
    await owner.api.ok(`DELETE ${route(early)}`);
    assert.deepEqual(await owner.search('price'), []);
  });

  test('past the limit a new note is refused, and an old one can still be changed', async () => {
    const {api, record} = await ownerOn(server);
    const {id} = await record();
    const notes = Array.from({length: MAX_NOTES_PER_RECORDING}, () => ({
      recordingId: id,
      id: randomUUID(),
      text: '',
      words: '',
      atSec: 1,
      createdAt: new Date(),
    }));
    await db.insertInto('notes').values(notes).execute();
    const save = noteId =>
      api(`PUT /recordings/${id}/notes/${noteId}`, {text: 'More'});
    assert.equal((await save(randomUUID())).body.code, 'too_large');
    assert.equal((await save(notes[0].id)).status, 200);
  });

  test('deleting hides a recording at once and leaves none of its words, numbers or audio', async () => {
    const owner = await ownerOn(server);
    const recording = await recordWithEverything(owner);
    await owner.api.ok(`DELETE /recordings/${recording.id}`);

    assert.deepEqual(await owner.list(), []);
    for (const part of ['', '/audio', '/transcript']) {
      assert.equal(
        (await owner.api(`GET /recordings/${recording.id}${part}`)).status,
        404,
      );
    }
    await assertNothingLeftOf(recording);
    assert.equal(await server.recordings.finish(recording.callId), false);
  });

  test('deleting the account leaves no row or file of its calls', async () => {
    const owner = await ownerOn(server);
    const recording = await recordWithEverything(owner);
    const {url} = await owner.api.ok('POST /exports', {timeZone: 'UTC'});
    await owner.api.ok('DELETE /me');

    await assertNothingLeftOf(recording);
    for (const table of ['recordings', 'tags', 'exports']) {
      assert.deepEqual(await rowsOf(table, {userId: owner.user.id}), [], table);
    }
    assert.equal((await fetch(url)).status, 403);
  });

  test('a large account is out of reach at once, and then cleared away', async () => {
    const owner = await ownerOn(server);
    const {id: userId, phoneE164} = owner.user;
    const oldest = await owner.record({startedAt: '2020-01-01T00:00:00Z'});
    const [row] = await rowsOf('recordings', {id: oldest.id});
    await seedArchive(server, userId, {count: 100, ownFiles: 0});
    const url = await owner.link(oldest);
    await owner.api.ok('DELETE /me');

    assert.equal((await fetch(url)).status, 404);
    const returned = await ownerOn(server, await server.signIn(phoneE164));
    assert.deepEqual(await returned.list(), []);
    await eventually(async () => !(await rowsOf('users', {id: userId}))[0]);
    await assertNothingLeftOf(row);
  });

  test('half an emoji is kept as a replacement character', async () => {
    const {api, record} = await ownerOn(server);
    const {title} = await api.ok(`PATCH /recordings/${(await record()).id}`, {
      title: '\udc00\udc00z😀',
    });
    assert.equal(title, '\ufffd\ufffdz😀');
  });
}
