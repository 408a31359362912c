import {EventEmitter} from 'node:events';

/** The server's handle on a bridge in the media process. See the media port. */
export class RemoteBridge extends EventEmitter {
  negotiator = {
    createOffer: () => this.#ask('negotiate', 'createOffer'),
    acceptAnswer: sdp => this.#ask('negotiate', 'acceptAnswer', sdp),
    answerOffer: sdp => this.#ask('negotiate', 'answerOffer', sdp),
  };

  #id;
  #engine;
  #onClose;
  #closing = null;

  constructor({id, engine, onClose}) {
    super();
    this.#id = id;
    this.#engine = engine;
    this.#onClose = onClose;
  }

  connectApp(offer) {
    return this.#ask('connectApp', offer);
  }

  disconnectApp() {
    this.#tell('disconnectApp');
  }

  async startRecording(callId) {
    await (this.#closing ?? this.#ask('startRecording', callId));
  }

  async setPaused(paused) {
    await (this.#closing ?? this.#ask('setPaused', paused));
  }

  setHeld(held) {
    this.#tell('setHeld', held);
  }

  play(prompt, to) {
    return this.#tell('play', prompt, to);
  }

  sendDigit(digit) {
    this.#tell('sendDigit', digit);
  }

  close() {
    this.#onClose();
    this.#closing ??= this.#engine.ask('closeBridge', this.#id).catch(() => {});
    return this.#closing;
  }

  async #ask(method, ...values) {
    if (this.#closing) {
      throw new Error('The call has ended.');
    }
    return this.#engine.ask('onBridge', this.#id, method, ...values);
  }

  // If the process has died, `failed` says so.
  #tell(method, ...values) {
    return this.#ask(method, ...values).catch(() => false);
  }
}
