/**
 * @typedef {object} Receipts
 * @property {(receipt: object) => Promise<Purchase>} verify
 *   Takes the body of `POST /billing/receipt`. Rejects with a `bad_receipt` refusal.
 */

/**
 * @typedef {object} Purchase
 * @property {string} transactionId The same for every proof of one payment, and for no other.
 * @property {string} productId
 * @property {number} quantity
 * @property {?Date} expiresAt The end of the period that a subscription's payment covers.
 */
export const RECEIPTS = ['verify'];
