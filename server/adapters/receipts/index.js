import {Refusal} from '#contract';
import {openAppleVerifier} from './apple.js';
import {demand} from './checks.js';
import {openGoogleVerifier} from './google.js';

/** The receipts port. It checks the stores' signatures and contacts no one. */
export async function openReceiptVerifier({apple, google}) {
  const verifiers = {
    apple: apple && (await openAppleVerifier(apple)),
    google: google && openGoogleVerifier(google),
  };

  async function readProof(receipt) {
    try {
      return await verifiers[receipt.store](receipt);
    } catch (error) {
      // A verifier does no I/O, so whatever else it throws is about a malformed proof.
      throw error instanceof Refusal ? error : new Refusal('bad_receipt');
    }
  }

  async function verify(receipt) {
    const {store, productId} = receipt;
    demand(verifiers[store], 'This server takes no purchases from that store.');
    const purchase = await readProof(receipt);
    demand(
      purchase.productId === productId,
      'This receipt is for another product.',
    );
    return {...purchase, transactionId: `${store}:${purchase.transactionId}`};
  }

  return {verify};
}
