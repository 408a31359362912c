import {PROCESSING_TIMEOUT_SEC} from '#contract';
import {queryKeys} from '../queryKeys';
import {
  listCallers,
  listRecordings,
  readRecording,
  readTranscript,
  searchRecordings,
} from './index';

const POLL_MS = 10_000;
const PAGE_SIZE = 100;

export const recordingKeys = {
  recent: [...queryKeys.recordings, 'recent'],
  search: [...queryKeys.recordings, 'search'],
  callers: [...queryKeys.recordings, 'callers'],
  detail: [...queryKeys.recordings, 'detail'],
};

/** The recordings in any cached answer about recordings. */
export const recordingsIn = data =>
  data?.pages?.flatMap(page => page.recordings) ?? (data?.id ? [data] : []);

function isAwaited({state, startedAt, durationSec}) {
  const waitedMs = Date.now() - Date.parse(startedAt) - durationSec * 1000;
  // One poll past the time-out sees how the server settled it.
  return (
    state === 'processing' && waitedMs < PROCESSING_TIMEOUT_SEC * 1000 + POLL_MS
  );
}

const polled = {
  refetchInterval: ({state}) =>
    recordingsIn(state.data).some(isAwaited) && POLL_MS,
};
const paged = {
  ...polled,
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
};

export const recentQuery = {
  ...paged,
  queryKey: recordingKeys.recent,
  queryFn: ({pageParam, signal}) =>
    listRecordings({cursor: pageParam ?? undefined, limit: PAGE_SIZE}, signal),
  meta: {persist: true},
};

export const searchQuery = search => ({
  ...paged,
  queryKey: [...recordingKeys.search, search],
  queryFn: ({pageParam, signal}) =>
    searchRecordings({...search, cursor: pageParam ?? undefined}, signal),
  gcTime: 60_000,
});

export const callersQuery = {
  queryKey: recordingKeys.callers,
  queryFn: ({signal}) => listCallers(signal),
  meta: {persist: true},
};

export const detailQuery = id => ({
  ...polled,
  queryKey: [...recordingKeys.detail, id],
  queryFn: ({signal}) => readRecording(id, signal),
});

export const transcriptQuery = id => ({
  queryKey: [...queryKeys.transcript, id],
  queryFn: ({signal}) => readTranscript(id, signal),
});
