import {useAnswerCall} from '../../../../hooks/useAnswerCall';
import {useServices} from '../../../../hooks/useServices';
import {Button} from '../../../common';
import {ActionGrid, RoundAction} from '../RoundAction';
import {styles} from './style';

export function AnswerButtons() {
  const {callService} = useServices();
  const {answer, answering} = useAnswerCall();
  return (
    <ActionGrid style={styles.apart}>
      <RoundAction
        fill="end"
        icon="phone-hangup"
        label="Decline"
        accessibilityHint="Sends the call to voicemail"
        onPress={() => callService.decline()}
      />
      <RoundAction
        fill="answer"
        icon="phone"
        label="Answer"
        disabled={answering}
        onPress={answer}
      />
    </ActionGrid>
  );
}

export function HangUpButtons({onHideKeypad}) {
  const {callService} = useServices();
  return (
    <ActionGrid>
      <RoundAction
        fill="end"
        icon="phone-hangup"
        label="Hang up"
        captioned={false}
        onPress={() => callService.hangUp()}
      />
      {onHideKeypad && (
        <Button
          kind="link"
          label="Hide"
          aria-label="Hide keypad"
          onPress={onHideKeypad}
          style={styles.beside}
        />
      )}
    </ActionGrid>
  );
}
