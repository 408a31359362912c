import assert from 'node:assert/strict';
import {join} from 'node:path';
import {test} from 'node:test';
import {openForwarding} from '../../dev/carrier/forwarding.js';
import {startCarrier} from '../../dev/carrier/index.js';
import {secondsHeard, tone} from '../support/audio.js';
import {eventually} from '../support/eventually.js';
import {scratchFolder} from '../support/scratch.js';
import {openSipNode} from '../support/sipNode.js';
import {CALLER, LINE, USER} from '../support/sipPeer.js';

async function carrierWithNode(t) {
  const carrier = await startCarrier();
  const node = await openSipNode(t, carrier.trunkUrl);
  t.after(carrier.close);
  await carrier.connect({sipAddress: node.address});
  const post = (path, body, headers) =>
    fetch(`${carrier.url}/api/${path}`, {
      method: 'POST',
      headers: {'content-type': 'application/json', ...headers},
      body: JSON.stringify(body),
    });
  return {carrier, node, post};
}

test('every carrier’s codes turn forwarding on and off', () => {
  const {dial} = openForwarding();
  for (const [on, off] of [
    ['*726285550100', '*73'],
    ['*72 (628) 555-0100', '*720'],
    ['*21*6285550100#', '#21#'],
    ['**21*16285550100#', '##21#'],
    ['tel:*21*+16285550100%23', 'tel:%23%2321%23'],
  ]) {
    assert.equal(dial({from: USER, code: on}).forwardedTo, LINE);
    assert.equal(dial({from: USER, code: off}).forwardedTo, null);
  }
  for (const code of ['*725550100', '*21*6285550100', '6285550100', '']) {
    assert.throws(() => dial({from: USER, code}), /not a forwarding code/);
  }
});

test('forwarding outlasts a restart', () => {
  const file = join(scratchFolder(), 'carrier.json');
  openForwarding(file).dial({from: USER, code: `*72${LINE}`});
  assert.equal(openForwarding(file).targetOf(USER), LINE);
});

test('a call reaches the line, with a Diversion, only while forwarding is on', async t => {
  const {carrier, node} = await carrierWithNode(t);
  carrier.dialCode({from: USER, code: `*72${LINE}`});
  await carrier.call({from: CALLER, to: USER}).until('connected');
  carrier.dialCode({from: USER, code: '*73'});
  assert.equal(
    carrier.call({from: CALLER, to: USER}).endReason,
    'not_forwarded',
  );
  await carrier.call({from: null, to: LINE}).until('connected');
  assert.deepEqual(
    node.calls.map(({from, to, divertedFrom}) => [from, to, divertedFrom]),
    [
      [CALLER, LINE, [USER]],
      [null, LINE, []],
    ],
  );
});

test('the other phone sees the caller ID, and each side hears the other', async t => {
  const {carrier, node} = await carrierWithNode(t);
  carrier.whenCalled({action: 'answer', say: tone(440, 0.5)});
  const ours = node.dial({from: USER, to: CALLER});
  const theirs = await carrier.nextCall();
  await ours.say(tone(900, 0.5));
  await eventually(() => secondsHeard(ours.heard(), 440) >= 0.4);
  await eventually(() => secondsHeard(theirs.heard(), 900) >= 0.4);
  theirs.hangUp();
  assert.equal((await ours.until('ended')).endReason, 'hung_up');
  assert.deepEqual([theirs.from, theirs.to], [USER, CALLER]);
});

test('its page can make it busy or have it decline', async t => {
  const {node, post} = await carrierWithNode(t);
  const calls = [];
  for (const action of ['busy', 'decline']) {
    await post('choices', {action});
    calls.push(await node.dial({from: USER, to: CALLER}).until('ringing'));
  }
  await Promise.all(calls.map(call => call.until('ended')));
  assert.deepEqual(
    calls.map(call => call.endReason),
    ['busy', 'declined'],
  );
});

test('an app on this machine may dial a code, and other sites may not', async t => {
  const {carrier, post} = await carrierWithNode(t);
  const origin = 'http://localhost:5173';
  const dialled = await post(
    'dial',
    {from: USER, code: `*72${LINE}`},
    {origin},
  );
  assert.equal(dialled.headers.get('access-control-allow-origin'), origin);
  assert.equal(
    (await post('dial', {code: '*73'}, {origin: 'https://example.com'})).status,
    403,
  );
  assert.equal((await post('dial', {code: '*99'})).status, 400);
  assert.equal(carrier.forwardingOf(USER), LINE);
  await post('dial', {code: '*73'});
  assert.equal(carrier.forwardingOf(USER), null);
});
