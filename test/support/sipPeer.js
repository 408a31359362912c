import {randomUUID} from 'node:crypto';
import {createSocket} from 'node:dgram';
import {EventEmitter, once} from 'node:events';
import {openSipTrunk} from '../../server/adapters/sip/index.js';
import {testLog} from './log.js';

export const CALLER = '+14165550123';
export const LINE = '+16285550100';
export const USER = '+14155550100';
export const LOOPBACK = {host: '127.0.0.1', port: 0};

/** Agrees to anything but the word "unusable", and keeps what it was `given`. */
export function notingNegotiator() {
  const given = [];
  async function take(sdp) {
    if (!sdp || sdp.includes('unusable')) {
      throw new Error('No usable audio.');
    }
    given.push(sdp.trim());
  }
  return {
    given,
    createOffer: async () => 'our offer',
    acceptAnswer: take,
    answerOffer: sdp => take(sdp).then(() => 'our answer'),
  };
}

export const compose = (startLine, headers, body = '') =>
  [
    startLine,
    ...Object.entries({
      'Content-Type': body ? 'application/sdp' : undefined,
      'Content-Length': body.length,
      ...headers,
    })
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name}: ${value}`),
    '',
    body,
  ].join('\r\n');

// Read apart from the adapter's parser, so that the two cannot share a mistake.
function read(text) {
  const [head, body] = text.split('\r\n\r\n');
  const [startLine, ...lines] = head.split('\r\n');
  const headers = {};
  for (const [key, value] of lines.map(line => line.split(/: (.*)/))) {
    headers[key] = headers[key] ? `${headers[key]}, ${value}` : value;
  }
  const [first, second] = startLine.split(' ');
  const name =
    first === 'SIP/2.0' ? `${second} ${headers.CSeq.split(' ')[1]}` : first;
  return {name, uri: second, headers, body};
}

/**
 * A trunk that says only what its test tells it to. It names what it receives
 * as "BYE" or "200 INVITE".
 */
export async function openSipPeer(t) {
  const socket = createSocket('udp4');
  await once(socket.bind(0, LOOPBACK.host), 'listening');
  t.after(() => socket.close());
  const address = `${LOOPBACK.host}:${socket.address().port}`;
  const contact = `<sip:far@${address}>`;
  const inbox = [];
  const arrivals = new EventEmitter();
  socket.on('message', (bytes, source) => {
    peer.serverPort ??= source.port;
    inbox.push(read(bytes.toString('latin1')));
    arrivals.emit('message');
  });

  const peer = {
    address,
    socket,
    serverPort: undefined,
    send: text =>
      socket.send(Buffer.from(text, 'latin1'), peer.serverPort, LOOPBACK.host),

    async next(name) {
      const position = () => inbox.findIndex(message => message.name === name);
      while (position() < 0) {
        await once(arrivals, 'message');
      }
      return inbox.splice(position(), 1)[0];
    },

    /** The names of all else that the server has sent by now. */
    async rest() {
      peer.dialog().send('SYNC');
      await peer.next('405 SYNC');
      return inbox
        .splice(0)
        .map(({name}) => name)
        .filter(Boolean);
    },

    respond(
      {headers: {Via, From, To, CSeq, 'Call-ID': id}},
      status,
      options = {},
    ) {
      const {tag = 'far', body, ...headers} = options;
      const tagged = To.includes(';tag=') ? To : `${To};tag=${tag}`;
      const echoed = {Via, From, To: tagged, 'Call-ID': id, CSeq};
      peer.send(
        compose(
          `SIP/2.0 ${status} Because`,
          {...echoed, Contact: contact, ...headers},
          body,
        ),
      );
    },

    /** Sends requests that share a Call-ID. Change `identity` as the call goes on. */
    dialog(given) {
      const identity = {
        From: `<sip:${CALLER}@carrier.example>;tag=far`,
        To: `<sip:${LINE}@saidso.example>`,
        'Call-ID': randomUUID(),
        ...given,
      };
      let lastSeq = 0;
      function write(method, options = {}) {
        const {
          seq = ['ACK', 'CANCEL'].includes(method) ? lastSeq : ++lastSeq,
          uri = `sip:${LINE}@saidso.example`,
          body,
          ...headers
        } = options;
        const basics = {
          Via: `SIP/2.0/UDP ${address};branch=z9hG4bK${seq}`,
          ...identity,
          CSeq: `${seq} ${method}`,
          Contact: contact,
        };
        return compose(
          `${method} ${uri} SIP/2.0`,
          {...basics, ...headers},
          body,
        );
      }
      return {
        identity,
        write,
        send: (...request) => peer.send(write(...request)),
      };
    },
  };
  return peer;
}

/** The real adapter facing a scripted peer, with time stopped until `pass` is called. */
export async function trunkWithPeer(
  t,
  {url = address => `sip:${address}`, ...options} = {},
) {
  const peer = await openSipPeer(t);
  t.mock.timers.enable({apis: ['setTimeout']});
  const trunk = await openSipTrunk({
    listen: LOOPBACK,
    trunkUrl: url(peer.address),
    log: testLog,
    ...options,
  });
  peer.serverPort = trunk.address.port;
  const calls = new EventEmitter();
  trunk.onCall(leg => calls.emit('leg', leg) || leg.refuse('busy'));

  async function pass(seconds) {
    for (let ms = 0; ms < seconds * 1000; ms += 250) {
      t.mock.timers.tick(250);
      await new Promise(resolve => setImmediate(resolve));
    }
  }
  t.after(() => Promise.all([trunk.close(), pass(2)]));

  function watch(leg, negotiator) {
    const events = [];
    for (const name of ['ringing', 'earlyMedia', 'answered', 'ended']) {
      leg.on(name, detail => events.push(detail?.reason ?? name));
    }
    return {leg, negotiator, events};
  }

  async function offered(invite) {
    const far = peer.dialog();
    far.send('INVITE', {body: 'far offer', ...invite});
    const [leg] = await once(calls, 'leg');
    await peer.next('100 INVITE');
    return {far, ...watch(leg, notingNegotiator())};
  }

  async function ringing(invite) {
    const call = await offered(invite);
    await call.leg.ring(call.negotiator);
    const ring = await peer.next('180 INVITE');
    call.far.identity.To = ring.headers.To;
    return {...call, ring};
  }

  async function answered(invite) {
    const call = await ringing(invite);
    const answering = call.leg.answer();
    const ok = await peer.next('200 INVITE');
    call.far.send('ACK');
    await answering;
    return {...call, ok};
  }

  function dial() {
    const negotiator = notingNegotiator();
    return watch(trunk.dial({to: CALLER, from: USER, negotiator}), negotiator);
  }

  async function dialled() {
    const call = dial();
    const invite = await peer.next('INVITE');
    const {From, To, 'Call-ID': id} = invite.headers;
    const far = peer.dialog({From: `${To};tag=far`, To: From, 'Call-ID': id});
    return {...call, invite, far};
  }

  async function connected(ok) {
    const call = await dialled();
    peer.respond(call.invite, 200, {body: 'far answer', ...ok});
    return {...call, ack: await peer.next('ACK')};
  }

  return {
    trunk,
    peer,
    pass,
    offered,
    ringing,
    answered,
    dial,
    dialled,
    connected,
  };
}
