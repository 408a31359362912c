import {
  crash,
  nativeError,
  nativeHalfOf,
  nativeModule,
  onIos,
  phoneState,
} from './bridge';
import {permissions} from './permissions';

/** Set `savesFail` for an address book that takes no changes. */
export const contacts = phoneState(() => ({cards: [], savesFail: false}));

let lastId = 0;

function cardOf(fields) {
  const card = {
    recordID: String(++lastId),
    givenName: '',
    middleName: '',
    familyName: '',
    company: '',
    phoneNumbers: [],
    ...fields,
  };
  const displayName =
    [card.givenName, card.familyName].filter(Boolean).join(' ') || card.company;
  return onIos ? card : {...card, displayName, rawContactId: card.recordID};
}

/** Saves a contact as the phone's owner would. */
contacts.save = (name, ...numbers) => {
  const [givenName, ...rest] = name.split(' ');
  contacts.cards.push(
    cardOf({
      givenName,
      familyName: rest.join(' '),
      phoneNumbers: numbers.map(number => ({label: 'mobile', number})),
    }),
  );
};

const find = id => contacts.cards.find(card => card.recordID === id);
const refuse = () =>
  Promise.reject(
    onIos
      ? nativeError('Error', 'denied')
      : nativeError('EUNSPECIFIED', 'java.lang.SecurityException'),
  );

// Android reads on a thread that catches nothing.
const reading =
  (read, whenRefusedOnIos = refuse) =>
  async argument => {
    if (permissions.has('contacts')) {
      return JSON.parse(JSON.stringify(read(argument)));
    }
    return onIos
      ? whenRefusedOnIos()
      : crash('Contacts were read without the permission.');
  };

const writing = write => async fields =>
  permissions.has('contacts') ? write(fields) : refuse();

// iOS answers with the card whether or not it was saved.
function save(card, write) {
  if (!contacts.savesFail) {
    write();
  } else if (!onIos) {
    throw nativeError('EUNSPECIFIED', 'OperationApplicationException');
  }
  return card;
}

contacts.native = nativeModule(
  'RCTContacts',
  nativeHalfOf('react-native-contacts'),
  {
    getAllWithoutPhotos: reading(() => contacts.cards),
    getContactsMatchingString: reading(
      text =>
        contacts.cards.filter(card =>
          `${card.givenName} ${card.familyName} ${card.company}`
            .toLowerCase()
            .includes(text.toLowerCase()),
        ),
      () => [],
    ),

    addContact: writing(fields => {
      const card = cardOf(fields);
      return save(card, () => contacts.cards.push(card));
    }),

    updateContact: writing(fields => {
      const card = find(fields.recordID);
      if (!onIos && !fields.rawContactId) {
        throw nativeError('EUNSPECIFIED', 'Invalid recordId or rawContactId');
      }
      const changed = cardOf({...card, ...fields});
      return save(changed, () => Object.assign(card, changed));
    }),

    // Settles only when the user closes the card.
    viewExistingContact: writing(() => new Promise(() => {})),
  },
);
