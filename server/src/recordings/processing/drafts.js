import {mkdirSync} from 'node:fs';
import {mkdir, readdir, rm} from 'node:fs/promises';
import {join} from 'node:path';

const PRIVATE_FOLDER = {recursive: true, mode: 0o700};

/** Files on their way to the store, in a folder for each call. */
export function createDrafts({dataDir}) {
  const root = join(dataDir, 'drafts');
  mkdirSync(root, PRIVATE_FOLDER);
  return {
    async pathFor(callId, name) {
      await mkdir(join(root, callId), PRIVATE_FOLDER);
      return join(root, callId, name);
    },
    list: () => readdir(root),
    remove: callId => rm(join(root, callId), {recursive: true, force: true}),
  };
}
