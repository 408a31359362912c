import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import {Dialog} from './dialog.js';
import {Leg} from './leg.js';
import {lists} from './message.js';
import {partiesOf} from './parties.js';
import {describeAudio, Session} from './session.js';
import {retransmit} from './timers.js';

const REFUSALS = {
  unknown_number: 404,
  unavailable: 480,
  busy: 486,
  overloaded: 503,
  declined: 603,
};

export class IncomingLeg extends Leg {
  #agent;
  #invite;
  #early;
  #sdp;
  #ringing;
  #answering;
  #stopRepeatingRing;

  constructor(agent, invite) {
    super();
    this.#agent = agent;
    this.#invite = invite;
    this.callId = invite.request.headers['call-id'];
    this.tag = invite.tag;
    Object.assign(
      this,
      partiesOf(invite.request, agent.peer.credentials?.user),
    );
    invite.onCancel = () => this.#reject(487, 'cancelled');
    invite.respond(100);
  }

  ring(negotiator) {
    return (this.#ringing ??= this.#ring(negotiator));
  }

  async answer() {
    if (!this.#ringing && !this.ended) {
      throw new Error('A leg must ring before it is answered.');
    }
    await (this.#answering ??= this.#answer());
  }

  refuse(why) {
    this.#reject(REFUSALS[why], 'local');
  }

  async receive(transaction) {
    const {method, headers} = transaction.request;
    const callerTag = this.#invite.request.headers.from.params.tag;
    if (!this.#early || headers.from.params.tag !== callerTag) {
      return transaction.respond(481);
    }
    if (method === 'PRACK') {
      this.#stopRepeatingRing?.();
    }
    await this.#early.receive(transaction);
  }

  release() {
    this.#stopRepeatingRing?.();
    this.#invite.respond(REFUSALS.unavailable);
    this.session?.hangUp();
  }

  get #routeHeader() {
    return {'record-route': this.#invite.request.verbatim['record-route']};
  }

  async #ring(negotiator) {
    if (this.ended) {
      return;
    }
    this.#sdp = await describeAudio(negotiator, this.#invite.request);
    if (this.ended) {
      return;
    }
    if (!this.#sdp) {
      this.#agent.log.warn('An incoming call offered no audio that we can use');
      return this.#reject(488, 'failed');
    }
    this.#early = new Session({
      dialog: Dialog.asCallee(this.#agent, this.#invite),
      negotiator,
      weCalled: false,
      onEnded: reason =>
        this.session ? this.end(reason) : this.#reject(487, 'cancelled'),
    });
    this.#sendRinging();
  }

  #sendRinging() {
    const invite = this.#invite;
    const headers = {...this.#routeHeader, ...this.#early.dialog.ownHeaders};
    if (!lists(invite.request.headers.require, '100rel')) {
      invite.respond(180, {headers});
    } else if (invite.request.sdp) {
      // RFC 3262. Without an offer, a reliable 180 would have to carry ours, so none is sent.
      invite.respond(180, {
        headers: {...headers, require: '100rel', RSeq: randomInt(1, 2 ** 31)},
      });
      this.#stopRepeatingRing = retransmit(() => invite.repeatResponse());
    }
  }

  async #answer() {
    await this.#ringing;
    if (!this.ended) {
      this.#stopRepeatingRing?.();
      this.session = this.#early;
      const content = {sdp: this.#sdp, headers: this.#routeHeader};
      await Promise.race([
        once(this, 'ended'),
        this.session.accept(this.#invite, content),
      ]);
    }
  }

  #reject(status, reason) {
    this.#invite.respond(status);
    this.end(reason);
  }
}
