// Runs every *.test.js under the given paths. Node 20's runner takes no globs.
import {spawnSync} from 'node:child_process';
import {readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {parseArgs} from 'node:util';

const {values, positionals} = parseArgs({
  allowPositionals: true,
  // Most tests wait on calls in real time, so files run several to a core.
  options: {concurrency: {type: 'string', default: '3'}},
});

const files = positionals
  .flatMap(path =>
    statSync(path).isDirectory()
      ? readdirSync(path, {recursive: true}).map(name => join(path, name))
      : path,
  )
  .filter(file => file.endsWith('.test.js'));

const {status} = spawnSync(
  process.execPath,
  [
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${values.concurrency}`,
    '--test-timeout=600000',
    ...files,
  ],
  {stdio: 'inherit'},
);
process.exitCode = status ?? 1;
