import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  browseArchives,
  button,
  choose,
  restartOffline,
  row,
  said,
  savedBy,
  shown,
  sound,
  storedText,
  tab,
} from '../../support/archive.js';
import {eventually} from '../../support/eventually.js';
import {startStack} from '../../support/stack.js';

const {server, openArchive} = await browseArchives(startStack());

const call = {
  startedAt: '2026-03-09T18:05:00Z',
  durationSec: 120,
  pauses: [{startSec: 20, endSec: 30}],
  segments: [
    said('The brake clause is next.', 3),
    said('What would work?', 40, 'me'),
    said('Twelve months.', 60),
  ],
};

async function openCall(options) {
  const opened = await openArchive({
    calls: [call],
    timezoneId: 'America/Toronto',
    ...options,
  });
  await row(opened.page, '555-0123').click();
  return opened;
}
const hears = (page, isRight) =>
  eventually(async () => isRight(await sound(page)));

test('the player scrubs, skips, changes speed, and renews its link unnoticed', async () => {
  const {page} = await openCall();
  const slider = page.getByRole('slider', {name: 'Position'});
  const showsPosition = text =>
    slider.and(page.locator(`[aria-valuetext^="${text}"]`)).waitFor();

  await button(page, 'Forward 10 seconds').click();
  await slider.press('ArrowRight');
  await showsPosition('0:15 of 2:00');
  await slider.click();
  assert.ok(Math.abs((await slider.getAttribute('aria-valuenow')) - 60) <= 1);
  await button(page, 'Speed 1x').click();

  // The first link runs out between being handed over and being used.
  await page.context().route(
    '**/audio/*',
    route => {
      server.clock.advance(60 * 60 * 1000);
      return route.continue();
    },
    {times: 1},
  );
  const refused = page.waitForResponse(response => response.status() === 403);
  await button(page, 'Play').click();
  await refused;
  await hears(
    page,
    ({playing, atSec, rate}) => playing && atSec >= 59 && rate === 1.5,
  );
  assert.equal(await page.getByRole('alert').count(), 0);

  await button(page, 'Back').click();
  await button(
    page.getByRole('region', {name: 'Now playing'}),
    'Pause',
  ).click();
  await hears(page, ({playing}) => !playing);
});

test('a transcript of 2,000 turns draws a screenful and follows a jump', async () => {
  const segments = Array.from({length: 2000}, (_, index) => ({
    ...said(`Turn number ${index}.`, index / 20, index % 2 ? 'me' : 'them'),
    endSec: (index + 1) / 20,
  }));
  const {page} = await openCall({calls: [{durationSec: 100, segments}]});
  await row(page, 'Turn number 0.').waitFor();
  await page.getByRole('slider', {name: 'Position'}).press('End');

  const current = page.locator('[aria-current]').getByText('Turn number 1999.');
  await eventually(
    async () => (await current.boundingBox()).y < page.viewportSize().height,
  );
  assert.ok((await row(page, 'Turn number').count()) < 60);
});

test('a turn is played, corrected, quoted and exported, and its original is kept', async () => {
  const {page} = await openCall({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const fromTurnMenu = async action => {
    await button(page, 'Options for the turn at 0:03').click();
    await choose(page, action);
  };
  const exported = async format => {
    await button(page, 'More actions').click();
    return savedBy(page, () => choose(page, `Export transcript as ${format}`));
  };
  await shown(page, /^Machine-made/).waitFor();
  await shown(page, 'Recording paused, 0:20 to 0:30').waitFor();
  await row(page, 'What would work?').click();
  await hears(page, ({playing, atSec}) => playing && atSec >= 40);
  await button(page, 'Pause').click();

  await fromTurnMenu('Correct the text');
  await page.getByLabel('What was said').fill('The break clause is next.');
  await choose(page, 'Save correction');
  await row(page, 'Corrected').waitFor();
  await fromTurnMenu(/^Copy quote/);
  await shown(page, 'Quote copied').waitFor();
  assert.equal(
    await page.evaluate(() => navigator.clipboard.readText()),
    '“The break clause is next.” — (416) 555-0123, 0:03 into the call of Mar 9, 2026, 2:05:00 PM (UTC-04:00)',
  );

  const text = await exported('text');
  assert.equal(text.name, '+14165550123_2026-03-09_1405.txt');
  assert.match(`${text.bytes}`, /\[0:03\] \(416\) 555-0123: The break clause/);
  assert.match(
    `${(await exported('WebVTT')).bytes}`,
    /^WEBVTT[^]*00:00:40\.000 --> 00:00:42\.000\n<v Me>What would work/,
  );

  await fromTurnMenu(/^Restore the original/);
  await row(page, 'The brake clause is next.').waitFor();
});

test('a note that cannot be saved keeps its text, and details stand as a record', async () => {
  const {page, api, ids} = await openCall();
  await button(page, 'Forward 10 seconds').click();
  await button(page, 'Bookmark this moment').click();
  await row(page, 'The brake clause').getByLabel('Bookmarked').waitFor();

  await tab(page, 'Notes').click();
  await button(page, 'Add a note').click();
  await page.getByLabel('Your note').fill('Ring the surveyor');
  await page.context().setOffline(true);
  await choose(page, 'Save note');
  await shown(page.getByRole('dialog'), 'No connection').waitFor();
  await page.context().setOffline(false);
  await choose(page, 'Save note');
  await row(page, 'Ring the surveyor').waitFor();

  await button(page, /^Rename/).click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Lease changes');
  await choose(page, 'Save');
  await tab(page, 'Details').click();
  const {title, notes, sha256} = await api.ok(`GET /recordings/${ids[0]}`);
  assert.equal(title, 'Lease changes');
  assert.deepEqual(notes.map(({atSec, text}) => atSec ?? text).sort(), [
    10,
    'Ring the surveyor',
  ]);
  for (const fact of [
    sha256,
    'Mar 9, 2026, 2:07:00 PM (UTC-04:00)',
    '0:20 to 0:30',
  ]) {
    await shown(page, fact).waitFor();
  }
});

test('a download plays after an offline start, and deleting leaves nothing behind', async () => {
  const {page} = await openCall();
  await button(page, 'More actions').click();
  await choose(page, /^Download/);
  await restartOffline(page, 'automatic');

  await page.getByRole('searchbox').fill('twelve');
  await row(page, /1:00\s+Twelve months/).click();
  await hears(page, ({playing, atSec}) => playing && atSec >= 60);

  await page.context().setOffline(false);
  await button(page, 'More actions').click();
  await choose(page, 'Delete');
  await choose(page, 'Delete recording');
  await shown(page, 'No matching recordings').waitFor();
  await hears(page, ({source}) => source === '');
  await eventually(async () => !(await storedText(page)).includes('Twelve'));
  const noFileLeft = await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const documents = await root.getDirectoryHandle('documents');
    const recordings = await documents.getDirectoryHandle('recordings');
    return (await recordings.keys().next()).done;
  });
  assert.ok(noFileLeft);
});

test('awkward names, a far time zone and awkward lengths come out right', async () => {
  const names = [
    'Private/Unknown',
    'A$&B: "C"?',
    `Café 東京 ${'😀'.repeat(100)}`,
  ];
  const numberOf = name => `+1416555012${names.indexOf(name)}`;
  const {page, ids} = await openArchive({
    calls: names.map((name, index) => ({
      remoteE164: numberOf(name),
      startedAt: '2027-01-08T02:30:00Z',
      durationSec: index ? 5 : 59.6,
    })),
    contacts: Object.fromEntries(names.map(name => [name, numberOf(name)])),
    timezoneId: 'Pacific/Honolulu',
  });
  await server.db
    .updateTable('recordings')
    .set({durationSec: 3601})
    .where('id', '=', ids[1])
    .execute();
  await page.clock.setSystemTime('2027-02-01');
  await page.reload();
  await page.getByRole('heading', {name: 'Thursday, January 7'}).waitFor();

  const saved = [];
  for (const length of ['0:59', '1:00:01', '0:05']) {
    await row(page, `4:30 PM · ${length}`).click();
    await shown(page.getByRole('region', {name: 'Player'}), length).waitFor();
    saved.push(
      (await savedBy(page, () => button(page, 'Export').click())).name,
    );
    await button(page, 'Back').click();
  }
  assert.deepEqual(saved.slice(0, 2), [
    'Private Unknown_2027-01-07_1630.mp3',
    'A$&B C_2027-01-07_1630.mp3',
  ]);
  assert.match(saved[2], /^Café 東京 (😀)+_2027-01-07_1630\.mp3$/u);
  assert.ok(Buffer.byteLength(saved[2]) <= 255);
});
