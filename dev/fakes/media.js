import {EventEmitter} from 'node:events';
import {setImmediate as laterTick} from 'node:timers/promises';
import {startSpool} from './spool.js';

const DESCRIPTION = [
  'v=0',
  'o=- 1 1 IN IP4 127.0.0.1',
  's=-',
  'c=IN IP4 127.0.0.1',
  't=0 0',
  'm=audio 9 RTP/AVP 0',
  '',
].join('\r\n');

async function answerTo(sdp) {
  if (sdp.includes('malformed')) {
    throw new Error('The description has no usable audio.');
  }
  return DESCRIPTION;
}

class FakeBridge extends EventEmitter {
  played = [];
  digits = [];
  hasApp = false;
  held = false;
  paused = false;
  closed = false;
  negotiator = {
    createOffer: async () => DESCRIPTION,
    answerOffer: answerTo,
    async acceptAnswer(sdp) {
      await answerTo(sdp);
    },
  };

  #clock;
  #startSpool;
  #spool;
  #startedMs;
  #closing;

  constructor(clock, start) {
    super();
    this.#clock = clock;
    this.#startSpool = start;
  }

  async connectApp(offer) {
    const answer = await answerTo(offer);
    this.hasApp = !this.closed;
    setImmediate(() => this.hasApp && this.emit('appConnected'));
    return answer;
  }

  disconnectApp() {
    this.hasApp = false;
  }

  async startRecording(callId) {
    if (!this.closed) {
      this.#startedMs = this.#clock.steadyMs();
      const starting = this.#startSpool(callId);
      this.#spool = starting.catch(() => null);
      await starting;
    }
  }

  async setPaused(paused) {
    this.paused = paused;
    await this.#atThisMoment(spool => spool.markPaused(paused));
  }

  setHeld(held) {
    this.held = held;
  }

  async play(prompt, to) {
    if (!this.closed) {
      this.played.push({prompt, to});
    }
    await laterTick();
    return !this.closed;
  }

  sendDigit(digit) {
    if (!this.closed) {
      this.digits.push(digit);
    }
  }

  /** Adds any of `{them, me, prompts}`, as 8 kHz PCM, to the recording. */
  speak(audio) {
    if (!this.paused && !this.held) {
      this.#atThisMoment(spool => spool.append(audio));
    }
  }

  async close() {
    this.#closing ??= this.#atThisMoment(spool => spool.close());
    this.closed = true;
    this.disconnectApp();
    await this.#closing;
  }

  // The clock is read now, since a test may move it before the file is open.
  #atThisMoment(act) {
    const elapsedSec = (this.#clock.steadyMs() - this.#startedMs) / 1000;
    return this.closed
      ? undefined
      : this.#spool?.then(spool => {
          spool?.padTo(elapsedSec);
          return spool && act(spool);
        });
  }
}

/** Bridges that carry no audio but leave real spools. Set `diskFull` to refuse recording. */
export function createFakeMedia({spoolFolder, clock}) {
  async function start(callId) {
    if (media.diskFull) {
      throw Object.assign(new Error('The disk is full.'), {code: 'ENOSPC'});
    }
    return startSpool({folder: spoolFolder, callId});
  }

  const media = {
    bridges: [],
    diskFull: false,
    async openBridge() {
      media.bridges.push(new FakeBridge(clock, start));
      return media.bridges.at(-1);
    },
    async close() {
      await Promise.all(media.bridges.map(bridge => bridge.close()));
    },
  };
  return media;
}
