import {join} from 'node:path';
import {systemClock} from '../adapters/clock/index.js';
import {openMexicanPlan} from '../adapters/lookup/index.js';
import {openMedia} from '../adapters/media/index.js';
import {openMp3Encoder} from '../adapters/mp3/index.js';
import {openReceiptVerifier} from '../adapters/receipts/index.js';
import {openSipTrunk} from '../adapters/sip/index.js';
import {openSmpp} from '../adapters/smpp/index.js';
import {openSmtp} from '../adapters/smtp/index.js';
import {openSpeech} from '../adapters/speech/index.js';
import {openSpool} from '../adapters/spool/index.js';
import {openFolderStorage} from '../adapters/storage/folder.js';
import {openS3Storage} from '../adapters/storage/s3.js';
import {createTextWaker} from '../adapters/waker/index.js';
import {spoolFolderOf} from './dataFolder.js';
import {withSetting} from './OperatorError.js';

function openReceipts(settings) {
  const apple = settings.appleRootCertificate && {
    rootCertificatePath: settings.appleRootCertificate,
    bundleId: settings.appleBundleId,
    environment: settings.appleEnvironment,
  };
  const google = settings.googlePublicKey && {
    publicKey: settings.googlePublicKey,
    packageName: settings.googlePackage,
  };
  return apple || google ? openReceiptVerifier({apple, google}) : null;
}

// For each port: the settings to blame when it does not open, and how to open it.
const OPENERS = {
  lookup: [
    'SAIDSO_MEXICO_PLAN',
    ({mexicoPlan: path}) => (path ? openMexicanPlan({path}) : null),
  ],
  receipts: [
    'SAIDSO_APPLE_ROOT_CERTIFICATE or SAIDSO_GOOGLE_PUBLIC_KEY',
    openReceipts,
  ],
  sms: [
    'SAIDSO_SMS_URL',
    ({smsUrl, smsFrom}, log) => openSmpp({url: smsUrl, from: smsFrom, log}),
  ],
  mail: [
    'SAIDSO_MAIL_URL',
    ({mailUrl, mailFrom}) =>
      mailUrl ? openSmtp({url: mailUrl, from: mailFrom}) : null,
  ],
  spool: [
    'SAIDSO_DATA_DIR',
    settings => openSpool({folder: spoolFolderOf(settings)}),
  ],
  storage: [
    'SAIDSO_STORAGE_URL',
    ({storageUrl, dataDir}) =>
      storageUrl
        ? openS3Storage({url: storageUrl})
        : openFolderStorage({folder: join(dataDir, 'audio')}),
  ],
  encoder: ['The MP3 encoder', (settings, log) => openMp3Encoder({log})],
  trunk: [
    'SAIDSO_SIP_LISTEN or SAIDSO_TRUNK_URL',
    ({sipListen, trunkUrl, publicIp, trunkSources, trunkRegister}, log) =>
      openSipTrunk({
        listen: sipListen,
        trunkUrl,
        publicIp,
        extraSources: trunkSources,
        register: trunkRegister,
        log,
      }),
  ],
  media: [
    'SAIDSO_WEBRTC_HOST or SAIDSO_WEBRTC_PORT',
    ({sipListen, publicIp, rtpPorts, webrtcHost, webrtcPort, dataDir}, log) =>
      openMedia({
        host: sipListen.host,
        publicIp,
        rtpPorts,
        webrtcHost,
        webrtcPort,
        spoolFolder: spoolFolderOf({dataDir}),
        log,
      }),
  ],
  speech: [
    'SAIDSO_SPEECH_MODEL',
    ({speechModel, speechThreads, cacheDir}, log) =>
      openSpeech({model: speechModel, threads: speechThreads, cacheDir, log}),
  ],
};

export function openAdapter(port, settings, log) {
  const [setting, open] = OPENERS[port];
  return withSetting(setting, () => open(settings, log));
}

/** Opens the real adapter of every port that `given` does not fill. */
export async function openAdapters(settings, log, given = {}) {
  const adapters = {clock: systemClock, ...given};
  for (const port of Object.keys(OPENERS).filter(name => !(name in given))) {
    adapters[port] = await openAdapter(port, settings, log);
  }
  return {waker: createTextWaker({sms: adapters.sms}), ...adapters};
}

export const closeAdapters = adapters =>
  Promise.all(Object.values(adapters).map(adapter => adapter?.close?.()));
