import {Linking, Platform} from 'react-native';
import {timeZoneField} from '#contract';

/** A device with no zone set names one that the server refuses. */
export const deviceTimeZone = () =>
  timeZoneField
    .catch('UTC')
    .parse(Intl.DateTimeFormat().resolvedOptions().timeZone);

export const phoneName = () =>
  Platform.OS === 'android'
    ? (Platform.constants.Model ?? 'Android phone')
    : Platform.isPad
      ? 'iPad'
      : 'iPhone';

/** Hands a number or code to the phone's own dialer, which reports nothing back. */
export const openPhoneDialer = digits =>
  Linking.openURL(`tel:${encodeURIComponent(digits)}`);
