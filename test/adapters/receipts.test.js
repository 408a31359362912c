import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createApprovingReceipts} from '../../dev/fakes/receipts.js';
import {openReceiptVerifier} from '../../server/adapters/receipts/index.js';
import {createTestClock} from '../support/clock.js';
import {BOUGHT_AT, createAppStore, createPlayStore} from '../support/stores.js';

const MONTH_END = new Date('2027-02-28T12:00Z');
const REFUSED = {code: 'bad_receipt'};

const apple = createAppStore();
const google = createPlayStore();
const verifier = await openReceiptVerifier({
  apple: apple.settings,
  google: google.settings,
});

const assertRefused = async (receipt, message = /could not be verified/) =>
  assert.rejects(verifier.verify(await receipt), {...REFUSED, message});

const SELLERS = {
  'the App Store': [verifier, apple.sell],
  'Google Play': [verifier, google.sell],
  'the approving store': [
    createApprovingReceipts({clock: createTestClock(new Date(BOUGHT_AT))}),
    (productId, id) => ({productId, proof: `${productId} ${id} ${BOUGHT_AT}`}),
  ],
};

for (const [name, [receipts, sell]] of Object.entries(SELLERS)) {
  const buy = async (...sale) => receipts.verify(await sell(...sale));

  test(`a receipt from ${name} names its product and its one payment`, async () => {
    const {transactionId, ...purchase} = await buy('credit.500', 'a');
    assert.deepEqual(purchase, {
      productId: 'credit.500',
      quantity: 1,
      expiresAt: null,
    });
    assert.equal((await buy('credit.500', 'a')).transactionId, transactionId);
    assert.notEqual(
      (await buy('credit.500', 'b')).transactionId,
      transactionId,
    );
  });

  test(`a subscription from ${name} says when its period ends`, async () => {
    const {expiresAt} = await buy('subscription.monthly', 'c', {
      expiresDate: MONTH_END.getTime(),
    });
    assert.deepEqual(expiresAt, MONTH_END);
  });

  test(`a receipt from ${name} cannot claim a dearer product`, async () => {
    const receipt = await sell('credit.500', 'd');
    await assert.rejects(
      receipts.verify({...receipt, productId: 'credit.2000'}),
      REFUSED,
    );
  });
}

test('a receipt that someone else signed is refused', async () => {
  await assertRefused(createAppStore().sell('credit.500', 'a'));
  await assertRefused(createPlayStore().sell('credit.500', 'a'));
});

test('a chain under the right root is refused unless it is the store’s and in date', async () => {
  const notAfter = new Date(BOUGHT_AT - 1000);
  for (const flaws of [
    {signer: {extensions: []}},
    {signer: {notAfter}},
    {signer: {issuer: apple.authority}},
    {authority: {extensions: []}},
    {authority: {notAfter}},
    {authority: {cA: false}},
  ]) {
    const store = createAppStore(flaws);
    const trusting = await openReceiptVerifier({apple: store.settings});
    await assert.rejects(
      trusting.verify(await store.sell('credit.500', 'a')),
      REFUSED,
    );
  }
});

test('a genuine receipt that paid us nothing is refused with the cause', async () => {
  await assertRefused(
    apple.sell('pack.100', 'a', {bundleId: 'other'}),
    /another app/,
  );
  await assertRefused(
    apple.sell('pack.100', 'a', {environment: 'Sandbox'}),
    /Production/,
  );
  await assertRefused(
    apple.sell('pack.100', 'a', {revocationDate: BOUGHT_AT}),
    /refunded/,
  );
  await assertRefused(
    google.sell('pack.100', 'a', {packageName: 'other'}),
    /another app/,
  );
  await assertRefused(
    google.sell('pack.100', 'a', {purchaseState: 4}),
    /not been paid/,
  );
});

test('a restored period is the same payment, and a renewal is a new one', async () => {
  const idOf = async (transactionId, webOrderLineItemId) => {
    const receipt = await apple.sell('subscription.monthly', transactionId, {
      webOrderLineItemId,
    });
    return (await verifier.verify(receipt)).transactionId;
  };
  assert.equal(await idOf('1', 'january'), await idOf('2', 'january'));
  assert.notEqual(await idOf('1', 'january'), await idOf('3', 'february'));
});

test('a receipt with no store or no proof is refused', async () => {
  await assertRefused({productId: 'credit.500'}, /that store/);
  await assertRefused({productId: 'credit.500', store: 'apple'});
  await assertRefused({
    ...google.sell('credit.500', 'a'),
    signature: undefined,
  });
  const appleOnly = await openReceiptVerifier({apple: apple.settings});
  await assert.rejects(
    appleOnly.verify(google.sell('credit.500', 'a')),
    /that store/,
  );
});

test('a proof that was altered anywhere is refused', async () => {
  const receipts = [
    await apple.sell('pack.100', 'a'),
    google.sell('pack.100', 'a'),
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...receipts),
      fc.nat(),
      fc.constantFrom(...'A0."{'),
      (receipt, position, junk) => {
        const {proof} = receipt;
        const at = position % proof.length;
        return assertRefused({
          ...receipt,
          proof: proof.slice(0, at) + junk + proof.slice(at),
        });
      },
    ),
    {seed: 24, numRuns: 300},
  );
});

test('a key or certificate that cannot be read stops the verifier from opening', async () => {
  await assert.rejects(
    openReceiptVerifier({apple: {rootCertificatePath: import.meta.filename}}),
    /not a certificate/,
  );
  await assert.rejects(
    openReceiptVerifier({apple: {rootCertificatePath: 'gone.cer'}}),
    /no such file/,
  );
  await assert.rejects(
    openReceiptVerifier({google: {publicKey: 'MIIB'}}),
    /whole Base64/,
  );
});
