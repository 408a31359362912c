import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import smpp from 'smpp';
import {startSmsCentre} from '../../../dev/carrier/smsCentre.js';
import {openSmpp} from '../../../server/adapters/smpp/index.js';
import {
  senderFields,
  submissionsOf,
} from '../../../server/adapters/smpp/submissions.js';
import {makeCertificate} from '../../support/certificate.js';
import {testLog as log} from '../../support/log.js';
import {freePort} from '../../support/ports.js';

const message = {to: '+14155550100', text: 'Hello'};

async function open(t, url) {
  const sms = await openSmpp({url, log});
  t.after(sms.close);
  return sms;
}

/** An adapter bound to a server that does nothing more unless the test does it. */
async function openBound(t) {
  const server = smpp.createServer(session => {
    session.on('error', () => {});
    for (const command of ['bind_transceiver', 'enquire_link', 'unbind']) {
      session.on(command, pdu => session.send(pdu.response()));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  const sms = await open(t, `smpp://a:b@127.0.0.1:${server.address().port}`);
  await sms.check();
  return {sms, server, session: server.sessions[0]};
}

test('it opens with the server down, and sends once that is up', async t => {
  const port = await freePort();
  const {url, close} = await startSmsCentre({port});
  await close();
  const sms = await open(t, url);
  await assert.rejects(sms.send(message), /ECONNREFUSED/);
  const centre = await startSmsCentre({port});
  t.after(centre.close);
  await sms.send(message);
  assert.equal(centre.texts.length, 1);
});

test('a wrong password is named as the cause', async t => {
  const centre = await startSmsCentre();
  t.after(centre.close);
  const sms = await open(t, centre.url.replace('@', 'x@'));
  await assert.rejects(sms.check(), /refused the account \(ESME_RINVPASWD\)/);
});

test('over TLS it sends only to a server that it trusts', async t => {
  const {key, cert, certFile} = await makeCertificate();
  const centre = await startSmsCentre({tls: {key, cert}});
  t.after(centre.close);
  await assert.rejects(
    (await open(t, centre.url)).send(message),
    /SELF_SIGNED/,
  );
  await (
    await open(t, `${centre.url}?ca=${certFile}&bind=transmitter`)
  ).send(message);
  assert.equal(centre.texts.length, 1);
});

test('a throttled text is sent again, and a refused one is not', async t => {
  const {sms, session} = await openBound(t);
  const statuses = [smpp.ESME_RTHROTTLED, smpp.ESME_ROK, smpp.ESME_RINVDSTADR];
  session.on('submit_sm', pdu =>
    session.send(pdu.response({command_status: statuses.shift()})),
  );
  await sms.send(message);
  await assert.rejects(
    sms.send(message),
    /refused the text \(ESME_RINVDSTADR\)/,
  );
});

test('it acknowledges what the server sends, and binds again after nonsense', async t => {
  const {server, session} = await openBound(t);
  for (const command of ['enquire_link', 'deliver_sm']) {
    const reply = await new Promise(resolve => session[command](resolve));
    assert.equal(reply.command, `${command}_resp`);
  }
  session.socket.write(Buffer.alloc(32, 0xff));
  const [next] = await once(server, 'session');
  await once(next, 'bind_transceiver');
});

test('a server that stops answering fails the text and is bound again', async t => {
  const {sms, session} = await openBound(t);
  t.mock.timers.enable({apis: ['setTimeout']});
  session.on('submit_sm', () => t.mock.timers.tick(5000));
  await assert.rejects(sms.send(message), /does not answer/);
  await sms.check();
});

test('a text is split only when it must be, and never inside a character', () => {
  const sizes = text =>
    submissionsOf({...message, text}).map(
      ({short_message: bytes}) => bytes.length,
    );
  const HEADER = 6;
  assert.deepEqual(sizes('a'.repeat(160)), [160]);
  assert.deepEqual(sizes('a'.repeat(161)), [HEADER + 153, HEADER + 8]);
  assert.deepEqual(sizes('€'.repeat(81)), [HEADER + 152, HEADER + 10]);
  assert.deepEqual(sizes('東'.repeat(70)), [140]);
  assert.deepEqual(sizes('📞'.repeat(36)), [HEADER + 132, HEADER + 12]);
  assert.throws(() => sizes('a'.repeat(2000)), /at most 10 parts/);
});

test('the sender may be a number as people write it, a short code or a name', () => {
  const fields = from => Object.values(senderFields(from));
  assert.deepEqual(fields('(415) 555-0188'), [1, 1, '14155550188']);
  assert.deepEqual(fields('+1 415 555 0188'), [1, 1, '14155550188']);
  assert.deepEqual(fields('55501'), [3, 0, '55501']);
  assert.deepEqual(fields('Saidso'), [5, 0, 'Saidso']);
  assert.throws(() => fields('A very long name'), /up to 11/);
});
