import {z} from 'zod';
import {
  countField,
  cursorField,
  e164Field,
  idField,
  savedNumberField,
  textField,
  timeField,
  timeZoneField,
} from '../fields.js';

export const SHORTEST_RECORDING_SEC = 3;
export const PROCESSING_TIMEOUT_SEC = 600;
export const MAX_NOTES_PER_RECORDING = 500;

const DAY_SEC = 24 * 60 * 60;

export const titleField = textField(120);
export const noteField = textField(5000);
export const correctionField = textField(5000);
export const selectionField = z.array(idField).min(1).max(2000);

const direction = z.enum(['inbound', 'outbound']);
const speaker = z.enum(['them', 'me']);
const seconds = z.number().nonnegative();

export const recordingSchema = z.object({
  id: idField,
  callId: idField,
  // Empty until the user names it.
  title: z.string(),
  state: z.enum(['processing', 'ready', 'failed']),
  previewText: z.string().nullable(),
  durationSec: countField,
  remoteE164: e164Field.nullable(),
  direction,
  startedAt: timeField,
  tagIds: z.array(idField),
  voicemail: z.boolean(),
  format: z.literal('mp3'),
  sizeBytes: countField,
});

/** A note with `atSec` is a bookmark, and may have no text. */
export const noteSchema = z.object({
  id: idField,
  atSec: seconds.nullable(),
  text: z.string(),
  createdAt: timeField,
});

const levels = z.array(z.number().int().min(0).max(100));

export const recordingDetailSchema = recordingSchema.extend({
  endedAt: timeField,
  ownE164: e164Field,
  lineE164: e164Field.nullable(),
  announced: z.boolean(),
  pauses: z.array(z.object({startSec: seconds, endSec: seconds})),
  sha256: z.string().nullable(),
  // Each side's loudness in equal steps over the whole recording.
  waveform: z.object({them: levels, me: levels}).nullable(),
  notes: z.array(noteSchema),
});

export const segmentSchema = z.object({
  id: idField,
  speaker,
  startSec: seconds,
  endSec: seconds,
  text: z.string(),
  // The machine's words, once the user has corrected them.
  originalText: z.string().nullable(),
});

const searchHit = z.object({
  source: z.enum(['transcript', 'title', 'note']),
  passage: z.string(),
  // [start, end) offsets of the matched words in `passage`.
  marks: z.array(z.tuple([countField, countField])),
  atSec: seconds.nullable(),
  speaker: speaker.nullable(),
});

const fromCursor = z.object({cursor: cursorField.optional()});
const limit = z.coerce.number().int().min(1).max(200).default(50);
const pageOf = item =>
  z.object({recordings: z.array(item), nextCursor: cursorField.nullable()});
const numbersField = z.array(savedNumberField.nullable()).max(5000);
const contactName = z
  .string()
  .max(1000)
  .overwrite(name => name.replace(/\p{Cc}/gu, ' '));
const link = z.object({url: z.url(), expiresAt: timeField});
const linkQuery = z.object({
  expires: z.string().max(20),
  signature: z.string().max(100),
});

export const recordingEndpoints = {
  listRecordings: {
    route: 'GET /recordings',
    summary: 'List recordings, newest first',
    query: fromCursor.extend({limit}),
    response: pageOf(recordingSchema),
  },
  searchRecordings: {
    route: 'POST /recordings/search',
    summary:
      'Find recordings that match the query or one of the numbers, and every filter',
    query: fromCursor,
    body: z.object({
      query: textField(200).default(''),
      // The numbers of the contacts whose names match the query.
      numbers: numbersField.nullish(),
      // Strict, since a misspelt filter would otherwise match everything.
      filters: z
        .strictObject({
          callers: numbersField,
          tagId: idField,
          direction,
          voicemail: z.boolean(),
          from: timeField,
          before: timeField,
        })
        .partial()
        .default({}),
      cursor: cursorField.nullish(),
      limit,
    }),
    response: pageOf(recordingSchema.extend({hit: searchHit.nullable()})),
  },
  listCallers: {
    route: 'GET /callers',
    summary: 'List numbers with their recording counts, latest call first',
    query: fromCursor,
    response: z.object({
      callers: z.array(
        z.object({
          remoteE164: e164Field.nullable(),
          count: countField,
          lastAt: timeField,
        }),
      ),
      nextCursor: cursorField.nullable(),
    }),
  },
  readRecording: {
    route: 'GET /recordings/:id',
    summary: 'Read a recording with its details and notes',
    response: recordingDetailSchema,
  },
  renameRecording: {
    route: 'PATCH /recordings/:id',
    summary: 'Rename a recording',
    body: z.object({title: titleField}),
    response: recordingSchema,
  },
  deleteRecording: {
    route: 'DELETE /recordings/:id',
    summary: 'Delete a recording',
  },
  deleteRecordings: {
    route: 'POST /recordings/delete',
    summary: 'Delete many recordings',
    body: z.object({recordingIds: selectionField}),
  },
  findMissingRecordings: {
    route: 'POST /recordings/missing',
    summary: 'Tell which of these recordings the account no longer has',
    body: z.object({recordingIds: selectionField}),
    response: z.object({recordingIds: z.array(idField)}),
  },
  readAudioLink: {
    route: 'GET /recordings/:id/audio',
    summary: 'Get a signed link to the MP3',
    response: link,
  },
  streamAudio: {
    route: 'GET /audio/:id',
    summary: 'Stream an MP3, whole or by range',
    access: 'link',
    query: linkQuery,
    produces: 'audio/mpeg',
  },
  readTranscript: {
    route: 'GET /recordings/:id/transcript',
    summary: 'Read the transcript',
    response: z.object({
      complete: z.boolean(),
      // 'waiting' for a speech model; 'unavailable' once none came in time.
      state: z.enum(['working', 'waiting', 'complete', 'unavailable']),
      segments: z.array(segmentSchema),
    }),
  },
  correctSegment: {
    route: 'PATCH /recordings/:id/transcript/:segmentId',
    summary: 'Correct one turn, keeping the original',
    body: z.object({text: correctionField}),
    response: segmentSchema,
  },
  saveNote: {
    route: 'PUT /recordings/:id/notes/:noteId',
    summary: 'Create or change a note or bookmark, during the call or after',
    body: z.object({
      text: noteField.default(''),
      atSec: seconds.max(DAY_SEC).nullable().default(null),
    }),
    response: noteSchema,
  },
  deleteNote: {
    route: 'DELETE /recordings/:id/notes/:noteId',
    summary: 'Delete a note or bookmark',
  },
  prepareExport: {
    route: 'POST /exports',
    summary: 'Get a link to a ZIP of a selection, a tag or the whole archive',
    body: z.strictObject({
      recordingIds: selectionField.optional(),
      tagId: idField.optional(),
      timeZone: timeZoneField,
      // Contact names by number, for this one archive.
      names: z.record(savedNumberField, contactName).default({}),
    }),
    response: link.extend({
      fileName: z.string(),
      count: countField,
      approximateBytes: countField,
    }),
  },
  streamExport: {
    route: 'GET /exports/:id',
    summary: 'Stream a prepared ZIP',
    access: 'link',
    query: linkQuery,
    produces: 'application/zip',
  },
};
