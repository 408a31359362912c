import {existsSync} from 'node:fs';
import {homedir} from 'node:os';
import {join, resolve} from 'node:path';
import {OperatorError} from './OperatorError.js';
import * as types from './settingTypes.js';

const WEB_FOLDER = resolve(import.meta.dirname, '../../web/dist');

const speechModel = {
  expected: 'a model’s name or folder, or none',
  schema: types
    .text()
    .schema.transform(value => (existsSync(value) ? resolve(value) : value)),
};

/** `dataDir` is read from SAIDSO_DATA_DIR, and so on. */
export const SETTINGS = {
  dataDir: types.path('a folder, such as ./data'),
  httpListen: types.address('127.0.0.1:8080'),
  sipListen: types.address('127.0.0.1:5060'),
  trunkUrl: types.url(
    /^sips?$/,
    'sip:127.0.0.2:5070 or sip:user:password@host',
  ),
  smsUrl: types.url(/^smpps?$/, 'smpp://user:password@127.0.0.1:2775'),
  lines: types.phoneNumbers,

  publicUrl: types.origin,
  trustedProxies: types.networks,
  publicIp: types.ipAddress,
  rtpPorts: types.portRange,
  webrtcHost: types.ipAddress,
  webrtcPort: types.singlePort,
  trunkSources: types.networks,
  trunkRegister: types.flag,
  smsFrom: types.text('a sender’s number or name'),
  mailUrl: types.url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  mailFrom: types.text('an e-mail address, such as saidso@example.com'),

  databaseUrl: types.url(
    /^postgres(ql)?$/,
    'postgres://user:password@127.0.0.1/saidso',
  ),
  storageUrl: types.url(/^https?$/, 'https://key:secret@s3.example.com/bucket'),
  secret: types.secret,

  speechModel,
  speechThreads: types.count,
  mexicoPlan: types.path('the path of a CSV file'),

  appleRootCertificate: types.path('the path of Apple’s root certificate'),
  appleBundleId: {...types.text('a bundle id'), fallback: 'app.saidso'},
  appleEnvironment: {
    ...types.oneOf('Production', 'Sandbox'),
    fallback: 'Production',
  },
  googlePublicKey: types.text('the app’s licence key'),
  googlePackage: {...types.text('a package name'), fallback: 'app.saidso'},
  appleTeam: types.appleTeam,
  androidCertSha256: types.fingerprints,

  maxCalls: {...types.count, fallback: 200},
  requestsPerMinute: {...types.count, fallback: 6000},
  codesPerAddressHour: {...types.count, fallback: 60},
  codesPerServerHour: {...types.count, fallback: 1000},
  metricsListen: types.address('127.0.0.1:9464'),
  logLevel: {
    ...types.oneOf('debug', 'info', 'warn', 'error', 'silent'),
    fallback: 'info',
  },
};

export const NEEDED_TO_SERVE = [
  'dataDir',
  'httpListen',
  'sipListen',
  'trunkUrl',
  'smsUrl',
  'lines',
];

export const variableOf = key =>
  `SAIDSO_${key.replace(/[A-Z]/g, '_$&').toUpperCase()}`;

/** Reads every setting, and throws one sentence for each that is missing or wrong. */
export function readSettings(needed, environment = process.env) {
  const problems = [];
  const settings = {
    webFolder: WEB_FOLDER,
    cacheDir: join(
      environment.XDG_CACHE_HOME || join(homedir(), '.cache'),
      'saidso',
    ),
  };
  for (const [key, {expected, schema, fallback}] of Object.entries(SETTINGS)) {
    const value = environment[variableOf(key)]?.trim();
    const isNeeded =
      needed.includes(key) || (key === 'mailFrom' && settings.mailUrl);
    settings[key] = value ? schema.safeParse(value).data : fallback;
    // The value is not repeated, since it may hold a password.
    if (settings[key] === undefined && (value || isNeeded)) {
      problems.push(
        `${variableOf(key)} ${value ? 'must be' : 'is not set. Set it to'} ${expected}.`,
      );
    }
  }
  if (problems.length > 0) {
    throw new OperatorError(problems.join('\n'));
  }
  return settings;
}
