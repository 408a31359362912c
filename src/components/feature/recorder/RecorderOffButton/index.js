import {useRecorder} from '../../../../hooks/useRecorder';
import {CONTACT_NAMES} from '../../../../utils/forwardingCodes';
import {Button} from '../../../common';

/** Shows unless the line is known to be off. Takes a Button's props. */
export function RecorderOffButton(props) {
  const {state, turnOff} = useRecorder();
  return state === 'off' ? null : (
    <Button
      kind="quiet"
      label={CONTACT_NAMES.off}
      onPress={turnOff}
      {...props}
    />
  );
}
