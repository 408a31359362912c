import {selectSignedIn} from '../../src/stores/slices/session';
import {watchState} from '../../src/stores/watchState';
import Contacts from '../shims/react-native-contacts.js';

/** The next person at this computer must not find the last one's contacts. */
export function forgetContactsAtSignOut(store) {
  let wasSignedIn = false;
  watchState(store, selectSignedIn, signedIn => {
    if (wasSignedIn) {
      Contacts.forgetAll();
    }
    wasSignedIn = signedIn;
  });
}
