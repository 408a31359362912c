import RNFS from 'react-native-fs';
import {useSelector} from 'react-redux';
import {exportFileName} from '#contract';
import {readAudioLink} from '../api/recordings';
import {fetchToFile} from '../files/disk';
import {downloadPath} from '../files/downloads';
import {exportPath, shareFile} from '../files/exports';
import {selectDownloaded} from '../stores/slices/downloads';
import {fileStamp} from '../utils/archive/dates';
import {useAddressBook} from './useAddressBook';
import {useSheet} from './useSheet';

/** Hands one recording's MP3, or a text about it, to the share sheet. */
export function useRecordingExport({id, remoteE164, startedAt, sizeBytes}) {
  const openSheet = useSheet();
  const name = useAddressBook().nameFor(remoteE164);
  const downloaded = useSelector(state => selectDownloaded(state, id));

  const pathFor = extension =>
    exportPath(
      exportFileName({
        name,
        remoteE164,
        stamp: fileStamp(startedAt),
        extension,
      }),
    );

  async function copyDownload() {
    const path = await pathFor('mp3');
    await RNFS.copyFile(downloadPath(id), path);
    return path;
  }

  async function fetchAudio({signal, report}) {
    const {url} = await readAudioLink(id);
    const path = await pathFor('mp3');
    const onProgress = bytes => report({bytes, of: sizeBytes});
    await fetchToFile({url, path, bytes: sizeBytes, signal, onProgress});
    return path;
  }

  return {
    async exportAudio() {
      const path = await (downloaded
        ? copyDownload()
        : openSheet('transfer', {title: 'Exporting audio', run: fetchAudio}));
      if (path) {
        await shareFile(path, 'audio/mpeg');
      }
    },

    async exportText({text, extension, type}) {
      const path = await pathFor(extension);
      await RNFS.writeFile(path, text, 'utf8');
      await shareFile(path, type);
    },
  };
}
