import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

export const onIos = Platform.OS === 'ios';

/**
 * Stands in for the native half of a library, under its real JavaScript.
 * Every method is a `jest.fn`, so tests can assert what the phone was asked.
 */
export function nativeModule(name, members) {
  const all = {addListener() {}, removeListeners() {}, ...members};
  NativeModules[name] = Object.fromEntries(
    Object.entries(all).map(([key, member]) => [
      key,
      typeof member === 'function' ? jest.fn(member) : member,
    ]),
  );
  return NativeModules[name];
}

/** State that outlives a restart of the app, and starts anew with each test. */
export function phoneState(initial) {
  const state = initial();
  beforeEach(() => {
    Object.assign(state, initial());
  });
  return state;
}

/** Native events reach JavaScript on a later turn. */
export const sendEvent = (name, body) =>
  setImmediate(() => DeviceEventEmitter.emit(name, body));

export const nativeError = (code, message) =>
  Object.assign(new Error(message), {code});

const crashes = [];
afterEach(() => expect(crashes.splice(0)).toEqual([]));

/** A call that would end the app on a phone never returns, and fails the test. */
export function crash(cause) {
  crashes.push(cause);
  return new Promise(() => {});
}
