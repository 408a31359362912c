import NetInfo from '@react-native-community/netinfo';
import {focusManager, QueryObserver} from '@tanstack/react-query';
import {accountQuery} from '../api/account';
import {addressBookQuery} from '../api/contacts';
import {queryKeys} from '../api/queryKeys';
import {callChanged, connectionChanged} from './slices/call';
import {selectToken, sessionEnded} from './slices/session';
import {watchState} from './watchState';

function applyEvent({store, queryClient}, event) {
  const refetch = queryKey => queryClient.invalidateQueries({queryKey});
  switch (event.type) {
    case 'call':
      store.dispatch(callChanged(event.call));
      break;
    case 'connection':
      store.dispatch(connectionChanged(event.connected));
      if (event.connected) {
        // Anything may have changed while nobody was listening.
        Object.values(queryKeys).forEach(refetch);
      }
      break;
    case 'changed':
      refetch(queryKeys[event.subject]);
      if (event.subject === 'plan') {
        refetch(queryKeys.account);
      }
      break;
    case 'unauthorized':
      store.dispatch(sessionEnded({expired: true}));
      break;
  }
}

// NetInfo also reports signal strength and reachability, which move no socket.
function onNetworkChange(listener) {
  let last;
  return NetInfo.addEventListener(({type, isConnected, details}) => {
    const network = `${type} ${isConnected} ${details?.ipAddress}`;
    if (isConnected && last && network !== last) {
      listener();
    }
    last = network;
  });
}

function connectAccount({queryClient, callService, serverUrl}, token) {
  const account = new QueryObserver(queryClient, accountQuery);
  const addressBook = new QueryObserver(queryClient, addressBookQuery);

  function updateStandby() {
    const line = account.getCurrentResult().data?.recorderLine;
    callService.setStandby(line !== null && line?.state !== 'off');
  }

  callService.connect({
    serverUrl,
    token,
    nameFor: e164 => addressBook.getCurrentResult().data?.nameFor(e164),
  });
  updateStandby();
  return [
    account.subscribe(updateStandby),
    // Keeps the names loaded when no screen is open.
    addressBook.subscribe(() => {}),
    onNetworkChange(() => callService.refreshConnection()),
    focusManager.subscribe(
      focused => focused && callService.refreshConnection(),
    ),
    () => callService.disconnect(),
  ];
}

/** Keeps the signed-in account reachable for calls, and its screens up to date. */
export function keepConnected(runtime) {
  const {store, callService} = runtime;
  const accountStops = [];
  const disconnect = () => accountStops.splice(0).forEach(stop => stop());

  const stops = [
    disconnect,
    callService.subscribe(event => applyEvent(runtime, event)),
    watchState(store, selectToken, token => {
      disconnect();
      if (token) {
        accountStops.push(...connectAccount(runtime, token));
      } else {
        callService.setStandby(false);
      }
    }),
  ];
  return () => stops.forEach(stop => stop());
}
