import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';

const END_REASONS = {
  hung_up: 'they_hung_up',
  cancelled: 'missed',
  local: 'failed',
};

/**
 * One call on this node: its far leg, its audio and the one clock that decides
 * duration and bill. Emits `instruction` for each message from the user's apps,
 * and `ended` once, with the reason.
 */
export class Call extends EventEmitter {
  id = randomUUID();
  /** Set once the call is in the database. */
  user = null;
  /** The talk time that billing has reserved. */
  allowance = null;
  /** The latest write about the call, which settling it waits for. */
  registration = null;
  connectedAt = null;
  announced = false;
  voicemailReason = null;

  #clock;
  #connectedMs;
  #ending = null;
  #timers = new Set();

  constructor({direction, remoteE164, clock, log}) {
    super();
    this.direction = direction;
    this.remoteE164 = remoteE164;
    this.startedAt = clock.now();
    this.log = log.child({call: this.id});
    this.#clock = clock;
  }

  get elapsedSec() {
    return this.connectedAt
      ? (this.#clock.steadyMs() - this.#connectedMs) / 1000
      : 0;
  }

  get hasEnded() {
    return this.#ending !== null;
  }

  /** What is stored about the call once it has ended. */
  get outcome() {
    const {connectedAt, announced, voicemailReason} = this;
    return {connectedAt, announced, voicemailReason, ...this.#ending};
  }

  attachLeg(leg) {
    this.leg = leg;
    leg.once('ended', ({reason}) => this.end(END_REASONS[reason] ?? reason));
  }

  attachBridge(bridge) {
    this.bridge = bridge;
    bridge.once('failed', () => this.end('failed'));
    if (this.hasEnded) {
      bridge.close();
    }
  }

  startClock() {
    this.connectedAt = this.#clock.now();
    this.#connectedMs = this.#clock.steadyMs();
  }

  /** Runs a step of the call. A fault in it ends this call and no other. */
  async run(step) {
    try {
      if (!this.hasEnded) {
        await step();
      }
    } catch (error) {
      this.log.error({err: error}, 'The call failed');
      this.end('failed');
    }
  }

  /** Runs a step that the call can do without, such as one that needs the database. */
  async attempt(step) {
    try {
      return await step();
    } catch (error) {
      this.log.warn({err: error}, 'The call goes on after a fault');
    }
  }

  /** Runs a step later, unless the call has ended. Returns a function that cancels it. */
  after(seconds, step) {
    const stop = this.#clock.after(Math.max(0, seconds * 1000), () => {
      this.#timers.delete(stop);
      this.run(step);
    });
    this.#timers.add(stop);
    if (this.hasEnded) {
      stop();
    }
    return stop;
  }

  /** `talkSec` ends the bill before the clock, when a party was gone earlier. */
  end(reason, {durationSec = this.elapsedSec, talkSec = durationSec} = {}) {
    if (this.hasEnded) {
      return;
    }
    this.#ending = {
      endedAt: this.#clock.now(),
      endReason: reason,
      durationSec,
      talkSec,
    };
    this.#timers.forEach(stop => stop());
    this.leg?.hangUp();
    this.emit('ended', reason);
  }
}
