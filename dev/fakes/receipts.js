import {randomUUID} from 'node:crypto';
import {CATALOGUE, Refusal} from '#contract';
import {monthsAfter} from '../../server/src/calendar.js';

/**
 * Approves every purchase. A proof, if there is one, is `PRODUCT ID BOUGHT_AT_MS`.
 * A subscription's proof stands for its current month, as if a store renewed it.
 */
export function createApprovingReceipts({clock}) {
  async function verify({productId, proof}) {
    const now = clock.now().getTime();
    const [provenProduct, id, boughtAt] = proof?.split(' ') ?? [
      productId,
      randomUUID(),
      now,
    ];
    if (provenProduct !== productId || !Number(boughtAt)) {
      throw new Refusal('bad_receipt');
    }
    if (CATALOGUE[productId].kind !== 'subscription') {
      return {
        transactionId: `dev:${id}`,
        productId,
        quantity: 1,
        expiresAt: null,
      };
    }
    const endOf = month => monthsAfter(Number(boughtAt), month);
    let month = 1;
    while (endOf(month) <= now) {
      month += 1;
    }
    return {
      transactionId: `dev:${id}:${month}`,
      productId,
      quantity: 1,
      expiresAt: new Date(endOf(month)),
    };
  }

  return {verify};
}
