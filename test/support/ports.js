import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';

// Below the ports that the system hands out, so no other socket lands on one by chance.
const FIRST = 10000;
const COUNT = 5000;

async function listenOn(port) {
  const server = createServer().listen(port, '127.0.0.1').unref();
  await once(server, 'listening');
  return server;
}

/**
 * A port for a program that cannot choose its own, or must get it back after a
 * restart. A twin port stays open as this process's claim on it.
 */
export async function freePort() {
  // baresip and sipp also take the next two.
  const port = FIRST + 4 * randomInt(COUNT / 4);
  try {
    await listenOn(port + COUNT);
    await once((await listenOn(port)).close(), 'close');
    return port;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') {
      throw error;
    }
    return freePort();
  }
}
