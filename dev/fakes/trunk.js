import {EventEmitter} from 'node:events';

class FakeLeg extends EventEmitter {
  state = 'new';
  alive = true;
  refusedWith = null;

  /** What the other party does. */
  far = {
    ring: () => this.#progress('ringing', 'ringing'),
    earlyMedia: () => this.#progress('ringing', 'earlyMedia'),
    answer: () => this.#progress('answered', 'answered'),
    end: (reason = 'hung_up') => this.#end(reason),
  };

  constructor(numbers) {
    super();
    Object.assign(this, numbers);
  }

  async ring() {
    this.#progress('ringing');
  }

  async answer() {
    if (this.state === 'new') {
      throw new Error('A leg must ring before it is answered.');
    }
    this.#progress('answered');
  }

  refuse(why) {
    if (this.#isUnanswered) {
      this.refusedWith = why;
    }
    this.#end('local');
  }

  hangUp() {
    this.#end('local');
  }

  async isAlive() {
    return this.alive && this.state !== 'ended';
  }

  get #isUnanswered() {
    return this.state === 'new' || this.state === 'ringing';
  }

  #progress(state, event) {
    if (this.#isUnanswered) {
      this.state = state;
      if (event) {
        this.emit(event);
      }
    }
  }

  #end(reason) {
    if (this.state !== 'ended') {
      this.state = 'ended';
      this.emit('ended', {reason});
    }
  }
}

/** Stands in for the telephone network. Set `down` to make it fail. */
export function createFakeTrunk() {
  const received = [];
  let takeCall = leg => leg.refuse('overloaded');

  const trunk = {
    dialled: [],
    down: false,

    callIn({from = null, to, divertedFrom = []}) {
      const leg = new FakeLeg({from, to, divertedFrom});
      received.push(leg);
      takeCall(leg);
      return leg;
    },

    onCall(handler) {
      takeCall = handler;
    },

    dial({to, from}) {
      const leg = new FakeLeg({to, from});
      trunk.dialled.push(leg);
      if (trunk.down) {
        setImmediate(() => leg.far.end('failed'));
      }
      return leg;
    },

    async check() {
      if (trunk.down) {
        throw new Error('The trunk does not answer.');
      }
    },

    async close() {
      [...received, ...trunk.dialled].forEach(leg => leg.hangUp());
    },
  };
  return trunk;
}
