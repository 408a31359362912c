import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

const {ANDROID, IOS} = PERMISSIONS;
const WORST_FIRST = ['unavailable', 'blocked', 'denied'];
const listeners = new Set();

const systemNames = name =>
  Platform.select({
    ios: {microphone: [IOS.MICROPHONE], contacts: [IOS.CONTACTS]}[name],
    android: {
      microphone: [ANDROID.RECORD_AUDIO],
      contacts: [ANDROID.READ_CONTACTS, ANDROID.WRITE_CONTACTS],
    }[name],
    web: [name],
  });

async function statusOf(name, ofNotifications, ofOthers) {
  const statuses =
    name === 'notifications'
      ? [(await ofNotifications(['alert', 'sound'])).status]
      : Object.values(await ofOthers(systemNames(name)));
  // iOS's limited access to contacts counts as granted.
  return WORST_FIRST.find(status => statuses.includes(status)) ?? 'granted';
}

/**
 * @param {'microphone' | 'notifications' | 'contacts'} name
 * @returns {Promise<'granted' | 'denied' | 'blocked' | 'unavailable'>}
 *   `denied` can still be asked for; `blocked` only changes in the system's settings.
 */
export const checkPermission = name =>
  statusOf(name, checkNotifications, checkMultiple);

export async function askPermission(name) {
  const status = await statusOf(name, requestNotifications, requestMultiple);
  listeners.forEach(listener => listener(name));
  return status;
}

export function onPermissionAnswer(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
