import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {startServed} from '../../support/command.js';
import {downloadMp3, recordRealCall} from '../../support/realCalls.js';
import {scratchFolder} from '../../support/scratch.js';

const CHECKOUT = join(import.meta.dirname, '../../..');

// npm passes its own settings to scripts, and they would point back at the checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !name.startsWith('npm_')),
);
const npm = (cwd, ...input) =>
  promisify(execFile)('npm', [...input, '--loglevel=error'], {cwd, env});

const SOURCES = {
  async 'a tarball'() {
    const folder = scratchFolder();
    // Other tests are reading the browser build that the prepare script would replace.
    const {stdout} = await npm(
      CHECKOUT,
      'pack',
      '--ignore-scripts',
      '--pack-destination',
      folder,
    );
    return join(folder, stdout.trim().split('\n').at(-1));
  },
  'a git URL': () => `git+${pathToFileURL(CHECKOUT)}`,
};

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from ${name}, saidso serves the browser app and records a call`, async t => {
    const folder = scratchFolder();
    await npm(
      folder,
      'install',
      '--prefix',
      folder,
      '--prefer-offline',
      '--no-audit',
      await source(),
    );
    for (const unshipped of ['saidso/dev', 'saidso/test', 'react-native']) {
      assert.equal(
        existsSync(join(folder, 'node_modules', unshipped)),
        false,
        unshipped,
      );
    }

    const served = await startServed({
      command: [join(folder, 'node_modules/.bin/saidso')],
    });
    t.after(served.close);
    const [, script] = /src="(\/assets\/[^"]+)"/.exec(
      await (await fetch(served.url)).text(),
    );
    assert.match(
      (await fetch(served.url + script, {method: 'HEAD'})).headers.get(
        'content-type',
      ),
      /javascript/,
    );
    const account = await served.signIn();
    await downloadMp3(account, await recordRealCall(served, account));
  });
}
