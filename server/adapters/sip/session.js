import {randomInt} from 'node:crypto';
import {isSuccess} from './message.js';
import {CAPABILITIES} from './screening.js';
import {SessionTimer} from './sessionTimer.js';
import {within} from './timers.js';

const ALIVE_WITHIN_MS = 7900;
const RETRY_REFRESH_MS = 10000;

const saysCallIsGone = ({status}) => status === 408 || status === 481;
const saysMethodIsUnknown = ({status}) => status === 405 || status === 501;

/**
 * What happens inside one dialog, whoever called: new offers from either side,
 * refreshes and the BYE. `onEnded` gets the reason when the far end ends it.
 */
export class Session {
  /** Whose offer awaits its answer: 'us', 'them' or null. */
  offerFrom;

  #negotiator;
  #weCalled;
  #onEnded;
  #timer;
  #unacknowledged = null;
  #ended = false;

  constructor({dialog, negotiator, weCalled, onEnded}) {
    this.dialog = dialog;
    this.offerFrom = weCalled ? 'us' : 'them';
    this.#negotiator = negotiator;
    this.#weCalled = weCalled;
    this.#onEnded = onEnded;
    this.#timer = new SessionTimer({
      onDue: () => this.#refresh().catch(() => this.#abandon('failed')),
      onExpired: () => this.#abandon('lost'),
    });
  }

  /** Starts the session timer that the answer to our call asks for. */
  startTimer(response) {
    this.#timer.acceptResponse(response);
  }

  /** Answers an INVITE with 200, and resolves after its ACK or the session's end. */
  async accept(transaction, {sdp, headers}) {
    const answerIsInAck = !transaction.request.sdp;
    this.offerFrom = answerIsInAck ? 'us' : null;
    this.#unacknowledged = transaction;
    this.#approve(transaction, {sdp, headers});
    const ack = await transaction.acknowledged;
    if (this.#unacknowledged === transaction) {
      this.#unacknowledged = null;
    }
    if (!ack) {
      this.#abandon('lost');
    } else if (answerIsInAck) {
      await this.#takeAnswer(ack);
    }
  }

  async receive(transaction) {
    const {request} = transaction;
    if (!this.dialog.isInOrder(request)) {
      transaction.respond(500);
    } else if (request.method === 'BYE') {
      this.#stop();
      this.#unacknowledged?.acknowledge(null);
      transaction.respond(200);
      this.#onEnded('hung_up');
    } else if (request.method === 'UPDATE' && !request.sdp) {
      this.#approve(transaction);
    } else if (request.method === 'UPDATE' || request.method === 'INVITE') {
      await this.#renegotiate(transaction);
    } else {
      transaction.respond(200, {headers: CAPABILITIES});
    }
  }

  // UPDATE is the surer question: many phones answer OPTIONS without looking for the call.
  async isAlive() {
    const response = await within(
      ALIVE_WITHIN_MS,
      this.dialog.allowsUpdate
        ? this.#update()
        : this.dialog.request('OPTIONS'),
    );
    return Boolean(response) && !saysCallIsGone(response);
  }

  async hangUp() {
    if (this.#ended) {
      return;
    }
    this.#stop();
    // A BYE that overtook our 200 would find no call to end.
    if (this.#unacknowledged) {
      await this.#unacknowledged.acknowledged;
    }
    await this.dialog.request('BYE');
  }

  #stop() {
    this.#ended = true;
    this.#timer.stop();
  }

  #abandon(reason) {
    if (!this.#ended) {
      this.hangUp();
      this.#onEnded(reason);
    }
  }

  #approve(transaction, {sdp, headers} = {}) {
    const {request} = transaction;
    this.dialog.learnFrom(request);
    transaction.respond(200, {
      headers: {
        ...headers,
        ...this.dialog.ownHeaders,
        ...this.#timer.acceptRequest(request),
      },
      sdp,
    });
  }

  async #takeAnswer({sdp = ''}) {
    this.offerFrom = null;
    try {
      await this.#negotiator.acceptAnswer(sdp);
    } catch {
      this.#abandon('failed');
    }
  }

  async #renegotiate(transaction) {
    const {request} = transaction;
    if (this.offerFrom === 'us') {
      return transaction.respond(491);
    }
    if (this.offerFrom === 'them') {
      return transaction.respond(500, {
        headers: {'retry-after': randomInt(1, 5)},
      });
    }
    // Our last 200 has plainly arrived, even if its ACK was lost.
    this.#unacknowledged?.acknowledge(request);
    this.offerFrom = 'them';
    const sdp = await describeAudio(this.#negotiator, request);
    this.offerFrom = null;
    if (this.#ended) {
      transaction.respond(487);
    } else if (!sdp) {
      transaction.respond(488);
    } else if (request.method === 'INVITE') {
      await this.accept(transaction, {sdp});
    } else {
      this.#approve(transaction, {sdp});
    }
  }

  get #refreshHeaders() {
    return {...this.dialog.ownHeaders, ...this.#timer.requestHeaders};
  }

  async #update() {
    const response = await this.dialog.request('UPDATE', {
      headers: this.#refreshHeaders,
    });
    if (isSuccess(response)) {
      this.dialog.learnFrom(response);
      this.#timer.acceptResponse(response);
    } else if (saysMethodIsUnknown(response)) {
      this.dialog.allowsUpdate = false;
    }
    return response;
  }

  async #reinvite() {
    this.offerFrom = 'us';
    const sdp = await this.#negotiator.createOffer();
    const response = await this.dialog.reinvite({
      headers: this.#refreshHeaders,
      sdp,
    });
    if (isSuccess(response)) {
      this.#timer.acceptResponse(response);
      await this.#takeAnswer(response);
    } else {
      this.offerFrom = null;
    }
    return response;
  }

  // RFC 3261, section 14.1: after a collision the caller waits the longer.
  get #glareMs() {
    return this.#weCalled ? randomInt(2100, 4000) : randomInt(10, 2000);
  }

  async #refresh() {
    const {allowsUpdate} = this.dialog;
    if (!allowsUpdate && (this.offerFrom || this.#unacknowledged)) {
      return this.#timer.retryIn(this.#glareMs);
    }
    const response = await (allowsUpdate ? this.#update() : this.#reinvite());
    if (saysCallIsGone(response)) {
      this.#abandon('lost');
    } else if (response.status === 491 || this.#timer.lengthenFor(response)) {
      this.#timer.retryIn(this.#glareMs);
    } else if (!isSuccess(response)) {
      this.#timer.retryIn(RETRY_REFRESH_MS);
    }
  }
}

/** Our answer to a request's offer, or our own offer if it has none. Null when no audio suits. */
export const describeAudio = (negotiator, {sdp}) =>
  (sdp ? negotiator.answerOffer(sdp) : negotiator.createOffer()).catch(
    () => null,
  );
