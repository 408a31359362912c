import {CODECS} from '../../server/adapters/media/g711.js';
import {
  FRAME_BYTES,
  placeTrack,
  TRACKS,
} from '../../server/adapters/spool/format.js';
import {createSpoolWriter} from '../../server/adapters/spool/writer.js';
import {SAMPLE_RATE} from '../../server/src/ports/spool.js';

const toSamples = seconds => Math.round(seconds * SAMPLE_RATE);

/** A real spool that is fed 8 kHz PCM in place of a call. */
export async function startSpool({folder, callId}) {
  const writer = createSpoolWriter({folder, callId});
  await writer.started;
  let end = 0;

  return {
    /** Appends any of `{them, me, prompts}`, as long as the longest. */
    append(audio) {
      const tracks = Object.keys(TRACKS).filter(name => audio[name]);
      const samples = Math.max(0, ...tracks.map(name => audio[name].length));
      const frames = Buffer.alloc(samples * FRAME_BYTES);
      for (const name of tracks) {
        placeTrack(frames, TRACKS[name], 0, CODECS.PCMU.encode(audio[name]));
      }
      writer.write(end, frames);
      end += samples;
    },

    padTo(seconds) {
      if (toSamples(seconds) > end) {
        end = toSamples(seconds);
        writer.write(end - 1, Buffer.alloc(FRAME_BYTES));
      }
    },

    markPaused: (paused, atSec = end / SAMPLE_RATE) =>
      writer.markPaused(paused, toSamples(atSec)),
    close: writer.close,
  };
}

/** Writes and seals a whole spool. Silence follows the audio up to `durationSec`. */
export async function writeSpool({
  folder,
  callId,
  durationSec = 0,
  pauses = [],
  ...audio
}) {
  const spool = await startSpool({folder, callId});
  spool.append(audio);
  spool.padTo(durationSec);
  for (const {startSec, endSec} of pauses) {
    spool.markPaused(true, startSec);
    spool.markPaused(false, endSec);
  }
  await spool.close();
}
