import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {connectHeadlessApp} from '../../../dev/headless/index.js';
import {secondsHeard, tone} from '../../support/audio.js';
import {eventually} from '../../support/eventually.js';
import {
  downloadMp3,
  sidesOf,
  startRealCall,
  talkEntriesOf,
} from '../../support/realCalls.js';
import {callWithSipp} from '../../support/sipp.js';
import {startStack} from '../../support/stack.js';

const MESSAGE_PITCH = 520;
const MESSAGE_CALLER = '+16045550117';
const stack = await startStack({
  environment: {SAIDSO_TRUNK_SOURCES: '127.0.0.1'},
});
after(() => stack.close());
const connect = ({token}) => connectHeadlessApp({serverUrl: stack.url, token});

// These two move the clock, so they are prepared before any other call runs.
const prepared = {trial_ended: await stack.signIn()};
stack.clock.advance(8 * 24 * 3600 * 1000);
prepared.no_balance = await stack.signIn();
const longCall = await startRealCall(stack, prepared.no_balance);
stack.clock.advance(30 * 60 * 1000);
await eventually(
  async () =>
    (await talkEntriesOf(prepared.no_balance, longCall.callId)).length > 0,
);
longCall.abandon();

// Each puts an account in the situation, and may resolve with how to end it.
const SITUATIONS = {
  trial_ended: async () => {},
  no_balance: async () => {},
  no_notifications: ({api}) =>
    api.ok('PATCH /devices/current', {notificationsAllowed: false}),
  signed_out: ({api}) => api.ok('POST /auth/sign-out'),
  busy: async account => (await startRealCall(stack, account)).abandon,
  no_answer: async account => (await connect(account)).disconnect,
  unreachable: async () => {},
  async declined(account) {
    const app = await connect(account);
    app.until('incoming').then(app.decline);
    return app.disconnect;
  },
};

describe('with sipp as the caller', {concurrency: true}, () => {
  for (const [reason, arrange] of Object.entries(SITUATIONS)) {
    test(`${reason} ends in a playable, free voicemail and its notice`, async t => {
      const before = prepared[reason] ?? (await stack.signIn());
      const tidy = await arrange(before);
      t.after(() => tidy?.());
      await callWithSipp({
        server: stack.sipAddress,
        from: MESSAGE_CALLER,
        to: before.recorderLine.numberE164,
        divertedFrom: before.user.phoneE164,
        say: tone(MESSAGE_PITCH, 14),
      });

      const account = await stack.signIn(before.user.phoneE164);
      const notice = await eventually(
        async () => (await account.api.ok('GET /notices')).notices[0],
      );
      assert.deepEqual(
        [notice.kind, notice.reason, notice.remoteE164],
        ['voicemail', reason, MESSAGE_CALLER],
      );
      const read = () =>
        account.api.ok(`GET /recordings/${notice.recordingId}`);
      await eventually(async () => (await read()).state === 'ready');
      const recording = await read();
      const {left} = await sidesOf(await downloadMp3(account, recording));
      assert.ok(secondsHeard(left, MESSAGE_PITCH) >= 3);
      assert.deepEqual(
        [recording.voicemail, await talkEntriesOf(account, recording.callId)],
        [true, []],
      );
    });
  }
});
