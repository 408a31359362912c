import {formatMessage, randomToken, responseTo} from './message.js';
import {after, retransmit, TRANSACTION_MS} from './timers.js';

const MAX_TRANSACTIONS = 10000;
// Under a flood, calls can still be ended.
const limitFor = method =>
  (['BYE', 'CANCEL'].includes(method) ? 2 : 1) * MAX_TRANSACTIONS;

// The same for every copy of a request, whichever proxies it went through.
const requestKey = ({headers}, method) =>
  [method, headers['call-id'], headers.from.params.tag, headers.cseq.seq].join(
    ' ',
  );

const transactionKey = (request, method) =>
  `${requestKey(request, method)} ${request.headers.via[0].params.branch}`;

/** One request from the trunk and our responses to it. */
class ServerTransaction {
  /** Our half of the dialog's name, if this request starts one. */
  tag = randomToken();
  status = 0;
  /** Set by whoever can stop the request when a CANCEL comes. */
  onCancel = null;
  /** After the final response to an INVITE: its ACK, or null if none came. */
  acknowledged = null;

  #transport;
  #onExpired;
  #lastResponse;
  #settle;

  constructor({request, hop, transport, onExpired}) {
    this.request = request;
    this.hop = hop;
    this.#transport = transport;
    this.#onExpired = onExpired;
  }

  get isOpen() {
    return this.status < 200;
  }

  respond(status, content) {
    if (!this.isOpen) {
      return;
    }
    this.status = status;
    this.#lastResponse = formatMessage(
      responseTo(this.request, status, {tag: this.tag, ...content}),
    );
    this.repeatResponse();
    if (!this.isOpen) {
      this.#complete();
    }
  }

  repeatResponse() {
    if (this.#lastResponse) {
      this.#transport.send(this.#lastResponse, this.hop);
    }
  }

  acknowledge(ack) {
    this.#settle?.(ack);
  }

  #complete() {
    this.onCancel = null;
    if (this.request.method === 'INVITE') {
      // A 2xx is repeated even over TCP, since a later hop may be UDP.
      const mayBeLost = this.status < 300 || this.hop.transport === 'udp';
      const stop = mayBeLost ? retransmit(() => this.repeatResponse()) : null;
      this.acknowledged = new Promise(resolve => {
        this.#settle = ack => {
          stop?.();
          this.#lastResponse = null;
          resolve(ack);
        };
      });
    }
    after(TRANSACTION_MS, () => {
      this.acknowledge(null);
      this.#onExpired();
    });
  }
}

/**
 * The receiving side of RFC 3261's section 17. Repeats, ACKs and CANCELs end
 * here; `onRequest` gets a transaction for every other request.
 */
export function createServerTransactions({transport, onRequest}) {
  const transactions = new Map();
  const invites = new Map();

  const inviteOf = request =>
    transactions.get(transactionKey(request, 'INVITE')) ??
    invites.get(requestKey(request, 'INVITE'));

  function open(request, hop) {
    const key = transactionKey(request, request.method);
    const onExpired = () => {
      transactions.delete(key);
      if (invites.get(requestKey(request, 'INVITE')) === transaction) {
        invites.delete(requestKey(request, 'INVITE'));
      }
    };
    const transaction = new ServerTransaction({
      request,
      hop,
      transport,
      onExpired,
    });
    transactions.set(key, transaction);
    return transaction;
  }

  function takeCancel(transaction) {
    const invite = inviteOf(transaction.request);
    if (invite) {
      transaction.respond(200, {tag: invite.tag});
      invite.onCancel?.();
    } else {
      transaction.respond(481);
    }
  }

  function takeInvite(transaction) {
    const key = requestKey(transaction.request, 'INVITE');
    const cameByAnotherPath = invites.get(key)?.status < 300;
    if (cameByAnotherPath) {
      transaction.respond(482);
    } else {
      invites.set(key, transaction);
      onRequest(transaction);
    }
  }

  return {
    receive(request, hop) {
      const {method} = request;
      const known = transactions.get(transactionKey(request, method));
      if (method === 'ACK') {
        inviteOf(request)?.acknowledge(request);
      } else if (known) {
        known.repeatResponse();
      } else if (transactions.size >= limitFor(method)) {
        const refusal = responseTo(request, 503, {tag: randomToken()});
        transport.send(formatMessage(refusal), hop);
      } else if (method === 'CANCEL') {
        takeCancel(open(request, hop));
      } else if (method === 'INVITE') {
        takeInvite(open(request, hop));
      } else {
        onRequest(open(request, hop));
      }
    },
  };
}
