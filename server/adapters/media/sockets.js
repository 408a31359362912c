import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {isIP} from 'node:net';

const FREE_PORT_TRIES = 50;

/** Port 0 takes a free one. */
export async function bindSocket(host, port) {
  const family = isIP(host);
  const socket = createSocket({
    type: `udp${family}`,
    // Only addresses are sent to, and the default look-up costs each packet a tick.
    lookup: (address, _, found) => found(null, address, family),
  });
  try {
    const listening = once(socket, 'listening');
    socket.bind(port, host);
    await listening;
    return socket;
  } catch (error) {
    socket.close();
    throw error;
  }
}

async function bindPair(host, port) {
  let first;
  try {
    first = await bindSocket(host, port);
    const bound = first.address().port;
    const second = await bindSocket(host, bound ^ 1);
    return bound % 2 === 0
      ? {rtp: first, rtcp: second}
      : {rtp: second, rtcp: first};
  } catch (error) {
    first?.close();
    if (error.code !== 'EADDRINUSE') {
      throw error;
    }
  }
}

/**
 * Returns a function that binds an even port for RTP and the next for RTCP.
 * It goes round the range, so that a port rests between calls.
 */
export function createPortPool(host, range) {
  const lowest = range && range.first + (range.first % 2);
  const pairs = range
    ? Math.floor((range.last - lowest + 1) / 2)
    : FREE_PORT_TRIES;
  let turn = 0;

  return async function bindRtpSockets() {
    for (let tries = 0; tries < pairs; tries += 1) {
      const sockets = await bindPair(
        host,
        range ? lowest + 2 * (turn++ % pairs) : 0,
      );
      if (sockets) {
        return sockets;
      }
    }
    throw new Error('Every RTP port is in use. A call needs two.');
  };
}
