import uuid from 'react-native-uuid';
import {useDispatch, useStore} from 'react-redux';
import {tagKey, tagNameField} from '#contract';
import {selectTagId, tagEditQueued} from '../stores/slices/tagEdits';
import {countOf} from '../utils/archive/wording';
import {useSheet} from './useSheet';
import {useTags} from './useTags';

function deletionWarning(count) {
  if (count === 0) {
    return 'No recording has this tag.';
  }
  const staying =
    count === 1 ? 'recording stays' : `${countOf(count, 'recording')} stay`;
  return `Its ${staying}. Only the tag is removed.`;
}

/** Every edit shows at once and goes through the queue, online or not. */
export function useTagActions() {
  const dispatch = useDispatch();
  const store = useStore();
  const openSheet = useSheet();
  const {tags} = useTags();

  const queue = (type, {id}, details) =>
    dispatch(
      tagEditQueued({
        type,
        tagId: selectTagId(store.getState(), id),
        ...details,
      }),
    );
  const findTag = name => tags.find(tag => tagKey(tag.name) === tagKey(name));

  function ensureTag(name) {
    const tag = findTag(name) ?? {id: uuid.v4(), name};
    if (!tags.includes(tag)) {
      queue('create', tag, {name});
    }
    return tag;
  }

  const askName = (tag, prompt) =>
    openSheet('prompt', {
      label: 'Tag name',
      initialValue: tag?.name ?? '',
      schema: tagNameField.refine(
        name => [undefined, tag?.id].includes(findTag(name)?.id),
        'You already have a tag with that name.',
      ),
      ...prompt,
    });

  return {
    findTag,
    ensureTag,

    addTag(tag, recordings) {
      const recordingIds = recordings
        .filter(({tagIds}) => !tagIds.includes(tag.id))
        .map(({id}) => id);
      if (recordingIds.length > 0) {
        queue('add', tag, {recordingIds});
      }
    },

    removeTag: (tag, recordings) =>
      recordings.forEach(({id}) => queue('remove', tag, {recordingIds: [id]})),

    promptNewTag: () =>
      askName(null, {
        title: 'New tag',
        submitLabel: 'Create tag',
        onSubmit: ensureTag,
      }),

    promptRenameTag: tag =>
      askName(tag, {
        title: 'Rename tag',
        onSubmit: name => name !== tag.name && queue('rename', tag, {name}),
      }),

    confirmDeleteTag: tag =>
      openSheet('confirm', {
        title: `Delete “${tag.name}”?`,
        message: deletionWarning(tag.count),
        confirmLabel: 'Delete tag',
        danger: true,
        onConfirm: () => queue('delete', tag),
      }),
  };
}
