import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {test} from 'node:test';
import {trunkWithPeer} from '../../support/sipPeer.js';

const url = address => `sip:acme:p%40ss;w@rd@${address}`;
const challenge = (nonce, more = '') =>
  `Digest realm="carrier", nonce="${nonce}", qop="auth", algorithm=MD5${more}`;
const md5 = (...parts) =>
  createHash('md5').update(parts.join(':')).digest('hex');

function assertSigned({name, uri, headers}, header, nonce) {
  const field = key =>
    new RegExp(`\\b${key}="?([^",]+)`).exec(headers[header])[1];
  const secret = md5('acme', 'carrier', 'p@ss;w@rd');
  assert.equal(field('algorithm'), 'MD5');
  assert.equal(
    field('response'),
    md5(secret, nonce, field('nc'), field('cnonce'), 'auth', md5(name, uri)),
  );
}

test('a call answers a proxy’s and a server’s challenge, and so does its BYE', async t => {
  const {peer, dialled} = await trunkWithPeer(t, {url, register: false});
  const {leg, invite} = await dialled();
  peer.respond(invite, 407, {'Proxy-Authenticate': challenge('a')});
  peer.respond(await peer.next('INVITE'), 401, {
    'WWW-Authenticate': challenge('b'),
  });
  const signed = await peer.next('INVITE');
  assertSigned(signed, 'Proxy-Authorization', 'a');
  assertSigned(signed, 'Authorization', 'b');
  assert.deepEqual(await peer.rest(), ['ACK', 'ACK']);
  peer.respond(signed, 200, {body: 'far answer'});
  const {headers} = await peer.next('ACK');
  assert.deepEqual(
    [headers.CSeq, headers.Authorization],
    ['3 ACK', signed.headers.Authorization],
  );
  leg.hangUp();
  peer.respond(await peer.next('BYE'), 407, {
    'Proxy-Authenticate': challenge('c'),
  });
  assertSigned(await peer.next('BYE'), 'Proxy-Authorization', 'c');
});

test('a stale nonce is tried again, but a wrong password is not', async t => {
  const {peer, dialled} = await trunkWithPeer(t, {url, register: false});
  const {invite, events} = await dialled();
  peer.respond(invite, 401, {'WWW-Authenticate': challenge('a')});
  peer.respond(await peer.next('INVITE'), 401, {
    'WWW-Authenticate': challenge('b', ', stale=TRUE'),
  });
  peer.respond(await peer.next('INVITE'), 401, {
    'WWW-Authenticate': challenge('c'),
  });
  assert.deepEqual(
    [await peer.rest(), events],
    [['ACK', 'ACK', 'ACK'], ['failed']],
  );
});

test('we register, renew at half the granted time, and withdraw on closing', async t => {
  const {peer, trunk, pass} = await trunkWithPeer(t, {url});
  peer.respond(await peer.next('REGISTER'), 401, {
    'WWW-Authenticate': challenge('a'),
  });
  const first = await peer.next('REGISTER');
  assertSigned(first, 'Authorization', 'a');
  peer.respond(first, 200, {
    Contact: `<sip:acme@other.example>;expires=4, ${first.headers.Contact};expires=120`,
  });
  await peer.rest();
  await pass(59);
  assert.deepEqual(await peer.rest(), []);
  await pass(1);
  const renewal = await peer.next('REGISTER');
  assert.equal(renewal.headers['Call-ID'], first.headers['Call-ID']);
  peer.respond(renewal, 200);
  const closing = trunk.close();
  const withdrawal = await peer.next('REGISTER');
  assert.equal(withdrawal.headers.Expires, '0');
  peer.respond(withdrawal, 200);
  await closing;
});

test('a registrar’s minimum time is obeyed', async t => {
  const {peer} = await trunkWithPeer(t, {url});
  peer.respond(await peer.next('REGISTER'), 423, {'Min-Expires': 3600});
  assert.equal((await peer.next('REGISTER')).headers.Expires, '3600');
});

test('a failed registration is reported and tried again, and calls go on', async t => {
  const {peer, trunk, pass, answered} = await trunkWithPeer(t, {url});
  for (const [status, problem] of [
    [500, /did not accept/],
    [403, /user name or password/],
  ]) {
    peer.respond(await peer.next('REGISTER'), status);
    const checking = trunk.check();
    peer.respond(await peer.next('OPTIONS'), 200);
    await assert.rejects(checking, problem);
    assert.deepEqual((await answered()).events, []);
    await pass(5);
  }
});

test('behind a proxy, messages still bear the carrier’s name', async t => {
  const {peer, dialled} = await trunkWithPeer(t, {
    url: address => `sip:acme:secret@carrier.example;proxy=${address}`,
  });
  const {uri, headers} = await peer.next('REGISTER');
  assert.deepEqual(
    [uri, headers.To],
    ['sip:carrier.example', '<sip:acme@carrier.example>'],
  );
  assert.match((await dialled()).invite.uri, /@carrier\.example;/);
});
