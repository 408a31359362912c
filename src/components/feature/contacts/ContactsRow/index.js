import {useMutation} from '@tanstack/react-query';
import Contacts from 'react-native-contacts';
import {useAddressBook} from '../../../../hooks/useAddressBook';
import {useToast} from '../../../../hooks/useToast';
import {countOf} from '../../../../utils/archive/wording';
import {Row, Spinner} from '../../../common';

/** For browsers, which have no address book of their own. */
export function ContactsRow() {
  const {count, refresh} = useAddressBook();
  const {showToast, showError} = useToast();
  const importing = useMutation({
    networkMode: 'always',
    async mutationFn(file) {
      await Contacts.importFile(file);
      return (await refresh()).data.count;
    },
    onSuccess: total => showToast(`${countOf(total, 'contact')} imported`),
    onError: showError,
  });

  return (
    <Row
      icon="account-multiple-plus-outline"
      title={count > 0 ? 'Replace contacts' : 'Import contacts'}
      detail={
        count > 0
          ? `${countOf(count, 'contact')}, kept in this browser only`
          : 'From a vCard (.vcf) file. Names stay in this browser.'
      }
      trailing={importing.isPending ? <Spinner /> : undefined}
      onPress={() => Contacts.chooseFile(importing.mutate)}
    />
  );
}
