import {z} from 'zod';
import {countField, idField, textField} from '../fields.js';
import {plainText} from '../text.js';
import {recordingSchema, selectionField} from './recordings.js';

export const MAX_TAGS = 2000;

/** Two names with the same key are one tag. */
export const tagKey = name =>
  plainText(name)
    .replace(/\s+/g, ' ')
    .toUpperCase()
    .toLowerCase()
    .normalize('NFKC');

export const tagNameField = textField(30).refine(tagKey, 'Enter a name.');

export const tagSchema = z.object({id: idField, name: z.string()});

export const tagEndpoints = {
  listTags: {
    route: 'GET /tags',
    summary: 'List tags with their recording counts',
    response: z.object({tags: z.array(tagSchema.extend({count: countField}))}),
  },
  createTag: {
    route: 'POST /tags',
    summary: 'Create a tag, or return the one that has this name',
    body: z.object({name: tagNameField, id: idField.optional()}),
    response: tagSchema,
  },
  renameTag: {
    route: 'PATCH /tags/:id',
    summary: 'Rename a tag',
    body: z.object({name: tagNameField}),
    response: tagSchema,
  },
  deleteTag: {
    route: 'DELETE /tags/:id',
    summary: 'Delete a tag and keep its recordings',
  },
  tagMany: {
    route: 'POST /tags/:id/recordings',
    summary: 'Add a tag to many recordings',
    body: z.object({recordingIds: selectionField}),
  },
  setRecordingTags: {
    route: 'PUT /recordings/:id/tags',
    summary: 'Replace a recording’s tags',
    body: z.object({tagIds: z.array(idField).max(MAX_TAGS)}),
    response: recordingSchema,
  },
  addRecordingTag: {
    route: 'PUT /recordings/:id/tags/:tagId',
    summary: 'Add one tag to a recording',
    response: recordingSchema,
  },
  removeRecordingTag: {
    route: 'DELETE /recordings/:id/tags/:tagId',
    summary: 'Remove one tag from a recording',
    response: recordingSchema,
  },
};
