import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {request} from './client';

const PROBE_TIMEOUT_MS = 6000;
const RETRY_MS = 3000;
const BACKGROUND_RETRY_MS = 60000;

/**
 * "Online" means that our server answers. NetInfo says when to ask, but cannot
 * decide: a network may lead nowhere, and a server on this computer needs none.
 */
export function watchConnection() {
  let retry;
  let asking;
  let stopped = false;

  function cancel() {
    clearTimeout(retry);
    asking?.abort();
  }

  async function probe() {
    cancel();
    asking = new AbortController();
    const {signal} = asking;
    const online = await request('readHealth', {
      signal,
      timeout: PROBE_TIMEOUT_MS,
    }).then(
      () => true,
      error => error.code !== 'offline',
    );
    if (signal.aborted) {
      return;
    }
    asking = null;
    if (!online) {
      const wait = focusManager.isFocused() ? RETRY_MS : BACKGROUND_RETRY_MS;
      retry = setTimeout(probe, wait);
    }
    onlineManager.setOnline(online);
  }

  // Left alone, NetInfo asks Google.
  NetInfo.configure({reachabilityShouldRun: () => false});
  let hadNetwork;
  const stopNetwork = NetInfo.addEventListener(({isConnected}) => {
    if (isConnected === false && hadNetwork !== false) {
      onlineManager.setOnline(false);
    }
    if (isConnected !== hadNetwork || !onlineManager.isOnline()) {
      probe();
    }
    hadNetwork = isConnected;
  });
  const foreground = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      probe();
    }
  });

  return {
    recheck: () => stopped || asking || probe(),
    stop() {
      stopped = true;
      cancel();
      stopNetwork();
      foreground.remove();
    },
  };
}
