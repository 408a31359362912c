import {Platform} from 'react-native';
import {usePermission} from './usePermission';

/** A phone needs the notification permission to ring. A browser tab does not. */
export function useRinging() {
  const {status = 'granted', ask} = usePermission('notifications');
  return {canRing: Platform.OS === 'web' || status === 'granted', allow: ask};
}
