import {Linking, Platform} from 'react-native';

export const deviceTimeZone = () =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;

export const phoneName = () =>
  Platform.OS === 'android'
    ? (Platform.constants.Model ?? 'Android phone')
    : Platform.isPad
      ? 'iPad'
      : 'iPhone';

/** Hands a number or code to the phone's own dialer, which reports nothing back. */
export const openPhoneDialer = digits =>
  Linking.openURL(`tel:${encodeURIComponent(digits)}`);
