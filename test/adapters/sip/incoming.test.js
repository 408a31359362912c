import assert from 'node:assert/strict';
import {test} from 'node:test';
import {trunkWithPeer} from '../../support/sipPeer.js';

test('the 200 is repeated until its ACK comes', async t => {
  const {peer, pass, ringing} = await trunkWithPeer(t);
  const {leg, far, events} = await ringing();
  const answering = leg.answer();
  assert.equal((await peer.next('200 INVITE')).body, 'our answer');
  await pass(4);
  assert.deepEqual(await peer.rest(), Array(3).fill('200 INVITE'));
  far.send('ACK');
  await answering;
  await pass(40);
  assert.deepEqual([await peer.rest(), events], [[], []]);
});

test('a call whose 200 is never acknowledged is ended with a BYE', async t => {
  const {peer, pass, ringing} = await trunkWithPeer(t);
  const {leg, events} = await ringing();
  await Promise.all([leg.answer(), pass(33), peer.next('BYE')]);
  assert.deepEqual(events, ['lost']);
});

test('a repeated INVITE is one call, and a copy by another path is refused', async t => {
  const {peer, ringing} = await trunkWithPeer(t);
  const {far, events} = await ringing();
  const copy = {seq: 1, body: 'far offer', To: '<sip:line@saidso.example>'};
  far.send('INVITE', copy);
  far.send('INVITE', {
    ...copy,
    Via: `SIP/2.0/UDP ${peer.address};branch=z9hG4bKother`,
  });
  assert.deepEqual(await peer.rest(), ['180 INVITE', '482 INVITE']);
  assert.deepEqual(events, []);
});

for (const method of ['CANCEL', 'BYE']) {
  test(`a ${method} while it rings gets 200, and the INVITE 487`, async t => {
    const {peer, ringing} = await trunkWithPeer(t);
    const {leg, far, events} = await ringing();
    far.send(method);
    assert.deepEqual(await peer.rest(), [`200 ${method}`, '487 INVITE']);
    await leg.answer();
    assert.deepEqual([await peer.rest(), events], [[], ['cancelled']]);
  });
}

test('a CANCEL that crosses our 200 leaves the call to the caller’s BYE', async t => {
  const {peer, ringing} = await trunkWithPeer(t);
  const {leg, far, events} = await ringing();
  const answering = leg.answer();
  await peer.next('200 INVITE');
  far.send('CANCEL');
  assert.deepEqual([await peer.rest(), events], [['200 CANCEL'], []]);
  far.send('BYE');
  await answering;
  assert.deepEqual([await peer.rest(), events], [['200 BYE'], ['hung_up']]);
});

test('our BYE waits for the ACK, though the leg ends at once', async t => {
  const {peer, ringing} = await trunkWithPeer(t);
  const {leg, far, events} = await ringing();
  const answering = leg.answer();
  await peer.next('200 INVITE');
  leg.hangUp();
  await answering;
  assert.deepEqual([await peer.rest(), events], [[], ['local']]);
  far.send('ACK');
  assert.equal((await peer.next('BYE')).headers.From, far.identity.To);
});

test('an INVITE without SDP gets our offer and is answered in the ACK', async t => {
  const {peer, ringing} = await trunkWithPeer(t);
  for (const [body, outcome] of [
    ['far answer', []],
    [undefined, ['failed']],
  ]) {
    const {leg, far, negotiator, events} = await ringing({body: undefined});
    const answering = leg.answer();
    assert.equal((await peer.next('200 INVITE')).body, 'our offer');
    far.send('ACK', {body});
    await answering;
    assert.deepEqual([negotiator.given[0], events], [body, outcome]);
  }
  assert.deepEqual(await peer.rest(), ['BYE']);
});

test('an offer with no usable audio gets 488', async t => {
  const {peer, offered} = await trunkWithPeer(t);
  const {leg, negotiator, events} = await offered({body: 'unusable'});
  await leg.ring(negotiator);
  assert.deepEqual([await peer.rest(), events], [['488 INVITE'], ['failed']]);
});

test('the offer is found beside other parts of a body', async t => {
  const {ringing} = await trunkWithPeer(t);
  const {negotiator} = await ringing({
    'Content-Type': 'multipart/mixed; boundary="part"',
    body: '--part\r\nContent-Type: application/isup\r\n\r\n\x01\xff\r\n--part\r\nContent-Type: application/sdp\r\n\r\nfar offer\r\n--part--\r\n',
  });
  assert.deepEqual(negotiator.given, ['far offer']);
});

test('each refusal has its own status', async t => {
  const {peer, offered} = await trunkWithPeer(t);
  const statuses = {
    unknown_number: 404,
    unavailable: 480,
    busy: 486,
    overloaded: 503,
  };
  for (const [why, status] of Object.entries(statuses)) {
    (await offered()).leg.refuse(why);
    assert.deepEqual(await peer.rest(), [`${status} INVITE`]);
  }
});

test('a caller that requires it gets the 180 again until its PRACK', async t => {
  const {peer, pass, ringing} = await trunkWithPeer(t);
  const {far, ring} = await ringing({Require: '100rel'});
  await pass(1);
  far.send('PRACK', {RAck: `${ring.headers.RSeq} 1 INVITE`});
  assert.deepEqual(await peer.rest(), ['180 INVITE', '200 PRACK']);
  await pass(10);
  assert.deepEqual(await peer.rest(), []);
});

test('routes come back as they were written, and the BYE still goes to the trunk', async t => {
  const {peer, answered} = await trunkWithPeer(t);
  const route = '<sip:127.0.0.9;lr;token=YQ==>, <sip:[::1]:5070;lr>';
  const via = `SIP/2.0/UDP ${peer.address};branch=z9hG4bK1, SIP/2.0/TLS [::1]:5061;received=::1;branch=z9hG4bKfirst`;
  const {leg, ok} = await answered({
    Via: via,
    'Record-Route': route,
    Contact: '<sip:phone@127.0.0.8:5080>',
  });
  assert.deepEqual([ok.headers.Via, ok.headers['Record-Route']], [via, route]);
  leg.hangUp();
  const {uri, headers} = await peer.next('BYE');
  assert.deepEqual([uri, headers.Route], ['sip:phone@127.0.0.8:5080', route]);
});

test('a strict router is addressed in the request line', async t => {
  const {peer, answered} = await trunkWithPeer(t);
  (await answered({'Record-Route': '<sip:old.example>'})).leg.hangUp();
  const {uri, headers} = await peer.next('BYE');
  assert.deepEqual(
    [uri, headers.Route],
    ['sip:old.example', `<sip:far@${peer.address}>`],
  );
});
