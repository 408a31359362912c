import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {readWav} from '../../server/adapters/media/wav.js';
import {SAMPLE_RATE} from '../../server/src/ports/spool.js';
import {MONOLOGUES} from '../samples/index.js';
import {Handset} from './handset.js';

const PAUSE_MS = 900;
const LONGEST_WAIT_MS = 12000;

/** `what` is a sample's id, the path of a WAV file, or 8 kHz PCM. */
async function loadSpeech(what) {
  if (what instanceof Int16Array) {
    return {audio: what};
  }
  const sample = MONOLOGUES.find(({id}) => id === what);
  const [audio] = await readWav(sample?.file ?? what);
  return {audio, text: sample?.text, language: sample?.language};
}

/** One call of the other phone, which `placed` or `received` it. */
export class Call extends EventEmitter {
  id = randomUUID();
  state = 'calling';
  endReason = null;
  startedAt = new Date();
  connectedAt = null;
  endedAt = null;
  /** What it is saying or last said: `{text, language, startedAt, durationSec}`. */
  speech = null;

  #handset = new Handset();
  #reached = new Set([this.state]);
  #leg;

  constructor({direction, from, to}) {
    super();
    Object.assign(this, {direction, from, to});
  }

  get digits() {
    return this.#handset.digits;
  }

  get hearsSound() {
    return performance.now() - this.#handset.lastSoundAt < PAUSE_MS;
  }

  heard() {
    return this.#handset.heard();
  }

  /** Resolves once the call has been in `state`, and rejects if it ends before that. */
  async until(state) {
    while (!this.#reached.has(state)) {
      if (this.state === 'ended') {
        throw new Error(
          `The call ended (${this.endReason}) before it was ${state}.`,
        );
      }
      await once(this, 'change');
    }
    return this;
  }

  dial(agent, addressing) {
    const {negotiator} = this.#handset;
    this.#follow(agent.dial({...addressing, from: this.from, negotiator}));
    this.#leg.on('ringing', () => this.#enter('ringing'));
    this.#leg.on('answered', () => this.#connect());
  }

  async ring(leg) {
    this.#follow(leg);
    await leg.ring(this.#handset.negotiator);
    this.#enter('ringing');
  }

  async answer() {
    await this.#leg.answer();
    this.#connect();
  }

  decline() {
    this.#leg.refuse('declined');
  }

  busy() {
    this.#leg.refuse('busy');
  }

  hangUp() {
    this.#leg?.hangUp();
  }

  end(reason) {
    this.endReason = reason;
    this.endedAt = new Date();
    this.#handset.close();
    this.#enter('ended');
  }

  /**
   * Speaks once connected, and resolves when all is said or the call is over.
   * `waitsForTurn` first lets an announcement or a greeting finish.
   */
  async say(what, {waitsForTurn = false} = {}) {
    const {audio, ...words} = await loadSpeech(what);
    await this.until('connected').catch(() => {});
    if (waitsForTurn) {
      await this.#waitForPause();
    }
    if (this.state === 'connected') {
      const durationSec = audio.length / SAMPLE_RATE;
      this.speech = {...words, startedAt: new Date(), durationSec};
      await this.#handset.play(audio);
    }
  }

  async #waitForPause() {
    const deadline = performance.now() + LONGEST_WAIT_MS;
    await sleep(PAUSE_MS);
    while (this.hearsSound && performance.now() < deadline) {
      await sleep(PAUSE_MS / 10);
    }
  }

  #follow(leg) {
    this.#leg = leg.on('ended', ({reason}) => this.end(reason));
  }

  #connect() {
    if (!this.connectedAt && !this.endedAt) {
      this.connectedAt = new Date();
      this.#handset.start();
      this.#enter('connected');
    }
  }

  #enter(state) {
    if (this.state !== 'ended') {
      this.state = state;
      this.#reached.add(state);
      this.emit('change');
    }
  }
}
