import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {cachedRecordings} from '../api/recordings/cache';
import {detailQuery, transcriptQuery} from '../api/recordings/queries';
import {selectTagEdits} from '../stores/slices/tagEdits';
import {editRecording} from '../utils/archive/tagEdits';

/**
 * `recording` is the freshest row that the device holds, so it is there at once
 * and offline. `detail` and `transcript` are queries for the rest.
 */
export function useRecording(id) {
  const queryClient = useQueryClient();
  const edits = useSelector(selectTagEdits);
  const detail = useQuery(detailQuery(id));
  const transcript = useQuery(transcriptQuery(id));
  const gone = ['not_found', 'invalid'].includes(detail.error?.code);

  const recording = useMemo(() => {
    const row =
      cachedRecordings(queryClient).find(cached => cached.id === id) ??
      detail.data;
    return row && edits.reduce(editRecording, row);
  }, [queryClient, id, detail.data, edits]);

  return {recording: gone ? undefined : recording, gone, detail, transcript};
}
