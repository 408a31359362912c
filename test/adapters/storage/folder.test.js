import assert from 'node:assert/strict';
import {readdir, rm, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {openFolderStorage} from '../../../server/adapters/storage/folder.js';
import {scratchFolder} from '../../support/scratch.js';
import {putRandomFile, testStorage} from './contract.js';

const folder = join(scratchFolder(), 'audio');
const storage = await openFolderStorage({folder});

testStorage(storage);

test('files and folders are private to the service’s user', async () => {
  await putRandomFile(storage);
  for (const name of ['', ...(await readdir(folder, {recursive: true}))]) {
    assert.equal((await stat(join(folder, name))).mode & 0o077, 0, name);
  }
});

test('a key cannot lead out of the folder', () =>
  assert.rejects(storage.read('../secret'), /not a storage key/));

test('the check names a folder that has gone', async () => {
  await rm(folder, {recursive: true});
  await assert.rejects(storage.check(), error =>
    error.message.includes(folder),
  );
});
