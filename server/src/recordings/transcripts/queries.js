import {updateRecording} from '../queries.js';
import {wordsColumn} from '../search/keys.js';
import {PREVIEW_CHARACTERS, previewOf} from './rules.js';

export const SEGMENT_COLUMNS = [
  'id',
  'speaker',
  'startSec',
  'endSec',
  'text',
  'originalText',
];

const segmentsOf = (executor, recordingId) =>
  executor
    .selectFrom('segments')
    .where('recordingId', '=', recordingId)
    .orderBy('position');

export const findSegments = (executor, recordingId) =>
  segmentsOf(executor, recordingId).select(SEGMENT_COLUMNS).execute();

export const segmentRows = (recordingId, turns, firstPosition = 0) =>
  turns.map((turn, index) => ({
    ...turn,
    recordingId,
    position: firstPosition + index,
    words: wordsColumn(turn.text),
  }));

/** Resolves with whether the preview is full. */
export async function refreshPreview(trx, recordingId) {
  const opening = await segmentsOf(trx, recordingId)
    .select('text')
    .limit(PREVIEW_CHARACTERS)
    .execute();
  const {text, full} = previewOf(opening);
  await updateRecording(trx, recordingId, {previewText: text}).execute();
  return full;
}
