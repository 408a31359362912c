import {readdirSync} from 'node:fs';
import {join} from 'node:path';

export const filesUnder = folder =>
  readdirSync(folder, {recursive: true, withFileTypes: true})
    .filter(entry => !entry.isDirectory())
    .map(entry => join(entry.parentPath, entry.name));

/** Every file of a data folder that holds the sound of a call. */
export const audioFilesOf = dataDir =>
  ['audio', 'spool', 'drafts'].flatMap(name => filesUnder(join(dataDir, name)));
