import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CALLER, trunkWithPeer, USER} from '../../support/sipPeer.js';

test('the INVITE shows the user’s number and our address', async t => {
  const {peer, trunk, dialled} = await trunkWithPeer(t);
  const {uri, headers, body} = (await dialled()).invite;
  const us = `127.0.0.1:${trunk.address.port}`;
  assert.equal(uri, `sip:${CALLER}@${peer.address};user=phone`);
  assert.ok(headers.From.startsWith(`<sip:${USER}@${us}>;tag=`));
  assert.ok(headers.Via.startsWith(`SIP/2.0/UDP ${us};branch=z9hG4bK`));
  assert.equal(headers['P-Asserted-Identity'], `<sip:${USER}@${us}>`);
  assert.deepEqual(
    [headers.Contact, body],
    [`<sip:saidso@${us}>`, 'our offer'],
  );
});

test('ringing, early media and the answer are each reported once, in order', async t => {
  const {peer, dialled} = await trunkWithPeer(t);
  const {invite, events, negotiator} = await dialled();
  peer.respond(invite, 180);
  peer.respond(invite, 183, {body: 'unusable'});
  peer.respond(invite, 183, {body: 'early'});
  peer.respond(invite, 180);
  peer.respond(invite, 200);
  peer.respond(invite, 200);
  assert.deepEqual(await peer.next('ACK'), await peer.next('ACK'));
  assert.deepEqual(events, ['ringing', 'earlyMedia', 'answered']);
  assert.deepEqual(negotiator.given, ['early']);
});

test('each refusal is acknowledged and named, and a redirect is not followed', async t => {
  const {peer, dialled} = await trunkWithPeer(t);
  const reasons = {
    302: 'failed',
    403: 'failed',
    404: 'invalid_number',
    407: 'failed',
    480: 'no_answer',
    486: 'busy',
    503: 'failed',
    603: 'declined',
  };
  for (const [status, reason] of Object.entries(reasons)) {
    const {invite, events} = await dialled();
    peer.respond(invite, status);
    assert.equal((await peer.next('ACK')).headers.Via, invite.headers.Via);
    assert.deepEqual([await peer.rest(), events], [[], [reason]]);
  }
});

test('a silent trunk gets the INVITE seven times, and the call fails', async t => {
  const {peer, pass, dialled} = await trunkWithPeer(t);
  const {events} = await dialled();
  await pass(33);
  assert.deepEqual(
    [await peer.rest(), events],
    [Array(6).fill('INVITE'), ['failed']],
  );
});

test('hanging up at once sends nothing', async t => {
  const {peer, pass, dial} = await trunkWithPeer(t);
  dial().leg.hangUp();
  await pass(1);
  assert.deepEqual(await peer.rest(), []);
});

test('the CANCEL waits for the trunk’s first response', async t => {
  const {peer, dialled} = await trunkWithPeer(t);
  const {leg, invite, events} = await dialled();
  leg.hangUp();
  assert.deepEqual(await peer.rest(), []);
  peer.respond(invite, 180);
  const {headers} = await peer.next('CANCEL');
  assert.deepEqual(
    [headers.Via, headers.To],
    [invite.headers.Via, invite.headers.To],
  );
  peer.respond(invite, 487);
  assert.deepEqual([await peer.rest(), events], [['ACK'], ['local']]);
});

test('an answer that crosses our CANCEL is acknowledged and hung up', async t => {
  const {peer, dialled} = await trunkWithPeer(t);
  const {leg, invite, events} = await dialled();
  peer.respond(invite, 100);
  leg.hangUp();
  await peer.next('CANCEL');
  peer.respond(invite, 200, {body: 'far answer'});
  assert.deepEqual([await peer.rest(), events], [['ACK', 'BYE'], ['local']]);
});

test('a call that rings for three minutes is given up', async t => {
  const {peer, pass, dialled} = await trunkWithPeer(t);
  const {invite, events} = await dialled();
  peer.respond(invite, 180);
  await peer.rest();
  await pass(180);
  assert.deepEqual(
    [await peer.rest(), events],
    [['CANCEL'], ['ringing', 'no_answer']],
  );
});

test('of forked answers the first is kept and the second hung up', async t => {
  const {peer, dialled} = await trunkWithPeer(t);
  const {leg, invite, events, negotiator} = await dialled();
  peer.respond(invite, 183, {tag: 'desk', body: 'desk'});
  peer.respond(invite, 200, {tag: 'mobile', body: 'mobile'});
  peer.respond(invite, 200, {tag: 'desk', body: 'desk'});
  assert.match((await peer.next('BYE')).headers.To, /tag=desk/);
  assert.deepEqual(await peer.rest(), ['ACK', 'ACK']);
  assert.deepEqual(negotiator.given, ['desk', 'mobile']);
  assert.deepEqual(events, ['earlyMedia', 'answered']);
  leg.hangUp();
  assert.match((await peer.next('BYE')).headers.To, /tag=mobile/);
});

test('an answer with no usable audio is hung up', async t => {
  const {peer, connected} = await trunkWithPeer(t);
  const {events} = await connected({body: 'unusable'});
  assert.deepEqual([await peer.rest(), events], [['BYE'], ['failed']]);
});

test('a reliable 183 gets one PRACK, and an UPDATE may then change the early audio', async t => {
  const {peer, dialled} = await trunkWithPeer(t);
  const {invite, far, negotiator} = await dialled();
  const reliable = {Require: '100rel', RSeq: 7, body: 'ringback'};
  peer.respond(invite, 183, reliable);
  peer.respond(invite, 183, reliable);
  assert.equal((await peer.next('PRACK')).headers.RAck, '7 1 INVITE');
  far.send('UPDATE', {body: 'the phone'});
  await peer.next('200 UPDATE');
  peer.respond(invite, 200);
  assert.deepEqual(await peer.rest(), ['ACK']);
  assert.deepEqual(negotiator.given, ['ringback', 'the phone']);
});

test('later requests take the answer’s route in reverse', async t => {
  const {connected} = await trunkWithPeer(t);
  const {ack} = await connected({
    'Record-Route': '<sip:far.example;lr>, <sip:near.example;lr=on>',
    Contact: '<sip:phone@inside.example>',
  });
  assert.equal(ack.uri, 'sip:phone@inside.example');
  assert.equal(
    ack.headers.Route,
    '<sip:near.example;lr=on>, <sip:far.example;lr>',
  );
});

test('a BYE that overtakes a lost answer ends the call', async t => {
  const {peer, dialled} = await trunkWithPeer(t);
  const {invite, far, events} = await dialled();
  peer.respond(invite, 180);
  far.send('BYE');
  await peer.next('200 BYE');
  assert.deepEqual(events, ['ringing', 'hung_up']);
});
