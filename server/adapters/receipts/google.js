import {createPublicKey, verify} from 'node:crypto';
import {z} from 'zod';
import {CATALOGUE} from '#contract';
import {monthsAfter} from '../../src/calendar.js';
import {demand, quantityField} from './checks.js';

// As the JSON has it. Play's library renumbers the states.
const PURCHASED = 0;

const purchaseSchema = z.object({
  purchaseToken: z.string(),
  packageName: z.string(),
  productId: z.string(),
  purchaseState: z.number(),
  purchaseTime: z.number(),
  quantity: quantityField,
});

function readKey(text) {
  try {
    const key = Buffer.from(text.replace(/-----[A-Z ]+-----/g, ''), 'base64');
    return createPublicKey({key, format: 'der', type: 'spki'});
  } catch (cause) {
    throw new Error(
      'Google Play’s public key cannot be read. Copy the whole Base64 licence key from the Play Console.',
      {cause},
    );
  }
}

export function openGoogleVerifier({publicKey, packageName}) {
  const key = readKey(publicKey);

  return ({proof, signature}) => {
    demand(
      verify('sha1', Buffer.from(proof), key, Buffer.from(signature, 'base64')),
    );
    const purchase = purchaseSchema.parse(JSON.parse(proof));
    const {purchaseToken, productId, quantity, purchaseTime} = purchase;
    demand(
      purchase.packageName === packageName,
      'This receipt is for another app.',
    );
    demand(
      purchase.purchaseState === PURCHASED,
      'This purchase has not been paid for.',
    );
    // The proof names no expiry and stays the same on renewal, so it proves the first month.
    const isSubscription = CATALOGUE[productId]?.kind === 'subscription';
    return {
      // Not the order id, which Play sometimes leaves out.
      transactionId: purchaseToken,
      productId,
      quantity,
      expiresAt: isSubscription ? new Date(monthsAfter(purchaseTime, 1)) : null,
    };
  };
}
