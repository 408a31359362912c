import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

export const onIos = Platform.OS === 'ios';

const ROOT = join(__dirname, '../../../..');
const NATIVE_FILE = onIos ? /\.(h|mm?|swift)$/ : /\.(java|kt)$/;

const sourceIn = folder =>
  readdirSync(join(ROOT, folder), {recursive: true})
    .filter(name => NATIVE_FILE.test(name))
    .map(name => readFileSync(join(ROOT, folder, name), 'utf8'))
    .join();

/**
 * Stands in for the native half of a library, under its real JavaScript.
 * Every method is a `jest.fn`, so tests can assert what the phone was asked.
 * Methods and events must be in this platform's source under `folder`.
 */
export function nativeModule(name, folder, members) {
  const source = sourceIn(folder);
  const invented = Object.keys(members).filter(
    key => !new RegExp(`\\b${key}\\b`).test(source),
  );
  if (invented.length > 0) {
    throw new Error(`${folder} has no ${invented.join(', ')}.`);
  }

  const all = {
    addListener(event) {
      if (onIos && !source.includes(`"${event}"`)) {
        crash(`${event} is not a supported event type for ${name}.`);
      }
    },
    removeListeners() {},
    ...members,
  };
  NativeModules[name] = Object.fromEntries(
    Object.entries(all).map(([key, member]) => [
      key,
      typeof member === 'function' ? jest.fn(member) : member,
    ]),
  );
  return NativeModules[name];
}

export const nativeHalfOf = library => `node_modules/${library}/${Platform.OS}`;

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

/** A call that a phone would end the app for, or show as an error, never returns, and fails the test. */
export function crash(cause) {
  crashes.push(cause);
  return new Promise(() => {});
}
