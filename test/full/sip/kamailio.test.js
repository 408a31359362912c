import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {join} from 'node:path';
import {test} from 'node:test';
import {startCarrier} from '../../../dev/carrier/index.js';
import {secondsHeard, tone} from '../../support/audio.js';
import {startBaresip} from '../../support/baresip.js';
import {makeCertificate} from '../../support/certificate.js';
import {eventually} from '../../support/eventually.js';
import {
  createKamailio,
  DEPLOY_FOLDER,
  KAMAILIO,
} from '../../support/kamailio.js';
import {openSipNode} from '../../support/sipNode.js';
import {CALLER, LINE, openSipPeer, USER} from '../../support/sipPeer.js';

async function twoNodesBehindKamailio(
  t,
  site,
  urlOf = ({trunkUrl}) => trunkUrl,
) {
  const kamailio = await createKamailio();
  const nodes = [
    await openSipNode(t, urlOf(kamailio)),
    await openSipNode(t, urlOf(kamailio)),
  ];
  t.after(kamailio.close);
  await kamailio.start({nodes: nodes.map(({address}) => address), ...site});
  return {kamailio, nodes};
}

async function withCarrier(t) {
  const carrier = await startCarrier();
  t.after(carrier.close);
  const {kamailio, nodes} = await twoNodesBehindKamailio(t, {
    trunkUrl: carrier.trunkUrl,
  });
  await carrier.connect({sipAddress: kamailio.address});
  carrier.whenCalled({action: 'answer'});
  const callIn = () =>
    carrier.call({from: CALLER, to: LINE}).until('connected');
  const callCounts = () => nodes.map(({calls}) => calls.length);
  return {carrier, kamailio, nodes, callIn, callCounts};
}

/** A scripted trunk that answers Kamailio's probes, and so stays in use. */
async function probedPeer(t) {
  const peer = await openSipPeer(t);
  (async () => {
    for (;;) {
      peer.respond(await peer.next('OPTIONS'), 200);
    }
  })();
  return peer;
}

const endOf = async call => (await call.until('ended')).endReason;

test('the shipped files are valid as they are', () => {
  const {status, stderr} = spawnSync(KAMAILIO, [
    '-c',
    '-f',
    join(DEPLOY_FOLDER, 'kamailio.cfg'),
  ]);
  assert.equal(status, 0, String(stderr));
});

test('incoming calls take turns among the nodes, and either side can hang up', async t => {
  const {nodes, callIn, callCounts} = await withCarrier(t);
  const first = await callIn();
  const [taken] = nodes.flatMap(({calls}) => calls);
  const second = await callIn();
  assert.deepEqual(callCounts(), [1, 1]);
  first.hangUp();
  assert.equal(await endOf(taken), 'hung_up');
  nodes.forEach(({calls}) => calls[0].hangUp());
  assert.equal(await endOf(second), 'hung_up');
});

test('each node calls out through it, and can cancel', async t => {
  const {carrier, nodes} = await withCarrier(t);
  for (const [node, action, state, reason] of [
    [nodes[0], 'answer', 'connected', 'hung_up'],
    [nodes[1], 'ring', 'ringing', 'cancelled'],
  ]) {
    await node.check();
    carrier.whenCalled({action});
    const ours = node.dial({from: USER, to: CALLER});
    const theirs = await carrier.nextCall();
    (await ours.until(state)).hangUp();
    assert.deepEqual(
      [theirs.from, theirs.to, await endOf(theirs)],
      [USER, CALLER, reason],
    );
  }
});

test('a node that is full or gone loses no new call', async t => {
  const {kamailio, nodes, callIn, callCounts} = await withCarrier(t);
  nodes[0].refusal = 'overloaded';
  await Promise.all([callIn(), callIn()]);
  await nodes[0].close();
  await Promise.all([callIn(), callIn(), callIn(), callIn()]);
  assert.deepEqual(callCounts(), [0, 6]);
  await eventually(
    async () =>
      !(await kamailio.activeServers()).includes(
        `sip:127.0.0.1:${nodes[0].address.port}`,
      ),
    {everyMs: 250},
  );
});

test('a stranger is ignored, and the trunk can reach only the nodes', async t => {
  const [trunk, stranger] = [await probedPeer(t), await openSipPeer(t)];
  const {kamailio, nodes} = await twoNodesBehindKamailio(t, {
    trunkUrl: `sip:${trunk.address}`,
  });
  const received = t.mock.fn();
  stranger.socket.on('message', received);
  trunk.serverPort = stranger.serverPort = kamailio.address.port;
  stranger.dialog().send('INVITE');
  trunk.dialog({To: '<sip:a@saidso.example>;tag=a'}).send('BYE', {
    uri: `sip:${stranger.address}`,
    Route: `<${kamailio.trunkUrl};lr>`,
  });
  await trunk.next('403 BYE');
  trunk.dialog().send('OPTIONS');
  await trunk.next('200 OPTIONS');
  assert.deepEqual(
    [received.mock.calls, nodes.flatMap(({calls}) => calls)],
    [[], []],
  );
});

test('a call moves to the carrier’s second server, and its BYE follows', async t => {
  const [first, second] = [await probedPeer(t), await probedPeer(t)];
  const {nodes} = await twoNodesBehindKamailio(t, {
    trunkUrl: [first, second].map(({address}) => `sip:${address}`),
    defines: {TRUNK_SOURCES: '127.0.9.0/24'},
  });
  const call = nodes[0].dial({from: USER, to: CALLER});
  first.respond(await first.next('INVITE'), 503);
  const invite = await second.next('INVITE');
  assert.ok(invite.uri.startsWith(`sip:${CALLER}@${second.address}`));
  second.respond(invite, 200, {
    body: invite.body,
    'Record-Route': invite.headers['Record-Route'],
  });
  (await call.until('connected')).hangUp();
  second.respond(await second.next('BYE'), 200);
});

test('the nodes register Kamailio’s address, and one that stops leaves it registered', async t => {
  const registrar = await probedPeer(t);
  const {nodes} = await twoNodesBehindKamailio(
    t,
    {
      trunkUrl: `sip:${registrar.address}`,
      defines: {REGISTERED_ADDRESS: 'saidso.example:5060'},
    },
    ({address}) =>
      `sip:acme:secret@carrier.example;proxy=${address.host}:${address.port}`,
  );
  const registered = new Set();
  while (registered.size < nodes.length) {
    const register = await registrar.next('REGISTER');
    assert.equal(register.uri, 'sip:carrier.example');
    assert.equal(register.headers.Contact, '<sip:acme@saidso.example:5060>');
    registered.add(register.headers['Call-ID']);
    registrar.respond(register, 200);
  }
  const later = [];
  registrar.socket.on('message', bytes => later.push(bytes));
  await nodes[0].check();
  await nodes[0].close();
  await nodes[1].check();
  assert.doesNotMatch(later.join(), /Expires: 0/);
});

async function withTlsTrunk(t, {trunkCa, defines} = {}) {
  const [ours, theirs] = [await makeCertificate(), await makeCertificate()];
  const phone = await startBaresip({
    number: CALLER,
    say: tone(440, 30),
    tls: theirs,
  });
  t.after(phone.close);
  const site = {
    trunkUrl: phone.tlsUrl,
    tls: {...ours, trunkCa: trunkCa ?? theirs.cert},
    defines,
  };
  return {phone, ...(await twoNodesBehindKamailio(t, site))};
}

test('calls to and from baresip go over TLS, and carry audio', async t => {
  const {phone, kamailio, nodes} = await withTlsTrunk(t, {
    defines: {TRUNK_SOURCES: '127.0.0.1/32'},
  });
  const outgoing = await nodes[0]
    .dial({from: USER, to: CALLER})
    .until('connected');
  const answered = await phone.connected();
  assert.equal(answered.callerId, USER);
  await eventually(() => secondsHeard(outgoing.heard(), 440) > 0.2);
  await answered.hangUp();
  assert.equal(await endOf(outgoing), 'hung_up');

  phone.dial(LINE, kamailio.tlsAddress);
  const placed = await phone.connected();
  const [incoming] = nodes.flatMap(({calls}) => calls);
  await eventually(() => secondsHeard(incoming.heard(), 440) > 0.2);
  incoming.hangUp();
  await placed.ended();
});

test('no call goes to a trunk whose certificate another authority signed', async t => {
  const {nodes, kamailio} = await withTlsTrunk(t, {
    trunkCa: (await makeCertificate()).cert,
  });
  await assert.rejects(
    nodes[0].dial({from: USER, to: CALLER}).until('connected'),
    /failed/,
  );
  assert.match(kamailio.output(), /certificate verify failed/);
  assert.doesNotMatch(kamailio.output(), /555012/);
});

test('with TLS on, the carrier’s addresses are not heard in the clear', async t => {
  const {kamailio, nodes} = await withTlsTrunk(t, {
    defines: {TRUNK_SOURCES: '127.0.0.1/32'},
  });
  const plain = await openSipPeer(t);
  const received = t.mock.fn();
  plain.socket.on('message', received);
  plain.serverPort = kamailio.address.port;
  plain.dialog().send('INVITE');
  await nodes[0].dial({from: USER, to: CALLER}).until('connected');
  assert.equal(received.mock.callCount(), 0);
});
