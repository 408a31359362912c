import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MEXICAN_LANDLINE, MEXICAN_MOBILE} from '../../dev/fakes/lookup.js';
import {DAY_MS} from '../../server/src/calendar.js';
import {createCalendarClock, give, spend} from '../support/billing.js';
import {launchBrowser} from '../support/browser.js';
import {startStack} from '../support/stack.js';

const CALLEE = '+14165550123';

const stack = await startStack({adapters: {clock: createCalendarClock()}});
const browser = await launchBrowser();
after(async () => {
  await browser.close();
  await stack.close();
});

async function openApp(t, account) {
  const page = await browser.open(stack.url, {account});
  t.after(() => page.context().close());
  return page;
}

const openTab = (page, name) => page.getByRole('tab', {name}).click();
const press = (within, name) => within.getByRole('button', {name}).click();
const see = (within, text) =>
  within
    .getByText(text, {exact: true})
    .filter({visible: true})
    .first()
    .waitFor();

async function enterNumber(page, number) {
  await openTab(page, 'Dialer');
  await page.getByRole('textbox', {name: 'Phone number'}).fill(number);
}

async function connectTo(page, number) {
  await enterNumber(page, number);
  const answered = stack.carrier.nextCall();
  await press(page, 'Call and record');
  await see(page, 'Recording');
  return answered;
}

test('5. Blocked destination', async t => {
  const page = await openApp(t, await stack.signIn());
  await enterNumber(page, MEXICAN_MOBILE);
  await see(page, 'Destination not supported');
  assert.ok(
    await page.getByRole('button', {name: 'Call and record'}).isDisabled(),
  );

  const call = await connectTo(page, MEXICAN_LANDLINE);
  assert.equal(call.state, 'connected');
  assert.deepEqual(
    stack.carrier.calls.map(({to}) => to),
    [MEXICAN_LANDLINE],
  );
  await press(page, 'Hang up');
  await call.until('ended');
});

test('9. Prepaid billing', async t => {
  const account = await stack.signIn();
  await give(stack, account, 'credit.500');
  await spend(stack, account, 80);
  const page = await openApp(t, account);
  await see(page, '$1.00 left');

  const call = await connectTo(page, CALLEE);
  stack.clock.advance(130000);
  await call.hangUp();

  await openTab(page, 'Plan');
  await see(page, '85¢');
  await see(page, 'Call to (416) 555-0123');
  await see(page, /2:\d\d, billed as 3 min/);
  const {
    plan,
    usage: [entry],
  } = await account.api.ok('GET /plan');
  assert.deepEqual(
    [plan.creditCents, entry.type, entry.minutes, entry.amountCents],
    [85, 'talk', 3, 15],
  );
});

test('10. Subscription rollover', async t => {
  const account = await stack.signIn();
  const page = await openApp(t, account);
  await openTab(page, 'Plan');
  await press(page, /^Monthly plan/);
  await see(page.getByRole('dialog'), '30 minutes');
  await press(page, 'Forfeit and switch');
  await see(page, '100 of 100 included');
  await spend(stack, account, 60);
  const {plan} = await account.api.ok('GET /plan');
  assert.equal(plan.includedMinutesLeft, 40);

  stack.clock.skip(new Date(plan.periodEnd) - stack.clock.now());
  await page.reload();

  await see(page, 'Unused minutes forfeited');
  await see(page, '−40 min');
  await see(page, '100 of 100 included');
  const {plan: renewed, usage} = await account.api.ok('GET /plan');
  assert.equal(renewed.includedMinutesLeft, 100);
  assert.equal(usage.find(({type}) => type === 'forfeit').minutes, 40);
});

test('11. Pack restriction', async t => {
  const account = await stack.signIn();
  await give(stack, account, 'pack.100');
  stack.clock.skip(7 * DAY_MS);
  const callsBefore = stack.carrier.calls.length;
  const page = await openApp(t, account);
  await enterNumber(page, CALLEE);
  await press(page, 'Call and record');

  const prompt = page.getByRole('dialog');
  await see(prompt, 'Subscribe to use your pack minutes');
  assert.equal(stack.carrier.calls.length, callsBefore);
  await press(prompt, /^Monthly plan/);
  await see(page, '200 min left');
});
