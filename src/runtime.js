import {attachSession, request, serverUrl} from './api/client';
import {watchConnection} from './api/connection';
import {createQueryClient, keepQueries} from './api/queryClient';
import {queryKeys} from './api/queryKeys';
import {openStore} from './stores';
import {restoreSession} from './stores/slices/session/keystore';
import {selectToken, sessionEnded} from './stores/slices/session';
import {WATCHERS} from './stores/watchers';
import {phoneName} from './utils/device';

const receiptReporter = queryClient => async body => {
  const result = await request('submitReceipt', {body});
  await Promise.all(
    [queryKeys.plan, queryKeys.account].map(queryKey =>
      queryClient.invalidateQueries({queryKey}),
    ),
  );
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
  const stops = [watchConnection()];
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

  attachSession({
    token: () => selectToken(store.getState()),
    expire: () => store.dispatch(sessionEnded({expired: true})),
  });

  async function start() {
    await Promise.all([rehydrated, savedQueries.restored]);
    await store.dispatch(restoreSession());
    stops.push(
      savedQueries.stop,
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
