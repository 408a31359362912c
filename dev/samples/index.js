import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {CONVERSATION_SCRIPTS, MONOLOGUE_SCRIPTS} from './scripts.js';

const pathOf = name => join(import.meta.dirname, name);
const timings = JSON.parse(readFileSync(pathOf('timings.json'), 'utf8'));

/** One side of a call in a synthetic voice, as 8 kHz mono PCM. */
export const MONOLOGUES = MONOLOGUE_SCRIPTS.map(script => ({
  ...script,
  language: 'en',
  file: pathOf(`${script.id}.wav`),
}));

/** Two channels, them and me. Each leaves room for the announcement before its first word. */
export const CONVERSATIONS = CONVERSATION_SCRIPTS.map(
  ({id, title, direction}) => ({
    id,
    title,
    direction,
    file: pathOf(`${id}.wav`),
    ...timings[id],
  }),
);
