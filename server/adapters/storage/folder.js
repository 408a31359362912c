import {constants} from 'node:fs';
import {
  access,
  chmod,
  copyFile,
  mkdir,
  open,
  rename,
  rm,
} from 'node:fs/promises';
import {dirname, join} from 'node:path';

async function syncToDisk(path) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

const partOf = path => `${path}.part`;

/** Files in a folder, spread over subfolders by the start of their keys. */
export async function openFolderStorage({folder}) {
  await mkdir(folder, {recursive: true, mode: 0o700});

  function pathOf(key) {
    if (!/^\w[\w.-]*$/.test(key)) {
      throw new Error(`"${key}" is not a storage key.`);
    }
    return join(folder, key.slice(0, 2), key);
  }

  return {
    async put(key, source) {
      const path = pathOf(key);
      const part = partOf(path);
      if (await mkdir(dirname(path), {recursive: true, mode: 0o700})) {
        await syncToDisk(folder);
      }
      try {
        await copyFile(source, part, constants.COPYFILE_FICLONE);
        await chmod(part, 0o600);
        await syncToDisk(part);
        await rename(part, path);
      } catch (error) {
        await rm(part, {force: true});
        throw error;
      }
      await syncToDisk(dirname(path));
    },

    async read(key, range) {
      const handle = await open(pathOf(key));
      return handle.createReadStream(range);
    },

    async remove(key) {
      const path = pathOf(key);
      await rm(partOf(path), {force: true});
      await rm(path, {force: true});
    },

    async check() {
      await access(folder, constants.R_OK | constants.W_OK).catch(cause => {
        throw new Error(
          `Audio cannot be stored in ${folder} (${cause.code}). Give the service’s user that folder.`,
          {cause},
        );
      });
    },
  };
}
