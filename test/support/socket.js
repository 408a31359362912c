import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import WebSocket from 'ws';
import {serverMessage, SOCKET_PATH} from '#contract';
import {eventually} from './eventually.js';

/** A bare socket to the server, whose every message is held to the contract. */
export async function openSocket(url) {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
  const received = [];
  const taken = new Set();
  socket.on('message', data =>
    received.push(serverMessage.parse(JSON.parse(data))),
  );
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');

  async function next(type, matches = () => true) {
    const message = await eventually(
      () =>
        received.find(
          one => one.type === type && !taken.has(one) && matches(one),
        ),
      {everyMs: 5},
    ).catch(cause => {
      throw new Error(
        `No such ${type} message among ${JSON.stringify(received)}`,
        {cause},
      );
    });
    taken.add(message);
    return message;
  }

  return {
    received,
    closed,
    next,
    send: message => socket.send(JSON.stringify(message)),
    sendRaw: data => socket.send(data),
    close: () => socket.close(),
    /** The next snapshot that has all of these values. */
    nextCall: async values =>
      (
        await next('call', ({call}) =>
          Object.entries(values).every(([key, value]) => call[key] === value),
        )
      ).call,
  };
}

export async function connectApp(url, token, clientId = randomUUID()) {
  const socket = await openSocket(url);
  socket.send({type: 'hello', token, clientId});
  return {...socket, clientId, ready: await socket.next('ready')};
}
