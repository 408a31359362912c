import {Platform} from 'react-native';
import {useCarrier} from '../../../../hooks/useCarrier';
import {useForwardingContacts} from '../../../../hooks/useForwardingContacts';
import {Button, InlineError} from '../../../common';
import {Step} from '../Step';

const HOW_TO_USE =
  'Call “Recorder ON” to start recording incoming calls and “Recorder OFF” to stop.';

function explain({upToDate, outdated}) {
  if (outdated) {
    return 'Your two contacts still dial the old codes.';
  }
  if (upToDate && Platform.OS === 'web') {
    return 'Open the downloaded file on your phone to add “Recorder ON” and “Recorder OFF”.';
  }
  return HOW_TO_USE;
}

export function ContactsStep() {
  const {carrier, codes} = useCarrier();
  const contacts = useForwardingContacts();
  const saving = {busy: contacts.busy, onPress: contacts.save};

  if (carrier && !codes) {
    return (
      <Step
        number={2}
        title="Forward your calls"
        detail={`${carrier.name} has no codes for a contact to dial. Follow the steps below.`}
      />
    );
  }
  return (
    <Step
      number={2}
      done={contacts.upToDate}
      title={contacts.upToDate ? 'Two contacts saved' : 'Save two contacts'}
      detail={explain(contacts)}
      link={
        contacts.upToDate && (
          <Button kind="link" label="Save again" {...saving} />
        )
      }>
      <InlineError message={contacts.error?.message} />
      {!contacts.upToDate && (
        <Button
          label={
            contacts.outdated
              ? 'Update the contacts'
              : 'Add forwarding contacts'
          }
          {...saving}
        />
      )}
    </Step>
  );
}
