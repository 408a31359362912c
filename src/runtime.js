import {reloadPlan} from './api/billing';
import {attachClient, request, serverUrl} from './api/client';
import {watchConnection} from './api/connection';
import {createQueryClient, keepQueries} from './api/queryClient';
import {openStore} from './stores';
import {restoreSession} from './stores/slices/session/keystore';
import {selectToken, sessionEnded} from './stores/slices/session';
import {WATCHERS} from './stores/watchers';
import {phoneName} from './utils/device';

const receiptReporter = queryClient => async body => {
  const result = await request('submitReceipt', {body});
  await reloadPlan(queryClient);
  return result;
};

/**
 * Everything but the screens. It lives outside React because Android keeps the
 * app running, and ringing, with no screen at all.
 */
export function startRuntime({
  callService,
  createBillingService,
  deviceName = phoneName(),
}) {
  const queryClient = createQueryClient();
  const savedQueries = keepQueries(queryClient);
  const {store, rehydrated} = openStore({
    queryClient,
    callService,
    wipeQueries: savedQueries.wipe,
  });
  const services = {
    callService,
    serverUrl,
    deviceName,
    billingService:
      createBillingService?.({reportReceipt: receiptReporter(queryClient)}) ??
      null,
  };

  attachClient({
    token: () => selectToken(store.getState()),
    onUnreachable: () => connection.recheck(),
    onUnauthorized: () => store.dispatch(sessionEnded({expired: true})),
  });
  const connection = watchConnection();
  // Until it is mounted, nothing that waits for the connection is resumed.
  queryClient.mount();
  const stops = [connection.stop, () => queryClient.unmount()];

  async function start() {
    await Promise.all([rehydrated, savedQueries.restored]);
    await store.dispatch(restoreSession());
    stops.push(
      savedQueries.stop,
      // The socket is the first to notice a server that goes away or returns.
      callService.subscribe(
        ({type}) => type === 'connection' && connection.recheck(),
      ),
      ...WATCHERS.map(watch => watch({store, queryClient, ...services})),
      () => queryClient.clear(),
    );
  }

  return {
    store,
    queryClient,
    services,
    ready: start(),
    stop: () => stops.splice(0).forEach(stop => stop()),
  };
}
