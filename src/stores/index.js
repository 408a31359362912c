import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import {PERSIST, persistReducer, persistStore, REHYDRATE} from 'redux-persist';
import {SLICES} from './reducers';
import {sessionEnded, sessionStarted} from './slices/session';
import {forgetToken} from './slices/session/keystore';

const slicesMarked = mark =>
  Object.keys(SLICES).filter(name => SLICES[name][mark]);

/** What is left of `state` when `action` changes who is signed in. */
function carriedOver(state, action) {
  if (sessionEnded.match(action)) {
    const kept = action.payload.expired ? slicesMarked('survivesExpiry') : [];
    return Object.fromEntries(kept.map(name => [name, state[name]]));
  }
  const isAnotherAccount =
    sessionStarted.match(action) && action.payload.userId !== state.owner;
  return isAnotherAccount ? {} : state;
}

/** `extra` reaches every thunk. */
export function openStore(extra) {
  const combined = combineReducers(
    Object.fromEntries(
      Object.entries(SLICES).map(([name, {reducer}]) => [name, reducer]),
    ),
  );
  const listeners = createListenerMiddleware();
  listeners.startListening({
    actionCreator: sessionEnded,
    effect: () => Promise.allSettled([forgetToken(), extra.wipeQueries()]),
  });

  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'saidso',
        storage: AsyncStorage,
        whitelist: slicesMarked('persist'),
        // By default a slow disk counts as an empty one, and is then overwritten.
        timeout: 0,
      },
      (state, action) => combined(carriedOver(state, action), action),
    ),
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: extra},
        immutableCheck: false,
        serializableCheck: {ignoredActions: [PERSIST, REHYDRATE]},
      }).prepend(listeners.middleware),
    // The state holds the token.
    devTools: __DEV__,
  });
  const rehydrated = new Promise(resolve => persistStore(store, null, resolve));
  return {store, rehydrated};
}
