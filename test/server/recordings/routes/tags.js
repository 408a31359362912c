import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {idsOf, ownerOn} from '../owner.js';

const countsOf = async api =>
  (await api.ok('GET /tags')).tags.map(({name, count}) => [name, count]);

export function testTags(server) {
  test('names that differ in case, spacing or Unicode form are one tag', async () => {
    const {api} = await ownerOn(server);
    for (const [name, again] of [
      ['Client A', ' client  a '],
      ['Café', 'CAFE\u0301'],
      ['Straße', 'STRASSE'],
      ['Pasted', '\u202aPasted\u202c'],
      ['❤', '❤\ufe0f'],
    ]) {
      const tag = await api.ok('POST /tags', {name});
      assert.deepEqual(
        await api.ok('POST /tags', {name: again, id: randomUUID()}),
        {id: tag.id, name},
      );
    }
  });

  test('a name has 1 to 30 characters as people see them', async () => {
    const {api} = await ownerOn(server);
    const statusOf = async name => (await api('POST /tags', {name})).status;
    assert.equal(await statusOf('👩‍👩‍👧'.repeat(30)), 200);
    assert.equal(await statusOf('a'.repeat(31)), 400);
    assert.equal(await statusOf(' \u200b '), 400);
  });

  test('a replayed creation finds its tag even after a rename', async () => {
    const {api} = await ownerOn(server);
    const creation = {id: randomUUID(), name: 'Leads'};
    await api.ok('POST /tags', creation);
    const renamed = await api.ok(`PATCH /tags/${creation.id}`, {
      name: 'Clients',
    });
    assert.deepEqual(await api.ok('POST /tags', creation), renamed);
    assert.deepEqual(await countsOf(api), [['Clients', 0]]);
  });

  test('an id that another account uses makes a separate tag', async () => {
    const [owner, stranger] = [await ownerOn(server), await ownerOn(server)];
    const {id} = await owner.api.ok('POST /tags', {name: 'Private'});
    await owner.api.ok(
      `PUT /recordings/${(await owner.record()).id}/tags/${id}`,
    );

    assert.deepEqual(await stranger.api.ok('POST /tags', {id, name: 'Mine'}), {
      id,
      name: 'Mine',
    });
    assert.deepEqual(await countsOf(stranger.api), [['Mine', 0]]);
    assert.deepEqual(await stranger.search('', {filters: {tagId: id}}), []);
    await stranger.api.ok(`DELETE /tags/${id}`);
    assert.deepEqual(await countsOf(owner.api), [['Private', 1]]);
  });

  test('a tag can change its case but not take another’s name', async () => {
    const {api} = await ownerOn(server);
    await api.ok('POST /tags', {name: 'Case 10'});
    const {id} = await api.ok('POST /tags', {name: 'case 9'});
    assert.equal(
      (await api(`PATCH /tags/${id}`, {name: 'CASE 10'})).body.code,
      'tag_exists',
    );
    await api.ok(`PATCH /tags/${id}`, {name: 'Case 9'});
    assert.deepEqual(await countsOf(api), [
      ['Case 9', 0],
      ['Case 10', 0],
    ]);
  });

  test('adding and removing are safe to repeat, and setting is all or nothing', async () => {
    const owner = await ownerOn(server);
    const {api} = owner;
    const recording = await owner.record();
    const route = `/recordings/${recording.id}/tags`;
    const [a, b] = idsOf([
      await api.ok('POST /tags', {name: 'A'}),
      await api.ok('POST /tags', {name: 'B'}),
    ]);

    for (const step of [
      `PUT ${route}/${a}`,
      `PUT ${route}/${b}`,
      `DELETE ${route}/${a}`,
    ]) {
      assert.deepEqual(await api.ok(step), await api.ok(step));
    }
    assert.equal(
      (await api(`PUT ${route}`, {tagIds: [a, randomUUID()]})).status,
      404,
    );
    assert.deepEqual((await owner.read(recording)).tagIds, [b]);
    assert.deepEqual((await api.ok(`PUT ${route}`, {tagIds: [a, a]})).tagIds, [
      a,
    ]);
    assert.deepEqual((await api.ok(`PUT ${route}`, {tagIds: []})).tagIds, []);
  });

  test('tagging many passes over deleted and foreign recordings, and deleting the tag keeps the rest', async () => {
    const {api, record, list} = await ownerOn(server);
    const [kept, deleted] = [await record(), await record()];
    const foreign = await (await ownerOn(server)).record();
    const tag = await api.ok('POST /tags', {name: 'Client A'});
    await api.ok(`DELETE /recordings/${deleted.id}`);
    await api.ok(`POST /tags/${tag.id}/recordings`, {
      recordingIds: idsOf([kept, deleted, foreign]),
    });
    assert.deepEqual(await countsOf(api), [['Client A', 1]]);

    await api.ok(`DELETE /tags/${tag.id}`);
    assert.deepEqual(
      (await list()).map(({id, tagIds}) => [id, tagIds]),
      [[kept.id, []]],
    );
    assert.equal(
      (await api(`PUT /recordings/${kept.id}/tags/${tag.id}`)).status,
      404,
    );
  });
}
