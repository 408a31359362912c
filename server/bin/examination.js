import {existsSync} from 'node:fs';
import {statfs} from 'node:fs/promises';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'kysely';

const LOW_DISK_GB = 2;
const MODEL_LOAD_MS = 15000;

const fine = text => ({verdict: 'ok', text});
const worthKnowing = text => ({verdict: 'note', text});
const broken = text => ({verdict: 'fault', text});

const answers = (text, whenUnset) => async service => {
  await service?.check();
  return service ? fine(text) : worthKnowing(whenUnset);
};

async function examineModel(speech, {speechModel}) {
  if (speech.status().state === 'loading') {
    await Promise.race([
      new Promise(resolve => speech.onStatus(resolve)),
      sleep(MODEL_LOAD_MS),
    ]);
  }
  const {state, progress, problem} = speech.status();
  if (state === 'ready') {
    return fine('The model is loaded.');
  }
  if (state === 'loading') {
    return worthKnowing(
      `The model is loading (${Math.round((progress ?? 0) * 100)}%). Calls get their text when it is ready.`,
    );
  }
  if (speechModel === 'none') {
    return worthKnowing(
      'SAIDSO_SPEECH_MODEL is none, so recordings get text only from a "saidso worker".',
    );
  }
  throw new Error(problem);
}

async function examineDisk({dataDir}) {
  const {bavail, bsize} = await statfs(dataDir);
  const freeGb = (bavail * bsize) / 1e9;
  const text = `${freeGb.toFixed(1)} GB are free in SAIDSO_DATA_DIR.`;
  return freeGb < LOW_DISK_GB
    ? broken(`Only ${text} Make room, or calls will go unrecorded.`)
    : fine(text);
}

function examineAddress({publicUrl, webFolder}) {
  if (!existsSync(join(webFolder, 'index.html'))) {
    return broken('The browser app is not built. Run "npm run build:web".');
  }
  return publicUrl?.startsWith('https:')
    ? fine(`Links start with ${publicUrl}.`)
    : worthKnowing(
        'Phones, and browsers on other machines, need HTTPS. Put a TLS proxy in front and set SAIDSO_PUBLIC_URL and SAIDSO_TRUSTED_PROXIES.',
      );
}

// The subject, the part it needs, how to examine that, and how to mend it.
const CHECKS = [
  ['Address', 'settings', examineAddress],
  ['Disk', 'settings', examineDisk, 'Check SAIDSO_DATA_DIR.'],
  [
    'Database',
    'db',
    db => sql`select 1`.execute(db).then(() => fine('It answers.')),
    'Check that PostgreSQL runs and that SAIDSO_DATABASE_URL is right.',
  ],
  [
    'Storage',
    'storage',
    answers('Audio can be written and read.'),
    'Check SAIDSO_STORAGE_URL, or the data folder if that is not set.',
  ],
  [
    'Trunk',
    'trunk',
    answers('It answers.'),
    'The setting is SAIDSO_TRUNK_URL.',
  ],
  [
    'SMS',
    'sms',
    answers('The account is accepted.'),
    'Check the address, user and password in SAIDSO_SMS_URL.',
  ],
  [
    'Mail',
    'mail',
    answers(
      'The server accepts us.',
      'Sign-in by e-mail is off. Set SAIDSO_MAIL_URL and SAIDSO_MAIL_FROM to offer it.',
    ),
    'Check the address, user and password in SAIDSO_MAIL_URL.',
  ],
  [
    'Speech',
    'speech',
    examineModel,
    'Let this host reach huggingface.co, or point SAIDSO_SPEECH_MODEL at a folder that holds the model.',
  ],
  [
    'Mexico',
    'lookup',
    lookup =>
      lookup
        ? fine('The numbering plan is loaded.')
        : worthKnowing(
            'This server has no Mexican numbering plan, so calls to Mexico are refused. Set SAIDSO_MEXICO_PLAN to the regulator’s CSV.',
          ),
    'Download the numbering plan again.',
  ],
  [
    'Purchases',
    'receipts',
    receipts =>
      receipts
        ? fine('Store receipts can be verified.')
        : worthKnowing(
            'Every store receipt is refused. Set SAIDSO_APPLE_ROOT_CERTIFICATE or SAIDSO_GOOGLE_PUBLIC_KEY, or give plans with "saidso grant".',
          ),
    'Get the certificate or key from the store again.',
  ],
];

/** Resolves with `{subject, verdict, text}` for each check. `obtain` gives a part by its name. */
export const examineNode = (settings, obtain) =>
  Promise.all(
    CHECKS.map(async ([subject, part, examine, remedy]) => {
      try {
        return {subject, ...(await examine(await obtain(part), settings))};
      } catch (error) {
        const cause = (error.message || error.code).replace(/\.?$/, '.');
        return {subject, ...broken(`${cause} ${remedy}`)};
      }
    }),
  );
