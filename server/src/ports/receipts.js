/**
 * @typedef {object} Receipts
 * @property {(receipt: object) => Promise<Purchase>} verify
 *   Takes the body of `POST /billing/receipt`. Rejects with a `bad_receipt` refusal.
 */

/** @typedef {{transactionId: string, productId: string, purchasedAt: Date, expiresAt: ?Date}} Purchase */
export const RECEIPTS = ['verify'];
