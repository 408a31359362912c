import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {after, test} from 'node:test';
import {formatNumber} from '#contract';
import {launchBrowser} from '../support/browser.js';
import {signInOnScreen} from '../support/onboarding.js';
import {startStack} from '../support/stack.js';

const [stack, browser] = await Promise.all([startStack(), launchBrowser()]);
after(async () => {
  await browser.close();
  await stack.close();
});

test('1. Sign-in', async () => {
  const phoneE164 = '+12125550142';
  const page = await browser.open(stack.url);
  await signInOnScreen(page, {phoneE164, lastTextTo: stack.carrier.lastTextTo});

  const user = await stack.db
    .selectFrom('users')
    .select('id')
    .where('phoneE164', '=', phoneE164)
    .executeTakeFirstOrThrow();
  const {numberE164} = await stack.lines.lineOf(user.id);
  await page.getByText(formatNumber(numberE164), {exact: true}).waitFor();
  assert.deepEqual(page.faults, []);
});

test('2. Forwarding contacts (browser equivalent: a vCard file)', async () => {
  const account = await stack.signIn();
  const page = await browser.open(`${stack.url}/app/forwarding`, {account});
  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Add forwarding contacts'}).click();
  await page.getByRole('radio', {name: 'AT&T'}).click();

  const cards = await readFile(await (await download).path(), 'utf8');
  assert.deepEqual(
    [...cards.matchAll(/^(?:FN|TEL)[^:]*:(.+)$/gm)].map(([, value]) => value),
    [
      'Recorder ON',
      `*21*${account.recorderLine.numberE164.slice(2)}#`,
      'Recorder OFF',
      '#21#',
    ],
  );
  assert.deepEqual(page.faults, []);
});
