import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {findHit, parseQuery} from '#contract';
import {seedArchive} from '../../../dev/seed/archive.js';
import {idsOf, ownerOn} from '../../server/recordings/owner.js';
import {testRoutes} from '../../server/recordings/routes/index.js';
import {startPostgres} from '../../support/postgres.js';
import {startTestServer} from '../../support/server.js';

const postgres = await startPostgres();
const server = await startTestServer({
  databaseUrl: await postgres.createDatabase(),
});
after(() => server.close().finally(postgres.stop));

const atOnce = (count, act) =>
  Promise.all(Array.from({length: count}, (_, index) => act(index)));

testRoutes(server);

test('paging through an archive finds exactly what reading every transcript finds', async () => {
  const {api, user} = await ownerOn(server);
  await seedArchive(server, user.id, {count: 450, ownFiles: 0});
  const rows = await server.db
    .selectFrom('recordings')
    .innerJoin('segments', 'recordingId', 'recordings.id')
    .select(({fn}) => [
      'recordings.id',
      'voicemail',
      fn.agg('array_agg', ['text']).as('texts'),
    ])
    .where('userId', '=', user.id)
    .groupBy('recordings.id')
    .orderBy('startedAt', 'desc')
    .execute();

  for (const query of ['roof cont', '"the the to"', 'ba "the lease"']) {
    const found = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await api.ok('POST /recordings/search', {
        query,
        cursor,
        limit: 20,
        filters: {voicemail: false},
      });
      found.push(...page.recordings);
      cursor = page.nextCursor;
    }
    const {terms} = parseQuery(query);
    const expected = rows.filter(
      ({voicemail, texts}) =>
        !voicemail &&
        findHit(
          terms,
          texts.map(text => ({text})),
        ),
    );
    assert.ok(expected.length > 0, query);
    assert.deepEqual(idsOf(found), idsOf(expected), query);
  }
});

test('every caller of a large archive is listed once, over several pages', async () => {
  const {api, user} = await ownerOn(server);
  await seedArchive(server, user.id, {count: 3500, ownFiles: 0});
  const first = await api.ok('GET /callers');
  const second = await api.ok(`GET /callers?cursor=${first.nextCursor}`);
  const callers = [...first.callers, ...second.callers];
  assert.equal(second.nextCursor, null);
  assert.equal(
    callers.reduce((sum, {count}) => sum + count, 0),
    3500,
  );
});

test('devices that create one name at the same moment get one tag', async () => {
  const {api} = await ownerOn(server);
  const tags = await atOnce(30, () =>
    api.ok('POST /tags', {id: randomUUID(), name: 'Client A'}),
  );
  assert.equal(new Set(idsOf(tags)).size, 1);
});

test('of simultaneous replacements of a recording’s tags, one wins whole', async () => {
  const {api, record, read} = await ownerOn(server);
  const recording = await record();
  const tags = await atOnce(20, index =>
    api.ok('POST /tags', {name: `Tag ${index}`}),
  );
  await atOnce(20, index =>
    api.ok(`PUT /recordings/${recording.id}/tags`, {tagIds: [tags[index].id]}),
  );
  assert.equal((await read(recording)).tagIds.length, 1);
});

test('notes saved at the same moment are all searchable', async () => {
  const {api, record, search} = await ownerOn(server);
  const {id} = await record();
  const words = [...'abcdefghijklmnop'].map(letter => `${letter}word`);
  await atOnce(words.length, index =>
    api.ok(`PUT /recordings/${id}/notes/${randomUUID()}`, {text: words[index]}),
  );
  assert.deepEqual(idsOf(await search(words.join(' '))), [id]);
});

test('edits that race with a deletion leave nothing on the deleted recording', async () => {
  const {api, record} = await ownerOn(server);
  const tag = await api.ok('POST /tags', {name: 'Raced'});
  for (let round = 0; round < 10; round += 1) {
    const {id} = await record();
    const answers = await Promise.all([
      api(`PUT /recordings/${id}/notes/${randomUUID()}`, {text: 'Early'}),
      api(`DELETE /recordings/${id}`),
      api(`PUT /recordings/${id}/tags/${tag.id}`),
      api(`PUT /recordings/${id}/notes/${randomUUID()}`, {text: 'Late'}),
      api(`PATCH /recordings/${id}`, {title: 'Late'}),
    ]);
    assert.deepEqual(
      answers.filter(({status}) => status >= 500),
      [],
    );
    const left = await server.db
      .selectFrom('passages')
      .select('text')
      .where('recordingId', '=', id)
      .execute();
    assert.deepEqual(left, [{text: ''}]);
  }
  assert.equal((await api.ok('GET /tags')).tags[0].count, 0);
});
