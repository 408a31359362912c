import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startMailbox} from '../../../dev/carrier/mailbox.js';
import {openSmtp, requiresTls} from '../../../server/adapters/smtp/index.js';
import {makeCertificate} from '../../support/certificate.js';

const {key, cert, certFile} = await makeCertificate();

async function mailboxWith(t, options) {
  const mailbox = await startMailbox(options);
  t.after(mailbox.close);
  return mailbox;
}

async function send(url, changes) {
  const mail = await openSmtp({url, from: 'Saidso <saidso@example.com>'});
  await mail.send({
    to: 'sam@example.com',
    subject: 'Code',
    text: '1',
    ...changes,
  });
}

for (const [name, secure] of [
  ['TLS', true],
  ['STARTTLS', false],
]) {
  test(`over ${name} it sends only to a server that it trusts`, async t => {
    const {url, mails} = await mailboxWith(t, {key, cert, secure});
    await assert.rejects(send(url), /self.signed/);
    await send(`${url}?ca=${certFile}`);
    assert.deepEqual(
      mails.map(mail => mail.secure),
      [true],
    );
  });
}

test('TLS is required towards other machines, unless it is turned off', () => {
  assert.ok(
    ['mail.example.com', '10.0.0.2', '127.0.0.1.example.com'].every(host =>
      requiresTls(host, null),
    ),
  );
  assert.ok(
    !['localhost', '127.0.0.1', '::1'].some(host => requiresTls(host, null)),
  );
  assert.ok(!requiresTls('10.0.0.2', 'off'));
});

test('where TLS is required, a server without it never sees the password', async t => {
  const onAuth = t.mock.fn();
  const {url} = await mailboxWith(t, {onAuth});
  await assert.rejects(send(`${url}?tls=on`), /no working TLS/);
  assert.equal(onAuth.mock.callCount(), 0);
});

test('a refusal names its cause and not the recipient', async t => {
  const {url} = await mailboxWith(t, {
    onRcptTo: ({address}, session, done) =>
      done(new Error(`No ${address} here`)),
  });
  await assert.rejects(send(url.replace('@', 'x@')), /user name or password/);
  await assert.rejects(send(url), /or the recipient \(SMTP 550\)\.$/);
});

test('neither subject nor address can add a recipient', async t => {
  const {url, mails} = await mailboxWith(t);
  await send(url, {subject: 'Code\r\nBcc: eve@example.com'});
  await assert.rejects(send(url, {to: 'sam@example.com, eve@example.com'}));
  assert.deepEqual(
    mails.map(({to}) => to),
    ['sam@example.com'],
  );
});
