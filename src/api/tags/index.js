import {request} from '../client';
import {queryKeys} from '../queryKeys';

export const tagsQuery = {
  queryKey: queryKeys.tags,
  queryFn: async ({signal}) => (await request('listTags', {signal})).tags,
  meta: {persist: true},
};

export const createTag = (id, name) => request('createTag', {body: {id, name}});

export const renameTag = (id, name) =>
  request('renameTag', {params: {id}, body: {name}});

export const deleteTag = id => request('deleteTag', {params: {id}});

export const tagRecordings = (id, recordingIds) =>
  request('tagMany', {params: {id}, body: {recordingIds}});

export const untagRecording = (tagId, id) =>
  request('removeRecordingTag', {params: {id, tagId}});
