import {EventEmitter} from 'node:events';
import {AppState, Linking, NativeModules} from 'react-native';
import {
  nativeHalfOf,
  nativeModule,
  onIos,
  phoneState,
  sendEvent,
} from './bridge';

const SCREEN = {width: 390, height: 844, scale: 3, fontScale: 1};

/** The operating system: `opened` lists the links that the app handed to it. */
export const system = phoneState(() => ({
  opened: [],
  launchUrl: null,
  clipboard: '',
}));

const events = new EventEmitter().setMaxListeners(0);

function listen(type, listener) {
  events.on(type, listener);
  return {remove: () => events.off(type, listener)};
}

/** 'active' or 'background'. */
system.moveAppTo = state => {
  AppState.currentState = state;
  events.emit('change', state);
};
system.openLink = url => events.emit('url', {url});
system.pressBack = () => sendEvent('hardwareBackPress');

beforeEach(() => {
  AppState.currentState = 'active';
});

AppState.addEventListener.mockImplementation(listen);
Linking.addEventListener.mockImplementation(listen);
Linking.getInitialURL.mockImplementation(async () => system.launchUrl);
Linking.openURL.mockImplementation(async url => {
  if (onIos && /^tel:.*[*#]/.test(decodeURIComponent(url))) {
    throw new Error(`Unable to open URL: ${url}`);
  }
  system.opened.push(url);
});

const constants = NativeModules.PlatformConstants.getConstants();
NativeModules.PlatformConstants.getConstants = () => ({
  ...constants,
  ...(onIos
    ? {osVersion: '26.0', systemName: 'iOS', interfaceIdiom: 'phone'}
    : {Version: 36, Release: '16', Brand: 'google', Model: 'Pixel 9'}),
});
NativeModules.DeviceInfo.getConstants = () => ({
  Dimensions: {window: SCREEN, screen: SCREEN},
});

nativeModule('RNCConfigModule', nativeHalfOf('react-native-config'), {
  getConfig: () => ({config: {SAIDSO_SERVER_URL: global.testServer.url}}),
});

nativeModule(
  'RNCClipboard',
  nativeHalfOf('@react-native-clipboard/clipboard'),
  {
    getString: async () => system.clipboard,
    setString(text) {
      system.clipboard = text;
    },
  },
);
