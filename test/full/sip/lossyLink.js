import {createSocket} from 'node:dgram';
import {once} from 'node:events';

const HOST = '127.0.0.1';
// Chance alone could lose one message until its transaction had timed out.
const MOST_LOSSES_OF_ONE_MESSAGE = 2;

/** Passes datagrams between `farPort` and its `nodePort`, losing every tenth. */
export async function openLossyLink(t, farPort) {
  const socket = createSocket('udp4');
  await once(socket.bind(0, HOST), 'listening');
  t.after(() => socket.close());
  const link = {
    address: {host: HOST, port: socket.address().port},
    nodePort: null,
    lost: 0,
  };
  const losses = new Map();
  let count = 0;
  socket.on('message', (bytes, {port}) => {
    const lostBefore = losses.get(String(bytes)) ?? 0;
    if (++count % 10 === 0 && lostBefore < MOST_LOSSES_OF_ONE_MESSAGE) {
      losses.set(String(bytes), lostBefore + 1);
      link.lost += 1;
    } else {
      socket.send(bytes, port === farPort ? link.nodePort : farPort, HOST);
    }
  });
  return link;
}
