import {
  EmptyState,
  IconButton,
  Page,
  StackHeader,
} from '../../components/common';
import {DetailBody} from '../../components/feature/detail/DetailBody';
import {FindBar} from '../../components/feature/detail/FindBar';
import {Unanswered} from '../../components/feature/recordings/Unanswered';
import {useRecording} from '../../hooks/useRecording';
import {useRecordingActions} from '../../hooks/useRecordingActions';
import {useTranscriptFind} from '../../hooks/useTranscriptFind';

function HeaderActions({onFind, ...props}) {
  const {exportAudio, showMenu} = useRecordingActions(props);
  return (
    <>
      {props.transcript?.segments.length > 0 && (
        <IconButton
          icon="magnify"
          label="Find in transcript"
          onPress={onFind}
        />
      )}
      <IconButton
        icon="share-variant-outline"
        label="Export"
        disabled={props.recording.sizeBytes === 0}
        onPress={exportAudio}
      />
      <IconButton
        icon="dots-vertical"
        label="More actions"
        onPress={showMenu}
      />
    </>
  );
}

function Absent({gone, query, onLeave}) {
  return gone ? (
    <EmptyState
      icon="trash-can-outline"
      title="This recording no longer exists"
      action={{label: 'Back to recordings', onPress: onLeave}}
    />
  ) : (
    <Unanswered query={query} label="Loading the recording…" />
  );
}

export function RecordingDetailScreen({navigation, route}) {
  const {recordingId, atSec} = route.params;
  const {recording, gone, detail, transcript} = useRecording(recordingId);
  const find = useTranscriptFind(transcript.data?.segments);
  const leave = () => navigation.goBack();

  const header = (
    <StackHeader title="Recording">
      {recording && (
        <HeaderActions
          recording={recording}
          detail={detail.data}
          transcript={transcript.data}
          onFind={() => find.setText('')}
          onDeleted={leave}
        />
      )}
    </StackHeader>
  );

  return (
    <Page
      scroll={false}
      header={find.active ? <FindBar find={find} /> : header}>
      {recording ? (
        <DetailBody
          key={recordingId}
          recording={recording}
          detail={detail}
          transcript={transcript}
          find={find}
          openAtSec={Number(atSec) || null}
        />
      ) : (
        <Absent gone={gone} query={detail} onLeave={leave} />
      )}
    </Page>
  );
}
