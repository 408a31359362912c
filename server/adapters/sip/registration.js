import {NO_RESPONSE} from './clientTransactions.js';
import {isSuccess, randomToken} from './message.js';
import {after} from './timers.js';
import {PING} from './transport.js';

const USUAL_SEC = 600;
const LONGEST_SEC = 86400;
const FIRST_RETRY_SEC = 5;
const LONGEST_RETRY_SEC = 120;
// Carriers lock an account that keeps sending a wrong password.
const REFUSED_RETRY_SEC = 600;
// Shorter than the 30 seconds after which many routers forget a UDP mapping.
const PING_MS = 25000;

export const refusesCredentials = ({status}) =>
  [401, 403, 407].includes(status);

function grantedSec({headers, request}) {
  const addressOf = uri => /sip:[^;>]*/.exec(uri)?.[0];
  const bindings = headers.contact ?? [];
  const ours = bindings.filter(
    ({uri}) => addressOf(uri) === addressOf(request.headers.contact),
  );
  // NAT or a proxy may have rewritten our address. Then the shortest is safe.
  const granted = (ours.length ? ours : bindings)
    .map(({params}) => Number(params.expires))
    .filter(seconds => seconds >= 1);
  const stated = headers.expires >= 1 ? [Number(headers.expires)] : [];
  return Math.min(
    request.headers.expires,
    ...(granted.length ? granted : stated),
  );
}

/** Keeps our address registered with the trunk (RFC 3261, section 10). */
export function startRegistration(agent) {
  const {peer, transport, log} = agent;
  const account = `<${agent.ownUri(peer.credentials.user)}>`;
  const identity = {
    from: `${account};tag=${randomToken()}`,
    to: account,
    'call-id': randomToken(),
  };
  let seq = 0;
  let wantedSec = USUAL_SEC;
  let failures = 0;
  let registrar = null;
  let stopped = false;
  let timer;
  let latest;

  const send = (expires, options) =>
    agent.request(
      hop => ({
        method: 'REGISTER',
        uri: `sip:${peer.domain}`,
        headers: {
          ...identity,
          cseq: {seq: ++seq, method: 'REGISTER'},
          contact: agent.contact(hop),
          expires,
        },
      }),
      options,
    );

  function renewIn(seconds) {
    clearTimeout(timer);
    timer = after(seconds * 1000, () => {
      latest = stopped ? latest : renew();
    });
  }

  async function renew() {
    let response = await send(wantedSec);
    const minimumSec = Number(response.headers['min-expires']);
    if (response.status === 423 && minimumSec > wantedSec && !stopped) {
      wantedSec = Math.min(minimumSec, LONGEST_SEC);
      response = await send(wantedSec);
    }
    if (stopped) {
      return response;
    }
    if (isSuccess(response)) {
      log[registrar ? 'debug' : 'info']('Registered with the trunk');
      registrar = response.hop;
      failures = 0;
      renewIn(grantedSec(response) / 2);
    } else {
      const status = response === NO_RESPONSE ? undefined : response.status;
      log.warn({status}, 'Could not register with the trunk');
      registrar = null;
      renewIn(
        refusesCredentials(response)
          ? REFUSED_RETRY_SEC
          : Math.min(FIRST_RETRY_SEC * 2 ** failures++, LONGEST_RETRY_SEC),
      );
    }
    return response;
  }

  // Behind NAT the trunk can reach us only over the connection we registered on.
  transport.on('disconnected', () => registrar && renewIn(FIRST_RETRY_SEC));
  const pinger = setInterval(
    () => registrar && transport.send(PING, registrar),
    PING_MS,
  );
  latest = renew();

  return {
    /** Resolves with the trunk's response to the newest attempt. */
    outcome: () => latest,

    stop() {
      stopped = true;
      clearTimeout(timer);
      clearInterval(pinger);
      if (registrar) {
        send(0, {hops: [registrar]});
      }
    },
  };
}
