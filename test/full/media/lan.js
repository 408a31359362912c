// A network like a laptop's Wi-Fi, but leading nowhere. It needs an empty network namespace.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {networkInterfaces} from 'node:os';
import {startStack} from '../../support/stack.js';
import {buildCallPage} from './callPage.js';

const PAGE_HOST = '127.0.0.2';
const ip = (...commands) =>
  execFileSync('ip', ['-batch', '-'], {input: commands.join('\n')});

// The route makes the page's socket leave from this address too, and so die with it.
const joining = host => [
  `address add 192.0.2.${host}/32 dev lan0`,
  `route replace local ${PAGE_HOST} dev lo table local src 192.0.2.${host}`,
];

/** Serves the call page there. `changeAddress` cuts the page's connections, with no close or reset. */
export async function startOnLan() {
  assert.deepEqual(networkInterfaces(), {});
  let host = 2;
  ip(
    'link set lo up',
    'link add lan0 type veth peer name lan1',
    'link set lan0 up',
    'link set lan1 up',
    ...joining(host),
  );
  const stack = await startStack({
    webFolder: await buildCallPage(),
    environment: {SAIDSO_HTTP_LISTEN: '0.0.0.0:0'},
  });

  // Only the page takes that route. The test's own requests outlive each change.
  const url = `http://${PAGE_HOST}:${new URL(stack.url).port}`;

  function changeAddress() {
    const old = host++;
    ip(...joining(host), `address delete 192.0.2.${old}/32 dev lan0`);
  }
  return {stack: {...stack, url}, changeAddress};
}
