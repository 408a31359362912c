import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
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
  tab,
} from '../support/archive.js';
import {eventually} from '../support/eventually.js';
import {startStack} from '../support/stack.js';

const {openArchive} = await browseArchives(startStack());

const WORDS = 'I read the revised lease.';
const call = {remoteE164: '+14165550123', segments: [said(WORDS)]};
const contacts = {'Harbor Realty': '(416) 555-0123'};

test('6. Tags', async () => {
  const {page, api, ids} = await openArchive({calls: [call]});
  const serverTags = async () => (await api.ok('GET /tags')).tags;
  await row(page, WORDS).click();
  await button(page, 'Add tag').click();
  await page.getByRole('textbox', {name: 'New tag'}).fill('Client A');
  await choose(page, 'Add this tag');
  await button(page, 'Back').click();

  await tab(page, 'By tag').click();
  await row(page.getByRole('group', {name: 'Client A'}), WORDS).waitFor();
  assert.equal((await serverTags())[0].count, 1);

  await tab(page, 'Tags').click();
  await button(page, 'Options for Client A').click();
  await choose(page, 'Delete');
  await choose(page, 'Delete tag');
  await shown(page, 'No tags yet').waitFor();
  await eventually(async () => (await serverTags()).length === 0);

  await tab(page, 'Home').click();
  await tab(page, 'Recent').click();
  assert.doesNotMatch(await row(page, WORDS).innerText(), /Client A/);
  const {state, tagIds} = await api.ok(`GET /recordings/${ids[0]}`);
  assert.deepEqual({state, tagIds}, {state: 'ready', tagIds: []});
});

test('7. Grouping', async () => {
  const {page} = await openArchive({
    calls: [call, {...call, direction: 'outbound'}],
    contacts,
  });
  await tab(page, 'By caller').click();

  const groups = row(page, /\d+ recordings?/);
  assert.match(await groups.innerText(), /Harbor Realty\n2 recordings/);
  assert.equal(await groups.count(), 1);
  await groups.click();
  await eventually(async () => (await row(page, WORDS).count()) === 2);
});

test('8. Export (browser equivalent: a download)', async () => {
  const {page, api, ids} = await openArchive({
    calls: [{...call, startedAt: '2026-03-09T18:05:00Z'}],
    contacts,
    timezoneId: 'America/Toronto',
  });
  await row(page, WORDS).click();
  const {name, bytes} = await savedBy(page, () =>
    button(page, 'Export').click(),
  );

  const {sha256} = await api.ok(`GET /recordings/${ids[0]}`);
  assert.equal(name, 'Harbor Realty_2026-03-09_1405.mp3');
  assert.equal(createHash('sha256').update(bytes).digest('hex'), sha256);
});

test('12. Offline', async () => {
  const {page} = await openArchive({calls: [call]});
  await restartOffline(page, WORDS);

  const banner = page.getByRole('status').filter({hasText: 'No connection'});
  const [above, below] = await Promise.all([
    banner.boundingBox(),
    row(page, WORDS).boundingBox(),
  ]);
  assert.ok(above.y < below.y);

  await tab(page, 'Dialer').click();
  await page.getByRole('textbox', {name: 'Phone number'}).fill('4165550123');
  assert.ok(await button(page, 'No connection').isDisabled());
  await page.context().setOffline(false);
  await eventually(() => button(page, 'Call and record').isEnabled());
});
