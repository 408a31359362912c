import {IncomingStream} from './IncomingStream.js';
import {OutgoingStream} from './OutgoingStream.js';
import {buildReport} from './rtcp.js';
import {isRtcp, parseRtp} from './rtp.js';
import {samplesNow, samplesOfMs} from './samples.js';

const REPORT_EVERY = samplesOfMs(5000);
// Anything longer would not fit in one encrypted packet to the app.
const LONGEST_PACKET = samplesOfMs(150);

/** RTP and RTCP with one party, whatever carries the packets. */
export class Leg {
  heardAt = samplesNow();

  #incoming = new IncomingStream();
  #reportAt = this.heardAt + REPORT_EVERY / 2;
  #sendRtcp;
  #onFrame;

  constructor({sendRtp, sendRtcp, onFrame}) {
    this.outgoing = new OutgoingStream(sendRtp, this.heardAt);
    this.#sendRtcp = sendRtcp;
    this.#onFrame = onFrame;
  }

  /** Takes a datagram from the party. `codecs` maps its payload types. */
  receive(bytes, codecs) {
    const now = samplesNow();
    const packet = parseRtp(bytes);
    if (packet || isRtcp(bytes)) {
      this.heardAt = now;
    }
    if (!packet) {
      return;
    }
    const codec = codecs.get(packet.payloadType);
    if (!codec || packet.payload.length > LONGEST_PACKET) {
      return this.#incoming.countOther(packet);
    }
    packet.payload = codec.toMulaw(packet.payload);
    const frame = this.#incoming.accept(packet, now);
    if (frame) {
      this.#onFrame(frame, now);
    }
  }

  tick(now) {
    this.outgoing.tick(now);
    if (now >= this.#reportAt) {
      this.#reportAt = now + REPORT_EVERY;
      this.#sendRtcp(
        buildReport(this.outgoing.report(now), this.#incoming.takeReport()),
      );
    }
  }
}
