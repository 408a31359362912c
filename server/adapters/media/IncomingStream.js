import {samplesOfMs} from './samples.js';

const REMEMBERED_PACKETS = 256;
const LONGEST_DROPOUT_PACKETS = 3000;
const LATEST_PACKET = samplesOfMs(10000);
const LONGEST_STALL = samplesOfMs(3000);
const JITTER_ALLOWANCE = samplesOfMs(200);

/**
 * A packet's place in its sender's audio. Within one `run`, `index` counts
 * packets and `offset` samples; from one run to the next they say nothing.
 *
 * @typedef {{run: symbol, index: number, offset: number, late: boolean, audio: Uint8Array}} Frame
 */

/**
 * Makes sense of one sender's RTP numbering. A new source, or numbers that the
 * time gone by cannot explain, begin a new run.
 */
export class IncomingStream {
  #run = null;
  #newest = null;
  #newestAt = 0;
  #index = 0;
  #offset = 0;
  #seen = new Int32Array(REMEMBERED_PACKETS);
  #received = 0;
  #reported = null;
  #jitter = 0;

  /** @returns {?Frame} Null for a duplicate. */
  accept(packet, now) {
    const newest = this.#newest;
    if (newest?.ssrc !== packet.ssrc) {
      return this.#beginRun(packet, now);
    }
    const packets = ((packet.sequence - newest.sequence) << 16) >> 16;
    const samples = (packet.timestamp - newest.timestamp) | 0;
    const elapsed = now - this.#newestAt;
    const late = packets <= 0;
    const skipped = samples - newest.payload.length;
    // Some senders stop their clock along with their packets.
    const longestDelay = packet.marker ? JITTER_ALLOWANCE : LONGEST_STALL;
    const fits = late
      ? packets > -REMEMBERED_PACKETS &&
        samples <= 0 &&
        samples > -LATEST_PACKET
      : packets < LONGEST_DROPOUT_PACKETS &&
        skipped >= 0 &&
        skipped <= elapsed + JITTER_ALLOWANCE &&
        elapsed - samples <= longestDelay;
    if (!fits) {
      return this.#beginRun(packet, now);
    }

    const index = this.#index + packets;
    const offset = this.#offset + samples;
    const slot = index & (REMEMBERED_PACKETS - 1);
    if (this.#seen[slot] === index) {
      return null;
    }
    this.#seen[slot] = index;
    this.#received += 1;
    if (!late) {
      this.#jitter += (Math.abs(elapsed - samples) - this.#jitter) / 16;
      this.#newest = packet;
      this.#newestAt = now;
      this.#index = index;
      this.#offset = offset;
    }
    return {run: this.#run, index, offset, late, audio: packet.payload};
  }

  /** Digits and comfort noise use up sequence numbers, and are no loss. */
  countOther(packet) {
    if (packet.ssrc === this.#newest?.ssrc) {
      this.#received += 1;
    }
  }

  /** The figures of an RTCP report block, with loss since the last one. */
  takeReport() {
    if (!this.#newest) {
      return null;
    }
    const expected = this.#index + 1;
    const lost = Math.max(0, expected - this.#received);
    const earlier = this.#reported;
    this.#reported = {expected, lost};
    const firstSequence = (this.#newest.sequence - this.#index) & 0xffff;
    return {
      ssrc: this.#newest.ssrc,
      lost,
      lostShare:
        Math.max(0, lost - earlier.lost) /
        Math.max(1, expected - earlier.expected),
      highestSequence: firstSequence + this.#index,
      jitter: Math.round(this.#jitter),
    };
  }

  #beginRun(packet, now) {
    this.#run = Symbol('run');
    this.#newest = packet;
    this.#newestAt = now;
    this.#index = 0;
    this.#offset = 0;
    this.#seen.fill(0);
    this.#received = 1;
    this.#reported = {expected: 0, lost: 0};
    return {
      run: this.#run,
      index: 0,
      offset: 0,
      late: false,
      audio: packet.payload,
    };
  }
}
