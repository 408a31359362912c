import {UNKNOWN_CALLER} from './phoneNumbers.js';
import {eachCharacter} from './text.js';

const MAX_NAME_BYTES = 255;
// Direction overrides go too: they can disguise a file's extension.
const UNSAFE = /[/\\:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

const byteLength = text => new TextEncoder().encode(text).length;
const tidy = text =>
  text
    .normalize('NFC')
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '')
    .trim();

function fitBytes(text, limit) {
  let kept = '';
  let room = limit;
  for (const character of eachCharacter(text)) {
    room -= byteLength(character);
    if (room < 0) {
      break;
    }
    kept += character;
  }
  return kept.trim();
}

/**
 * `<name-or-number>_<yyyy-mm-dd_HHmm>.mp3`, valid on every file system.
 * `stamp` is the call's start in the device's time zone.
 */
export function exportFileName({
  name,
  remoteE164,
  stamp,
  suffix = '',
  extension = 'mp3',
}) {
  const ending = `_${stamp}${suffix}.${extension}`;
  const fitted = fitBytes(
    tidy(name ?? ''),
    MAX_NAME_BYTES - byteLength(ending),
  );
  return (fitted || remoteE164 || UNKNOWN_CALLER) + ending;
}
