import assert from 'node:assert/strict';
import {statSync} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {CALLER} from '../../support/calling.js';
import {runSaidso, startServed} from '../../support/command.js';
import {filesUnder} from '../../support/files.js';
import {freePort} from '../../support/ports.js';
import {recordRealCall, startRealCall} from '../../support/realCalls.js';
import {assertSurvived} from '../../support/crashes.js';
import {scratchFolder} from '../../support/scratch.js';

// A first start, in a folder too deep for a socket's path.
const dataDir = join(scratchFolder(), 'deep '.repeat(25).trim());
const served = await startServed({
  environment: {
    SAIDSO_DATA_DIR: dataDir,
    SAIDSO_METRICS_LISTEN: '127.0.0.1:0',
    SAIDSO_LOG_LEVEL: 'debug',
    SAIDSO_MEXICO_PLAN: '',
  },
});
after(() => served.close());
const runWith = (changes, ...input) =>
  runSaidso(input, {...served.environment, ...changes});

test('grant gives a product, and needs --forfeit where paid credit would be lost', async () => {
  const {api} = await served.signIn('+12125550142');
  const plan = async () => (await api.ok('GET /plan')).plan;
  assert.equal(
    (await served.run('grant', '(212) 555-0142', 'credit.500')).status,
    0,
  );

  const refused = await served.run(
    'grant',
    '+12125550142',
    'subscription.monthly',
  );
  assert.match(refused.stderr, /\$5\.00.*--forfeit/);
  assert.deepEqual([refused.status, (await plan()).creditCents], [1, 500]);

  const granted = await served.run(
    'grant',
    '+12125550142',
    'subscription.monthly',
    '--forfeit',
  );
  assert.match(granted.stdout, /Forfeited: \$5\.00/);
  assert.equal((await plan()).kind, 'subscription');
  assert.equal(
    (await api('POST /billing/receipt', {productId: 'pack.100'})).body.code,
    'bad_receipt',
  );
});

test('lines adds, lists and removes, and keeps a line that is in use', async () => {
  const {recorderLine} = await served.signIn();
  assert.equal(
    (await served.run('lines', 'add', '416-555-0188')).stdout,
    'Added +14165550188.\n',
  );
  assert.match((await served.run('lines')).stdout, /^\+14165550188 {2}free$/m);
  assert.equal((await served.run('lines', 'remove', '+14165550188')).status, 0);
  for (const verb of ['remove', 'warn', 'release']) {
    assert.equal(
      (await served.run('lines', verb, recorderLine.numberE164)).status,
      1,
    );
  }
  const {lines} = JSON.parse(
    (await served.run('lines', 'list', '--json')).stdout,
  );
  assert.ok(lines.every(({numberE164}) => numberE164 !== '+14165550188'));
});

test('doctor passes a working server, and says what is not set up', async () => {
  const {status, stdout} = await served.run('doctor');
  for (const subject of ['Database', 'Storage', 'Trunk', 'SMS', 'Mail']) {
    assert.match(stdout, new RegExp(`^ok +${subject}`, 'm'));
  }
  assert.match(stdout, /^note +Mexico .*SAIDSO_MEXICO_PLAN/m);
  assert.equal(status, /^fault +Disk/m.test(stdout) ? 1 : 0, stdout);
});

test('doctor says how to mend each service that does not answer', async () => {
  const {status, stdout} = await runWith(
    {
      SAIDSO_DATA_DIR: scratchFolder(),
      SAIDSO_SIP_LISTEN: '127.0.0.1:0',
      SAIDSO_TRUNK_URL: `sip:127.0.0.1:${await freePort()};transport=tcp`,
      SAIDSO_SMS_URL: `smpp://a:hunter2@127.0.0.1:${await freePort()}`,
      SAIDSO_MAIL_URL: `smtp://127.0.0.1:${await freePort()}`,
      SAIDSO_DATABASE_URL: `postgres://a:hunter2@127.0.0.1:${await freePort()}/saidso`,
      SAIDSO_STORAGE_URL: `http://a:hunter2@127.0.0.1:${await freePort()}/bucket`,
      SAIDSO_MEXICO_PLAN: 'missing.csv',
      SAIDSO_SPEECH_MODEL: scratchFolder(),
    },
    'doctor',
  );
  for (const setting of [
    'TRUNK_URL',
    'SMS_URL',
    'MAIL_URL',
    'DATABASE_URL',
    'STORAGE_URL',
    'MEXICO_PLAN',
    'SPEECH_MODEL',
  ]) {
    assert.match(stdout, new RegExp(`^fault .*SAIDSO_${setting}`, 'm'));
  }
  assert.deepEqual([status, stdout.includes('hunter2')], [1, false]);
});

test('a second server stops at the setting that it shares with the first', async () => {
  const apart = {
    SAIDSO_DATA_DIR: scratchFolder(),
    SAIDSO_SIP_LISTEN: '127.0.0.1:0',
    SAIDSO_HTTP_LISTEN: '127.0.0.1:0',
  };
  for (const name of Object.keys(apart)) {
    const {status, stderr} = await runWith(
      {...apart, [name]: served.environment[name]},
      'serve',
    );
    assert.equal(status, 1);
    assert.match(stderr, new RegExp(`^${name}.*\n$`));
  }
});

test('metrics count calls, and are not on the public address', async () => {
  await recordRealCall(served, await served.signIn());
  const {metrics} = await served.process.logged('Saidso is ready');
  const text = await (await fetch(`${metrics}/metrics`)).text();
  assert.match(text, /^saidso_calls_ended_total{reason="they_hung_up"} 1$/m);
  assert.match(
    text,
    /^saidso_http_request_seconds_count{endpoint="verifyCode",status="200"} \d+$/m,
  );
  assert.equal((await served.api('GET /metrics')).status, 404);
});

test('SIGTERM lets a call finish and takes no more, and its log and files keep secrets', async () => {
  const [talker, latecomer] = [await served.signIn(), await served.signIn()];
  const call = await startRealCall(served, talker);
  const finished = served.process.stop('SIGTERM');
  await served.process.logged('Stopping');
  const refused = served.carrier.call({
    from: CALLER,
    to: latecomer.recorderLine.numberE164,
  });
  await refused.until('ended');
  await call.talkFor(4);
  await call.hangUp();

  const {status, stdout, stderr} = await finished;
  assert.deepEqual([status, stderr], [0, '']);
  const codes = served.carrier.texts.map(({text}) => /\b\d{6}\b/.exec(text)[0]);
  assert.doesNotMatch(
    stdout,
    new RegExp(`\\d{3}5550\\d{3}|\\b(${codes.join('|')})\\b|${talker.token}`),
  );
  assert.deepEqual(
    [dataDir, ...filesUnder(dataDir)].filter(
      path => statSync(path).mode & 0o077,
    ),
    [],
  );

  await served.start();
  await assertSurvived(talker, call.callId);
});
