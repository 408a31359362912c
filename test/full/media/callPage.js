import {join} from 'node:path';
import {chromium} from 'playwright-core';
import {build} from 'vite';
import {chromiumPath} from '../../support/browser.js';
import {eventually} from '../../support/eventually.js';
import {scratchFolder} from '../../support/scratch.js';

/** Builds a page that holds only the browser's call service, and resolves with its folder. */
export async function buildCallPage() {
  const outDir = scratchFolder();
  await build({
    configFile: false,
    logLevel: 'error',
    root: join(import.meta.dirname, 'page'),
    legacy: {inconsistentCjsInterop: true},
    build: {outDir, minify: false},
  });
  return outDir;
}

/** Opens that page in a Playwright browser, signed in to a new account. */
export async function openCallPage(
  browser,
  stack,
  permissions = ['microphone'],
) {
  const account = await stack.signIn();
  const page = await (await browser.newContext({permissions})).newPage();
  await page.goto(`${stack.url}/#${account.token}`);
  await page.waitForFunction(() => window.connected);
  const hears = hertz =>
    eventually(
      async () =>
        Math.abs((await page.evaluate(() => window.loudestPitch())) - hertz) <
        20,
    );
  const reaches = phase =>
    page.waitForFunction(wanted => window.call?.phase === wanted, phase);
  return {...account, page, hears, reaches};
}

/** Chromium with no flag that bears on WebRTC's connections. Its microphone loops the WAV file. */
export const launchPlainChromium = microphone =>
  chromium.launch({
    executablePath: chromiumPath(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.*',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${microphone}`,
    ],
  });
