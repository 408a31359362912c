import assert from 'node:assert/strict';
import dns from 'node:dns/promises';
import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {test} from 'node:test';
import {openSipTrunk} from '../../../server/adapters/sip/index.js';
import {findPeer} from '../../../server/adapters/sip/peer.js';
import {testLog as log} from '../../support/log.js';
import {freePort} from '../../support/ports.js';
import {LOOPBACK, openSipPeer, trunkWithPeer} from '../../support/sipPeer.js';

test('another program on this machine is ignored, over UDP and TCP', async t => {
  const {peer, trunk, answered} = await trunkWithPeer(t);
  const {far, events} = await answered();
  const stranger = await openSipPeer(t);
  const replies = t.mock.fn();
  stranger.serverPort = trunk.address.port;
  stranger.socket.on('message', replies);
  stranger.send(far.write('BYE'));
  stranger.dialog().send('INVITE');
  await once(connect(trunk.address).resume(), 'close');
  assert.deepEqual(
    [await peer.rest(), events, replies.mock.calls],
    [[], [], []],
  );
});

test('nothing goes to an address that a message only names', async t => {
  const {peer, answered} = await trunkWithPeer(t);
  const {address, socket} = await openSipPeer(t);
  const received = t.mock.fn();
  socket.on('message', received);
  const {leg} = await answered({
    Via: `SIP/2.0/UDP ${address};branch=z9hG4bK1`,
    Contact: `<sip:far@${address}>`,
    'Record-Route': `<sip:${address};lr>`,
  });
  leg.hangUp();
  assert.deepEqual([await peer.rest(), received.mock.calls], [['BYE'], []]);
});

test('a trunk elsewhere may use any port and its listed addresses', async t => {
  const peer = await findPeer({
    url: 'sip:198.51.100.10',
    extraSources: ['192.0.2.0/24', ' 203.0.113.9 '],
    listenHost: '10.0.0.5',
    log,
  });
  t.after(peer.close);
  const hop = (address, port = 40000) => ({transport: 'udp', address, port});
  const admits = address => peer.admits(hop(address));
  assert.ok(['198.51.100.10', '192.0.2.77', '203.0.113.9'].every(admits));
  assert.ok(!['198.51.100.11', '203.0.113.10', '127.0.0.1'].some(admits));

  const source = hop('198.51.100.10');
  assert.equal(peer.returnHop(source, {params: {}}).port, 5060);
  assert.equal(peer.returnHop(source, {params: {rport: null}}).port, 40000);
  assert.deepEqual(
    peer.hopTowards({host: '192.0.2.77'}, source),
    hop('192.0.2.77', 5060),
  );
  assert.equal(peer.hopTowards({host: '198.51.100.11'}, source), source);
});

test('a call moves to the trunk’s next server when one is silent or out of service', async t => {
  const [silent, overloaded] = [await openSipPeer(t), await openSipPeer(t)];
  t.mock.method(dns, 'lookup', async () => [{address: LOOPBACK.host}]);
  const {peer, pass, dial, connected} = await trunkWithPeer(t, {
    url(address) {
      const records = [address, overloaded.address, silent.address].map(
        (each, index) => ({
          name: 'edge.carrier.example',
          port: Number(each.split(':')[1]),
          priority: 9 - index,
        }),
      );
      t.mock.method(dns, 'resolveSrv', async () => records);
      return 'sip:carrier.example';
    },
  });
  const {events} = dial();
  const late = await silent.next('INVITE');
  await pass(4);
  overloaded.respond(await overloaded.next('INVITE'), 503);
  peer.respond(await peer.next('INVITE'), 200, {body: 'far answer'});
  await peer.next('ACK');
  silent.respond(late, 180);
  await silent.next('CANCEL');
  assert.deepEqual(events, ['answered']);
  assert.deepEqual((await connected()).events, ['answered']);
});

test('listening on every address, we name the one that reaches the trunk', async t => {
  const peer = await findPeer({
    url: 'sip:127.0.0.1:5070',
    listenHost: '0.0.0.0',
    log,
  });
  t.after(peer.close);
  assert.equal(peer.ownAddress(), '127.0.0.1');
});

test('behind NAT we give our public address, except to a proxy on our own network', async t => {
  for (const [host, address] of [
    ['198.51.100.10', '203.0.113.5'],
    ['10.0.0.2', '10.0.0.5'],
  ]) {
    const peer = await findPeer({
      url: `sip:${host}`,
      listenHost: '10.0.0.5',
      publicIp: '203.0.113.5',
      log,
    });
    t.after(peer.close);
    assert.equal(peer.ownAddress(), address);
  }
});

test('a TCP connection that has gone silent is replaced for the next call', async t => {
  const server = createServer(connection =>
    connection.on('error', () => {}).resume(),
  );
  await once(server.listen(LOOPBACK), 'listening');
  t.after(() => server.close());
  const {dial, pass} = await trunkWithPeer(t, {
    url: () => `sip:127.0.0.1:${server.address().port};transport=tcp`,
  });
  const {events} = dial();
  await once(server, 'connection');
  await pass(33);
  assert.deepEqual(events, ['failed']);
  dial();
  await once(server, 'connection');
});

test('the adapter opens with the trunk missing, and its check says what is wrong', async t => {
  const check = async trunkUrl => {
    const trunk = await openSipTrunk({listen: LOOPBACK, trunkUrl, log});
    return trunk.check().finally(trunk.close);
  };
  await assert.rejects(
    check(`sip:127.0.0.1:${await freePort()};transport=tcp`),
    /does not answer over TCP/,
  );
  t.mock.method(dns, 'lookup', () => Promise.reject(new Error('ENOTFOUND')));
  await assert.rejects(check('sip:carrier.example:5060'), /no IPv4 address/);
});

test('a wrong setting is refused with its cause, and without the password', async () => {
  for (const [options, cause] of [
    [{trunkUrl: 'acme:secret@127.0.0.1'}, /must be written as/],
    [{trunkUrl: 'sip:acme:secret@127.0.0.1:70000'}, /must be written as/],
    [{trunkUrl: 'sip:127.0.0.1;transport=sctp'}, /must be written as/],
    [{trunkUrl: 'sips:acme:secret@127.0.0.1'}, /Kamailio/],
    [{extraSources: ['192.0.2.0/33']}, /192\.0\.2\.0\/33/],
    [{listen: {host: '::1', port: 0}}, /IPv4/],
  ]) {
    await assert.rejects(
      openSipTrunk({
        listen: LOOPBACK,
        trunkUrl: 'sip:127.0.0.1',
        log,
        ...options,
      }),
      ({message}) => cause.test(message) && !message.includes('secret'),
    );
  }
});
