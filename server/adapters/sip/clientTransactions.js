import {formatMessage, isSuccess, randomToken} from './message.js';
import {after, retransmit, T2_MS, TRANSACTION_MS} from './timers.js';

export const newBranch = () => `z9hG4bK${randomToken()}`;

/** Stands for the response when the trunk could not be reached or never answered. */
export const NO_RESPONSE = Object.freeze({status: 408, headers: {}});

// A CANCEL, and the ACK of a refusal, repeat their INVITE's addressing.
function companionOf({uri, headers}, method, to = headers.to) {
  return {
    method,
    uri,
    headers: {
      route: headers.route,
      from: headers.from,
      to,
      'call-id': headers['call-id'],
      cseq: {seq: headers.cseq.seq, method},
    },
  };
}

/** The sending side of RFC 3261's section 17, as corrected by RFC 6026. */
export function createClientTransactions({transport, sentBy}) {
  const transactions = new Map();

  function transmit(request, hop, branch, onFailure) {
    const headers = {
      via: `SIP/2.0/${hop.transport.toUpperCase()} ${sentBy()};branch=${branch};rport`,
      'max-forwards': '70',
      ...request.headers,
    };
    transport.send(formatMessage({...request, headers}), hop, onFailure);
  }

  function run(request, hop, options, resolve) {
    const {
      onProgress,
      signal,
      branch = newBranch(),
      patienceMs = TRANSACTION_MS,
    } = options;
    const key = `${branch} ${request.method}`;
    const isInvite = request.method === 'INVITE';
    let state = 'trying';
    let isAbandoned = false;
    let deadline;

    const resend = () => transmit(request, hop, branch, forget);
    const stopResending =
      hop.transport === 'udp'
        ? retransmit(resend, isInvite ? Infinity : T2_MS)
        : () => {};

    function complete(response) {
      state = 'completed';
      stopResending();
      signal?.removeEventListener('abort', cancel);
      resolve(response);
    }

    function forget() {
      clearTimeout(deadline);
      transactions.delete(key);
      complete(NO_RESPONSE);
    }

    function forgetIn(ms) {
      clearTimeout(deadline);
      deadline = after(ms, forget);
    }

    // A server that was only slow must not ring the phone after we have moved on.
    function abandon() {
      isAbandoned = true;
      stopResending();
      resolve(NO_RESPONSE);
      forgetIn(TRANSACTION_MS);
    }

    function cancel() {
      send(companionOf(request, 'CANCEL'), hop, {branch});
      forgetIn(TRANSACTION_MS);
    }

    // A CANCEL sent before any response could overtake its INVITE.
    function proceed() {
      state = 'proceeding';
      stopResending();
      clearTimeout(deadline);
      if (signal.aborted || isAbandoned) {
        cancel();
      } else {
        signal.addEventListener('abort', cancel);
      }
    }

    function receiveForInvite(response) {
      const wasOpen = state !== 'completed';
      if (response.status >= 200 && wasOpen) {
        complete(response);
        // Repeated and forked final responses each need their ACK.
        forgetIn(TRANSACTION_MS);
      } else if (state === 'trying') {
        proceed();
      }
      if (response.status >= 300) {
        transmit(
          companionOf(request, 'ACK', response.verbatim.to),
          hop,
          branch,
        );
      } else if ((wasOpen && !isAbandoned) || isSuccess(response)) {
        onProgress(response);
      }
    }

    function receive(message) {
      const response = {...message, request, hop, isAbandoned};
      if (isInvite) {
        receiveForInvite(response);
      } else if (response.status >= 200) {
        complete(response);
        forget();
      }
    }

    transactions.set(key, {receive, forget});
    deadline = after(patienceMs, isInvite ? abandon : forget);
    resend();
  }

  /**
   * Resolves with the final response. An INVITE needs `onProgress`, which gets
   * each provisional and 2xx response, and a `signal`, which cancels it.
   */
  const send = (request, hop, options = {}) =>
    new Promise(resolve => run(request, hop, options, resolve));

  return {
    send,
    transmit,

    receive(response) {
      const {via, cseq} = response.headers;
      transactions
        .get(`${via[0].params.branch} ${cseq.method}`)
        ?.receive(response);
    },

    close: () => transactions.forEach(({forget}) => forget()),
  };
}
