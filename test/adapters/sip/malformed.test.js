import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect} from 'node:net';
import {test} from 'node:test';
import fc from 'fast-check';
import {createFramer} from '../../../server/adapters/sip/framing.js';
import {createLog} from '../../../server/src/log.js';
import {
  compose,
  notingNegotiator,
  trunkWithPeer,
} from '../../support/sipPeer.js';

const SEED = 3261;
const HEADERS = [
  ...['Via', 'From', 'To', 'Call-ID', 'CSeq', 'Contact', 'Record-Route'],
  ...[
    'Content-Length',
    'Content-Type',
    'Require',
    'Supported',
    'Allow',
    'RSeq',
  ],
  ...['Session-Expires', 'Min-SE', 'Diversion', 'History-Info', 'Privacy'],
  ...['P-Asserted-Identity', 'WWW-Authenticate', 'constructor'],
];
const junk = fc.string({
  unit: fc.constantFrom(
    ...'<>";,:@=%\\* \t\r\n\0\xff-a1',
    ...[
      'sip:',
      'tel:',
      ';tag=',
      'Digest nonce=',
      '100rel',
      'timer',
      '99999999999',
    ],
  ),
});
const junkHeaders = fc.dictionary(fc.constantFrom(...HEADERS), junk, {
  maxKeys: 3,
});

test('a request that we cannot serve is refused with the reason', async t => {
  const {peer} = await trunkWithPeer(t);
  for (const [method, request, response] of [
    ['OPTIONS', {}, '200 OPTIONS'],
    ['INVITE', {Contact: undefined}, '400 INVITE'],
    ['INVITE', {'Content-Length': 500}, '400 INVITE'],
    ['INVITE', {'Content-Length': -1}, '400 INVITE'],
    ['OPTIONS', {CSeq: '1 BYE'}, '400 BYE'],
    ['REFER', {}, '405 REFER'],
    ['INVITE', {body: 'hello', 'Content-Type': 'text/plain'}, '415 INVITE'],
    ['INVITE', {uri: 'mailto:a@saidso.example'}, '416 INVITE'],
    ['INVITE', {Require: 'precondition'}, '420 INVITE'],
    ['BYE', {}, '481 BYE'],
    ['CANCEL', {}, '481 CANCEL'],
  ]) {
    peer.dialog().send(method, request);
    assert.deepEqual(await peer.rest(), [response]);
  }
});

test('what is too long or cannot be answered is dropped', async t => {
  const {peer} = await trunkWithPeer(t);
  // macOS sends no datagram larger than its send buffer.
  peer.socket.setSendBufferSize(65536);
  peer.send(' '.repeat(60000));
  peer.send('GET / HTTP/1.1\r\nHost: a\r\n\r\n');
  peer.dialog().send('INVITE', {body: 'a'.repeat(17000)});
  peer.dialog().send('INVITE', {Subject: 'a'.repeat(5000)});
  peer.dialog().send('INVITE', {Via: undefined});
  peer.dialog().send('INVITE', {From: '<sip:a@b>\nInjected: header'});
  assert.deepEqual(await peer.rest(), []);
});

test('compact, folded and padded headers are understood', async t => {
  const {offered} = await trunkWithPeer(t);
  const {leg} = await offered({
    From: undefined,
    f: `"Sam"\r\n\t<sip:4165550123@carrier.example>${' '.repeat(5000)};tag=far`,
  });
  assert.equal(leg.from, '4165550123');
});

test('damaged requests and responses raise no error and disturb no other call', async t => {
  const errors = [];
  const log = createLog('error', {write: line => errors.push(line)});
  const {peer, trunk, answered, dialled} = await trunkWithPeer(t, {
    url: address => `sip:acme:secret@${address}`,
    register: false,
    log,
  });
  const {far, events} = await answered();
  trunk.onCall(async leg => {
    await leg.ring(notingNegotiator());
    await leg.answer();
    leg.hangUp();
  });
  const statuses = fc.constantFrom(0, 183, 200, 401, 422, 999);
  await fc.assert(
    fc.asyncProperty(
      junkHeaders,
      fc.nat(400),
      junk,
      statuses,
      async (headers, at, insert, status) => {
        const other = peer.dialog();
        const invite = other.write('INVITE', {body: 'far offer', ...headers});
        peer.send(invite.slice(0, at) + insert + invite.slice(at));
        other.send('ACK');
        const outgoing = await dialled();
        peer.respond(outgoing.invite, status, {body: 'far answer', ...headers});
        await peer.rest();
        outgoing.leg.hangUp();
        assert.deepEqual(errors, []);
      },
    ),
    {seed: SEED, numRuns: 400},
  );
  far.send('BYE');
  await peer.next('200 BYE');
  assert.deepEqual(events, ['hung_up']);
});

test('a TCP stream gives the same messages however it is cut', () => {
  fc.assert(
    fc.property(
      fc.array(junk),
      fc.integer({min: 1, max: 200}),
      (bodies, size) => {
        const messages = bodies.map(body =>
          compose('INFO sip:a SIP/2.0', {}, body),
        );
        const chunks =
          messages.join('\r\n\r\n').match(new RegExp(`.{1,${size}}`, 'gs')) ??
          [];
        const take = createFramer();
        assert.deepEqual(
          chunks.flatMap(chunk => [...take(chunk)]),
          messages,
        );
      },
    ),
    {seed: SEED, numRuns: 300},
  );
});

test('a TCP connection is closed once it stops being SIP', async t => {
  const {peer, trunk} = await trunkWithPeer(t, {
    url: address => `sip:${address};transport=tcp`,
  });
  const options = headers => peer.dialog().write('OPTIONS', headers);
  for (const nonsense of [
    'POST / HTTP/1.1\r\nHost: a\r\n\r\n',
    'a'.repeat(17000),
    options({'Content-Length': 99999999}),
    options({'Content-Length': 'many'}),
  ]) {
    const connection = connect(trunk.address).on('error', () => {});
    connection.write(options());
    assert.match(String(await once(connection, 'data')), /^SIP\/2.0 200/);
    connection.resume().write(nonsense);
    await new Promise(resolve => connection.on('close', resolve));
  }
});
