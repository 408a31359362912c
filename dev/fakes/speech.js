import {EventEmitter, once} from 'node:events';
import {SAMPLE_RATE} from '../../server/src/ports/spool.js';

/**
 * A recogniser that reads the audio and "hears" the turns of its script, each
 * once the audio has passed its end, and any that remain when the audio ends.
 */
export function createFakeSpeech() {
  const events = new EventEmitter().setMaxListeners(0);
  const sessions = new Set();
  let status = {state: 'ready'};
  let script = [];
  let held = false;
  let failure = null;

  async function mayGoOn(signal) {
    signal?.throwIfAborted();
    while (!failure && status.state !== 'unavailable') {
      if (status.state === 'ready' && !held) {
        return;
      }
      await once(events, 'change', {signal});
    }
    throw failure ?? new Error(status.problem ?? 'There is no speech model.');
  }

  async function* transcribe(audio, {signal, urgency = () => 0} = {}) {
    const turns = script.toSorted((a, b) => a.startSec - b.startSec);
    const session = {heardSec: 0, urgency};
    sessions.add(session);
    try {
      await mayGoOn(signal);
      for await (const {them} of audio) {
        await mayGoOn(signal);
        session.heardSec += them.length / SAMPLE_RATE;
        while (turns[0]?.endSec <= session.heardSec) {
          yield {segments: [turns.shift()]};
        }
      }
      await mayGoOn(signal);
      if (turns.length > 0) {
        yield {segments: turns};
      }
    } finally {
      sessions.delete(session);
    }
  }

  function setStatus(next) {
    const changed = next.state !== status.state;
    status = next;
    events.emit('change');
    if (changed) {
      events.emit('status');
    }
  }

  /** Stalls every transcription until the returned function is called. */
  function hold() {
    held = true;
    return () => {
      held = false;
      events.emit('change');
    };
  }

  /** Makes every transcription throw until the returned function is called. */
  function fail(error = new Error('The speech recogniser stopped.')) {
    failure = error;
    events.emit('change');
    return () => {
      failure = null;
    };
  }

  return {
    status: () => status,
    onStatus(listener) {
      events.on('status', listener);
    },
    transcribe,
    async close() {
      fail(new Error('Speech recognition has been shut down.'));
    },

    /** Sets the turns of every transcription that starts from now on. */
    script(turns) {
      script = turns;
    },
    setStatus,
    hold,
    fail,
    sessions,
  };
}
