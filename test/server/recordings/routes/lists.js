import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {idsOf, ownerOn} from '../owner.js';

export function testLists(server) {
  test('paging shows each recording once, though some share a moment and others come and go', async () => {
    const {api, record} = await ownerOn(server);
    const made = [];
    for (const day of [1, 2, 2, 2, 3]) {
      made.push(await record({startedAt: `2026-03-0${day}T10:00:00Z`}));
    }
    const first = await api.ok('GET /recordings?cursor=&limit=2');
    await record();
    await api.ok(`DELETE /recordings/${first.recordings[1].id}`);
    const rest = await api.ok(
      `GET /recordings?limit=3&cursor=${first.nextCursor}`,
    );

    const seen = idsOf([...first.recordings, ...rest.recordings]);
    assert.deepEqual([seen[0], seen[4]], [made[4].id, made[0].id]);
    assert.deepEqual(seen.sort(), idsOf(made).sort());
    assert.equal(rest.nextCursor, null);
  });

  test('a made-up cursor is refused by name', async () => {
    const {api} = await ownerOn(server);
    for (const path of ['recordings', 'callers']) {
      const {status, body} = await api(`GET /${path}?cursor=12%27`);
      assert.deepEqual([status, body.field], [400, 'cursor']);
    }
  });

  test('callers are counted over the whole archive, with withheld numbers as one', async () => {
    const {api, record} = await ownerOn(server);
    const [ann, bob] = ['+14165550123', '+13125550147'];
    const made = [];
    for (const remoteE164 of [null, ann, bob, null, ann, bob]) {
      made.push(await record({remoteE164}));
    }
    await api.ok(`DELETE /recordings/${made[5].id}`);
    const {callers} = await api.ok('GET /callers');
    assert.deepEqual(
      callers.map(({remoteE164, count}) => [remoteE164, count]),
      [
        [ann, 2],
        [null, 2],
        [bob, 1],
      ],
    );
  });

  test('a device learns which of its recordings are gone, and nothing about other accounts', async () => {
    const {api, record} = await ownerOn(server);
    const stranger = await ownerOn(server);
    const [kept, deleted, theirs] = [
      await record(),
      await record(),
      await stranger.record(),
    ];
    const gone = [deleted.id, theirs.id, randomUUID()];
    await api.ok('POST /recordings/delete', {recordingIds: gone});

    assert.deepEqual(
      await api.ok('POST /recordings/missing', {
        recordingIds: [kept.id.toUpperCase(), ...gone],
      }),
      {recordingIds: gone},
    );
    assert.deepEqual(idsOf(await stranger.list()), [theirs.id]);
  });
}
