import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {sql} from 'kysely';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../server/src/calendar.js';
import {createCalendarClock} from '../../support/billing.js';
import {lineNumbers, userNumber} from '../../../dev/numbers.js';
import {startTestServer} from '../../support/server.js';

const server = await startTestServer({
  adapters: {clock: createCalendarClock()},
  settings: {
    lines: [...lineNumbers(50), '+17785550188'],
    trustedProxies: ['127.0.0.1'],
  },
});
after(() => server.close());

let numbersUsed = 100;
const newNumber = () => userNumber(numbersUsed++);
const lastCodeIn = outbox => /\d{6}/.exec(outbox.sent.at(-1).text)[0];
const anotherThan = code => (code === '000000' ? '000001' : '000000');
const ask = (phoneE164, channel) =>
  server.api('POST /auth/code', {phoneE164, channel});
const verify = async (phoneE164, code) =>
  (await server.api('POST /auth/verify', {phoneE164, code})).body;

async function textedCode(phone) {
  assert.equal((await ask(phone)).status, 200);
  return lastCodeIn(server.sms);
}

async function everythingStored() {
  const {rows: tables} =
    await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
      server.db,
    );
  return JSON.stringify(
    await Promise.all(
      tables.map(({tablename}) =>
        server.db.selectFrom(tablename).selectAll().execute(),
      ),
    ),
  );
}

describe('signing in by text', () => {
  test('the first code creates an account with a trial and a line in its own country', async () => {
    const code = await textedCode('(416) 555-0142');
    const {token, user, recorderLine, plan} = await verify(
      '416.555.0142',
      `\u202a${code.replace(/.../, '$& ')}\u202c`,
    );
    assert.deepEqual(
      [
        user.phoneE164,
        user.callerIdVerified,
        user.announceRecording,
        recorderLine.numberE164,
        recorderLine.state,
        plan.kind,
      ],
      ['+14165550142', true, true, '+17785550188', 'unknown', 'trial'],
    );
    const stored = await everythingStored();
    assert.ok(!stored.includes(token) && !stored.includes(`"${code}"`));
  });

  test('a code works once, and the next needs no wait', async () => {
    const phone = newNumber();
    const first = await server.signIn(phone);
    assert.equal(
      (await verify(phone, lastCodeIn(server.sms))).code,
      'code_expired',
    );
    const second = await server.signIn(phone);
    assert.deepEqual(
      [second.user, second.recorderLine],
      [first.user, first.recorderLine],
    );
  });

  test('a device that does not know its time zone can still sign up', async () => {
    const {user} = await server.signIn(newNumber(), {timeZone: 'Etc/Unknown'});
    assert.equal(user.timeZone, 'America/New_York');
  });

  test('a code is good for five tries', async () => {
    for (const [wrongTries, refusal] of [
      [4, undefined],
      [5, 'code_expired'],
    ]) {
      const phone = newNumber();
      const code = await textedCode(phone);
      for (let tries = 0; tries < wrongTries; tries++) {
        assert.equal(
          (await verify(phone, anotherThan(code))).code,
          'wrong_code',
        );
      }
      assert.equal((await verify(phone, code)).code, refusal);
    }
  });

  test('a code is good for ten minutes, and only for its own number', async () => {
    const phone = newNumber();
    const code = await textedCode(phone);
    assert.equal((await verify(newNumber(), code)).code, 'code_expired');
    server.clock.skip(10 * MINUTE_MS);
    assert.equal((await verify(phone, code)).code, 'code_expired');
  });

  test('no text goes to a number outside the US and Canada', async () => {
    const sent = server.sms.sent.length;
    for (const phone of [
      '+442079460123',
      '+18765550123',
      '+19005550123',
      'soon',
    ]) {
      assert.equal(
        (await ask(phone)).body.message,
        'Enter a US or Canadian mobile number.',
      );
    }
    assert.equal(server.sms.sent.length, sent);
  });

  test('a text that cannot be sent says so, and leaves the earlier code good', async t => {
    const phone = newNumber();
    const code = await textedCode(phone);
    server.clock.skip(MINUTE_MS);
    t.mock.method(server.sms, 'send', () => Promise.reject(new Error('Down')));
    t.mock.method(server.log, 'error', () => {});
    assert.equal((await ask(phone)).body.code, 'unavailable');
    assert.equal((await ask(phone)).body.code, 'unavailable');
    assert.ok((await verify(phone, code)).token);
  });
});

describe('limits on codes', () => {
  test('a number gets one every 30 seconds, five an hour and ten a day', async () => {
    const phone = newNumber();
    const waits = [];
    for (let sent = 0; sent < 10; sent++) {
      await textedCode(phone);
      const {body} = await ask(phone);
      waits.push(/in \d+ (\w+)/.exec(body.message)[1]);
      server.clock.skip(body.retryAfterSec > 30 ? 2 * HOUR_MS : 30000);
    }
    const seconds = Array(4).fill('seconds');
    assert.deepEqual(waits, [...seconds, 'minutes', ...seconds, 'hours']);
    server.clock.skip(DAY_MS);
    await textedCode(phone);
  });

  test('each network, and the server, has an hourly limit', async t => {
    const usual = {...server.settings};
    t.after(() => Object.assign(server.settings, usual));
    Object.assign(server.settings, {
      codesPerAddressHour: 2,
      codesPerServerHour: 3,
    });
    server.clock.skip(HOUR_MS);
    const statuses = [];
    for (const address of [
      '2001:db8::1',
      '2001:db8::2',
      '2001:db8::3',
      '192.0.2.1',
      '192.0.2.2',
    ]) {
      const response = await fetch(`${server.url}/auth/code`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'x-forwarded-for': address,
        },
        body: JSON.stringify({phoneE164: newNumber()}),
      });
      statuses.push(response.status);
    }
    assert.deepEqual(statuses, [200, 200, 429, 200, 429]);
  });
});

describe('signing in by e-mail', () => {
  async function withAddress() {
    const account = await server.signIn();
    await account.api.ok('POST /me/email', {email: ' Ana@Example.com '});
    const {user} = await account.api.ok('POST /me/email/verify', {
      code: lastCodeIn(server.mail),
    });
    return {...account, user};
  }

  test('a verified address gets a code, also right after a text that never came', async () => {
    const {user} = await withAddress();
    await textedCode(user.phoneE164);
    await ask(user.phoneE164, 'email');
    assert.equal(server.mail.sent.at(-1).to, 'ana@example.com');
    assert.equal(
      (await verify(user.phoneE164, lastCodeIn(server.mail))).user.id,
      user.id,
    );
  });

  test('an unverified address or unknown number gets nothing, and the answer does not tell', async () => {
    const {api, user} = await server.signIn();
    await api.ok('POST /me/email', {email: 'ana@example.com'});
    assert.equal(
      (await verify(user.phoneE164, lastCodeIn(server.mail))).token,
      undefined,
    );
    const sent = server.mail.sent.length;
    for (const phone of [user.phoneE164, newNumber()]) {
      assert.deepEqual(await ask(phone, 'email'), {
        status: 200,
        body: {resendAfterSec: 30},
      });
    }
    assert.equal(server.mail.sent.length, sent);
  });

  test('a code dies with its address or account', async () => {
    for (const removal of ['DELETE /me/email', 'DELETE /me']) {
      const {api, user} = await withAddress();
      await ask(user.phoneE164, 'email');
      await api.ok(removal);
      assert.equal(
        (await verify(user.phoneE164, lastCodeIn(server.mail))).code,
        'code_expired',
      );
    }
  });
});

describe('a signed-in account', () => {
  test('devices are listed, and signed out one or all others at a time', async () => {
    const phone = newNumber();
    const laptop = await server.signIn(phone, {deviceName: 'Laptop'});
    const pixel = await server.signIn(phone, {deviceName: 'Pixel'});
    const {devices} = await pixel.api.ok('GET /devices');
    assert.deepEqual(
      devices.map(({name, current}) => [name, current]),
      [
        ['Pixel', true],
        ['Laptop', false],
      ],
    );
    await pixel.api.ok('DELETE /devices/others');
    assert.equal((await laptop.api('GET /me')).status, 401);
    await pixel.api.ok('POST /auth/sign-out');
    assert.equal((await pixel.api('GET /me')).status, 401);
  });

  test('a change to one preference leaves the others', async () => {
    const {api, user} = await server.signIn();
    await api.ok('PATCH /me', {announceRecording: false});
    await api.ok('PATCH /me', {timeZone: 'Pacific/Honolulu'});
    assert.equal(
      (await api('PATCH /me', {timeZone: 'Mars/Olympus'})).status,
      400,
    );
    assert.deepEqual((await api.ok('PATCH /me', {})).user, {
      ...user,
      announceRecording: false,
      timeZone: 'Pacific/Honolulu',
    });
  });

  test('deleting it leaves no number behind, and a return gets the old line but no new trial', async () => {
    const {api, user, recorderLine} = await server.signIn();
    await api.ok('POST /billing/receipt', {productId: 'pack.100'});
    await api.ok('DELETE /me');
    assert.equal((await api('GET /me')).status, 401);
    const stored = await everythingStored();
    assert.ok(!stored.includes(user.id) && !stored.includes(user.phoneE164));

    const returned = await server.signIn(user.phoneE164);
    assert.equal(returned.recorderLine.numberE164, recorderLine.numberE164);
    assert.deepEqual(
      [returned.plan.kind, returned.plan.refusal],
      ['none', 'add_credit'],
    );
  });
});
