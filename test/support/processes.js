import {execFileSync} from 'node:child_process';

/** The id of the child of `parent` whose command line has `name` in it. */
export const childOf = (parent, name) =>
  Number(execFileSync('pgrep', ['-P', parent, '-f', name]));
