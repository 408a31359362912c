import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, afterEach} from 'node:test';
import {seedRecording} from '../../dev/seed/recordings.js';
import {launchBrowser} from './browser.js';
import {eventually} from './eventually.js';

export const button = (scope, name) =>
  scope.getByRole('button', {name, exact: true});
export const tab = (page, name) => page.getByRole('tab', {name, exact: true});
/** A row, turn or note, by some of its words. */
export const row = (scope, words) =>
  scope.getByRole('button').filter({hasText: words});
export const shown = (scope, text) =>
  scope.getByText(text, {exact: true}).filter({visible: true});

/** A turn of two seconds. */
export const said = (text, startSec = 0, speaker = 'them') => ({
  speaker,
  startSec,
  endSec: startSec + 2,
  text,
});

/** Presses a button of the open sheet. */
export const choose = (page, name) =>
  button(page.getByRole('dialog'), name).click();

const vCardOf = ([name, numbers]) =>
  [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${name}`,
    ...[numbers].flat().map(number => `TEL:${number}`),
    'END:VCARD',
    '',
  ].join('\r\n');

/** From a tab, imports `{name: number | numbers}` as a vCard file, and goes back. */
export async function importContacts(page, contacts) {
  await button(page, 'Settings').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Import contacts/).click();
  await (
    await chooser
  ).setFiles({
    name: 'contacts.vcf',
    mimeType: 'text/vcard',
    buffer: Buffer.from(Object.entries(contacts).map(vCardOf).join('')),
  });
  await button(page, /^Replace contacts/).waitFor();
  await button(page, 'Back').click();
}

/** A browser for the tests of one file, each of which fails on an uncaught error. */
export async function browseArchives(starting) {
  const [server, browser] = await Promise.all([starting, launchBrowser()]);
  const pages = [];
  afterEach(async () => {
    const used = pages.splice(0);
    await Promise.all(used.map(page => page.context().close()));
    assert.deepEqual(
      used.flatMap(page => page.faults),
      [],
    );
  });
  after(async () => {
    await browser.close();
    await server.close();
  });

  /** Opens Home for an account that has made `calls` and knows `contacts`. */
  async function openArchive({calls = [], contacts, ...options} = {}) {
    const account = options.account ?? (await server.signIn());
    const ids = [];
    for (const call of calls) {
      ids.push((await seedRecording(server, account.user.id, call)).id);
    }
    const page = await browser.open(server.url, {...options, account});
    pages.push(page);
    await tab(page, 'Recent').waitFor();
    if (contacts) {
      await importContacts(page, contacts);
    }
    return {page, account, api: account.api, ids};
  }

  return {server, openArchive};
}

/** Resolves with the file that the browser saves because of `act`. */
export async function savedBy(page, act) {
  const [download] = await Promise.all([page.waitForEvent('download'), act()]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

export const storedText = page =>
  page.evaluate(() => Object.values(localStorage).join());

/** Starts the app again with no network, once it has stored the text `kept`. */
export async function restartOffline(page, kept) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await eventually(async () => (await storedText(page)).includes(kept));
  await page.context().setOffline(true);
  await page.goto(new URL('/app/', page.url()).href);
}

/** What the page's audio element is doing. */
export const sound = page =>
  page.locator('#player').evaluate(audio => ({
    playing: !audio.paused && audio.readyState > audio.HAVE_CURRENT_DATA,
    atSec: audio.currentTime,
    rate: audio.playbackRate,
    source: audio.src,
  }));
