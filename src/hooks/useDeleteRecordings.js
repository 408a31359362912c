import {useQueryClient} from '@tanstack/react-query';
import {useDispatch} from 'react-redux';
import {queryKeys} from '../api/queryKeys';
import {deleteRecording, deleteRecordings} from '../api/recordings';
import {forgetRecordings} from '../offline/forgetRecordings';
import {countOf} from '../utils/archive/wording';
import {useSheet} from './useSheet';

/** Asks first, and resolves with true once the recordings are deleted. */
export function useDeleteRecordings() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const openSheet = useSheet();

  return recordings => {
    const ids = recordings.map(({id}) => id);
    const single = ids.length === 1;
    const counted = countOf(ids.length, 'recording');
    return openSheet('confirm', {
      title: `Delete ${single ? 'this recording' : counted}?`,
      message: `The audio, ${single ? 'transcript' : 'transcripts'} and notes are removed from your account and all your devices. This cannot be undone.`,
      confirmLabel: `Delete ${single ? 'recording' : counted}`,
      danger: true,
      async onConfirm() {
        await (single ? deleteRecording(ids[0]) : deleteRecordings(ids));
        await dispatch(forgetRecordings(ids));
        queryClient.invalidateQueries({queryKey: queryKeys.recordings});
        queryClient.invalidateQueries({queryKey: queryKeys.tags});
      },
    });
  };
}
