import sip from 'sip';
import {newBranch} from './clientTransactions.js';
import {isSuccess, listOf, lists} from './message.js';
import {CAPABILITIES} from './screening.js';
import {after, TRANSACTION_MS} from './timers.js';

const uriOf = route => /<([^>]*)>/.exec(route)?.[1] ?? route;

export function contactOf({headers}) {
  const uri = headers.contact?.[0]?.uri;
  return /^sips?:\S+$/i.test(uri) ? uri : undefined;
}

/** Addresses requests within one call (RFC 3261, section 12). */
export class Dialog {
  allowsUpdate = false;

  #agent;
  #identity;
  #nextSeq;
  #remoteSeq = -1;
  #target;
  #routes = [];
  #hop;
  #lastAck;

  /** The dialog that our response to an INVITE starts. */
  static asCallee(agent, {request, hop, tag}) {
    const {from, to, 'record-route': routes} = request.verbatim;
    let seq = 0;
    const dialog = new Dialog(agent, hop, () => ++seq, {
      from: `${to};tag=${tag}`,
      to: from,
      'call-id': request.headers['call-id'],
    });
    dialog.#routes = listOf(routes);
    dialog.isInOrder(request);
    dialog.learnFrom(request);
    return dialog;
  }

  /** The dialog that a response to our INVITE starts. */
  static asCaller(agent, {request, hop, verbatim}, nextSeq) {
    const dialog = new Dialog(agent, hop, nextSeq, {
      from: request.headers.from,
      to: verbatim.to,
      'call-id': request.headers['call-id'],
    });
    dialog.#target = request.uri;
    return dialog;
  }

  constructor(agent, hop, nextSeq, identity) {
    this.#agent = agent;
    this.#hop = hop;
    this.#nextSeq = nextSeq;
    this.#identity = identity;
  }

  /** What we say of ourselves in an INVITE or UPDATE, and in answer to one. */
  get ownHeaders() {
    return {contact: this.#agent.contact(this.#hop), ...CAPABILITIES};
  }

  /** Takes the route from a response to our first INVITE; the 2xx has the last word. */
  routeBy(response) {
    this.#routes = listOf(response.verbatim['record-route']).reverse();
    this.learnFrom(response);
  }

  learnFrom(message) {
    this.#target = contactOf(message) ?? this.#target;
    if (message.headers.allow) {
      this.allowsUpdate = lists(message.headers.allow, 'UPDATE');
    }
  }

  /** Counts a request from the far end, unless a later one came first. */
  isInOrder({headers: {cseq}}) {
    this.#remoteSeq = Math.max(this.#remoteSeq, cseq.seq);
    return cseq.seq === this.#remoteSeq;
  }

  /** Resolves with the final response. */
  request(method, content, options) {
    return this.#agent.request(
      () => this.#build(method, this.#nextSeq(), content),
      {hops: [this.#nextHop()], ...options},
    );
  }

  /** Sends a re-INVITE and acknowledges its answer. */
  async reinvite(content) {
    const stalled = new AbortController();
    const timer = after(TRANSACTION_MS, () => stalled.abort());
    const final = await this.request('INVITE', content, {
      signal: stalled.signal,
      onProgress: response => {
        if (isSuccess(response)) {
          this.learnFrom(response);
          this.acknowledge(response);
        }
      },
    });
    clearTimeout(timer);
    return final;
  }

  /** Sends the ACK for a 2xx: the same one each time that the 2xx is repeated. */
  acknowledge({request: {headers}}) {
    const {seq} = headers.cseq;
    if (this.#lastAck?.seq !== seq) {
      this.#lastAck = {seq, branch: newBranch()};
    }
    const ack = this.#build('ACK', seq, {
      headers: {
        authorization: headers.authorization,
        'proxy-authorization': headers['proxy-authorization'],
      },
    });
    this.#agent.transmit(ack, this.#nextHop(), this.#lastAck.branch);
  }

  #nextHop() {
    const next = sip.parseUri(uriOf(this.#routes[0] ?? this.#target));
    return next ? this.#agent.peer.hopTowards(next, this.#hop) : this.#hop;
  }

  #build(method, seq, {headers, sdp} = {}) {
    const [first, ...others] = this.#routes;
    // A proxy from before RFC 3261 wants to be the request's URI.
    const isStrict = first && !/;lr\b/i.test(first);
    const routes = isStrict ? [...others, `<${this.#target}>`] : this.#routes;
    return {
      method,
      uri: isStrict ? uriOf(first) : this.#target,
      headers: {
        route: routes.join(', ') || undefined,
        ...this.#identity,
        cseq: {seq, method},
        ...headers,
      },
      sdp,
    };
  }
}
