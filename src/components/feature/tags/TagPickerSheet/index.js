import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {foldText, tagNameField} from '#contract';
import {cachedRecordings} from '../../../../api/recordings/cache';
import {useFieldForm} from '../../../../hooks/useFieldForm';
import {useUnsavedText} from '../../../../hooks/useSheet';
import {useTagActions} from '../../../../hooks/useTagActions';
import {useTags} from '../../../../hooks/useTags';
import {selectTagEdits} from '../../../../stores/slices/tagEdits';
import {editRecording} from '../../../../utils/archive/tagEdits';
import {Button, FormText, SheetBody} from '../../../common';
import {ChipChoices} from '../../recordings/ChipChoices';

const MOST_SHOWN = 40;

function useCurrent(recordings) {
  const queryClient = useQueryClient();
  const edits = useSelector(selectTagEdits);
  return useMemo(() => {
    const cached = new Map(
      cachedRecordings(queryClient).map(row => [row.id, row]),
    );
    return recordings.map(row =>
      edits.reduce(editRecording, cached.get(row.id) ?? row),
    );
  }, [queryClient, recordings, edits]);
}

export function TagPickerSheet({title, recordings: opened, close}) {
  const recordings = useCurrent(opened);
  const {tags} = useTags();
  const {ensureTag, addTag, removeTag} = useTagActions();
  const form = useFieldForm({
    schema: tagNameField,
    onSubmit(name) {
      addTag(ensureTag(name), recordings);
      close(true);
    },
  });
  const typed = useWatch(form.field).trim();
  useUnsavedText(typed !== '');

  const matching = tags.filter(({name}) =>
    foldText(name).includes(foldText(typed)),
  );
  const choices = matching.slice(0, MOST_SHOWN).map(tag => {
    const checked = recordings.every(({tagIds}) => tagIds.includes(tag.id));
    function onPress() {
      (checked ? removeTag : addTag)(tag, recordings);
      form.clear();
    }
    return {label: tag.name, checked, onPress};
  });

  return (
    <SheetBody title={title}>
      <FormText
        label={tags.length > 0 ? 'Find or create a tag' : 'New tag'}
        placeholder="A client, a case, a story"
        hint={
          matching.length > MOST_SHOWN
            ? 'Type to find your other tags.'
            : undefined
        }
        autoFocus={tags.length === 0}
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={form.submit}
        {...form.field}
      />
      {choices.length > 0 && (
        <ChipChoices label="Your tags" choices={choices} />
      )}
      <Button
        label={typed ? 'Add this tag' : 'Done'}
        onPress={typed ? form.submit : () => close(true)}
      />
    </SheetBody>
  );
}
