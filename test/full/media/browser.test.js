import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {join} from 'node:path';
import {test} from 'node:test';

// The checks add and remove addresses, so they get a network namespace of their own.
test('an ordinary Chromium makes calls through a server on loopback', () => {
  const {NODE_TEST_CONTEXT, ...env} = process.env;
  const checks = join(import.meta.dirname, 'browserChecks.js');
  const {status, stdout, stderr, error} = spawnSync(
    'unshare',
    [
      '--net',
      '--map-root-user',
      process.execPath,
      '--test-reporter=tap',
      checks,
    ],
    {env, encoding: 'utf8'},
  );
  assert.equal(status, 0, error ?? stdout + stderr);
  assert.match(stdout, /^# pass [1-9]/m);
});
