import {focusManager, onlineManager} from '@tanstack/react-query';
import {selectSignedIn} from './slices/session';
import {watchState} from './watchState';

const REST_MS = 60 * 60 * 1000;

/** The server learns of a renewal, or of an interrupted purchase, only from the app. */
export function resendReceipts({store, billingService}) {
  let sentAt = 0;

  async function resend() {
    const isDue =
      Date.now() - sentAt > REST_MS && selectSignedIn(store.getState());
    if (!billingService || !isDue) {
      return;
    }
    sentAt = Date.now();
    const [{value: outcomes}] = await Promise.allSettled([
      billingService.restore(),
    ]);
    if (!outcomes?.every(({status}) => status === 'ok')) {
      sentAt = 0;
    }
  }

  const stops = [
    watchState(store, selectSignedIn, () => {
      sentAt = 0;
      resend();
    }),
    focusManager.subscribe(focused => focused && resend()),
    onlineManager.subscribe(online => online && resend()),
  ];
  return () => stops.forEach(stop => stop());
}
