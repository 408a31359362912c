import assert from 'node:assert/strict';
import {test} from 'node:test';
import {freePort} from '../../support/ports.js';
import {openSipNode} from '../../support/sipNode.js';
import {IGNORING_REPEATS, startSipp} from '../../support/sipp.js';
import {CALLER, LINE, USER} from '../../support/sipPeer.js';
import {
  audio,
  callee,
  caller,
  expect,
  expectSigned,
  respond,
} from '../../support/sippSteps.js';
import {openLossyLink} from './lossyLink.js';

const CALLS = 100;

test('sipp accepts our registration and its renewal', async t => {
  const port = await freePort();
  const registers = [
    expect('REGISTER'),
    respond('401 Unauthorized', {
      first: true,
      headers: ['WWW-Authenticate: Digest realm="carrier", nonce="once"'],
    }),
    expectSigned(checks => expect('REGISTER', checks), {
      user: 'acme',
      password: 'secret',
    }),
  ];
  const grants = seconds =>
    respond('200 OK', {first: true, headers: [`Expires: ${seconds}`]});
  const sipp = await startSipp([registers, grants(2), registers, grants(600)], {
    port,
    args: IGNORING_REPEATS,
  });
  await openSipNode(t, `sip:acme:secret@127.0.0.1:${port}`);
  assert.match(await sipp.finished, /CSeq: 4 REGISTER/);
});

async function nodeBehindLoss(t) {
  const port = await freePort();
  const link = await openLossyLink(t, port);
  const node = await openSipNode(t, `sip:127.0.0.1:${link.address.port}`);
  link.nodePort = node.address.port;
  return {
    node,
    link,
    options: {
      port,
      calls: CALLS,
      args: [...IGNORING_REPEATS, '-r', 50, '-l', CALLS],
    },
  };
}

async function assertAllCompleted(calls, link) {
  await Promise.all(calls.map(call => call.until('ended')));
  assert.deepEqual(
    calls.map(call => call.endReason),
    Array(CALLS).fill('hung_up'),
  );
  assert.ok(link.lost > CALLS / 2);
}

test('every incoming call completes with a tenth of the signalling lost', async t => {
  const {node, link, options} = await nodeBehindLoss(t);
  const call = caller({from: CALLER, to: LINE});
  const sipp = await startSipp(
    [
      call.invite(),
      expect(180, {optional: true}),
      expect(200),
      call.inCall('ACK', 1),
      call.inCall('BYE', 2),
      expect(200),
    ],
    {...options, server: link.address},
  );
  await sipp.finished;
  await assertAllCompleted(node.calls, link);
});

test('every outgoing call completes with a tenth of the signalling lost', async t => {
  const {node, link, options} = await nodeBehindLoss(t);
  const sipp = await startSipp(
    [
      callee.expectInvite(),
      respond('180 Ringing', {first: true}),
      respond('200 OK', {first: true, sdp: audio(), repeats: true}),
      expect('ACK'),
      callee.inCall('BYE', 1),
      expect(200),
    ],
    options,
  );
  const calls = Array.from({length: CALLS}, () =>
    node.dial({from: USER, to: CALLER}),
  );
  await sipp.finished;
  await assertAllCompleted(calls, link);
});
