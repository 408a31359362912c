import {request, serverUrl} from '../client';

/** The most recordings that one request may name. */
export const SELECTION_LIMIT = 2000;

export const listRecordings = (query, signal) =>
  request('listRecordings', {query, signal});

export const searchRecordings = (body, signal) =>
  request('searchRecordings', {body, signal});

/** All of them, since one contact's numbers may lie on different pages. */
export const listCallers = signal =>
  readAllPages(
    cursor => request('listCallers', {query: {cursor}, signal}),
    page => page.callers,
  );

export const readRecording = (id, signal) =>
  request('readRecording', {params: {id}, signal});

export const renameRecording = (id, title) =>
  request('renameRecording', {params: {id}, body: {title}});

export const deleteRecording = id => request('deleteRecording', {params: {id}});

export const deleteRecordings = recordingIds =>
  request('deleteRecordings', {body: {recordingIds}});

export const findMissingRecordings = recordingIds =>
  request('findMissingRecordings', {body: {recordingIds}});

export const readTranscript = (id, signal) =>
  request('readTranscript', {params: {id}, signal});

export const correctSegment = (id, segmentId, text) =>
  request('correctSegment', {params: {id, segmentId}, body: {text}});

export const saveNote = (id, {id: noteId, text, atSec}) =>
  request('saveNote', {params: {id, noteId}, body: {text, atSec}});

export const deleteNote = (id, noteId) =>
  request('deleteNote', {params: {id, noteId}});

// The server writes its public address into a link, and this device may know
// it by another. A link's own part is `/<kind>/<id>?<signature>`.
const reachable = link => ({
  ...link,
  url: serverUrl + /\/[^/]+\/[^/]+\?.*$/.exec(link.url)[0],
});

export const readAudioLink = async id =>
  reachable(await request('readAudioLink', {params: {id}}));

export const prepareExport = async body =>
  reachable(await request('prepareExport', {body}));

/** Follows `nextCursor` to the end, and joins what `pick` takes from each page. */
export async function readAllPages(readPage, pick) {
  const picked = [];
  let cursor;
  do {
    const page = await readPage(cursor);
    picked.push(pick(page));
    cursor = page.nextCursor;
  } while (cursor);
  return picked.flat();
}
