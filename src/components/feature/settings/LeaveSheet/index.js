import {useRecorder} from '../../../../hooks/useRecorder';
import {CONTACT_NAMES} from '../../../../utils/forwardingCodes';
import {Banner} from '../../../common';
import {ConfirmSheet} from '../../../common/ConfirmSheet';

/**
 * The carrier goes on forwarding after the user has left, so this first offers
 * to stop it, and closes with `recorderOff` when that is taken up.
 */
export function LeaveSheet({forwardingWarning, ...confirmation}) {
  const {state} = useRecorder();
  return (
    <ConfirmSheet danger {...confirmation}>
      {state !== 'off' && (
        <Banner
          icon="alert-outline"
          title="Turn the recorder off first."
          message={forwardingWarning}
          action={{
            label: CONTACT_NAMES.off,
            onPress: () => confirmation.close('recorderOff'),
          }}
        />
      )}
    </ConfirmSheet>
  );
}
