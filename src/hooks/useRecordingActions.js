import {useQueryClient} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import {titleField, transcriptAsText, transcriptAsVtt} from '#contract';
import {renameRecording} from '../api/recordings';
import {changeCachedRecordings} from '../api/recordings/cache';
import {removeDownloads, saveDownload} from '../files/downloads';
import {downloadDeclined, selectDownloads} from '../stores/slices/downloads';
import {trackRetitled} from '../stores/slices/player';
import {formatForRecord} from '../utils/archive/dates';
import {formatBytes} from '../utils/archive/wording';
import {useActionMenu} from './useActionMenu';
import {useCallerName} from './useAddressBook';
import {useDeleteRecordings} from './useDeleteRecordings';
import {usePlaceCall} from './usePlaceCall';
import {useRecordingExport} from './useRecordingExport';
import {useSheet} from './useSheet';
import {useToast} from './useToast';

const TEXT_FORMATS = [
  {
    label: 'Export transcript as text',
    icon: 'text-box-outline',
    write: transcriptAsText,
    file: {extension: 'txt', type: 'text/plain'},
  },
  {
    label: 'Export transcript as WebVTT',
    icon: 'subtitles-outline',
    write: transcriptAsVtt,
    file: {extension: 'vtt', type: 'text/vtt'},
  },
];

function useDownloadActions(recording) {
  const {id, sizeBytes} = recording;
  const dispatch = useDispatch();
  const {showToast} = useToast();
  const saved = useSelector(selectDownloads)[id];

  return [
    sizeBytes > 0 &&
      saved?.automatic !== false && {
        label: saved ? 'Keep download' : 'Download',
        detail: saved
          ? 'Otherwise newer recordings take its place'
          : `${formatBytes(sizeBytes)}, to play offline`,
        icon: 'download-outline',
        async run() {
          showToast('Downloading…');
          await dispatch(saveDownload(recording));
          showToast('Downloaded. It now plays offline.');
        },
      },
    saved && {
      label: 'Remove download',
      detail: 'The recording stays in your account',
      icon: 'download-off-outline',
      run() {
        dispatch(downloadDeclined(id));
        return dispatch(removeDownloads([id]));
      },
    },
  ];
}

export function useRename({id, title, remoteE164}) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const openSheet = useSheet();
  const callerName = useCallerName(remoteE164);

  return () =>
    openSheet('prompt', {
      title: 'Rename recording',
      label: 'Title',
      placeholder: callerName,
      initialValue: title,
      schema: titleField,
      async onSubmit(typed) {
        const saved = await renameRecording(id, typed);
        changeCachedRecordings(queryClient, row =>
          row.id === id ? {...row, title: saved.title} : row,
        );
        dispatch(trackRetitled({id, title: saved.title || callerName}));
      },
    });
}

export function useRecordingActions({
  recording,
  detail,
  transcript,
  onDeleted,
}) {
  const {title, remoteE164, startedAt} = recording;
  const openMenu = useActionMenu();
  const {showError} = useToast();
  const {placeCall} = usePlaceCall();
  const callerName = useCallerName(remoteE164);
  const rename = useRename(recording);
  const downloadActions = useDownloadActions(recording);
  const {exportAudio, exportText} = useRecordingExport(recording);
  const confirmDelete = useDeleteRecordings();

  const written = {
    ...transcript,
    title,
    them: callerName,
    when: formatForRecord(startedAt),
    pauses: detail?.pauses,
  };
  const textActions = TEXT_FORMATS.map(
    ({write, file, ...action}) =>
      transcript?.segments.length > 0 && {
        ...action,
        run: () => exportText({...file, text: write(written)}),
      },
  );

  return {
    exportAudio: () => exportAudio().catch(showError),
    showMenu: () =>
      openMenu(title || callerName, [
        remoteE164 && {
          label: 'Call back',
          icon: 'phone-outline',
          run: () => placeCall(remoteE164),
        },
        {label: 'Rename', icon: 'pencil-outline', run: rename},
        ...downloadActions,
        ...textActions,
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          danger: true,
          run: async () => (await confirmDelete([recording])) && onDeleted(),
        },
      ]),
  };
}
