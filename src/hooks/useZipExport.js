import {
  listCallers,
  prepareExport,
  readAllPages,
  searchRecordings,
} from '../api/recordings';
import {fetchToFile} from '../files/disk';
import {exportPath, shareFile} from '../files/exports';
import {countOf} from '../utils/archive/wording';
import {deviceTimeZone} from '../utils/device';
import {useAddressBook} from './useAddressBook';
import {useSheet} from './useSheet';
import {useToast} from './useToast';

export const ZIP_CONTENTS = 'Audio, transcripts, checksums and an index';

/** Exports `{recordings}`, `{tagId}`, or with neither the whole archive. */
export function useZipExport() {
  const openSheet = useSheet();
  const {showError} = useToast();
  const {nameFor} = useAddressBook();

  function findCalls({recordings, tagId}, signal) {
    if (!tagId) {
      return recordings ?? listCallers(signal);
    }
    return readAllPages(
      cursor =>
        searchRecordings({filters: {tagId}, limit: 200, cursor}, signal),
      page => page.recordings,
    );
  }

  // Only the names of the people in this archive leave the device.
  const namesIn = calls =>
    Object.fromEntries(
      calls
        .map(({remoteE164}) => [remoteE164, nameFor(remoteE164)])
        .filter(([, name]) => name),
    );

  async function fetchZip(scope, {signal, report}) {
    const {url, fileName, approximateBytes} = await prepareExport({
      recordingIds: scope.recordings?.map(({id}) => id),
      tagId: scope.tagId,
      timeZone: deviceTimeZone(),
      names: namesIn(await findCalls(scope, signal)),
    });
    const path = await exportPath(fileName);
    const onProgress = bytes => report({bytes, of: approximateBytes});
    await fetchToFile({url, path, signal, onProgress});
    return path;
  }

  return async (scope = {}) => {
    const count = scope.recordings?.length;
    const path = await openSheet('transfer', {
      title: `Exporting ${count ? countOf(count, 'recording') : 'recordings'}`,
      run: progress => fetchZip(scope, progress),
    });
    if (path) {
      await shareFile(path, 'application/zip').catch(showError);
    }
    return Boolean(path);
  };
}
