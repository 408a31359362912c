import {useQueryClient} from '@tanstack/react-query';
import {correctionField, formatDuration} from '#contract';
import {correctSegment} from '../api/recordings';
import {transcriptQuery} from '../api/recordings/queries';
import {formatQuote} from '../utils/archive/wording';
import {useActionMenu} from './useActionMenu';
import {useCallerName} from './useAddressBook';
import {useCopy} from './useCopy';
import {useNotes} from './useNotes';
import {useSheet} from './useSheet';

/** Opens the menu of one turn of a transcript. */
export function useTurnMenu({id, remoteE164, startedAt}) {
  const queryClient = useQueryClient();
  const openSheet = useSheet();
  const openMenu = useActionMenu();
  const copy = useCopy();
  const {addBookmark} = useNotes(id);
  const callerName = useCallerName(remoteE164);

  async function correct(turn, text) {
    const saved = await correctSegment(id, turn.id, text);
    queryClient.setQueryData(
      transcriptQuery(id).queryKey,
      transcript =>
        transcript && {
          ...transcript,
          segments: transcript.segments.map(segment =>
            segment.id === saved.id ? saved : segment,
          ),
        },
    );
  }

  const promptCorrection = turn =>
    openSheet('prompt', {
      title: 'Correct this turn',
      hint: turn.originalText
        ? `The machine heard: “${turn.originalText}”`
        : 'The machine’s words are kept, and the audio never changes.',
      label: 'What was said',
      multiline: true,
      initialValue: turn.text,
      schema: correctionField.min(1, 'Write what was said.'),
      submitLabel: 'Save correction',
      onSubmit: text => correct(turn, text),
    });

  return turn => {
    const theirs = turn.speaker === 'them';
    const quote = formatQuote(turn, theirs ? callerName : 'Me', startedAt);
    const moment = formatDuration(turn.startSec);
    return openMenu(`${moment} · ${theirs ? callerName : 'You'}`, [
      {
        label: 'Copy quote',
        detail: 'With its speaker and time',
        icon: 'content-copy',
        run: () => copy(quote, 'Quote copied'),
      },
      {
        label: 'Bookmark',
        icon: 'bookmark-plus-outline',
        run: () => addBookmark(turn.startSec),
      },
      {
        label: 'Correct the text',
        icon: 'pencil-outline',
        run: () => promptCorrection(turn),
      },
      turn.originalText !== null && {
        label: 'Restore the original',
        detail: turn.originalText,
        icon: 'undo',
        run: () => correct(turn, turn.originalText),
      },
    ]);
  };
}
