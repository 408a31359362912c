import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {test} from 'node:test';
import {ownerOn} from '../owner.js';

async function fetchAll(url, options) {
  const response = await fetch(url, options);
  const bytes = Buffer.from(await response.arrayBuffer());
  return {
    status: response.status,
    ...Object.fromEntries(response.headers),
    bytes,
  };
}

export function testAudio(server) {
  test('a link serves the MP3 that the details describe, with no token', async () => {
    const owner = await ownerOn(server);
    const recording = await owner.read(await owner.record());
    const url = await owner.link(recording);
    const whole = await fetchAll(url);
    assert.equal(whole['content-type'], 'audio/mpeg');
    assert.equal(
      createHash('sha256').update(whole.bytes).digest('hex'),
      recording.sha256,
    );

    const head = await fetchAll(url, {method: 'HEAD'});
    assert.equal(head['content-length'], String(recording.sizeBytes));
    assert.equal(head['accept-ranges'], 'bytes');
  });

  test('ranges are served as players ask for them', async () => {
    const owner = await ownerOn(server);
    const url = await owner.link(await owner.record());
    const {bytes} = await fetchAll(url);
    const last = bytes.length - 1;
    const ranges = {
      '0-1': [0, 1],
      '500-': [500, last],
      '-128': [last - 127, last],
      '9-99999999': [9, last],
      '-99999999': [0, last],
    };
    for (const [range, [start, end]] of Object.entries(ranges)) {
      const part = await fetchAll(url, {headers: {range: `bytes=${range}`}});
      assert.deepEqual(
        [part.status, part['content-range']],
        [206, `bytes ${start}-${end}/${bytes.length}`],
      );
      assert.deepEqual(part.bytes, bytes.subarray(start, end + 1));
    }
    const beyond = await fetchAll(url, {
      headers: {range: `bytes=${bytes.length}-`},
    });
    assert.deepEqual(
      [beyond.status, beyond['content-range']],
      [416, `bytes */${bytes.length}`],
    );
    const stale = await fetchAll(url, {
      headers: {range: 'bytes=0-1', 'if-range': '"other"'},
    });
    assert.equal(stale.status, 200);
  });

  test('an altered, expired or deleted link fails', async () => {
    const owner = await ownerOn(server);
    const [one, other] = [await owner.record(), await owner.record()];
    const [url, otherUrl] = [await owner.link(one), await owner.link(other)];
    const statusOf = async address => (await fetchAll(address)).status;

    assert.equal(await statusOf(url.replace(one.id, other.id)), 403);
    assert.equal(await statusOf(url.replace('expires=', 'expires=9')), 403);
    assert.equal(await statusOf(url.slice(0, -1)), 403);
    await owner.api.ok(`DELETE /recordings/${other.id}`);
    assert.equal(await statusOf(otherUrl), 404);
    assert.equal(await statusOf(url), 200);
    server.clock.advance(601000);
    assert.equal(await statusOf(url), 403);
  });
}
