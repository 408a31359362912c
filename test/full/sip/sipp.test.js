import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {connectHeadlessApp} from '../../../dev/headless/index.js';
import {secondsHeard, tone} from '../../support/audio.js';
import {eventually} from '../../support/eventually.js';
import {freePort} from '../../support/ports.js';
import {callWithSipp, IGNORING_REPEATS, startSipp} from '../../support/sipp.js';
import {CALLER} from '../../support/sipPeer.js';
import {
  audio,
  callee,
  caller,
  expect,
  expectSigned,
  pause,
  respond,
  speak,
} from '../../support/sippSteps.js';
import {startStack} from '../../support/stack.js';

// Higher and louder than anything in the spoken announcement.
const HERTZ = 3100;
const LOUD = {minAmplitude: 4000};
const ACCOUNT = {user: 'acme', password: 'secret'};
const CHALLENGE =
  'Digest realm="carrier", nonce="n[call_number]", qop="auth", algorithm=MD5';

const rings = respond('180 Ringing', {first: true});
const answers = content => [
  callee.respondToInvite('200 OK', {sdp: audio(), repeats: true, ...content}),
  expect('ACK'),
];
const refuses = (status, headers) => [
  callee.respondToInvite(status, {headers}),
  expect('ACK'),
];
const awaitsBye = [expect('BYE'), respond('200 OK')];
const hearsSipp = app =>
  eventually(() => secondsHeard(app.heard(), HERTZ, LOUD) >= 0.2, {
    everyMs: 100,
  });

for (const transport of ['udp', 'tcp']) {
  describe(`the server and sipp over ${transport.toUpperCase()}`, () => {
    let stack;
    let options;

    before(async () => {
      const port = await freePort();
      stack = await startStack({
        environment: {
          SAIDSO_TRUNK_URL: `sip:${ACCOUNT.user}:${ACCOUNT.password}@127.0.0.1:${port};transport=${transport}`,
          SAIDSO_TRUNK_REGISTER: 'false',
        },
      });
      options = {port, transport, say: tone(HERTZ, 60), args: IGNORING_REPEATS};
    });
    after(() => stack.close());

    async function newApp(t) {
      const account = await stack.signIn();
      const app = await connectHeadlessApp({
        serverUrl: stack.url,
        token: account.token,
      });
      t.after(app.disconnect);
      return {...account, app};
    }

    async function run(t, steps, more) {
      const sipp = await startSipp(steps, {...options, ...more});
      t.after(sipp.stop);
      return sipp;
    }

    async function hangUpOnHearing(app, sipp) {
      await app.until('active');
      await hearsSipp(app);
      app.hangUp();
      await sipp.finished;
    }

    async function takeCall(t, stepsOf) {
      const {app, user, recorderLine} = await newApp(t);
      const call = caller({
        from: CALLER,
        to: recorderLine.numberE164,
        divertedFrom: user.phoneE164,
      });
      const sipp = await run(t, [stepsOf(call), awaitsBye], {
        server: stack.sipAddress,
      });
      assert.equal((await app.until('incoming')).remoteE164, CALLER);
      await app.answer();
      await hangUpOnHearing(app, sipp);
      return app;
    }

    async function placeCall(t, steps) {
      const {app, user} = await newApp(t);
      const having = [`From: <sip:.${user.phoneE164.slice(1)}@`];
      const sipp = await run(t, [callee.expectInvite({having}), steps]);
      // A quick refusal can end the call before dialling has resolved.
      await app.dial(CALLER).catch(({code}) => assert.equal(code, 'cancelled'));
      return [app, sipp];
    }

    test('a caller who speaks only PCMA is heard', t =>
      takeCall(t, call => [
        call.invite({sdp: audio({codec: 'PCMA'})}),
        expect(180),
        expect(200, {having: ['RTP/AVP 8 101']}),
        call.inCall('ACK', 1),
        speak('PCMA'),
      ]));

    test('a caller who sends no offer is heard', t =>
      takeCall(t, call => [
        call.invite({sdp: null}),
        expect(180),
        expect(200, {having: ['RTP/AVP 0 8 101']}),
        call.inCall('ACK', 1, {sdp: audio()}),
        speak(),
      ]));

    test('a caller holds, then comes back with another codec', t =>
      takeCall(t, call => [
        call.invite({headers: ['Supported: timer', 'Session-Expires: 90']}),
        expect(180),
        expect(200, {having: ['Session-Expires: 90;refresher=uac']}),
        call.inCall('ACK', 1),
        call.inCall('INVITE', 2, {
          sdp: audio({direction: 'sendonly', version: 2}),
        }),
        expect(200, {having: ['a=recvonly']}),
        call.inCall('ACK', 2),
        pause(200),
        call.inCall('INVITE', 3, {sdp: audio({codec: 'PCMA', version: 3})}),
        expect(200, {having: ['a=sendrecv', 'RTP/AVP 8']}),
        call.inCall('ACK', 3),
        speak('PCMA'),
      ]));

    test('a caller with no codec in common is refused', async t => {
      const {recorderLine} = await newApp(t);
      const call = caller({from: CALLER, to: recorderLine.numberE164});
      const steps = [
        call.invite({sdp: audio({codec: 'G729'})}),
        expect(488),
        call.acknowledgeRefusal(),
      ];
      const {finished} = await run(t, steps, {server: stack.sipAddress});
      assert.doesNotMatch(await finished, /180 Ringing/);
    });

    test('a caller who cancels leaves a missed call and no recording', async t => {
      const {api, recorderLine} = await newApp(t);
      await callWithSipp({
        ...options,
        server: stack.sipAddress,
        from: CALLER,
        to: recorderLine.numberE164,
        cancels: true,
      });
      await eventually(async () =>
        (await api.ok('GET /notices')).notices.some(
          ({kind}) => kind === 'missed_call',
        ),
      );
      assert.deepEqual((await api.ok('GET /recordings')).recordings, []);
    });

    test('hanging up while it rings sends a CANCEL', async t => {
      const [app, sipp] = await placeCall(t, [
        rings,
        expect('CANCEL'),
        respond('200 OK', {first: true}),
        refuses('487 Request Terminated'),
      ]);
      await app.until('ringing');
      app.hangUp();
      assert.doesNotMatch(await sipp.finished, /^BYE/m);
    });

    for (const [status, reason] of [
      ['486 Busy Here', 'busy'],
      ['480 Temporarily Unavailable', 'no_answer'],
    ]) {
      test(`${status} reaches the app as ${reason}`, async t => {
        const [app, sipp] = await placeCall(t, [rings, refuses(status)]);
        assert.equal((await app.until('ended')).endReason, reason);
        await sipp.finished;
      });
    }

    test('early media is heard while the call still rings', async t => {
      const [app, sipp] = await placeCall(t, [
        respond('183 Session Progress', {first: true, sdp: audio()}),
        speak(),
        expect('CANCEL'),
        respond('200 OK', {first: true}),
        // The callee picks up just as the user gives up.
        answers(),
        awaitsBye,
      ]);
      await hearsSipp(app);
      assert.equal(app.call().phase, 'ringing');
      app.hangUp();
      await sipp.finished;
    });

    test('the INVITE and the BYE each answer a digest challenge', async t => {
      const call = await placeCall(t, [
        refuses('401 Unauthorized', [`WWW-Authenticate: ${CHALLENGE}`]),
        expectSigned(callee.expectInvite, ACCOUNT),
        answers(),
        speak(),
        expect('BYE'),
        respond('401 Unauthorized', {
          headers: [`WWW-Authenticate: ${CHALLENGE}`],
        }),
        expectSigned(checks => expect('BYE', checks), ACCOUNT),
        respond('200 OK'),
      ]);
      await hangUpOnHearing(...call);
    });

    test('we refresh a session when the callee asks us to', async t => {
      const headers = ['Require: timer', 'Session-Expires: 8;refresher=uac'];
      const call = await placeCall(t, [
        answers({headers}),
        expect('INVITE', {having: [headers[1]]}),
        respond('200 OK', {
          sdp: audio(),
          headers: ['Session-Expires: 1800;refresher=uac'],
        }),
        expect('ACK'),
        speak(),
        awaitsBye,
      ]);
      await hangUpOnHearing(...call);
    });

    test('the callee hangs up', async t => {
      const [app, sipp] = await placeCall(t, [
        answers(),
        pause(200),
        callee.inCall('BYE', 1),
        expect(200),
      ]);
      assert.equal((await app.until('ended')).endReason, 'they_hung_up');
      await sipp.finished;
    });
  });
}
