import {parseQuery, toE164, wordsOf} from '#contract';

const CONTACTS_PER_SLICE = 200;
const NUMBER_QUERY = /^[^\p{L}]*\d[^\p{L}]*$/u;

const digitsOf = text => text.replace(/\D/g, '');
const nextTurn = () => new Promise(resolve => setTimeout(resolve));

// Only Android has `displayName`, and a company's card has no person's name.
const nameOf = ({displayName, givenName, middleName, familyName, company}) =>
  (
    displayName ||
    [givenName, middleName, familyName].filter(Boolean).join(' ') ||
    company ||
    ''
  ).trim();

function entriesOf(contact) {
  const name = nameOf(contact);
  const entries = new Map();
  for (const {number, label} of name ? contact.phoneNumbers : []) {
    const e164 = toE164(number);
    if (e164 && !entries.has(e164)) {
      entries.set(e164, {
        id: `${contact.recordID}${e164}`,
        name,
        label,
        e164,
        words: ` ${wordsOf(name).join(' ')} `,
      });
    }
  }
  return [...entries.values()];
}

function findByName(entries, query) {
  const parts = wordsOf(query);
  if (parts.length === 0) {
    return query.trim() ? [] : entries;
  }
  const atWordStart = [];
  const inside = [];
  for (const entry of entries) {
    if (parts.every(part => entry.words.includes(part))) {
      (entry.words.includes(` ${parts[0]}`) ? atWordStart : inside).push(entry);
    }
  }
  return atWordStart.concat(inside);
}

// As with spoken words, only a start counts: "rent" must not find calls with Trent.
function findAsSpoken(entries, query) {
  const sought = parseQuery(query).terms.map(
    ({words, prefix}) => ` ${words.join(' ')}${prefix ? '' : ' '}`,
  );
  return sought.length > 0
    ? entries.filter(({words}) => sought.every(term => words.includes(term)))
    : [];
}

function findByNumber(entries, query) {
  const digits = digitsOf(toE164(query) ?? query);
  return entries.filter(({e164}) => e164.includes(digits));
}

function bookOf(entries, count) {
  entries.sort((a, b) => (a.words < b.words ? -1 : Number(a.words > b.words)));
  const names = new Map(entries.map(({e164, name}) => [e164, name]).reverse());
  return {
    /** How many contacts have a name and a number. */
    count,
    nameFor: e164 => names.get(e164) ?? null,
    /** One `{id, name, label, e164}` per number, by part of a name or of a number. */
    search: query =>
      (NUMBER_QUERY.test(query) ? findByNumber : findByName)(entries, query),
    /** The numbers of the contacts whose names match. */
    numbersFor: query => [
      ...new Set(findAsSpoken(entries, query).map(({e164}) => e164)),
    ],
  };
}

export const EMPTY_ADDRESS_BOOK = bookOf([], 0);

/** Parses a slice at a time, so that thousands of contacts hold up no frame. */
export async function indexContacts(contacts) {
  const entries = [];
  let count = 0;
  for (const [position, contact] of contacts.entries()) {
    const own = entriesOf(contact);
    entries.push(...own);
    count += Math.sign(own.length);
    if ((position + 1) % CONTACTS_PER_SLICE === 0) {
      await nextTurn();
    }
  }
  return bookOf(entries, count);
}
