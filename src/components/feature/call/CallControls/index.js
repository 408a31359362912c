import {secondsInto} from '../../../../hooks/useCallClock';
import {useNotes} from '../../../../hooks/useNotes';
import {useServices} from '../../../../hooks/useServices';
import {ActionGrid, RoundAction} from '../RoundAction';

export function CallControls({call, onKeypad}) {
  const {callService} = useServices();
  const {addBookmark} = useNotes(call.recordingId);
  const talking = call.phase === 'active' && !call.reconnecting;
  const paused = call.recording === 'paused';

  return (
    <ActionGrid>
      <RoundAction
        icon="microphone-off"
        label="Mute"
        on={call.muted}
        onPress={() => callService.setMuted(!call.muted)}
      />
      <RoundAction
        icon="dialpad"
        label="Keypad"
        disabled={!talking}
        onPress={onKeypad}
      />
      {call.hasSpeaker && (
        <RoundAction
          icon={call.bluetooth ? 'bluetooth-audio' : 'volume-high'}
          label="Speaker"
          accessibilityHint={call.bluetooth ? 'Now on Bluetooth' : undefined}
          on={call.speaker}
          onPress={() => callService.setSpeaker(!call.speaker)}
        />
      )}
      <RoundAction
        icon="phone-paused"
        label="Hold"
        on={call.held}
        disabled={!talking}
        onPress={() => callService.setHeld(!call.held)}
      />
      <RoundAction
        icon="pause"
        label="Pause recording"
        on={paused}
        disabled={!talking || !(paused || call.recording === 'on')}
        onPress={() => callService.setRecordingPaused(!paused)}
      />
      <RoundAction
        icon="bookmark-plus-outline"
        label="Bookmark"
        disabled={!talking || !call.recordingId}
        onPress={() => addBookmark(secondsInto(call))}
      />
    </ActionGrid>
  );
}
