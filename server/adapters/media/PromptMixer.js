import {mixInto} from './g711.js';

/** The prompts that are sounding on one leg. */
export class PromptMixer {
  #playing = [];

  get isPlaying() {
    return this.#playing.length > 0;
  }

  /** Resolves with whether all of the PCM was sent. */
  play(samples) {
    return new Promise(resolve =>
      this.#playing.push({rest: samples, whole: true, resolve}),
    );
  }

  /** The µ-law audio with the next stretch of each prompt over it. */
  mix(audio) {
    const mixed = Uint8Array.from(audio);
    for (const {rest} of this.#playing) {
      mixInto(mixed, rest.subarray(0, audio.length));
    }
    return mixed;
  }

  advance(samples, wasSent) {
    for (const prompt of this.#playing) {
      prompt.rest = prompt.rest.subarray(samples);
      prompt.whole &&= wasSent;
      if (prompt.rest.length === 0) {
        prompt.resolve(prompt.whole);
      }
    }
    this.#playing = this.#playing.filter(({rest}) => rest.length > 0);
  }

  stop() {
    this.#playing.splice(0).forEach(({resolve}) => resolve(false));
  }
}
