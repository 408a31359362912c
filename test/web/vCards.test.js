import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {indexContacts} from '../../src/utils/addressBook.js';
import {readVCards, writeVCards} from '../../web/contacts/vCards.js';

const card = (version, ...lines) =>
  ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');

async function entriesIn(text, encoding) {
  const book = await indexContacts(readVCards(Buffer.from(text, encoding)));
  return book
    .search('')
    .map(({name, label, e164}) => `${name}|${label}|${e164}`);
}

const IPHONE = card(
  '3.0',
  'PRODID:-//Apple Inc.//iPhone OS 18.1//EN',
  'N:Tremblay\\, Jr.;Zoë;;;',
  'FN:Zoë Tremblay\\, Jr.',
  'TEL;type=CELL;type=VOICE;type=pref:\u202a(416)\u00a0555\u20110123\u202c',
  'item1.TEL:416.555.0124',
  'item1.X-ABLabel:Cottage',
  'item2.TEL:4165550125,,88',
  'item2.X-ABLabel:_$!<School>!$_',
  'PHOTO;ENCODING=b;TYPE=JPEG:/9j/4AAQSkZJRgABAQAA',
  ' TEL:4165550199',
);

const ANDROID = card(
  '2.1',
  'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:;=43=61=66=C3=A9;;;',
  'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=43=61=66=C3=A9=20=E6=9D=',
  '=B1=E4=BA=AC',
  'TEL;CELL;PREF:1-604-555-0117',
  'TEL;X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=C3=A9):6045550118',
  'PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ',
  ' AAAA==',
  '',
);

test('an iPhone’s export keeps its accents, labels and every number', async () => {
  assert.deepEqual(await entriesIn(IPHONE), [
    'Zoë Tremblay, Jr.|mobile|+14165550123',
    'Zoë Tremblay, Jr.|Cottage|+14165550124',
    'Zoë Tremblay, Jr.|school|+14165550125',
  ]);
});

test('Android’s quoted-printable names are read across their line breaks', async () => {
  assert.deepEqual(await entriesIn(ANDROID), [
    'Café 東京|mobile|+16045550117',
    'Café 東京|other|+16045550118',
  ]);
});

test('Outlook’s Windows-1252 lines are read in their own character set', async () => {
  const outlook = card(
    '2.1',
    'N;LANGUAGE=en-us;CHARSET=Windows-1252:Muñoz;José',
    'TEL;WORK;VOICE:+52 (55) 5555-0100',
    'ADR;WORK;ENCODING=QUOTED-PRINTABLE:;;Reforma 1=0D=0A=',
    'TEL:4165550199',
  );
  assert.deepEqual(await entriesIn(outlook, 'latin1'), [
    'José Muñoz|work|+525555550100',
  ]);
});

test('a company with no person, and a version 4.0 link, are read too', async () => {
  const google = card(
    '3.0',
    'FN:',
    'N:;;;;',
    'ORG:Harbor\\; Sons;Sales',
    'TEL;TYPE=MAIN:8005550100',
  );
  const modern = card(
    '4.0',
    'FN:Ana Li',
    'TEL;VALUE=uri;TYPE="voice,home":tel:+1-212-555-0150;ext=5',
  );
  assert.deepEqual(await entriesIn(google + modern), [
    'Ana Li|home|+12125550150',
    'Harbor; Sons|main|+18005550100',
  ]);
});

test('line endings, a byte order mark and stray blanks change nothing', async () => {
  const clean = IPHONE + ANDROID;
  for (const saved of [
    `\ufeff${clean}`,
    clean.replaceAll('\r\n', '\n'),
    clean.replaceAll('\r\n', '\r'),
    clean.replaceAll('\r\n', ' \r\n'),
    `\r\n${IPHONE}\r\n\r\n${ANDROID}`.trimEnd(),
  ]) {
    assert.deepEqual(await entriesIn(saved), await entriesIn(clean));
  }
});

test('a file that cannot be read is refused with the cause', async () => {
  await assert.rejects(entriesIn('Name,Phone\nAna,4165550123'), /not a vCard/);
  await assert.rejects(entriesIn(IPHONE.slice(0, 150)), /cut short/);
  await assert.rejects(entriesIn(card('3.0', 'FN:José'), 'latin1'), /as UTF-8/);
  await assert.rejects(entriesIn(IPHONE, 'utf16le'), /UTF-8/);
});

test('a saved card reads back with its dialling code whole', () => {
  const phoneNumbers = [{label: 'other', number: '**21*16285550100#'}];
  const text = writeVCards([{givenName: 'Recorder; ON', phoneNumbers}]);
  const [read] = readVCards(Buffer.from(text));
  assert.deepEqual(
    [read.displayName, read.phoneNumbers],
    ['Recorder; ON', phoneNumbers],
  );
});

test('a damaged file is read, or refused in words for the user', async () => {
  const whole = IPHONE + ANDROID;
  const damage = fc.tuple(
    fc.nat(whole.length),
    fc.nat(8),
    fc.constantFrom(
      '',
      '"',
      ';',
      ':',
      '=',
      ',',
      '\\',
      '\n',
      '.',
      ';VALUE=date',
      ';VALUE=integer',
    ),
  );
  const harm = (text, [at, lost, added]) =>
    text.slice(0, at) + added + text.slice(at + lost);
  await fc.assert(
    fc.asyncProperty(fc.array(damage), async damages => {
      await entriesIn(damages.reduce(harm, whole)).catch(({message}) =>
        assert.match(message, /Export your contacts|Save the file/),
      );
    }),
    {seed: 33, numRuns: 1000},
  );
});
