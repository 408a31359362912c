import RNFS from 'react-native-fs';
import {readAudioLink} from '../api/recordings';
import {
  downloadSaved,
  downloadsRemoved,
  selectDownloaded,
  selectDownloads,
} from '../stores/slices/downloads';
import {fetchToFile, listFolder, removePath} from './disk';

const FOLDER = `${RNFS.DocumentDirectoryPath}/recordings`;

// Recording id → {done, stopper}
const transfers = new Map();

export const downloadPath = id => `${FOLDER}/${id}.mp3`;

async function fetchAudio({id, sizeBytes}, signal) {
  const {url} = await readAudioLink(id);
  await RNFS.mkdir(FOLDER, {NSURLIsExcludedFromBackupKey: true});
  await fetchToFile({url, path: downloadPath(id), bytes: sizeBytes, signal});
}

/** A file counts as downloaded only once the store lists it, so half of one never plays. */
export const saveDownload =
  (recording, {automatic = false} = {}) =>
  async (dispatch, getState) => {
    const {id, sizeBytes: bytes} = recording;
    if (!selectDownloaded(getState(), id) && !transfers.has(id)) {
      const stopper = new AbortController();
      const done = fetchAudio(recording, stopper.signal);
      transfers.set(id, {
        stopper,
        done: done.finally(() => transfers.delete(id)),
      });
    }
    await transfers.get(id)?.done;
    dispatch(downloadSaved({id, bytes, automatic}));
  };

export const stopTransfer = id => transfers.get(id)?.stopper.abort();

export const removeDownloads = ids => async (dispatch, getState) => {
  ids.forEach(stopTransfer);
  const saved = ids.filter(id => selectDownloaded(getState(), id));
  dispatch(downloadsRemoved(saved));
  await Promise.all(saved.map(id => removePath(downloadPath(id))));
};

export function wipeDownloads() {
  [...transfers.keys()].forEach(stopTransfer);
  return removePath(FOLDER);
}

/** Makes disk and store agree again after a crash or a restored backup. */
export const tidyDownloads = () => async (dispatch, getState) => {
  const listed = Object.keys(selectDownloads(getState()));
  const files = await listFolder(FOLDER);
  const onDisk = new Set(files.map(({name}) => name.replace('.mp3', '')));
  dispatch(downloadsRemoved(listed.filter(id => !onDisk.has(id))));
  const strays = [...onDisk].filter(
    id => !selectDownloaded(getState(), id) && !transfers.has(id),
  );
  await Promise.all(strays.map(id => removePath(downloadPath(id))));
};
