import {focusManager, onlineManager} from '@tanstack/react-query';
import {Platform} from 'react-native';
import {accountQuery, updateAccount, updateDevice} from '../api/account';
import {deviceTimeZone} from '../utils/device';
import {checkPermission, onPermissionAnswer} from '../utils/permissions';
import {selectSignedIn} from './slices/session';
import {watchState} from './watchState';

/** Without the permission, calls go to voicemail. */
async function reportNotifications() {
  const status = await checkPermission('notifications');
  await updateDevice({notificationsAllowed: status === 'granted'});
}

/** Recorder days are counted where the phone is. */
async function reportTimeZone(queryClient) {
  const {user} = await queryClient.ensureQueryData(accountQuery);
  const timeZone = deviceTimeZone();
  if (user.timeZone !== timeZone) {
    await updateAccount({timeZone});
  }
}

/** Only phones report: a browser tab rings by itself, and may be anywhere. */
export function reportDevice({store, queryClient}) {
  async function report() {
    if (Platform.OS === 'web' || !selectSignedIn(store.getState())) {
      return;
    }
    // A report that fails is made again with the next connection or foreground.
    await Promise.allSettled([
      reportNotifications(),
      reportTimeZone(queryClient),
    ]);
  }

  const stops = [
    watchState(store, selectSignedIn, report),
    focusManager.subscribe(focused => focused && report()),
    onlineManager.subscribe(online => online && report()),
    onPermissionAnswer(name => name === 'notifications' && report()),
  ];
  return () => stops.forEach(stop => stop());
}
