import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdirSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {eventually} from './eventually.js';
import {freePort} from './ports.js';
import {scratchFolder} from './scratch.js';

const SECRET = 'a/secret+for/tests';

/** A real S3 server of the test's own, from rclone on the PATH. `stop` and `start` keep its data and port. */
export async function startObjectStore() {
  const folder = scratchFolder();
  const bucket = join(folder, 'calls');
  mkdirSync(bucket);
  const address = `127.0.0.1:${await freePort()}`;
  let server;
  process.on('exit', () => server.kill('SIGKILL'));

  async function start() {
    server = spawn(
      'rclone',
      [
        'serve',
        's3',
        folder,
        '--config=',
        `--addr=${address}`,
        `--auth-key=saidso,${SECRET}`,
      ],
      {stdio: 'ignore'},
    );
    await once(server, 'spawn');
    await eventually(() => fetch(`http://${address}`, {method: 'HEAD'}), {
      everyMs: 100,
    });
  }

  async function stop() {
    if (server.kill('SIGKILL')) {
      await once(server, 'exit');
    }
  }

  await start();
  return {
    url: `http://saidso:${encodeURIComponent(SECRET)}@${address}/calls`,
    keys: () => readdirSync(bucket),
    start,
    stop,
  };
}
