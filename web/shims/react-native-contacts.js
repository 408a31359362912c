import uuid from 'react-native-uuid';
import {openFile} from '../privateFiles.js';
import Share from './react-native-share.js';

const IMPORTED = '/imported-contacts.json';
const WRITTEN = '/written-contacts.json';
const DOWNLOAD = '/Saidso contacts.vcf';
const DOWNLOAD_AFTER_MS = 500;
const LARGEST_FILE_MB = 100;

const vCards = () => import('../contacts/vCards.js');

async function read(path) {
  const handle = await openFile(path, {create: true});
  return JSON.parse((await (await handle.getFile()).text()) || '[]');
}

async function write(path, text) {
  const stream = await (await openFile(path, {create: true})).createWritable();
  await stream.write(text);
  await stream.close();
}

const readAll = async () =>
  (await Promise.all([IMPORTED, WRITTEN].map(read))).flat();
const withId = contact => ({...contact, recordID: uuid.v4()});

async function downloadWritten() {
  const {writeVCards} = await vCards();
  await write(DOWNLOAD, writeVCards(await read(WRITTEN)));
  await Share.open({url: `file://${DOWNLOAD}`});
}

let lastChange = Promise.resolve();
let downloadTimer;

// Contacts that are saved together arrive as one file, to be opened on the phone.
function changeWritten(change) {
  async function apply() {
    clearTimeout(downloadTimer);
    await write(WRITTEN, JSON.stringify(change(await read(WRITTEN))));
    downloadTimer = setTimeout(downloadWritten, DOWNLOAD_AFTER_MS);
  }
  lastChange = lastChange.then(apply, apply);
  return lastChange;
}

const without = (contacts, {recordID}) =>
  contacts.filter(contact => contact.recordID !== recordID);

async function save(contact) {
  await changeWritten(contacts => [...without(contacts, contact), contact]);
  return contact;
}

/** An address book kept in this browser: it is filled from a vCard file, and saves as one. */
export default {
  getAllWithoutPhotos: readAll,
  addContact: contact => save(withId(contact)),
  updateContact: save,
  deleteContact: contact => changeWritten(all => without(all, contact)),

  // Imported cards are a copy, so only those that the app wrote can be found and changed.
  getContactsMatchingString: async text =>
    (await read(WRITTEN)).filter(({givenName = '', familyName = ''}) =>
      `${givenName} ${familyName}`.toLowerCase().includes(text.toLowerCase()),
    ),

  forgetAll: () =>
    Promise.all([IMPORTED, WRITTEN, DOWNLOAD].map(path => write(path, ''))),

  chooseFile(onChosen) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.vcf,.vcard,text/vcard,text/x-vcard';
    input.onchange = () => onChosen(input.files[0]);
    input.click();
  },

  /** Replaces the contacts of the last import. A refused file changes nothing. */
  async importFile(file) {
    if (file.size > LARGEST_FILE_MB * 1e6) {
      throw new Error(
        `This file is over ${LARGEST_FILE_MB} MB. Export your contacts without their photos.`,
      );
    }
    const {readVCards} = await vCards();
    const contacts = readVCards(new Uint8Array(await file.arrayBuffer()));
    if (!contacts.some(({phoneNumbers}) => phoneNumbers.length > 0)) {
      throw new Error('No contact in this file has a phone number.');
    }
    await write(IMPORTED, JSON.stringify(contacts.map(withId)));
  },
};
