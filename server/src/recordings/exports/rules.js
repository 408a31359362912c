import {stringify} from 'csv-stringify/sync';
import {DateTime, Info} from 'luxon';
import {exportFileName, formatDuration, formatNumber, tagKey} from '#contract';

const timeIn = (timeZone, date, format) =>
  DateTime.fromJSDate(date, {zone: timeZone, locale: 'en-US'}).toFormat(format);

export const stampOf = (date, timeZone) =>
  timeIn(timeZone, date, 'yyyy-MM-dd_HHmm');

export const timeWithZone = (date, timeZone) =>
  timeIn(timeZone, date, "yyyy-MM-dd HH:mm:ss 'UTC'ZZ");

/** Names each recording's files. Names collide as they would on a disk that ignores case. */
export function createNamer({names, timeZone}) {
  const taken = new Set();
  return ({remoteE164, startedAt}) => {
    const parts = {
      name: names[remoteE164],
      remoteE164,
      stamp: stampOf(startedAt, timeZone),
    };
    for (let copy = 2; taken.has(tagKey(exportFileName(parts))); copy += 1) {
      parts.suffix = `_${copy}`;
    }
    const audio = exportFileName(parts);
    taken.add(tagKey(audio));
    return {audio, transcript: audio.replace(/mp3$/, 'txt')};
  };
}

const describeNote = ({atSec, text}) =>
  atSec === null ? text : `[${formatDuration(atSec)}] ${text}`.trim();

const describePause = ({startSec, endSec}) =>
  `${formatDuration(startSec)} to ${formatDuration(endSec)}`;

const yesOrNo = value => (value ? 'Yes' : 'No');

const INDEX_COLUMNS = {
  'Audio file': row => row.files.audio,
  'Transcript file': row => row.files.transcript,
  Started: (row, {timeZone}) => timeWithZone(row.startedAt, timeZone),
  Ended: (row, {timeZone}) => timeWithZone(row.endedAt, timeZone),
  Seconds: row => row.durationSec,
  Direction: row => row.direction,
  Voicemail: row => yesOrNo(row.voicemail),
  Name: (row, {names}) => names[row.remoteE164],
  Number: row => formatNumber(row.remoteE164),
  'Own number': row => formatNumber(row.ownE164),
  Title: row => row.title,
  Tags: row => row.tagNames.join('; '),
  Notes: row => row.notes.map(describeNote).join('\n'),
  'Announcement played': row => yesOrNo(row.announced),
  'Not recorded': row => row.pauses.map(describePause).join('; '),
  'SHA-256': row => row.sha256,
};

const FORMULA = /^\s*[=+\-@＝＋－＠]|^(true|false)$/i;
const FIGURES = /^\(?[\s$€£.,/-]*\d[\d\s.,:/%e+-]*\)?$/i;
const DATE_WORDS = new RegExp(
  ['long', 'short']
    .flatMap(length => Info.months(length, {locale: 'en-US'}))
    .concat('[ap]m$')
    .join('|'),
  'gi',
);

/** Whether a spreadsheet would run it, or turn it into a number or a date. */
const needsApostrophe = text =>
  FORMULA.test(text) || FIGURES.test(text.replace(DATE_WORDS, ''));

const csvLine = cells =>
  stringify([cells], {
    record_delimiter: 'windows',
    quoted_string: true,
    cast: {string: text => (needsApostrophe(text) ? `'${text}` : text)},
  });

// Without the byte order mark, Excel does not read the file as UTF-8.
export const INDEX_HEADING = `\ufeff${csvLine(Object.keys(INDEX_COLUMNS))}`;

export const indexLine = (row, request) =>
  csvLine(Object.values(INDEX_COLUMNS).map(cellOf => cellOf(row, request)));

/** A line for `sha256sum --check`. */
export const checksumLine = (sha256, name) => `${sha256}  ${name}\n`;

// Text adds about a byte for every 200 of audio, and each recording some headers.
export const approximateZipBytes = ({count, audioBytes}) =>
  Math.round(audioBytes * 1.005) + count * 1100;
