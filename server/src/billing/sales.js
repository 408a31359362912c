import {CATALOGUE, describeAmount, Refusal, toE164} from '#contract';
import {findUserByPhone} from '../accounts/queries.js';
import {claimReceipt} from './queries.js';
import {
  agreeToLose,
  isWithin,
  lossFrom,
  receivePurchase,
} from './rules/purchases.js';
import {planView} from './views.js';

/** Purchases from a store, and gifts from the operator. */
export function createSales({db, clock, apps, receipts}, plans) {
  async function submitReceipt(userId, receipt) {
    if (!receipts) {
      throw new Refusal(
        'bad_receipt',
        'This server is not set up to take purchases.',
      );
    }
    const {transactionId, productId, quantity, expiresAt} =
      await receipts.verify(receipt);
    const {plan, result} = await db.transaction().execute(async trx => {
      const current = await plans.apply(trx, userId);
      const firstUse = await claimReceipt(trx, {
        transactionId,
        userId,
        productId,
        receivedAt: clock.now(),
      });
      if (!firstUse) {
        return plans.apply(trx, userId, ledger =>
          receivePurchase(ledger, {
            productId,
            quantity,
            expiresAt: expiresAt?.getTime(),
          }),
        );
      }
      if (firstUse.userId !== userId) {
        throw new Refusal('receipt_used');
      }
      return {plan: current.plan, result: 'repeated'};
    });
    if (result !== 'repeated') {
      apps.announceChange(userId, 'plan');
    }
    return {outcome: result, plan: planView(plan)};
  }

  const confirmForfeit = (userId, {productId, forfeit}) =>
    plans.commit(userId, ledger => {
      const loss = lossFrom(ledger.plan, productId);
      if (loss && !isWithin(loss, forfeit)) {
        throw new Refusal(
          'confirm_forfeit',
          `Your balance has changed. Switching now forfeits ${describeAmount(loss)}.`,
          {forfeit: loss},
        );
      }
      if (loss) {
        agreeToLose(ledger, {productId, ...loss});
      }
    });

  /** Resolves with the plan and what was `forfeited`, if anything. */
  async function grant({phoneE164, productId, forfeit = false}) {
    if (!Object.hasOwn(CATALOGUE, productId)) {
      throw new Refusal(
        'invalid',
        `There is no product "${productId}". Choose one of ${Object.keys(CATALOGUE).join(', ')}.`,
      );
    }
    const user = await findUserByPhone(db, toE164(phoneE164));
    if (!user) {
      throw new Refusal('not_found', `No account has the number ${phoneE164}.`);
    }
    const {plan, result} = await plans.commit(user.id, ledger => {
      const loss = lossFrom(ledger.plan, productId);
      const isPaidFor =
        ledger.plan.kind !== 'trial' && (loss?.cents > 0 || loss?.minutes > 0);
      if (isPaidFor && !forfeit) {
        throw new Refusal(
          'confirm_forfeit',
          `This changes the account’s plan and forfeits ${describeAmount(loss)}. Add --forfeit to go ahead.`,
          {forfeit: loss},
        );
      }
      if (loss) {
        agreeToLose(ledger, {productId, ...loss});
      }
      receivePurchase(ledger, {productId});
      return loss;
    });
    return {plan: planView(plan), forfeited: result};
  }

  return {submitReceipt, confirmForfeit, grant};
}
