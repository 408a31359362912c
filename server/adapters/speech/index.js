import {availableParallelism} from 'node:os';
import {Readable} from 'node:stream';
import {createListener} from './listener/index.js';
import {startRecogniser} from './recogniser/index.js';
import {createTurns} from './turns.js';

// Past this, more threads gain little on clips of a few seconds.
const MOST_THREADS = 2;
// With its next clip already in the queue, an urgent call never loses its place.
const CLIPS_AT_ONCE = 2;

/** @returns {import('../../src/ports/speech.js').Speech} */
export function openSpeech({
  model = 'nvidia/parakeet-tdt-0.6b-v3',
  hubUrl = 'https://huggingface.co',
  threads = Math.min(MOST_THREADS, availableParallelism()),
  cacheDir,
  log,
}) {
  const recogniser = startRecogniser({model, hubUrl, threads, cacheDir}, log);
  const listener = createListener(log);
  const sessions = new Set();

  async function* turnsOf(audio, options) {
    await recogniser.untilReady(options.signal);
    const turns = createTurns();
    const recognised = Readable.from(
      listener.clipsOf(audio, options.signal),
    ).map(
      async ({samples, ...clip}) => [
        clip,
        await recogniser.recognise(samples, options),
      ],
      {concurrency: CLIPS_AT_ONCE},
    );
    for await (const [clip, words] of recognised) {
      yield turns.add(clip, words);
    }
    yield turns.end();
  }

  async function* transcribe(audio, {signal: outer, urgency = () => 0} = {}) {
    const session = new AbortController();
    const signal = AbortSignal.any([session.signal, outer].filter(Boolean));
    sessions.add(session);
    try {
      for await (const segments of turnsOf(audio, {signal, urgency})) {
        signal.throwIfAborted();
        if (segments.length > 0) {
          yield {segments};
        }
      }
    } finally {
      sessions.delete(session);
      session.abort();
    }
  }

  async function close() {
    const reason = new Error('Speech recognition has been shut down.');
    sessions.forEach(session => session.abort(reason));
    await Promise.all([recogniser.close(reason.message), listener.close()]);
  }

  const {status, onStatus} = recogniser;
  return {status, onStatus, transcribe, close};
}
