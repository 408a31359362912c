import ICAL from 'ical.js';
import quotedPrintable from 'quoted-printable';

const CARD_START = /^BEGIN:VCARD[ \t]*$/im;
const CARD_END = /^END:VCARD/im;
const SOFT_BROKEN_LINE = /^[^:\n]*QUOTED-PRINTABLE(?:.*= *\n)+/gim;
const WANTED_LINE =
  /^((?:[\w-]+\.)?(?:FN|N|ORG|TEL|X-ABLabel))(;(?:"[^"\n]*"|[^:"\n])*)?:(.*)$/gim;
const LABELS = {
  fax: 'fax',
  cell: 'mobile',
  iphone: 'mobile',
  main: 'main',
  work: 'work',
  home: 'home',
};

const NOT_VCARD =
  'This is not a vCard file in UTF-8. Export your contacts as vCard (.vcf) and choose that file.';
const CUT_SHORT = 'This vCard file is cut short. Export your contacts again.';

const bytesOf = text => Uint8Array.from(text, byte => byte.charCodeAt(0));

// Version 2.1 names a character set on each line, and may quote its bytes.
function decodeValue(parameters, value) {
  const [, charset = 'utf-8'] = /CHARSET=([\w-]+)/i.exec(parameters) ?? [];
  const quoted = /QUOTED-PRINTABLE/i.test(parameters);
  try {
    return new TextDecoder(charset, {fatal: true})
      .decode(bytesOf(quoted ? quotedPrintable.decode(value) : value))
      .replace(/\s+/g, ' ')
      .trim();
  } catch {
    throw new Error(
      `“${value}” is not ${charset.toUpperCase()} text. Save the file as UTF-8 and choose it again.`,
    );
  }
}

// Exporters' parameters break the standard, and the parser, in many ways. Only their words matter here.
function readProperty([, name, parameters = '', value]) {
  const [field, {group}, , content] = ICAL.parse.property(
    `${name}:${decodeValue(parameters, value)}`,
    ICAL.design.vcard3,
  );
  return {field, group, content, types: parameters.toLowerCase().split(/\W+/)};
}

function readCard(text) {
  if (!CARD_END.test(text)) {
    throw new Error(CUT_SHORT);
  }
  const properties = Array.from(text.matchAll(WANTED_LINE), readProperty);
  const all = wanted => properties.filter(({field}) => field === wanted);
  const partsOf = wanted => [all(wanted)[0]?.content ?? ''].flat();

  function labelOf({types, group}) {
    const custom = all('x-ablabel').find(own => own.group === group);
    return custom
      ? custom.content.replace(/^_\$!<(.*)>!\$_$/, (_, word) =>
          word.toLowerCase(),
        )
      : (LABELS[Object.keys(LABELS).find(key => types.includes(key))] ??
          'other');
  }

  const [familyName, givenName, middleName] = partsOf('n').map(String);
  return {
    displayName: partsOf('fn')[0],
    givenName,
    middleName,
    familyName,
    company: String(partsOf('org')[0]),
    phoneNumbers: all('tel').map(phone => ({
      label: labelOf(phone),
      number: phone.content,
    })),
  };
}

/** The names and numbers in a .vcf file, as react-native-contacts shapes them. */
export function readVCards(bytes) {
  // One character per byte, as each line is decoded by its own character set.
  const [, ...cards] = new TextDecoder('utf-16le')
    .decode(Uint16Array.from(bytes))
    .replaceAll('\xef\xbb\xbf', '')
    .replace(/\r+\n?/g, '\n')
    .replace(SOFT_BROKEN_LINE, line => line.replace(/[=] *\n/g, ''))
    .replace(/\n[ \t]/g, '')
    .split(CARD_START);
  if (cards.length === 0) {
    throw new Error(NOT_VCARD);
  }
  return cards.map(readCard);
}

function writeCard({givenName = '', familyName = '', phoneNumbers}) {
  return ICAL.stringify([
    'vcard',
    [
      ['version', {}, 'text', '3.0'],
      ['n', {}, 'text', [familyName, givenName, '', '', '']],
      ['fn', {}, 'text', `${givenName} ${familyName}`.trim()],
      ...phoneNumbers.map(({number}) => [
        'tel',
        {type: 'VOICE'},
        'phone-number',
        number,
      ]),
    ],
    [],
  ]);
}

export const writeVCards = contacts => contacts.map(writeCard).join('');
