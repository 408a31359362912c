import {createSpoolWriter} from '../spool/writer.js';
import {AppSide} from './AppSide.js';
import {Recorder} from './Recorder.js';
import {samplesNow, samplesOfMs} from './samples.js';
import {TrunkSide} from './TrunkSide.js';

const LONGEST_STEP = samplesOfMs(30);

/** One call inside the engine: the work behind the media port's Bridge. */
export class Bridge {
  #trunk;
  #app;
  #prompts;
  #spoolFolder;
  #emit;
  #recorder = null;
  #held = false;
  #lastTickAt = samplesNow();

  constructor({sockets, address, acceptApp, prompts, spoolFolder, emit}) {
    this.#prompts = prompts;
    this.#spoolFolder = spoolFolder;
    this.#emit = emit;
    this.#trunk = new TrunkSide({
      sockets,
      address,
      emit,
      onFrame: (frame, now) => this.#relay('them', this.#app, frame, now),
    });
    this.#app = new AppSide({
      acceptApp,
      emit,
      onFrame: (frame, now) => this.#relay('me', this.#trunk, frame, now),
    });
  }

  negotiate(step, sdp) {
    return this.#trunk.negotiator[step](sdp);
  }

  connectApp(offer) {
    return this.#app.connect(offer);
  }

  disconnectApp() {
    this.#app.disconnect();
  }

  async startRecording(callId) {
    if (this.#recorder) {
      throw new Error('This call is already being recorded.');
    }
    const writer = createSpoolWriter({
      folder: this.#spoolFolder,
      callId,
      onFailed: ({code}) => {
        this.#emit('warning', {
          message: 'The spool cannot be written',
          code,
          call: callId,
        });
        this.#emit('recordingFailed');
      },
      onRestored: () => this.#emit('recordingRestored'),
    });
    this.#recorder = new Recorder(writer, samplesNow());
    this.#trunk.expectAudio();
    await writer.started;
  }

  setPaused(paused) {
    return this.#recorder?.setPaused(paused, samplesNow());
  }

  setHeld(held) {
    this.#held = held;
  }

  async play(prompt, to) {
    const samples = this.#prompts[prompt];
    const sides = {
      both: [this.#app, this.#trunk],
      app: [this.#app],
      trunk: [this.#trunk],
    }[to];
    if (!samples || !sides) {
      throw new TypeError(`There is no prompt ${prompt} for ${to}.`);
    }
    this.#recorder?.addPrompt(samples, samplesNow());
    const results = await Promise.all(
      sides.map(side => side.outgoing.prompts.play(samples)),
    );
    return results.every(Boolean);
  }

  sendDigit(digit) {
    this.#trunk.outgoing.digits.add(digit);
  }

  tick(now) {
    // After a stall, packets that waited in the sockets get a turn before their
    // time is given to silence.
    const settled = Math.min(now, this.#lastTickAt + LONGEST_STEP);
    this.#lastTickAt = now;
    this.#trunk.tick(settled);
    this.#app.tick(settled);
    this.#recorder?.tick(settled);
  }

  close() {
    this.#trunk.close();
    this.#app.disconnect();
    return this.#recorder?.close(samplesNow());
  }

  #relay(speaker, listener, frame, now) {
    if (!this.#held) {
      listener.outgoing.forward(frame, now);
      this.#recorder?.add(speaker, frame, now);
    }
  }
}
