import assert from 'node:assert/strict';
import {test} from 'node:test';
import {trunkWithPeer} from '../../support/sipPeer.js';

const timer = value => ({Supported: 'timer', 'Session-Expires': value});

test('new offers by INVITE and UPDATE are answered, and a bad one leaves the call up', async t => {
  const {peer, answered} = await trunkWithPeer(t);
  const {far, negotiator, events} = await answered();
  for (const method of ['INVITE', 'UPDATE']) {
    far.send(method, {body: 'unusable'});
    await peer.next(`488 ${method}`);
    far.send(method, {body: `by ${method}`});
    assert.equal((await peer.next(`200 ${method}`)).body, 'our answer');
  }
  far.send('INVITE');
  assert.equal((await peer.next('200 INVITE')).body, 'our offer');
  far.send('ACK', {body: 'by ACK'});
  await peer.rest();
  assert.deepEqual(negotiator.given.slice(1), [
    'by INVITE',
    'by UPDATE',
    'by ACK',
  ]);
  assert.deepEqual(events, []);
});

test('a re-INVITE stands in for a lost ACK', async t => {
  const {peer, pass, ringing} = await trunkWithPeer(t);
  const {leg, far, events} = await ringing();
  const answering = leg.answer();
  await peer.next('200 INVITE');
  far.send('INVITE', {body: 'hold'});
  await Promise.all([answering, peer.next('200 INVITE')]);
  far.send('ACK');
  await peer.rest();
  await pass(40);
  assert.deepEqual([await peer.rest(), events], [[], []]);
});

test('requests that are late or of another call change nothing', async t => {
  const {peer, answered} = await trunkWithPeer(t);
  const {far, events} = await answered();
  far.send('OPTIONS', {seq: 9});
  far.send('BYE', {seq: 5});
  far.send('BYE', {seq: 10, From: '<sip:a@carrier.example>;tag=other'});
  far.send('BYE', {seq: 11, To: '<sip:b@saidso.example>;tag=other'});
  assert.deepEqual(await peer.rest(), [
    '200 OPTIONS',
    '500 BYE',
    '481 BYE',
    '481 BYE',
  ]);
  assert.deepEqual(events, []);
});

test('a repeated BYE gets its 200 again', async t => {
  const {peer, connected} = await trunkWithPeer(t);
  const {far, events} = await connected();
  far.send('BYE', {seq: 1});
  far.send('BYE', {seq: 1});
  assert.deepEqual(await peer.rest(), ['200 BYE', '200 BYE']);
  assert.deepEqual(events, ['answered', 'hung_up']);
});

test('a call lasts while the far end refreshes it, and no longer', async t => {
  const {peer, pass, answered} = await trunkWithPeer(t);
  const {far, ok, events} = await answered(timer(90));
  assert.equal(ok.headers['Session-Expires'], '90;refresher=uac');
  assert.equal(ok.headers.Require, 'timer');
  await pass(45);
  far.send('UPDATE', timer('90;refresher=uac'));
  await peer.next('200 UPDATE');
  await pass(59);
  assert.deepEqual(events, []);
  await pass(1);
  assert.deepEqual([await peer.rest(), events], [['BYE'], ['lost']]);
});

test('we refresh by UPDATE where it is allowed, and end a call that is gone', async t => {
  const {peer, pass, answered} = await trunkWithPeer(t);
  const {events} = await answered({
    ...timer('90;refresher=uas'),
    Allow: 'INVITE, UPDATE',
  });
  for (const [status, outcome] of [
    [200, []],
    [481, ['lost']],
  ]) {
    await pass(45);
    const update = await peer.next('UPDATE');
    assert.equal(update.headers['Session-Expires'], '90;refresher=uac');
    peer.respond(update, status, timer('90;refresher=uac'));
    await peer.rest();
    assert.deepEqual(events, outcome);
  }
});

test('a far end that turns out not to know UPDATE is refreshed by re-INVITE', async t => {
  const {peer, pass, answered} = await trunkWithPeer(t);
  await answered({'Session-Expires': 90, Allow: 'UPDATE'});
  await pass(45);
  peer.respond(await peer.next('UPDATE'), 501);
  await peer.rest();
  await pass(10);
  assert.deepEqual(await peer.rest(), ['INVITE']);
});

test('when both sides re-INVITE at once, both get 491 and we try again', async t => {
  const {peer, pass, connected} = await trunkWithPeer(t);
  const {far, events, negotiator} = await connected(timer('90;refresher=uac'));
  await pass(45);
  const ours = await peer.next('INVITE');
  far.send('INVITE', {body: 'hold'});
  await peer.next('491 INVITE');
  far.send('ACK');
  peer.respond(ours, 491);
  await peer.next('ACK');
  await pass(2);
  assert.deepEqual(await peer.rest(), []);
  await pass(2);
  peer.respond(await peer.next('INVITE'), 200, {body: 'refreshed'});
  assert.equal((await peer.next('ACK')).headers.CSeq, '3 ACK');
  assert.deepEqual(
    [negotiator.given, events],
    [['far answer', 'refreshed'], ['answered']],
  );
});

test('an interval that is too short is refused, by either side', async t => {
  const {peer, dialled} = await trunkWithPeer(t);
  peer.dialog().send('INVITE', timer(30));
  assert.equal((await peer.next('422 INVITE')).headers['Min-SE'], '90');
  peer.respond((await dialled()).invite, 422, {'Min-SE': 3600});
  const {headers} = await peer.next('INVITE');
  assert.deepEqual(
    [headers['Session-Expires'], headers['Min-SE']],
    ['3600', '3600'],
  );
});

test('a call is alive unless the far end denies it or stays silent for 8 seconds', async t => {
  const {peer, pass, answered} = await trunkWithPeer(t);
  const {leg} = await answered();
  for (const [status, isAlive] of [
    [200, true],
    [405, true],
    [481, false],
  ]) {
    const asking = leg.isAlive();
    peer.respond(await peer.next('OPTIONS'), status);
    assert.equal(await asking, isAlive);
  }
  const [isAlive] = await Promise.all([leg.isAlive(), pass(8)]);
  assert.equal(isAlive, false);
});
