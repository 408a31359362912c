import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {serverUrl} from './client';

/** "Online" means that our server answers, and no other host is ever asked. */
export function watchConnection() {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => response.ok,
    reachabilityShortTimeout: 3000,
    reachabilityRequestTimeout: 8000,
    useNativeReachability: false,
  });
  const stopNetwork = NetInfo.addEventListener(
    ({isConnected, isInternetReachable}) => {
      // Not a boolean while the server is still being asked.
      const online = isConnected && isInternetReachable;
      if (typeof online === 'boolean') {
        onlineManager.setOnline(online);
      }
    },
  );
  const foreground = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      NetInfo.refresh();
    }
  });
  return () => {
    stopNetwork();
    foreground.remove();
  };
}
