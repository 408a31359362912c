import {readdir} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {readWav} from './wav.js';

const FOLDER = join(import.meta.dirname, 'prompts');

/** Each prompt's PCM, by name. The voice is synthetic. */
export async function loadPrompts() {
  const prompts = {};
  for (const file of await readdir(FOLDER)) {
    if (file.endsWith('.wav')) {
      [prompts[basename(file, '.wav')]] = await readWav(join(FOLDER, file));
    }
  }
  return prompts;
}
