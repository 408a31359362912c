import {execFileSync} from 'node:child_process';
import {chromium} from 'playwright-core';

export const PHONE_SIZE = {width: 390, height: 844};
export const SMALL_PHONE_SIZE = {width: 320, height: 568};

const STAY_ON_LOOPBACK = [
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter',
  '--disable-quic',
  '--no-proxy-server',
  '--allow-loopback-in-peer-connection',
];

export const chromiumPath = () =>
  process.env.CHROMIUM ??
  execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();

/** Chromium, whose microphone plays the WAV file `microphone` once from the moment a page opens it. */
export async function launchBrowser({microphone} = {}) {
  const browser = await chromium.launch({
    executablePath: chromiumPath(),
    args: [
      ...STAY_ON_LOOPBACK,
      '--disable-gpu',
      '--use-fake-device-for-media-stream',
      ...(microphone
        ? [`--use-file-for-fake-audio-capture=${microphone}%noloop`]
        : []),
    ],
  });

  return {
    close: () => browser.close(),

    /**
     * Opens `url` on a fresh install, signed in if an `account` is given. Other
     * options are Playwright's. `page.faults` collects uncaught errors.
     */
    async open(url, {account, ...options} = {}) {
      const localStorage = Object.entries(
        account ? storedSession(account) : {},
      ).map(([name, value]) => ({name, value: JSON.stringify(value)}));
      const context = await browser.newContext({
        viewport: PHONE_SIZE,
        permissions: ['microphone', 'notifications'],
        storageState: {
          cookies: [],
          origins: [{origin: new URL(url).origin, localStorage}],
        },
        ...options,
      });
      const page = Object.assign(await context.newPage(), {faults: []});
      page.on('pageerror', error => page.faults.push(error));
      await page.goto(url);
      return page;
    },
  };
}

function storedSession({user, token}) {
  return {
    'saidso.session': {username: user.id, password: token},
    'persist:saidso': {owner: JSON.stringify(user.id)},
  };
}
