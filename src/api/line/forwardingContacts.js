import Contacts from 'react-native-contacts';
import {CONTACT_NAMES} from '../../utils/forwardingCodes';

const dialable = number => number.replace(/[^\d*#+,]/g, '');
const holdsOnly = (card, code) =>
  card.phoneNumbers.length === 1 &&
  dialable(card.phoneNumbers[0].number) === code;

// Syncing may split a name into given and family, or join them.
const fullName = ({givenName, familyName}) =>
  [givenName, familyName].filter(Boolean).join(' ');

async function cardsNamed(name) {
  const cards = await Contacts.getContactsMatchingString('Recorder');
  return cards.filter(card => fullName(card) === name);
}

async function saveCard(name, code) {
  const phoneNumbers = [{label: 'mobile', number: code}];
  const existing = await cardsNamed(name);
  for (const card of existing) {
    await Contacts.updateContact({...card, phoneNumbers});
  }
  if (existing.length === 0) {
    await Contacts.addContact({givenName: name, phoneNumbers});
  }
  // iOS reports success whether or not the card was saved.
  return (await cardsNamed(name)).find(card => holdsOnly(card, code));
}

/** Writes both contacts, changing any that exist. Needs the contacts permission. */
export async function saveForwardingContacts(codes) {
  const cards = {};
  for (const [state, name] of Object.entries(CONTACT_NAMES)) {
    cards[state] = await saveCard(name, codes[state]).catch(() => null);
    if (!cards[state]) {
      throw new Error(
        `Your address book did not save “${name}”. Try again, or add it yourself with the number ${codes[state]}`,
      );
    }
  }
  return cards;
}

/** Settles only when the user closes the card. */
export const showContactCard = card => Contacts.viewExistingContact(card);
