import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {AppRegistry, DeviceEventEmitter} from 'react-native';
import {createPhoneCallService} from '../../../packages/calls/native';
import {createApp} from '../../../src/App';
import {selectConnected} from '../../../src/stores/slices/call';
import {startSession} from '../../../src/stores/slices/session/keystore';
import {eventually} from '../../support/eventually';
import * as phone from './native';

export {onIos} from './native/bridge';
export {phone};

/** The real server, with its fakes: see test/support/server.js. All tests share it. */
export const server = global.testServer;

// Registering a task twice warns, and one test file launches the app many times.
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});

let running = null;

/** Ends the app's process. What the phone has stored stays. */
export async function quitApp() {
  if (running) {
    await running.view?.unmountAsync();
    running.stop();
    running.callListeners.forEach(listener => listener.remove());
    running = null;
    phone.player.endProcess();
  }
}
afterEach(quitApp);

/** Starts the app with no screen, as Android does after a reboot. */
export async function startInBackground(services) {
  await quitApp();
  // The call service listens to the phone for as long as its process lives.
  const listen = jest.spyOn(DeviceEventEmitter, 'addListener');
  const callService = createPhoneCallService();
  const callListeners = listen.mock.results.map(({value}) => value);
  listen.mockRestore();
  running = {
    ...createApp({callService, ...services}),
    callService,
    callListeners,
  };
  await running.ready;
  return running;
}

/** Gives the running app a new screen, as Android does for a process that it kept. */
export async function reopenScreen() {
  await running.view?.unmountAsync();
  running.view = render(<running.App />);
}

/** A cold start. `services` replace or add to those that the phone's entry plugs in. */
export async function launchApp(services) {
  const app = await startInBackground(services);
  await reopenScreen();
  return app;
}

/** Leaves the phone signed in, as an earlier launch would have. */
export async function signInPhone(account) {
  const {api, ...session} = account ?? (await server.signIn());
  const {store} = await startInBackground();
  await store.dispatch(startSession(session));
  await whenStored(
    stored => stored.filter(text => text.includes(session.user.id)).length > 1,
  );
  await quitApp();
  return {...session, api};
}

/** Opens Home, for a new account unless one is given. Resolves with the account and the app. */
export async function launchSignedIn({account, ...services} = {}) {
  const signedIn = await signInPhone(account);
  const app = await launchApp(services);
  await eventually(() => selectConnected(app.store.getState()));
  return {...signedIn, ...app};
}

/** The app saves a moment after each change. Wait for this before restarting it. */
export const whenStored = isEnough =>
  eventually(async () => {
    const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return isEnough(pairs.map(([, text]) => text));
  });

/** Presses a control once it is on screen and enabled. */
export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}
