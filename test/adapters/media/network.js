import {CODECS} from '../../../server/adapters/media/g711.js';
import {IncomingStream} from '../../../server/adapters/media/IncomingStream.js';
import {samplesOfMs} from '../../../server/adapters/media/samples.js';

/** The packets of some PCM, each arriving `at` the sample where it ends. Their numbers soon wrap. */
export function packetsOf(pcm, size = 160) {
  const audio = CODECS.PCMU.encode(pcm);
  return Array.from({length: Math.floor(audio.length / size)}, (_, index) => ({
    ssrc: 1,
    sequence: (65500 + index) & 0xffff,
    timestamp: (index * size - 4000) >>> 0,
    payload: audio.subarray(index * size, (index + 1) * size),
    at: (index + 1) * size,
  }));
}

/** Runs simulated time, in which packets arrive and the engine ticks. */
export function deliver(packets, {onFrame, tick, untilSec}) {
  const incoming = new IncomingStream();
  const waiting = packets.toSorted((a, b) => a.at - b.at).reverse();
  for (let now = 0; now <= samplesOfMs(untilSec * 1000); now += 80) {
    while (waiting.at(-1)?.at <= now) {
      const packet = waiting.pop();
      const frame = incoming.accept(packet, packet.at);
      if (frame) {
        onFrame(frame, packet.at);
      }
    }
    tick(now);
  }
}

/** Applies a change to each packet from this index on. */
export const from = (first, change) => (packet, index) =>
  index < first ? packet : {...packet, ...change(packet)};

export const DISRUPTIONS = {
  'a new source': ({sequence, timestamp}) => ({
    ssrc: 2,
    sequence: sequence + 9000,
    timestamp: timestamp + 77777,
  }),
  'a timestamp jump ahead': ({timestamp}) => ({timestamp: timestamp + 8000}),
  'a timestamp jump of hours': ({timestamp}) => ({
    timestamp: timestamp + 2 ** 30,
  }),
  'a timestamp jump back': ({timestamp}) => ({timestamp: timestamp - 800}),
  'a sequence jump ahead': ({sequence}) => ({sequence: sequence + 20000}),
  'a sequence jump back': ({sequence}) => ({sequence: sequence - 10}),
};
