import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';
import {CATALOGUE} from '#contract';

const APPROVAL_MS = 1000;
const HELD_RECEIPTS = 'localStore.receipts';
const PRICES = {
  'subscription.monthly': '$7.99',
  'pack.100': '$3.99',
  'pack.1000': '$29.99',
  'credit.500': '$4.99',
  'credit.2000': '$19.99',
};

const readHeld = async () =>
  JSON.parse(await AsyncStorage.getItem(HELD_RECEIPTS)) ?? [];

const changeHeld = async change =>
  AsyncStorage.setItem(HELD_RECEIPTS, JSON.stringify(change(await readHeld())));

/**
 * A store that approves every purchase. Like a real one, it holds a receipt
 * until the server has it, and a subscription's for good.
 */
export function createLocalBillingService({reportReceipt}) {
  async function report(receipt) {
    const {productId, proof} = receipt;
    try {
      await reportReceipt(receipt);
    } catch {
      return {productId, status: 'error'};
    }
    if (CATALOGUE[productId].kind !== 'subscription') {
      await changeHeld(held => held.filter(other => other.proof !== proof));
    }
    return {productId, status: 'ok'};
  }

  return {
    getProducts: async () =>
      Object.entries(PRICES).map(([productId, price]) => ({
        productId,
        price,
        status: 'ok',
      })),

    async purchase(productId) {
      await new Promise(resolve => setTimeout(resolve, APPROVAL_MS));
      const receipt = {
        productId,
        proof: `${productId} ${uuid.v4()} ${Date.now()}`,
      };
      await changeHeld(held => [...held, receipt]);
      return report(receipt);
    },

    async restore() {
      const outcomes = [];
      for (const receipt of await readHeld()) {
        outcomes.push(await report(receipt));
      }
      return outcomes;
    },
  };
}
