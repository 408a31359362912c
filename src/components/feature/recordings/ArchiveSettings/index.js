import {useDispatch, useSelector} from 'react-redux';
import {removeDownloads} from '../../../../files/downloads';
import {useSheet} from '../../../../hooks/useSheet';
import {useZipExport, ZIP_CONTENTS} from '../../../../hooks/useZipExport';
import {
  AUTO_DOWNLOAD_COUNT,
  selectDownloads,
} from '../../../../stores/slices/downloads';
import {
  preferenceSet,
  selectPreferences,
} from '../../../../stores/slices/preferences';
import {countOf, formatBytes} from '../../../../utils/archive/wording';
import {Button, Row, Section, ToggleRow} from '../../../common';

export function ArchiveSettings() {
  const dispatch = useDispatch();
  const openSheet = useSheet();
  const exportZip = useZipExport();
  const {autoDownload} = useSelector(selectPreferences);
  const downloads = useSelector(selectDownloads);
  const ids = Object.keys(downloads);
  const size = formatBytes(
    ids.reduce((sum, id) => sum + downloads[id].bytes, 0),
  );

  const confirmRemoval = () =>
    openSheet('confirm', {
      title: 'Remove all downloads?',
      message: `This frees ${size}${autoDownload ? ' and turns auto-download off' : ''}. Your recordings stay in your account.`,
      confirmLabel: 'Remove downloads',
      danger: true,
      onConfirm() {
        dispatch(preferenceSet({autoDownload: false}));
        return dispatch(removeDownloads(ids));
      },
    });

  return (
    <Section title="Recordings">
      <ToggleRow
        icon="wifi-arrow-down"
        title="Auto-download audio"
        aria-label="Auto-download audio on Wi-Fi"
        detail={`On Wi-Fi. Your newest ${AUTO_DOWNLOAD_COUNT} recordings then play offline`}
        value={autoDownload}
        onChange={on => dispatch(preferenceSet({autoDownload: on}))}
      />
      <Row
        icon="download-outline"
        title="Downloads"
        detail={
          ids.length > 0
            ? `${size} · ${countOf(ids.length, 'recording')}`
            : 'Nothing on this device'
        }
        trailing={
          ids.length > 0 && (
            <Button
              kind="link"
              label="Remove"
              aria-label="Remove all downloads"
              onPress={confirmRemoval}
            />
          )
        }
      />
      <Row
        icon="folder-zip-outline"
        title="Export everything"
        detail={`${ZIP_CONTENTS}, as one ZIP`}
        onPress={() => exportZip()}
      />
    </Section>
  );
}
