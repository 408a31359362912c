import {turnAt} from '../../../../utils/archive/timeline';
import {AppText, Button} from '../../../common';
import {Unanswered} from '../../recordings/Unanswered';
import {CallRecord} from '../CallRecord';
import {NoteRow} from '../NoteRow';
import {PaneMessage} from '../PaneMessage';
import {PauseRow, TurnRow} from '../TurnRow';
import {styles} from './style';

// A pane is `{before, items, draw, after}`. All three share one list, so that
// on a small phone the player can scroll away with any of them.

const MACHINE_MADE = {
  icon: 'robot-outline',
  message: 'Machine-made. Check quotes against the audio.',
};
const UNFINISHED = {
  working: {message: 'Writing the transcript…'},
  waiting: {
    icon: 'clock-outline',
    message: 'The transcript follows once the server’s speech model is ready.',
  },
  unavailable: {
    icon: 'text-box-remove-outline',
    message: 'The server could not transcribe this call.',
  },
};
const OFFLINE = {
  icon: 'cloud-off-outline',
  message: 'The whole transcript loads when you are back online.',
};
const NO_SPEECH = {
  icon: 'volume-off',
  message: 'No speech was heard in this call.',
};

function transcriptPane({
  recording,
  transcript,
  timeline,
  currentId,
  mark,
  online,
}) {
  const hasTurns = transcript.data?.segments.length > 0;
  const preview = !hasTurns && recording.previewText;
  if (!transcript.data && !preview) {
    return {
      after: <Unanswered query={transcript} label="Loading the transcript…" />,
    };
  }
  const hasText = Boolean(hasTurns || preview);
  const state = transcript.data?.state;
  const cutOff = !online && (!state || state === 'working');
  const remark = cutOff
    ? OFFLINE
    : (UNFINISHED[state] ?? (!hasText && NO_SPEECH));
  return {
    before: hasText && <PaneMessage {...MACHINE_MADE} />,
    items: timeline,
    draw: entry =>
      entry.paused ? (
        <PauseRow pause={entry} />
      ) : (
        <TurnRow
          turn={entry}
          recording={recording}
          marked={mark(entry)}
          current={entry.id === currentId}
        />
      ),
    after: (
      <>
        {preview ? (
          <AppText selectable variant="small" style={styles.prose}>
            {preview}
          </AppText>
        ) : null}
        {remark && <PaneMessage {...remark} />}
        {!state && online && (
          <Unanswered query={transcript} label="Loading the transcript…" />
        )}
      </>
    ),
  };
}

const inCallOrder = (a, b) =>
  (a.atSec ?? -1) - (b.atSec ?? -1) || a.createdAt.localeCompare(b.createdAt);

function notesPane({recording, detail, timeline, writeNote}) {
  if (!detail.data) {
    return {after: <Unanswered query={detail} label="Loading notes…" />};
  }
  const {notes} = detail.data;
  return {
    before: (
      <Button
        kind="quiet"
        icon="plus"
        label="Add a note"
        onPress={() => writeNote()}
        style={styles.addNote}
      />
    ),
    items: [...notes].sort(inCallOrder),
    draw: note => (
      <NoteRow
        note={note}
        heard={timeline[turnAt(timeline, note.atSec)]?.text}
        recording={recording}
      />
    ),
    after: notes.length === 0 && (
      <AppText center variant="small" tone="muted" style={styles.prose}>
        No notes yet. Write one here, or bookmark a moment as you listen or
        during a call.
      </AppText>
    ),
  };
}

const detailsPane = ({detail}) => ({
  after: detail.data ? (
    <CallRecord detail={detail.data} />
  ) : (
    <Unanswered query={detail} label="Loading details…" />
  ),
});

export const PANES = [
  {value: 'transcript', label: 'Transcript', build: transcriptPane},
  {value: 'notes', label: 'Notes', build: notesPane},
  {value: 'details', label: 'Details', build: detailsPane},
];
