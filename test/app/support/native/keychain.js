import {
  nativeError,
  nativeHalfOf,
  nativeModule,
  onIos,
  phoneState,
} from './bridge';

/** `items` holds `{username, password}` by service. Set `broken` to make it fail. */
export const keychain = phoneState(() => ({items: new Map(), broken: false}));

const storage = onIos ? 'keychain' : 'KeystoreAESGCM_NoAuth';

const withService =
  act =>
  async (options, ...rest) => {
    if (keychain.broken) {
      throw nativeError('E_STORAGE_ACCESS_ERROR', 'The keystore is locked.');
    }
    return act(options?.service ?? 'app.saidso', ...rest);
  };

keychain.native = nativeModule(
  'RNKeychainManager',
  nativeHalfOf('react-native-keychain'),
  {
    setGenericPasswordForOptions: withService((service, username, password) => {
      keychain.items.set(service, {username, password});
      return {service, storage};
    }),
    getGenericPasswordForOptions: withService(
      service =>
        keychain.items.has(service) && {
          ...keychain.items.get(service),
          service,
          storage,
        },
    ),
    resetGenericPasswordForOptions: withService(service => {
      keychain.items.delete(service);
      return true;
    }),
  },
);
