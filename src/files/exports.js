import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import {fileUrl, listFolder, removePath} from './disk';

const FOLDER = `${RNFS.CachesDirectoryPath}/exports`;
// A mail or drive app may still be reading a file long after its sheet closed.
const KEPT_MS = 60 * 60 * 1000;

export const wipeExports = () => removePath(FOLDER);

export async function tidyExports() {
  const old = (await listFolder(FOLDER)).filter(
    ({name}) => Date.now() - Number(name) > KEPT_MS,
  );
  await Promise.all(old.map(({path}) => removePath(path)));
}

/** A fresh path that ends in `fileName`: the share sheet shows a file's own name. */
export async function exportPath(fileName) {
  await tidyExports();
  const folder = `${FOLDER}/${Date.now()}`;
  await RNFS.mkdir(folder);
  return `${folder}/${fileName}`;
}

export const shareFile = (path, type) =>
  Share.open({url: fileUrl(path), type, failOnCancel: false});
