import {createSocket} from 'node:dgram';
import {EventEmitter, once} from 'node:events';
import {connect, createServer} from 'node:net';
import {createFramer} from './framing.js';
import {MAX_MESSAGE_BYTES} from './message.js';

/**
 * Where a message came from or goes to. Over TCP, `connection` is used while
 * it lasts, and after that a new one is made to the address.
 *
 * @typedef {{transport: 'udp' | 'tcp', address: string, port: number, connection?: import('node:net').Socket}} Hop
 */

export const PING = '\r\n\r\n';
const PONG = '\r\n';
const MAX_CONNECTIONS = 512;
const KEEP_ALIVE_MS = 30000;

export const keyOf = ({address, port}) => `${address}:${port}`;

async function bindBoth({host, port}) {
  const udp = createSocket('udp4');
  const tcp = createServer();
  try {
    await once(udp.bind(port, host), 'listening');
    const bound = udp.address();
    await once(tcp.listen(bound.port, bound.address), 'listening');
    return {udp, tcp, address: {host: bound.address, port: bound.port}};
  } catch (error) {
    udp.close();
    // The free UDP port that the system chose may be taken for TCP.
    if (
      port === 0 &&
      error.syscall === 'listen' &&
      error.code === 'EADDRINUSE'
    ) {
      return bindBoth({host, port});
    }
    throw error;
  }
}

/**
 * UDP and TCP on one port. Emits `message` (text, hop) for what `admits` lets
 * in, and `disconnected` when a connection that we made is lost.
 */
export async function openTransport({listen, admits, log}) {
  const {udp, tcp, address} = await bindBoth(listen);
  const events = new EventEmitter();
  const connections = new Set();
  const dialled = new Map();
  const heardAt = new WeakMap();
  let closed = false;

  function read(connection, hop) {
    const take = createFramer();
    connections.add(connection);
    connection
      .setEncoding('latin1')
      .setNoDelay()
      .setKeepAlive(true, KEEP_ALIVE_MS)
      .on('error', err => log.debug({err}, 'A SIP connection failed'))
      .on('close', () => connections.delete(connection))
      .on('data', chunk => {
        heardAt.set(connection, performance.now());
        if (chunk === PING) {
          connection.write(PONG);
        }
        try {
          for (const text of take(chunk)) {
            events.emit('message', text, {...hop, connection});
          }
        } catch (error) {
          connection.destroy(error);
        }
      });
  }

  function connectionTo(hop) {
    const key = keyOf(hop);
    if (!dialled.get(key)?.writable) {
      const connection = connect({
        host: hop.address,
        port: hop.port,
        localAddress: address.host,
      });
      read(connection, hop);
      dialled.set(key, connection);
      connection.on('close', () => events.emit('disconnected'));
    }
    return dialled.get(key);
  }

  for (const socket of [udp, tcp]) {
    socket.on('error', err => log.error({err}, 'A SIP socket failed'));
  }
  udp.on('message', (bytes, source) => {
    const hop = {transport: 'udp', address: source.address, port: source.port};
    if (bytes.length <= MAX_MESSAGE_BYTES && hop.port > 0 && admits(hop)) {
      events.emit('message', bytes.toString('latin1'), hop);
    }
  });
  tcp.maxConnections = MAX_CONNECTIONS;
  tcp.on('connection', connection => {
    const {remoteAddress, remotePort} = connection;
    const hop = {transport: 'tcp', address: remoteAddress, port: remotePort};
    if (remoteAddress && admits(hop)) {
      read(connection, hop);
    } else {
      connection.destroy();
    }
  });

  return Object.assign(events, {
    address,

    send(text, hop, onFailure) {
      if (closed) {
        return;
      }
      const bytes = Buffer.from(text, 'latin1');
      const onSent = error => error && onFailure?.(error);
      if (hop.transport === 'udp') {
        udp.send(bytes, hop.port, hop.address, onSent);
      } else if (hop.connection?.writable) {
        hop.connection.write(bytes, onSent);
      } else {
        connectionTo(hop).write(bytes, onSent);
      }
    },

    /** The system takes minutes to notice a dead connection, and calls cannot wait. */
    dropIfSilentSince(time, hop) {
      const connection = hop.connection ?? dialled.get(keyOf(hop));
      if (hop.transport === 'tcp' && !(heardAt.get(connection) > time)) {
        connection?.destroy();
      }
    },

    async close() {
      closed = true;
      events.removeAllListeners();
      // Node hands a datagram to the system only on the next tick.
      await new Promise(resolve => process.nextTick(resolve));
      connections.forEach(connection => connection.destroy());
      await Promise.all([
        once(udp.close(), 'close'),
        once(tcp.close(), 'close'),
      ]);
    },
  });
}
