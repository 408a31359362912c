import {SAMPLE_RATE} from '../../src/ports/spool.js';
import {isLoopback, isWildcard} from './addresses.js';
import {Leg} from './Leg.js';
import {createNegotiator} from './negotiator.js';
import {isRtcp} from './rtp.js';
import {samplesNow, samplesOfMs} from './samples.js';

const REPORT_SILENCE_EVERY = samplesOfMs(10000);

// A program on this machine may listen on one loopback address and send from another.
const isSameHost = (one, other) =>
  one === other || (isLoopback(one) && isLoopback(other));

/** Plain RTP with the one address and port that the trunk negotiated. */
export class TrunkSide {
  #sockets;
  #emit;
  #leg;
  #peer = null;
  #silenceReportedAt = 0;
  #hasSeenStranger = false;

  constructor({sockets, address, emit, onFrame}) {
    this.#sockets = sockets;
    this.#emit = emit;
    this.#leg = new Leg({
      sendRtp: bytes => this.#sendRtp(bytes),
      sendRtcp: bytes => this.#sendRtcp(bytes),
      onFrame,
    });
    this.outgoing = this.#leg.outgoing;
    this.negotiator = createNegotiator({
      address,
      port: sockets.rtp.address().port,
      onAgreed: peer => this.#adopt(peer),
    });

    sockets.rtp.on('message', (bytes, sender) =>
      this.#receive(bytes, sender, this.#peer?.port),
    );
    sockets.rtcp.on('message', (bytes, sender) => {
      if (isRtcp(bytes)) {
        this.#receive(bytes, sender, this.#peer?.rtcpPort);
      }
    });
    for (const socket of Object.values(sockets)) {
      socket.on('error', error =>
        this.#warn('An RTP socket failed', {code: error.code}),
      );
    }
  }

  tick(now) {
    this.#leg.tick(now);
    const {heardAt} = this.#leg;
    const since = Math.max(heardAt, this.#silenceReportedAt);
    if (this.#peer && now - since >= REPORT_SILENCE_EVERY) {
      this.#silenceReportedAt = now;
      this.#emit('farSilent', {silentSec: (now - heardAt) / SAMPLE_RATE});
    }
  }

  /** The quiet of ringing or of a hold says nothing about the far end. */
  expectAudio() {
    this.#leg.heardAt = samplesNow();
  }

  close() {
    this.#peer = null;
    this.outgoing.prompts.stop();
    Object.values(this.#sockets).forEach(socket => socket.close());
  }

  #adopt(peer) {
    const wasHeld = this.#peer?.held ?? false;
    if (wasHeld && !peer.held) {
      this.expectAudio();
    }
    this.#peer = peer;
    const {codec, payloadType, digitPayloadType, packetSamples} = peer;
    this.outgoing.format = {
      codec,
      payloadType,
      digitPayloadType,
      packetSamples,
    };
    if (peer.held !== wasHeld) {
      this.#emit('farHold', {held: peer.held});
    }
  }

  #receive(bytes, {address, port}, expectedPort) {
    const peer = this.#peer;
    if (port === expectedPort && isSameHost(address, peer.address)) {
      this.#leg.receive(bytes, peer.codecs);
    } else if (peer?.sends && !this.#hasSeenStranger) {
      this.#hasSeenStranger = true;
      this.#warn(
        'Dropping audio from an address that the trunk did not negotiate',
        {
          from: `${address}:${port}`,
          negotiated: `${peer.address}:${expectedPort}`,
        },
      );
    }
  }

  #sendRtp(bytes) {
    if (!this.#peer?.sends) {
      return false;
    }
    this.#sockets.rtp.send(bytes, this.#peer.port, this.#peer.address);
    return true;
  }

  #sendRtcp(bytes) {
    if (this.#peer && !isWildcard(this.#peer.address)) {
      this.#sockets.rtcp.send(bytes, this.#peer.rtcpPort, this.#peer.address);
    }
  }

  #warn(message, details) {
    this.#emit('warning', {message, ...details});
  }
}
