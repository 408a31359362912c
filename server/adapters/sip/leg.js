import {EventEmitter} from 'node:events';

/** What incoming and outgoing calls share. Each supplies `release`, which tells the trunk. */
export class Leg extends EventEmitter {
  ended = false;
  /** The session of the answered call. */
  session = null;

  hangUp() {
    this.end('local');
  }

  async isAlive() {
    return !this.ended && (!this.session || this.session.isAlive());
  }

  end(reason) {
    if (!this.ended) {
      this.ended = true;
      this.release();
      this.emit('ended', {reason});
    }
  }
}
