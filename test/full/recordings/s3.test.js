import assert from 'node:assert/strict';
import {buffer} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {openS3Storage} from '../../../server/adapters/storage/s3.js';
import {putRandomFile, testStorage} from '../../adapters/storage/contract.js';
import {startObjectStore} from '../../support/objectStore.js';

const store = await startObjectStore();
const storage = await openS3Storage({url: store.url});
after(store.stop);

testStorage(storage);

test('the check gives the store’s reason and never the secret', async () => {
  const url = Object.assign(new URL(store.url), {password: 'mistyped'}).href;
  await assert.rejects((await openS3Storage({url})).check(), ({message}) => {
    assert.match(message, /SignatureDoesNotMatch/);
    return !message.includes('mistyped');
  });
});

test('a store that went away is named, and works again when it is back', async () => {
  const {key, bytes} = await putRandomFile(storage);
  await store.stop();
  await assert.rejects(
    putRandomFile(storage),
    /127\.0\.0\.1.*cannot be reached/,
  );
  await store.start();
  assert.deepEqual(await buffer(await storage.read(key)), bytes);
});
