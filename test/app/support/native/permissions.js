import {nativeHalfOf, nativeModule, onIos, phoneState} from './bridge';

const NAMES = {
  'ios.permission.MICROPHONE': 'microphone',
  'ios.permission.CONTACTS': 'contacts',
  'android.permission.RECORD_AUDIO': 'microphone',
  'android.permission.READ_CONTACTS': 'contacts',
  'android.permission.WRITE_CONTACTS': 'contacts',
  'android.permission.POST_NOTIFICATIONS': 'notifications',
};

const each = value => ({
  microphone: value,
  contacts: value,
  notifications: value,
});

/**
 * `status` is granted, limited, denied (can still be asked) or blocked.
 * `answers` is what the user picks when asked.
 */
export const permissions = phoneState(() => ({
  status: each('granted'),
  answers: each('granted'),
}));

permissions.forgetAll = () => (permissions.status = each('denied'));
permissions.has = name =>
  ['granted', 'limited'].includes(permissions.status[name]);

permissions.ask = name => {
  if (permissions.status[name] === 'denied') {
    const answer = permissions.answers[name];
    // iOS asks only once.
    permissions.status[name] =
      onIos && answer === 'denied' ? 'blocked' : answer;
  }
  return permissions.status[name] ?? 'unavailable';
};

// Android reveals that a permission is blocked only when it is requested.
function check(name) {
  const status = permissions.status[name] ?? 'unavailable';
  return !onIos && status === 'blocked' ? 'denied' : status;
}

const forAll = look => async ids =>
  Object.fromEntries(ids.map(id => [id, look(NAMES[id])]));

permissions.native = nativeModule(
  'RNPermissions',
  nativeHalfOf('react-native-permissions'),
  {
    check: async id => check(NAMES[id]),
    request: async id => permissions.ask(NAMES[id]),
    checkMultiple: forAll(check),
    requestMultiple: forAll(permissions.ask),
    checkNotifications: async () => ({
      status: check('notifications'),
      settings: {},
    }),
    requestNotifications: async () => ({
      status: permissions.ask('notifications'),
      settings: {},
    }),
    openSettings: async () => {},
  },
);
