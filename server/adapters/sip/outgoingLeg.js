import {NO_RESPONSE} from './clientTransactions.js';
import {Dialog} from './dialog.js';
import {Leg} from './leg.js';
import {isSuccess, lists, randomToken} from './message.js';
import {CAPABILITIES} from './screening.js';
import {Session} from './session.js';
import {demandedInterval, USUAL_INTERVAL_SEC} from './sessionTimer.js';
import {after} from './timers.js';

const LONGEST_RING_MS = 180000;
const MAX_FORKS = 16;
const MAX_ATTEMPTS = 3;
const ANONYMOUS = '"Anonymous" <sip:anonymous@anonymous.invalid>';
const STATUSES = {
  busy: [486, 600],
  declined: [603, 607, 608],
  no_answer: [408, 480, 487],
  invalid_number: [404, 410, 484, 485, 604],
};

const reasonFor = response =>
  (response !== NO_RESPONSE &&
    Object.keys(STATUSES).find(key =>
      STATUSES[key].includes(response.status),
    )) ||
  'failed';

export class OutgoingLeg extends Leg {
  callId = randomToken();
  tag = randomToken();

  #agent;
  #negotiator;
  #seq = 0;
  // A proxy may ring several phones. Each that responds is a fork, known by its tag.
  #forks = new Map();
  #cancellation = new AbortController();
  #ringLimit = after(LONGEST_RING_MS, () => this.end('no_answer'));
  #steps = Promise.resolve();
  #acceptedSdp;
  #reported = new Set();

  /** A null `from` withholds the caller ID. */
  constructor(agent, {negotiator, ...call}) {
    super();
    this.#agent = agent;
    this.#negotiator = negotiator;
    setImmediate(() => this.#call(call).catch(error => this.#fail(error)));
  }

  async receive(transaction) {
    const fork = this.#forks.get(transaction.request.headers.from.params.tag);
    if (!fork || (this.session && fork.session !== this.session)) {
      return transaction.respond(481);
    }
    // A BYE or a new offer can follow the answer before we have taken that in.
    await this.#steps;
    await fork.session.receive(transaction);
  }

  release() {
    clearTimeout(this.#ringLimit);
    this.#cancellation.abort();
    this.session?.hangUp();
  }

  async #call({to, from, headers}) {
    const agent = this.#agent;
    const sdp = this.ended ? null : await this.#negotiator.createOffer();
    const callee = `${agent.uriAtPeer(to)};user=phone`;
    const caller = from ? `<${agent.ownUri(from)}>` : undefined;
    let minimumSec;
    const build = hop => ({
      method: 'INVITE',
      uri: callee,
      headers: {
        from: `${caller ?? ANONYMOUS};tag=${this.tag}`,
        to: `<${callee}>`,
        'call-id': this.callId,
        cseq: {seq: ++this.#seq, method: 'INVITE'},
        contact: agent.contact(hop),
        'p-asserted-identity': caller,
        privacy: caller ? undefined : 'id',
        'session-expires': minimumSec ?? USUAL_INTERVAL_SEC,
        'Min-SE': minimumSec,
        ...CAPABILITIES,
        ...headers,
      },
      sdp,
    });

    for (let attempt = 1; !this.ended && !this.session; attempt++) {
      const response = await agent.request(build, {
        signal: this.#cancellation.signal,
        onProgress: progress => this.#takeProgress(progress),
      });
      minimumSec = demandedInterval(response, minimumSec ?? USUAL_INTERVAL_SEC);
      if (!isSuccess(response) && (!minimumSec || attempt === MAX_ATTEMPTS)) {
        await this.#inTurn(() => this.#takeRefusal(response));
      }
    }
  }

  #takeRefusal(response) {
    const reason = reasonFor(response);
    if (response === NO_RESPONSE) {
      this.#agent.log.warn('The trunk did not respond to a call');
    } else if (reason === 'failed') {
      this.#agent.log.warn(
        {status: response.status},
        'The trunk refused a call',
      );
    }
    this.end(reason);
  }

  #takeProgress(response) {
    if (isSuccess(response)) {
      this.#takeAnswer(this.#forkOf(response), response);
    } else if (response.status > 100 && this.#forks.size < MAX_FORKS) {
      this.#takeProvisional(this.#forkOf(response), response);
    }
  }

  #forkOf(response) {
    const {tag} = response.headers.to.params;
    if (!this.#forks.has(tag)) {
      const session = new Session({
        dialog: Dialog.asCaller(this.#agent, response, () => ++this.#seq),
        negotiator: this.#negotiator,
        weCalled: true,
        onEnded: reason =>
          session === (this.session ?? session) && this.end(reason),
      });
      this.#forks.set(tag, {session});
    }
    return this.#forks.get(tag);
  }

  #takeProvisional(fork, response) {
    const {status, headers, sdp} = response;
    const {dialog} = fork.session;
    dialog.routeBy(response);
    const rseq = lists(headers.require, '100rel') && Number(headers.rseq);
    if (rseq) {
      if (fork.rseq && rseq !== fork.rseq + 1) {
        return;
      }
      fork.rseq = rseq;
      dialog.request('PRACK', {
        headers: {RAck: `${rseq} ${headers.cseq.seq} INVITE`},
      });
    }
    if (status === 180) {
      this.#inTurn(() => this.#report('ringing'));
    }
    if (sdp) {
      // Early audio that we cannot use spoils nothing: the answer may differ.
      this.#inTurn(() =>
        this.#acceptSdp(fork, sdp).then(
          () => this.#report('earlyMedia'),
          () => {},
        ),
      );
    }
  }

  #takeAnswer(fork, response) {
    const {session} = fork;
    if (fork.answered) {
      return session.dialog.acknowledge(response);
    }
    fork.answered = true;
    session.dialog.routeBy(response);
    session.dialog.acknowledge(response);
    // This answer crossed our CANCEL, or another fork answered first.
    if (this.ended || this.session || response.isAbandoned) {
      return session.hangUp();
    }
    clearTimeout(this.#ringLimit);
    this.session = session;
    session.startTimer(response);
    this.#inTurn(async () => {
      await this.#acceptSdp(fork, response.sdp ?? fork.sdp ?? '');
      this.#report('answered');
    });
  }

  async #acceptSdp(fork, sdp) {
    // Taking the same answer again would undo an UPDATE that came since.
    if (sdp !== this.#acceptedSdp) {
      await this.#negotiator.acceptAnswer(sdp);
    }
    this.#acceptedSdp = fork.sdp = sdp;
    fork.session.offerFrom = null;
  }

  #report(event) {
    if (!this.ended && !this.#reported.has(event)) {
      this.#reported.add(event);
      this.emit(event);
    }
  }

  // Negotiating takes time, and events must keep the order of the responses.
  #inTurn(step) {
    this.#steps = this.#steps
      .then(() => this.ended || step())
      .catch(error => this.#fail(error));
    return this.#steps;
  }

  #fail(err) {
    if (!this.ended) {
      this.#agent.log.warn({err}, 'An outgoing call could not be set up');
      this.end('failed');
    }
  }
}
