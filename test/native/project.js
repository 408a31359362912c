import {readdirSync, readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';

export const inProject = (...path) =>
  resolve(import.meta.dirname, '../..', ...path);
export const readText = path => readFileSync(inProject(path), 'utf8');

// Gradle leaves generated sources in each library's build folder.
export const filesUnder = (folder, pattern) =>
  readdirSync(inProject(folder), {recursive: true})
    .filter(name => pattern.test(name) && !name.startsWith('build/'))
    .map(name => join(folder, name));

/** The sorted, distinct first groups of `pattern` in these files. */
export const matchesIn = (paths, pattern) =>
  [
    ...new Set(
      paths.flatMap(path =>
        Array.from(readText(path).matchAll(pattern), match => match[1]),
      ),
    ),
  ].sort();

export const APP_SOURCES = ['src', 'packages/calls'].flatMap(folder =>
  filesUnder(folder, /\.js$/),
);
