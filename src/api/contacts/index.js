import Contacts from 'react-native-contacts';
import {EMPTY_ADDRESS_BOOK, indexContacts} from '../../utils/addressBook';
import {checkPermission} from '../../utils/permissions';

// On Android, reading contacts without the permission crashes the app.
async function readAddressBook() {
  return (await checkPermission('contacts')) === 'granted'
    ? indexContacts(await Contacts.getAllWithoutPhotos())
    : EMPTY_ADDRESS_BOOK;
}

/** Held in memory only: names are neither stored nor sent. */
export const addressBookQuery = {
  queryKey: ['contacts'],
  queryFn: readAddressBook,
  networkMode: 'always',
  staleTime: 30000,
  gcTime: Infinity,
  structuralSharing: false,
};
