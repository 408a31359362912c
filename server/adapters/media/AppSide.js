import {CODECS} from './g711.js';
import {Leg} from './Leg.js';
import {samplesNow, samplesOfMs} from './samples.js';

const LOST_AFTER = samplesOfMs(3000);
const APP_CODECS = new Map([[CODECS.PCMU.payloadType, CODECS.PCMU]]);

/** The app's audio, over whichever WebRTC connection it made last. */
export class AppSide {
  #acceptApp;
  #emit;
  #leg;
  #connection = null;
  #lastEvent = null;

  constructor({acceptApp, emit, onFrame}) {
    const send = bytes => this.#connection?.send(bytes) ?? false;
    this.#acceptApp = acceptApp;
    this.#emit = emit;
    this.#leg = new Leg({sendRtp: send, sendRtcp: send, onFrame});
    this.outgoing = this.#leg.outgoing;
  }

  connect(offer) {
    const {connection, answer} = this.#acceptApp(offer, {
      ssrc: this.outgoing.ssrc,
      onPacket: bytes => this.#leg.receive(bytes, APP_CODECS),
      onOpen: () => {
        this.#leg.heardAt = samplesNow();
        this.#report('appConnected');
      },
    });
    this.#connection?.close();
    this.#connection = connection;
    return answer;
  }

  disconnect() {
    this.#connection?.close();
    this.#connection = null;
    this.#lastEvent = null;
    this.outgoing.prompts.stop();
  }

  tick(now) {
    this.#leg.tick(now);
    const isHeard = now - this.#leg.heardAt < LOST_AFTER;
    if (this.#lastEvent === 'appConnected' && !isHeard) {
      this.#report('appLost');
    } else if (this.#lastEvent === 'appLost' && isHeard) {
      this.#report('appConnected');
    }
  }

  #report(event) {
    this.#lastEvent = event;
    this.#emit(event);
  }
}
