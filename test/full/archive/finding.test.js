import assert from 'node:assert/strict';
import {test} from 'node:test';
import {unzipSync} from 'fflate';
import {seedArchive} from '../../../dev/seed/archive.js';
import {seedCall} from '../../../dev/seed/recordings.js';
import {
  browseArchives,
  button,
  choose,
  row,
  said,
  savedBy,
  shown,
  sound,
  tab,
} from '../../support/archive.js';
import {eventually} from '../../support/eventually.js';
import {startStack} from '../../support/stack.js';

const {server, openArchive} = await browseArchives(startStack());

const listedRows = page => row(page, /[AP]M · \d+:\d\d/);
const listsOnly = (page, words) =>
  eventually(async () => {
    const texts = await listedRows(page).allInnerTexts();
    return texts.length === 1 && texts[0].includes(words);
  });

test('search finds accents, numbers, symbols and names, and sends no name', async () => {
  const {page} = await openArchive({
    calls: [
      {remoteE164: '+13125550147', segments: [said('Meet me at the Café.')]},
      {remoteE164: '+14165550123', segments: [said('Send 100 chairs.')]},
      {remoteE164: '+16175550162', segments: [said('I am 100% sure.')]},
      {remoteE164: null, segments: [said('Je suis à l’atelier.')]},
    ],
    contacts: {'Zoë Müller': '617.555.0162 x12'},
  });
  const sent = [];
  page.on('request', request => sent.push(request.postData()));

  for (const [query, words] of [
    ['cafe', 'Café'],
    ['555-0123', '100 chairs'],
    ['100%', '100% sure'],
    ["l'atelier", 'Unknown caller'],
    ['zoe', 'Zoë Müller'],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await listsOnly(page, words);
  }
  await page.getByRole('searchbox').fill('zebra');
  await button(page, 'Show all recordings').click();
  await eventually(async () => (await listedRows(page).count()) === 4);
  assert.doesNotMatch(sent.join(), /Müller/);
});

test('a hit shows its passage and plays from that moment', async () => {
  const {page} = await openArchive({
    calls: [
      {
        durationSec: 90,
        segments: [said('Good morning.'), said('Now the break clause.', 45)],
      },
    ],
  });
  await page.getByRole('searchbox').fill('"break clause"');
  await row(page, /0:45\s+Now the break clause/).click();

  await page
    .locator('[aria-current]')
    .getByText('Now the break clause.')
    .waitFor();
  const {atSec} = await eventually(async () => {
    const heard = await sound(page);
    return heard.playing && heard;
  });
  assert.ok(atSec >= 45);
});

test('finding in a transcript steps through its turns and keeps each whole', async () => {
  const long = `${'We spoke of many things. '.repeat(8)}Then the café’s rent came up.`;
  const filler = Array.from({length: 30}, (_, at) => said('I see.', 2 + at));
  const {page} = await openArchive({
    calls: [
      {
        durationSec: 60,
        segments: [said(long), ...filler, said('Rents are rising.', 50)],
      },
    ],
  });
  await listedRows(page).click();
  await button(page, 'Find in transcript').click();
  await page.getByRole('searchbox', {name: 'Find in transcript'}).fill('RENT');
  await shown(page, '1 of 2').waitFor();
  const current = page.locator('[aria-current]');
  await shown(current, long).waitFor();
  assert.equal(await current.getByTestId('found').innerText(), 'rent');

  await button(page, 'Next match').click();
  await shown(current, 'Rents are rising.').waitFor();
  await button(page, 'Stop finding').click();
  assert.equal(await page.getByTestId('found').count(), 0);
});

test('filters narrow the list by date, direction, voicemail and tag', async () => {
  const {page, api, ids} = await openArchive({
    calls: [
      {direction: 'outbound', segments: [said('I rang them.')]},
      {voicemail: true, segments: [said('Please call back.')]},
      {startedAt: '2026-03-10T03:30:00Z', segments: [said('Late at night.')]},
    ],
    timezoneId: 'America/Toronto',
  });
  const tag = await api.ok('POST /tags', {name: 'Lease'});
  await api.ok(`PUT /recordings/${ids[0]}/tags/${tag.id}`);

  async function filterBy(name, words, days = {}) {
    await button(page, 'Filters').click();
    await page.getByRole('checkbox', {name}).click();
    for (const [label, day] of Object.entries(days)) {
      await page.getByLabel(label).fill(day);
    }
    await choose(page, 'Show recordings');
    await listsOnly(page, words);
    await button(page, /^Remove /).click();
  }
  await filterBy('Outgoing', 'I rang them.');
  await filterBy('Voicemail', 'Voicemail ·');
  await filterBy('Lease', 'I rang them.');
  await filterBy('Other dates', 'Late at night.', {
    'First day': 'Mar 9, 2026',
    'Last day': '2026-03-09',
  });
});

test('search, groups and scrolling reach past the first page', async () => {
  const account = await server.signIn();
  await seedArchive(server, account.user.id, {count: 120, ownFiles: 0});
  const oldest = {
    remoteE164: '+525556581111',
    startedAt: '2020-01-01T12:00:00Z',
    segments: [said('The very first call.')],
  };
  const {page} = await openArchive({account, calls: [oldest]});
  const scrollTo = words =>
    eventually(
      async () => {
        await page.mouse.move(200, 500);
        await page.mouse.wheel(0, 20000);
        return row(page, words).isVisible();
      },
      {everyMs: 200},
    );

  await page.getByRole('searchbox').fill('"very first call"');
  await listsOnly(page, 'The very first call.');
  await button(page, 'Clear search').click();
  await tab(page, 'By caller').click();
  await scrollTo(/5658 11111 recording/);
  await tab(page, 'By tag').click();
  const {tags} = await account.api.ok('GET /tags');
  const used = tags.filter(({count}) => count > 0).map(({name}) => name);
  await scrollTo(new RegExp(`${used.sort().at(-1)}\\d+ recording`));
  await tab(page, 'Recent').click();
  await scrollTo('The very first call.');
});

test('a new row appears by itself as Processing and turns ready', async () => {
  const {page, account} = await openArchive();
  await shown(page, 'No recordings yet — make or receive a call').waitFor();
  await button(page, 'Forwarding Setup').waitFor();

  const release = server.speech.hold();
  await seedCall(server, account.user.id, {segments: [said('Fresh words.')]});
  await row(page, 'Processing').waitFor();
  release();
  await row(page, 'Fresh words.').filter({hasNotText: 'Processing'}).waitFor();
});

test('many recordings are tagged, exported as a ZIP and deleted together', async () => {
  const {page, api} = await openArchive({
    calls: ['First.', 'Second.', 'Third.'].map((words, hour) => ({
      startedAt: `2026-03-09T1${hour}:00:00Z`,
      segments: [said(words)],
    })),
    contacts: {'Harbor Realty': '1-416-555-0123'},
    timezoneId: 'UTC',
  });
  async function withTwo(action) {
    await button(page, 'Select').click();
    await page.getByRole('checkbox', {name: 'First.'}).click();
    await page.getByRole('checkbox', {name: 'Third.'}).click();
    await button(page, action).click();
  }
  const audioIn = async act =>
    Object.keys(unzipSync((await savedBy(page, act)).bytes))
      .filter(name => name.endsWith('.mp3'))
      .map(name => name.split('/').at(-1))
      .sort();
  const two = [
    'Harbor Realty_2026-03-09_1000.mp3',
    'Harbor Realty_2026-03-09_1200.mp3',
  ];

  for (const spelling of ['Client A', ' client a ']) {
    await withTwo('Tag selected');
    await page.getByRole('dialog').getByRole('textbox').fill(spelling);
    await choose(page, 'Add this tag');
  }
  assert.deepEqual(await audioIn(() => withTwo('Export selected')), two);
  const {tags} = await api.ok('GET /tags');
  assert.deepEqual(
    tags.map(({name, count}) => [name, count]),
    [['Client A', 2]],
  );

  await tab(page, 'Tags').click();
  await button(page, 'Options for Client A').click();
  assert.deepEqual(await audioIn(() => choose(page, /^Export as ZIP/)), two);
  await button(page, 'Settings').click();
  assert.equal(
    (await audioIn(() => button(page, /^Export everything/).click())).length,
    3,
  );
  await button(page, 'Back').click();

  await tab(page, 'Home').click();
  await withTwo('Delete selected');
  await choose(page, 'Delete 2 recordings');
  await listsOnly(page, 'Second.');
  assert.equal((await api.ok('GET /recordings')).recordings.length, 1);
});
