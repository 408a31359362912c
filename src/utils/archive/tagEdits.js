/**
 * A tag edit is an intent, so that replaying it twice, or after another
 * device's edits, does no harm.
 *
 * @typedef {{type: 'create' | 'rename', tagId: string, name: string}
 *   | {type: 'delete', tagId: string}
 *   | {type: 'add' | 'remove', tagId: string, recordingIds: string[]}} TagEdit
 */

/** The tag list as it will be once `edit` has reached the server. */
export function editTags(tags, {type, tagId, name, recordingIds}) {
  const change = update =>
    tags.map(tag => (tag.id === tagId ? {...tag, ...update(tag)} : tag));
  switch (type) {
    case 'create':
      return tags.some(tag => tag.id === tagId)
        ? tags
        : [...tags, {id: tagId, name, count: 0}];
    case 'rename':
      return change(() => ({name}));
    case 'delete':
      return tags.filter(tag => tag.id !== tagId);
    case 'add':
      return change(({count}) => ({count: count + recordingIds.length}));
    case 'remove':
      return change(({count}) => ({
        count: Math.max(0, count - recordingIds.length),
      }));
  }
}

/** The same for a recording, which keeps its identity when nothing changes. */
export function editRecording(recording, {type, tagId, recordingIds}) {
  const concerned = type === 'delete' || recordingIds?.includes(recording.id);
  const wanted = type === 'add';
  if (!concerned || recording.tagIds.includes(tagId) === wanted) {
    return recording;
  }
  return {
    ...recording,
    tagIds: wanted
      ? [...recording.tagIds, tagId]
      : recording.tagIds.filter(id => id !== tagId),
  };
}

/**
 * The queue with `edit` at its end.
 *
 * A queued `create` may turn out to name a tag that another device made, and
 * later edits then follow it there. Deleting or renaming an unsent tag must not
 * reach that one, so these rewrite the `create` itself.
 */
export function enqueue(queue, edit) {
  const own = queue.filter(({tagId}) => tagId === edit.tagId);
  const unsent = own.some(({type}) => type === 'create');
  if (!unsent || !['delete', 'rename'].includes(edit.type)) {
    return [...queue, edit];
  }
  const others = queue.filter(({tagId}) => tagId !== edit.tagId);
  if (edit.type === 'delete') {
    return [...others, edit];
  }
  const [create, ...links] = own.filter(({type}) => type !== 'rename');
  return [...others, {...create, name: edit.name}, ...links, edit];
}
