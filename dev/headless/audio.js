import {randomInt} from 'node:crypto';
import {CODECS, SILENCE} from '../../server/adapters/media/g711.js';
import {buildRtp, parseRtp} from '../../server/adapters/media/rtp.js';
import {PACKET_SAMPLES} from '../../server/adapters/media/samples.js';
import {createAudioConnection} from '../../server/adapters/media/webrtc.js';

const PACKET_MS = 20;

/** Calls `step` with a count for every 20 ms, catching up after a delay. Returns its stop. */
export function everyPacket(step) {
  const startedAt = performance.now();
  let count = 0;
  let timer = setTimeout(function run() {
    while (startedAt + count * PACKET_MS <= performance.now()) {
      step(count++);
    }
    timer = setTimeout(
      run,
      Math.ceil(startedAt + count * PACKET_MS - performance.now()),
    );
  });
  return () => clearTimeout(timer);
}

/** Cuts PCM that is said to it into µ-law packets, with silence when there is none. */
export function createVoice() {
  const speeches = [];
  return {
    /** Resolves when all of it has been taken. */
    say: pcm =>
      new Promise(resolve =>
        speeches.push({rest: CODECS.PCMU.encode(pcm), resolve}),
      ),

    nextPayload() {
      const payload = Buffer.alloc(PACKET_SAMPLES, SILENCE);
      const [speech] = speeches;
      if (speech) {
        payload.set(speech.rest.subarray(0, PACKET_SAMPLES));
        speech.rest = speech.rest.subarray(PACKET_SAMPLES);
        if (speech.rest.length === 0) {
          speeches.shift().resolve();
        }
      }
      return payload;
    },
  };
}

/**
 * A call's audio in Node: `nextPayload` is the microphone and `onRtp` the ear.
 *
 * @returns {import('../../packages/calls/webRtcAudio.js').CallAudio}
 */
export function openNodeAudio({nextPayload, onRtp}) {
  let connection = null;
  let ssrc;
  let packets = 0;
  let muted = false;

  const stop = everyPacket(count => {
    const payload = nextPayload();
    connection?.send(
      buildRtp({
        payloadType: CODECS.PCMU.payloadType,
        sequence: count,
        timestamp: count * PACKET_SAMPLES,
        ssrc,
        payload: muted ? payload.fill(SILENCE) : payload,
      }),
    );
  });

  function onPacket(bytes) {
    const packet = parseRtp(bytes);
    if (packet) {
      packets += 1;
      onRtp(packet);
    }
  }

  return {
    async createOffer() {
      connection?.close();
      ssrc = randomInt(1, 2 ** 31);
      packets = 0;
      connection = createAudioConnection({
        mid: '0',
        ssrc,
        onPacket,
        onOpen() {},
      });
      connection.peer.setLocalDescription('offer');
      return connection.peer.localDescription().sdp;
    },
    acceptAnswer: async sdp =>
      connection.peer.setRemoteDescription(sdp, 'answer'),
    packetsReceived: async () => packets,
    setMuted: value => (muted = value),
    close() {
      stop();
      connection?.close();
    },
  };
}
