import {randomInt} from 'node:crypto';
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {createNegotiator} from '../../server/adapters/media/negotiator.js';
import {buildRtp, parseRtp} from '../../server/adapters/media/rtp.js';
import {
  PACKET_SAMPLES,
  samplesNow,
} from '../../server/adapters/media/samples.js';
import {joinAudio} from '../wav.js';

const TICK_MS = 10;
const KEYS = '0123456789*#ABCD';
const AUDIBLE = 1500;

/** The other phone's mouth and ear for one call: an RTP stream each way. */
export class Handset {
  digits = '';
  lastSoundAt = -Infinity;

  #socket = createSocket('udp4');
  #agreement;
  #heard = [];
  #lastDigitTimestamp;
  #speech = null;
  #ticker;
  #closed = false;

  constructor() {
    this.#socket.on('message', bytes => this.#hear(bytes));
    const ready = once(this.#socket.bind(0, '127.0.0.1'), 'listening').then(
      () =>
        createNegotiator({
          ...this.#socket.address(),
          onAgreed: agreement => (this.#agreement = agreement),
        }),
    );
    this.negotiator = {
      createOffer: async () => (await ready).createOffer(),
      acceptAnswer: async sdp => (await ready).acceptAnswer(sdp),
      answerOffer: async sdp => (await ready).answerOffer(sdp),
    };
  }

  heard() {
    return joinAudio(this.#heard);
  }

  /** Sends audio in real time from now on: speech when there is some, else silence. */
  start() {
    const ssrc = randomInt(2 ** 32);
    const startedAt = samplesNow();
    let sequence = 0;
    this.#ticker = setInterval(() => {
      while (startedAt + sequence * PACKET_SAMPLES <= samplesNow()) {
        this.#sendPacket(ssrc, sequence++);
      }
    }, TICK_MS);
  }

  /** Resolves when all is said, or something else is said instead. */
  play(audio) {
    this.#stopSpeaking();
    return new Promise(resolve => {
      this.#speech = {audio, resolve};
      if (this.#closed) {
        this.#stopSpeaking();
      }
    });
  }

  close() {
    this.#closed = true;
    clearInterval(this.#ticker);
    this.#stopSpeaking();
    this.#socket.close();
  }

  #stopSpeaking() {
    this.#speech?.resolve();
    this.#speech = null;
  }

  #nextSamples() {
    const samples = new Int16Array(PACKET_SAMPLES);
    if (this.#speech?.audio.length) {
      samples.set(this.#speech.audio.subarray(0, PACKET_SAMPLES));
      this.#speech.audio = this.#speech.audio.subarray(PACKET_SAMPLES);
    } else {
      this.#stopSpeaking();
    }
    return samples;
  }

  #sendPacket(ssrc, sequence) {
    const {codec, payloadType, address, port, sends} = this.#agreement;
    const packet = buildRtp({
      marker: sequence === 0,
      payloadType,
      sequence,
      timestamp: sequence * PACKET_SAMPLES,
      ssrc,
      payload: codec.encode(this.#nextSamples()),
    });
    if (sends) {
      this.#socket.send(packet, port, address);
    }
  }

  #hear(bytes) {
    const {payloadType, payload, timestamp} = parseRtp(bytes) ?? {};
    const codec = this.#agreement?.codecs.get(payloadType);
    if (codec) {
      const samples = codec.decode(payload);
      this.#heard.push(samples);
      if (samples.some(sample => sample > AUDIBLE)) {
        this.lastSoundAt = performance.now();
      }
    } else if (
      payload &&
      payloadType === this.#agreement?.digitPayloadType &&
      timestamp !== this.#lastDigitTimestamp
    ) {
      // Every packet of one key press bears the same timestamp.
      this.#lastDigitTimestamp = timestamp;
      this.digits += KEYS[payload[0]] ?? '';
    }
  }
}
