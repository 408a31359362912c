import {useQueryClient} from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import {formatDuration, noteField} from '#contract';
import {deleteNote, saveNote} from '../api/recordings';
import {detailQuery} from '../api/recordings/queries';
import {useSheet} from './useSheet';
import {useToast} from './useToast';

/** Notes and bookmarks of a recording, during its call or after. */
export function useNotes(recordingId) {
  const queryClient = useQueryClient();
  const openSheet = useSheet();
  const {showToast, showError} = useToast();

  const replaceCached = (id, ...saved) =>
    queryClient.setQueryData(
      detailQuery(recordingId).queryKey,
      detail =>
        detail && {
          ...detail,
          notes: [...detail.notes.filter(note => note.id !== id), ...saved],
        },
    );
  const save = async note =>
    replaceCached(note.id, await saveNote(recordingId, note));

  /** Opens a note for writing: a new one unless it has an `id`. */
  function writeNote({id = uuid.v4(), text = '', atSec = null} = {}) {
    const timed = atSec !== null;
    return openSheet('prompt', {
      title: timed ? `Note at ${formatDuration(atSec)}` : 'Note',
      label: 'Your note',
      multiline: true,
      initialValue: text,
      schema: timed ? noteField : noteField.min(1, 'Write something first.'),
      submitLabel: 'Save note',
      onSubmit: written => save({id, text: written, atSec}),
    });
  }

  return {
    writeNote,

    async addBookmark(atSec) {
      const note = {id: uuid.v4(), text: '', atSec};
      try {
        await save(note);
        showToast(`Bookmarked at ${formatDuration(atSec)}`, {
          action: {label: 'Add note', onPress: () => writeNote(note)},
        });
      } catch (error) {
        showError(error);
      }
    },

    confirmDeleteNote({id, text}) {
      const noun = text ? 'note' : 'bookmark';
      return openSheet('confirm', {
        title: `Delete this ${noun}?`,
        message: 'The recording stays as it is.',
        confirmLabel: `Delete ${noun}`,
        danger: true,
        async onConfirm() {
          await deleteNote(recordingId, id);
          replaceCached(id);
        },
      });
    },
  };
}
