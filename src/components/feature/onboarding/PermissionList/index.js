import {Platform} from 'react-native';
import {PERMISSION_NAMES} from '../../../../constants/permissions';
import {Section} from '../../../common';
import {ContactsRow} from '../../contacts/ContactsRow';
import {PermissionRow} from '../PermissionRow';

export function PermissionList({title, onAnswer}) {
  return (
    <Section title={title}>
      {PERMISSION_NAMES.map(name =>
        name === 'contacts' && Platform.OS === 'web' ? (
          <ContactsRow key={name} />
        ) : (
          <PermissionRow key={name} name={name} onAnswer={onAnswer} />
        ),
      )}
    </Section>
  );
}
