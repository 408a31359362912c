import {openAdapter} from '../../server/bin/adapters.js';
import {inBlocks} from '../../server/bin/commands/transcribe.js';
import {readSettings} from '../../server/bin/settings.js';
import {testLog} from './log.js';

/** The real speech adapter, on the model and threads that the environment names. */
export const openRealSpeech = () =>
  openAdapter('speech', readSettings([]), testLog);

/** All the turns of a call. `audio` is its blocks, or whole tracks of which `me` may be missing. */
export async function turnsOf(speech, audio, options) {
  const blocks = audio.them
    ? inBlocks({me: new Int16Array(audio.them.length), ...audio})
    : audio;
  const turns = [];
  for await (const {segments} of speech.transcribe(blocks, options)) {
    turns.push(...segments);
  }
  return turns;
}
