import {readdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {FORMAT_VERSION} from './format.js';

const FILE = 'manifest.json';

export const readManifest = folder =>
  JSON.parse(readFileSync(join(folder, FILE)));

/** Describes a converted model, and the files that are in its folder by now. */
export function writeManifest(folder, facts) {
  const sizes = Object.fromEntries(
    readdirSync(folder).map(name => [name, statSync(join(folder, name)).size]),
  );
  const manifest = JSON.stringify({version: FORMAT_VERSION, sizes, ...facts});
  writeFileSync(join(folder, FILE), manifest, {flush: true});
}

/** Whether `folder` holds the whole of a model as this version converts it. */
export function isConverted(folder) {
  try {
    const {version, sizes} = readManifest(folder);
    return (
      version === FORMAT_VERSION &&
      Object.entries(sizes).every(
        ([name, size]) => statSync(join(folder, name)).size === size,
      )
    );
  } catch {
    return false;
  }
}
