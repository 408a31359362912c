import AsyncStorage from '@react-native-async-storage/async-storage';
import {queryKeys} from '../api/queryKeys';
import {onQueryData} from '../api/recordings/cache';
import {recordingKeys} from '../api/recordings/queries';
import {selectDownloaded} from '../stores/slices/downloads';
import {selectUserId} from '../stores/slices/session';

const PREFIX = 'saidso.opened.';
const OPENED = [recordingKeys.detail, queryKeys.transcript];
// Android reads no value over 2 MB, and Safari stores 2.5 million characters in all.
const BUDGET_CHARACTERS = 1_200_000;

// A copy that cannot be kept is fetched again when it is needed.
const letGo = () => {};

/** Keeps the details and transcripts of opened recordings on disk, one value each. */
export function keepOpened({store, queryClient}) {
  // Storage key → {queryKey, size}, least recently opened first.
  const kept = new Map();
  const ownPrefix = () => `${PREFIX}${selectUserId(store.getState())}.`;
  const storageKey = queryKey => ownPrefix() + queryKey.join('.');

  function drop(key) {
    kept.delete(key);
    AsyncStorage.removeItem(key).catch(letGo);
  }

  // A download's details go last: they put its row in the offline list.
  function worth({queryKey}) {
    if (!selectDownloaded(store.getState(), queryKey.at(-1))) {
      return 0;
    }
    return queryKey[0] === queryKeys.transcript[0] ? 1 : 2;
  }

  function makeRoom() {
    let total = [...kept.values()].reduce((sum, {size}) => sum + size, 0);
    const cheapestFirst = [...kept].sort(([, a], [, b]) => worth(a) - worth(b));
    for (const [key, {queryKey, size}] of cheapestFirst) {
      if (total <= BUDGET_CHARACTERS) {
        return;
      }
      total -= size;
      drop(key);
      queryClient.removeQueries({queryKey, type: 'inactive'});
    }
  }

  function save({queryKey, state: {data, dataUpdatedAt}}) {
    const key = storageKey(queryKey);
    const value = JSON.stringify({queryKey, data, dataUpdatedAt});
    kept.delete(key);
    kept.set(key, {queryKey, size: value.length});
    makeRoom();
    if (kept.has(key)) {
      AsyncStorage.setItem(key, value).catch(letGo);
    }
  }

  async function restore() {
    const prefix = ownPrefix();
    const keys = await AsyncStorage.getAllKeys();
    const own = keys.filter(key => key.startsWith(prefix));
    keys
      .filter(key => key.startsWith(PREFIX) && !key.startsWith(ownPrefix()))
      .forEach(drop);
    const entries = (await AsyncStorage.multiGet(own))
      .map(([key, value]) => ({key, size: value.length, ...JSON.parse(value)}))
      .sort((a, b) => a.dataUpdatedAt - b.dataUpdatedAt);
    for (const {key, size, queryKey, data} of entries) {
      if (prefix === ownPrefix() && !queryClient.getQueryData(queryKey)) {
        kept.set(key, {queryKey, size, data});
        queryClient.setQueryData(queryKey, data, {updatedAt: 0});
      }
    }
  }

  const stops = OPENED.map(queryKey => {
    queryClient.setQueryDefaults(queryKey, {gcTime: Infinity});
    return onQueryData(queryClient, queryKey, query => {
      const fromDisk = kept.get(storageKey(query.queryKey))?.data;
      if (query.state.data !== fromDisk) {
        save(query);
      }
    });
  });
  // Deleting a recording removes its queries, and signing out removes them all.
  stops.push(
    queryClient.getQueryCache().subscribe(({type, query}) => {
      if (type === 'removed') {
        const ending = `.${query.queryKey.join('.')}`;
        [...kept.keys()].filter(key => key.endsWith(ending)).forEach(drop);
      }
    }),
  );
  restore().catch(letGo);
  return () => stops.forEach(stop => stop());
}
