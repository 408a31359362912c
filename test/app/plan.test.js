import {screen, waitFor} from '@testing-library/react-native';
import {CATALOGUE} from '#contract';
import {warningFor} from '../../src/utils/planWords';
import {give, receiptFor, spend} from '../support/billing';
import {launchSignedIn, server, tap} from './support';

const ON_SALE = Object.keys(CATALOGUE).map(productId => ({
  productId,
  status: 'ok',
  price: '$9.99',
}));

async function accountWith(productId) {
  const account = await server.signIn();
  await give(server, account, productId);
  return account;
}

/** Opens Plan & Balance with a store that holds the receipts `held`, and whose purchases end as `status`. */
async function openPlan(account, {status = 'cancelled', held = []} = {}) {
  const purchase = jest.fn(async productId => ({productId, status}));
  const createBillingService = ({reportReceipt}) => ({
    purchase,
    getProducts: async () => ON_SALE,
    async restore() {
      await Promise.all(held.map(reportReceipt));
      return held.map(({productId}) => ({productId, status: 'ok'}));
    },
  });
  await launchSignedIn({account, createBillingService});
  await tap(/^Plan/, 'tab');
  return purchase;
}

test('the store opens only after the loss is confirmed, and cancelling there loses nothing', async () => {
  const account = await accountWith('credit.500');
  const purchase = await openPlan(account);
  await tap(/^Monthly plan/);
  await screen.findByText('$5.00 of credit');
  expect(purchase).not.toHaveBeenCalled();

  await tap('Forfeit and switch');
  await waitFor(() =>
    expect(purchase).toHaveBeenCalledWith('subscription.monthly'),
  );
  expect((await account.api.ok('GET /plan')).plan).toMatchObject({
    kind: 'prepaid',
    creditCents: 500,
  });
});

test('a subscriber with no minutes is offered a pack and Recorder OFF, and told if the store fails', async () => {
  const account = await accountWith('subscription.monthly');
  await spend(server, account, 100);
  await openPlan(account, {status: 'error'});
  await screen.findByRole('button', {name: 'Recorder OFF'});
  await tap('Add minutes');
  await tap(/^100 minutes/);
  expect(await screen.findByText(/The purchase did not finish/)).toBeVisible();
});

test('a renewal found at launch leaves the credit alone until the user switches', async () => {
  await openPlan(await accountWith('credit.500'), {
    held: [receiptFor(server, 'subscription.monthly')],
  });
  await tap('Switch now');
  await screen.findByText('$5.00 of credit');
  await tap('Forfeit and switch');
  expect(await screen.findByText('100 of 100 included')).toBeVisible();
});

test('Restore purchases adds what the store still holds', async () => {
  const held = [];
  await openPlan(await accountWith('credit.500'), {held});
  held.push(receiptFor(server, 'credit.2000'));
  await tap('Restore purchases');
  expect(await screen.findByText('$25.00')).toBeVisible();
});

test('a build with no store says that purchases are unavailable', async () => {
  await launchSignedIn();
  await tap('30 min left');
  await screen.findByText('Purchases are unavailable here.');
  expect(screen.queryByText('Restore purchases')).toBeNull();
});

test('a trial is warned of in its last 24 hours and its last 5 minutes', async () => {
  const {plan} = await server.signIn();
  const hoursBeforeEnd = hours =>
    Date.parse(plan.trialEndsAt) - hours * 3600000;
  expect(warningFor(plan, hoursBeforeEnd(25))).toBeNull();
  expect(warningFor(plan, hoursBeforeEnd(23))).toMatchObject({
    title: expect.stringMatching(/^Your trial ends to(day|morrow) at/),
    stopsCalls: true,
  });
  expect(warningFor(plan, hoursBeforeEnd(-1)).title).toBe(
    'Your trial has ended.',
  );
  expect(
    warningFor({...plan, affordableMinutes: 5}, hoursBeforeEnd(25)).title,
  ).toBe('Only 5 minutes left.');
});
