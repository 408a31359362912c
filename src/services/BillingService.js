/**
 * The phone's store. The entry plugs in a `({reportReceipt}) => BillingService`,
 * or none where nothing can be bought. `reportReceipt` sends the body of
 * `POST /billing/receipt` and rejects when the server refuses it.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<(Outcome & {price: string})[]>} getProducts
 *   `price` is the store's own text, such as "$4.99".
 * @property {(productId: string) => Promise<Outcome>} purchase
 * @property {() => Promise<Outcome[]>} restore Reports the receipts that the store still holds.
 */

/** @typedef {{productId: string, status: 'ok' | 'cancelled' | 'error'}} Outcome */
export const BILLING_SERVICE = ['getProducts', 'purchase', 'restore'];
