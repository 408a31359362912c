import {formatDuration} from '#contract';
import {useActionMenu} from '../../../../hooks/useActionMenu';
import {useDates} from '../../../../hooks/useClock';
import {useCopy} from '../../../../hooks/useCopy';
import {useNotes} from '../../../../hooks/useNotes';
import {usePlayer} from '../../../../hooks/usePlayer';
import {Entry} from '../Entry';

/** `heard` is what was being said at a bookmark, shown until it has a note. */
export function NoteRow({note, heard, recording}) {
  const {formatDayAndClock} = useDates();
  const {play} = usePlayer(recording);
  const {writeNote, confirmDeleteNote} = useNotes(recording.id);
  const openMenu = useActionMenu();
  const copy = useCopy();
  const timed = note.atSec !== null;
  const lead = note.text ? 'Note' : 'Bookmark';
  const when = timed
    ? formatDuration(note.atSec)
    : formatDayAndClock(note.createdAt);
  const name = timed ? `${lead} at ${when}` : lead;

  const showMenu = () =>
    openMenu(name, [
      {
        label: note.text ? 'Edit' : 'Add a note',
        icon: 'pencil-outline',
        run: () => writeNote(note),
      },
      note.text && {
        label: 'Copy',
        icon: 'content-copy',
        run: () => copy(note.text, 'Note copied'),
      },
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        danger: true,
        run: () => confirmDeleteNote(note),
      },
    ]);

  return (
    <Entry
      lead={lead}
      tone="highlight"
      aside={when}
      bookmarked={timed}
      text={note.text || (heard && `“${heard}”`)}
      onPress={() => (timed ? play(note.atSec) : writeNote(note))}
      menuLabel={`Options for the ${name.toLowerCase()}`}
      onMenu={showMenu}
    />
  );
}
