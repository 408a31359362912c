import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import fc from 'fast-check';
import {parseQuery} from '#contract';
import {idsOf, ownerOn, turnsOf} from '../owner.js';

const marked = ({passage, marks}) => marks.map(mark => passage.slice(...mark));

export function testSearch(server) {
  test('words are found however they are typed, and marked as they were said', async () => {
    const {record, search} = await ownerOn(server);
    await record({
      segments: turnsOf(
        'That is 100 dollars, not 1000.',
        '京都の東です',
        'An atelier.',
      ),
    });
    await record({
      segments: turnsOf(
        'Meet at the Café, 100% sure.',
        'Devant l’atelier de ma sœur.',
        '明日は東京に行きます',
        'It costs $2,500.',
      ),
    });
    const expected = {
      cafe: ['Café'],
      'CAFÉ mee': ['Meet', 'Café'],
      '100%': ['100%'],
      "l'atelier": ['l’atelier'],
      soeur: ['sœur'],
      東京: ['東京'],
      $2500: ['$2,500'],
    };
    for (const [query, words] of Object.entries(expected)) {
      assert.deepEqual(
        (await search(query)).map(({hit}) => marked(hit)),
        [words],
        query,
      );
    }
  });

  test('a quoted phrase needs its whole words in a row', async () => {
    const {record, search} = await ownerOn(server);
    await record({segments: turnsOf('I never thought you never said so.')});
    const {id} = await record({
      segments: turnsOf('Hello.', 'Well, I never said that.'),
    });
    const [only, ...others] = await search('“i never said”');
    assert.deepEqual([only.id, others], [id, []]);
    assert.deepEqual(only.hit, {
      source: 'transcript',
      passage: 'Well, I never said that.',
      marks: [[6, 18]],
      atSec: 1,
      speaker: 'me',
    });
    assert.deepEqual(await search('"i never sai"'), []);
    assert.deepEqual(idsOf(await search('"i never sai')), [id]);
  });

  test('words may be spread over the title, notes and transcript', async () => {
    const {api, record, search} = await ownerOn(server);
    const {id} = await record({segments: turnsOf('The roof leaks.')});
    await api.ok(`PATCH /recordings/${id}`, {title: 'Landlord'});
    await api.ok(`PUT /recordings/${id}/notes/${randomUUID()}`, {
      text: 'Deposit',
      atSec: 2,
    });
    const hitOf = async query => (await search(query))[0]?.hit;
    assert.equal((await hitOf('landlord')).source, 'title');
    assert.deepEqual(await hitOf('depo'), {
      source: 'note',
      passage: 'Deposit',
      marks: [[0, 7]],
      atSec: 2,
      speaker: null,
    });
    assert.equal((await hitOf('landlord deposit roof')).source, 'transcript');
    assert.equal(await hitOf('landlord window'), undefined);
  });

  test('a number is found by any part in any spelling, and a contact’s numbers add to the text’s matches', async () => {
    const {record, search} = await ownerOn(server);
    const ann = await record({remoteE164: '+14165550123'});
    const other = await record({
      remoteE164: '+13125550147',
      segments: turnsOf('Ann called.'),
    });
    const withheld = await record({remoteE164: null});
    for (const query of [
      '555-0123',
      '(416) 555',
      '1-416-555',
      '+1 416.555.0123',
      '\u202a(416) 555‑0123\u202c',
    ]) {
      assert.deepEqual(idsOf(await search(query)), [ann.id], query);
    }
    assert.deepEqual(idsOf(await search('ann', {numbers: ['416.555.0123']})), [
      other.id,
      ann.id,
    ]);
    assert.deepEqual(idsOf(await search('unknown', {numbers: [null]})), [
      withheld.id,
    ]);
  });

  test('filters narrow a search or a plain list, over years', async () => {
    const {api, record, search} = await ownerOn(server);
    const segments = turnsOf('About the order.');
    const old = await record({
      segments,
      startedAt: '2021-12-31T23:59:59Z',
      voicemail: true,
    });
    const mid = await record({
      segments,
      startedAt: '2024-06-01T00:00:00Z',
      direction: 'outbound',
    });
    const last = await record({
      segments,
      startedAt: '2026-02-10T12:00:00Z',
      remoteE164: null,
    });
    const tag = await api.ok('POST /tags', {name: 'Orders'});
    await api.ok(`POST /tags/${tag.id}/recordings`, {
      recordingIds: idsOf([old, last]),
    });
    const cases = [
      [{}, [last, mid, old]],
      [{voicemail: true}, [old]],
      [{voicemail: false, direction: 'inbound'}, [last]],
      [{tagId: tag.id}, [last, old]],
      [{callers: [null]}, [last]],
      [{callers: []}, []],
      [{from: '2024-05-31T14:00:00-10:00'}, [last, mid]],
      [{before: '2024-06-01T00:00:00Z'}, [old]],
      [{from: '0000-01-01T00:00:00Z'}, [last, mid, old]],
    ];
    for (const [filters, expected] of cases) {
      for (const query of ['', 'order']) {
        assert.deepEqual(
          idsOf(await search(query, {filters})),
          idsOf(expected),
          JSON.stringify(filters),
        );
      }
    }
  });

  test('a search takes its cursor in the body or the address, and refuses a misspelt filter', async () => {
    const {api, record, search} = await ownerOn(server);
    const [older] = [await record(), await record()];
    const route = 'POST /recordings/search';
    const {nextCursor: cursor} = await api.ok(route, {limit: 1, cursor: null});
    const {recordings} = await api.ok(`${route}?cursor=${cursor}`, {});
    assert.deepEqual(idsOf(recordings), [older.id]);
    assert.deepEqual(await search('', {cursor}), recordings);
    assert.equal((await api(route, {filters: {tag: 'A'}})).status, 400);
  });

  test('any title is found by its own text, and no query is an error', async () => {
    const {api, record, search} = await ownerOn(server);
    const {id} = await record({remoteE164: null});
    const awkward = fc.constantFrom(
      ...'\'"\\:*&|!()<->,%_{} ab1é東ﷺ½😀',
      '\ud83d',
    );
    const text = fc.oneof(
      fc.string({unit: awkward}),
      fc.string({unit: 'grapheme'}),
    );
    await fc.assert(
      fc.asyncProperty(text, async title => {
        await api.ok(`PATCH /recordings/${id}`, {title});
        const findsIt =
          parseQuery(title.toWellFormed()).terms.length > 0 || !title.trim();
        assert.deepEqual(idsOf(await search(title)), findsIt ? [id] : []);
      }),
      {seed: 11, numRuns: 40},
    );
  });
}
