import {readWav} from '../../adapters/media/wav.js';
import {openSpeech} from '../../adapters/speech/index.js';
import {SAMPLE_RATE} from '../../src/ports/spool.js';
import {OperatorError} from '../OperatorError.js';
import {formatDuration} from '#contract';

const SPEAKERS = {them: 'Them', me: 'Me'};
const FILE_PROBLEMS = {
  ENOENT: 'does not exist',
  EISDIR: 'is a folder, not a WAV file',
  EACCES: 'may not be read by this user',
};

const note = (...details) => console.error(details.at(-1));
const log = {debug() {}, info: note, warn: note, error: note};

async function readVoices(file) {
  const channels = await readWav(file).catch(({code, message}) => {
    throw new OperatorError(
      code in FILE_PROBLEMS ? `${file} ${FILE_PROBLEMS[code]}.` : message,
    );
  });
  if (channels.length > 2) {
    throw new OperatorError(
      `${file} has ${channels.length} channels, and a call has one or two.`,
    );
  }
  const [them, me = new Int16Array(them.length)] = channels;
  return {them, me};
}

/** A whole call as the blocks in which a live one arrives. */
export async function* inBlocks(tracks) {
  for (let at = 0; at < tracks.them.length; at += SAMPLE_RATE) {
    yield Object.fromEntries(
      Object.entries(tracks).map(([name, track]) => [
        name,
        track.subarray(at, at + SAMPLE_RATE),
      ]),
    );
  }
}

export async function transcribe(file, {json}, settings) {
  const {speechModel: model, speechThreads: threads, cacheDir} = settings;
  const voices = await readVoices(file);
  const speech = openSpeech({model, threads, cacheDir, log});
  const segments = [];
  try {
    for await (const progress of speech.transcribe(inBlocks(voices))) {
      segments.push(...progress.segments);
      for (const {speaker, startSec, text} of json ? [] : progress.segments) {
        console.log(
          `[${formatDuration(startSec)}] ${SPEAKERS[speaker]}: ${text}`,
        );
      }
    }
  } catch (cause) {
    throw new OperatorError(cause.message, {cause});
  } finally {
    await speech.close();
  }
  if (json) {
    console.log(JSON.stringify({segments}));
  } else if (segments.length === 0) {
    note(`No speech was heard in ${file}.`);
  }
}
