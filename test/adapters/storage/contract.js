import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {test} from 'node:test';
import {scratchFolder} from '../../support/scratch.js';

export async function putRandomFile(storage, size = 300000) {
  const key = `${randomUUID()}.mp3`;
  const path = join(scratchFolder(), key);
  const bytes = randomBytes(size);
  await writeFile(path, bytes);
  await storage.put(key, path);
  return {key, path, bytes};
}

export function testStorage(storage) {
  test('a stored file is read back whole, whatever becomes of its source', async () => {
    const {key, path, bytes} = await putRandomFile(storage);
    await writeFile(path, 'changed');
    assert.deepEqual(await buffer(await storage.read(key)), bytes);
  });

  test('a range includes its last byte', async () => {
    const {key, bytes} = await putRandomFile(storage);
    for (const [start, end] of [
      [0, 0],
      [100, 70000],
      [299999, 299999],
    ]) {
      assert.deepEqual(
        await buffer(await storage.read(key, {start, end})),
        bytes.subarray(start, end + 1),
      );
    }
  });

  test('a removed file is refused before any stream starts, and can be removed again', async () => {
    const {key} = await putRandomFile(storage);
    await storage.remove(key);
    await assert.rejects(storage.read(key));
    await storage.remove(key);
  });

  test('a failed put stores nothing', async () => {
    await assert.rejects(
      storage.put('half.mp3', join(scratchFolder(), 'missing')),
    );
    await assert.rejects(storage.read('half.mp3'));
  });

  test('a working store passes its check', () => storage.check());
}
