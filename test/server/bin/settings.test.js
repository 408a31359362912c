import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {
  NEEDED_TO_SERVE,
  readSettings,
  SETTINGS,
  variableOf,
} from '../../../server/bin/settings.js';

const ENOUGH = {
  SAIDSO_DATA_DIR: './data',
  SAIDSO_HTTP_LISTEN: '127.0.0.1:8080',
  SAIDSO_SIP_LISTEN: '127.0.0.1:5060',
  SAIDSO_TRUNK_URL: 'sip:user:password@127.0.0.2:5070',
  SAIDSO_SMS_URL: 'smpp://user:password@127.0.0.1:2775',
  SAIDSO_LINES: '+14155550188,+14165550188',
};
const read = changes => readSettings(NEEDED_TO_SERVE, {...ENOUGH, ...changes});

test('six settings are enough, however their values are spaced and spelled', () => {
  const loose = read({
    SAIDSO_LINES: ' (415) 555-0188, 1-416-555-0188,\r',
    SAIDSO_HTTP_LISTEN: 'localhost:8080 ',
    SAIDSO_MAIL_URL: '',
  });
  assert.deepEqual(loose, read());
  assert.deepEqual(
    [loose.lines, loose.httpListen],
    [['+14155550188', '+14165550188'], {host: '127.0.0.1', port: 8080}],
  );
});

test('a missing setting is named', () => {
  for (const name of Object.keys(ENOUGH)) {
    assert.throws(() => read({[name]: ''}), {
      message: new RegExp(`^${name} is not set\\. Set it to .+\\.$`),
    });
  }
  assert.throws(
    () => read({SAIDSO_MAIL_URL: 'smtp://127.0.0.1'}),
    /SAIDSO_MAIL_FROM is not set/,
  );
});

test('a wrong setting is named, and its value is not repeated', () => {
  const wrong = {
    SAIDSO_HTTP_LISTEN: '127.0.0.1:99999',
    SAIDSO_TRUNK_URL: 'user:hunter2@127.0.0.1',
    SAIDSO_SMS_URL: 'http://user:hunter2@127.0.0.1',
    SAIDSO_LINES: '+14155550188,555',
    SAIDSO_PUBLIC_URL: 'my.example.org',
    SAIDSO_RTP_PORTS: '30000-20000',
    SAIDSO_TRUNK_SOURCES: 'everyone',
    SAIDSO_SECRET: 'hunter2',
    SAIDSO_MAX_CALLS: '-1',
  };
  for (const [name, value] of Object.entries(wrong)) {
    assert.throws(
      () => read({[name]: value}),
      ({message}) =>
        message.startsWith(`${name} must be `) && !message.includes(value),
    );
  }
});

test('the command stops with those sentences and no stack', () => {
  const {status, stderr} = spawnSync(
    process.execPath,
    ['server/bin/saidso.js', 'serve'],
    {env: {...ENOUGH, SAIDSO_SMS_URL: ''}, encoding: 'utf8'},
  );
  assert.equal(status, 1);
  assert.equal(
    stderr,
    'SAIDSO_SMS_URL is not set. Set it to an address such as smpp://user:password@127.0.0.1:2775.\n',
  );
});

test('the manual lists every setting', () => {
  const manual = readFileSync('docs/settings.md', 'utf8');
  assert.deepEqual(
    Object.keys(SETTINGS)
      .map(variableOf)
      .filter(name => !manual.includes(`\`${name}\``)),
    [],
  );
});
