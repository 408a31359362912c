import {randomInt} from 'node:crypto';
import {DigitQueue} from './digits.js';
import {CODECS, SILENCE} from './g711.js';
import {PromptMixer} from './PromptMixer.js';
import {buildRtp} from './rtp.js';
import {PACKET_SAMPLES, samplesOfMs} from './samples.js';

// How overdue speech may be before silence goes out in its place. A prompt
// cannot wait that long, or it would stutter.
const PATIENCE = samplesOfMs(200);
const PATIENCE_IN_PROMPT = samplesOfMs(60);
const NOTHING = new Uint8Array(0);

/**
 * The one RTP stream that a leg receives for the whole call, whatever happens
 * to the other side. Speech is passed on as it arrives, with its loss and
 * reordering left for the listener's jitter buffer to mend.
 */
export class OutgoingStream {
  ssrc = randomInt(1, 2 ** 31);
  format = {
    codec: CODECS.PCMU,
    payloadType: CODECS.PCMU.payloadType,
    digitPayloadType: null,
    // Null passes packets on at the length they came in.
    packetSamples: null,
  };
  prompts = new PromptMixer();
  digits = new DigitQueue();

  #transmit;
  #sequence = randomInt(2 ** 15);
  #timestamp = randomInt(2 ** 29);
  #dueAt;
  // How the run of frames being passed on maps to this stream's numbers.
  #following = null;
  #remainder = NOTHING;
  #sentPackets = 0;
  #sentBytes = 0;

  /** `transmit` takes a packet and returns whether there was anywhere to send it. */
  constructor(transmit, now) {
    this.#transmit = transmit;
    this.#dueAt = now;
  }

  /** @param {import('./IncomingStream.js').Frame} frame */
  forward(frame, now) {
    if (this.digits.isSounding) {
      return;
    }
    const {run, index, offset, late, audio} = frame;
    const marker = this.#following?.run !== run;
    if (marker) {
      if (late) {
        return;
      }
      this.#follow(frame, now);
    }
    const {firstIndex, sequenceShift, timestampShift} = this.#following;
    const timestamp = offset + timestampShift;
    const sequence = index + sequenceShift;
    const size = this.format.packetSamples ?? audio.length;

    if (late) {
      if (index >= firstIndex) {
        this.#sendAudio(audio, sequence, timestamp, false);
      }
      return;
    }
    if (audio.length === size && this.#remainder.length === 0) {
      this.#sequence = sequence;
      this.#timestamp = timestamp;
      this.#sendNext(audio, marker);
    } else {
      this.#repacketize(audio, timestamp, size);
      // These packets left no sequence numbers free for late ones.
      this.#following.firstIndex = index + 1;
      this.#following.sequenceShift = this.#sequence - index - 1;
    }
    this.#dueAt = now + audio.length;
  }

  /** Sends what is due and does not come from the other side: digits, or silence. */
  tick(now) {
    if (this.#following) {
      const patience = this.prompts.isPlaying ? PATIENCE_IN_PROMPT : PATIENCE;
      if (now < this.#dueAt + patience && !this.digits.isSounding) {
        return;
      }
      this.#following = null;
      this.#skipTo(now);
    } else if (now > this.#dueAt + PATIENCE) {
      this.#skipTo(now);
    }
    const size = this.format.packetSamples ?? PACKET_SAMPLES;
    for (; this.#dueAt <= now; this.#dueAt += size) {
      this.#sendOwn(size);
    }
  }

  /** The figures of an RTCP sender report. */
  report(now) {
    return {
      ssrc: this.ssrc,
      timestamp: this.#timestamp + now - this.#dueAt,
      packets: this.#sentPackets,
      bytes: this.#sentBytes,
    };
  }

  #skipTo(now) {
    const packets = Math.floor(Math.max(0, now - this.#dueAt) / PACKET_SAMPLES);
    this.#timestamp += packets * PACKET_SAMPLES;
    this.#dueAt += packets * PACKET_SAMPLES;
  }

  #follow({run, index, offset}, now) {
    this.#skipTo(now);
    this.#remainder = NOTHING;
    this.#following = {
      run,
      firstIndex: index,
      sequenceShift: this.#sequence - index,
      timestampShift: this.#timestamp - offset,
    };
  }

  #repacketize(audio, timestamp, size) {
    const missing = timestamp - this.#timestamp - this.#remainder.length;
    const filler = Buffer.alloc(Math.min(missing, PATIENCE), SILENCE);
    this.#timestamp += missing - filler.length;
    let rest = Buffer.concat([this.#remainder, filler, audio]);
    for (; rest.length >= size; rest = rest.subarray(size)) {
      this.#sendNext(rest.subarray(0, size), false);
    }
    this.#remainder = rest;
  }

  #sendOwn(size) {
    const {digitPayloadType} = this.format;
    const digit = this.digits.next(size);
    if (!digit) {
      this.#sendNext(Buffer.allocUnsafe(size).fill(SILENCE), false);
    } else if (digitPayloadType === null) {
      this.#sendNext(digit.sound, false);
    } else {
      this.#send({
        marker: digit.elapsed === 0,
        payloadType: digitPayloadType,
        sequence: this.#sequence++,
        timestamp: this.#timestamp - digit.elapsed,
        ssrc: this.ssrc,
        payload: digit.event,
      });
      this.#timestamp += size;
    }
  }

  #sendNext(speech, marker) {
    const {isPlaying} = this.prompts;
    const audio = isPlaying ? this.prompts.mix(speech) : speech;
    const wasSent = this.#sendAudio(
      audio,
      this.#sequence++,
      this.#timestamp,
      marker,
    );
    this.#timestamp += audio.length;
    if (isPlaying) {
      this.prompts.advance(audio.length, wasSent);
    }
  }

  #sendAudio(audio, sequence, timestamp, marker) {
    return this.#send({
      marker,
      payloadType: this.format.payloadType,
      sequence,
      timestamp,
      ssrc: this.ssrc,
      payload: this.format.codec.fromMulaw(audio),
    });
  }

  #send(packet) {
    const wasSent = this.#transmit(buildRtp(packet));
    if (wasSent) {
      this.#sentPackets += 1;
      this.#sentBytes += packet.payload.length;
    }
    return wasSent;
  }
}
