import {createAuthenticator} from './authentication.js';
import {createClientTransactions, NO_RESPONSE} from './clientTransactions.js';
import {contactOf} from './dialog.js';
import {IncomingLeg} from './incomingLeg.js';
import {parseMessage, SDP} from './message.js';
import {OutgoingLeg} from './outgoingLeg.js';
import {findPeer} from './peer.js';
import {CAPABILITIES, screen} from './screening.js';
import {createServerTransactions} from './serverTransactions.js';
import {within} from './timers.js';
import {openTransport} from './transport.js';

const NEXT_SERVER_AFTER_MS = 4000;
const FAREWELL_MS = 1000;
const STRANGER_WARNING_MS = 600000;

const escapeUser = user => encodeURIComponent(user).replaceAll('%2B', '+');
const legKey = (callId, tag) => `${callId} ${tag}`;

/** A SIP endpoint that makes and takes calls. It hears nobody until `pairWith`. */
export async function openUserAgent({listen, publicIp, log}) {
  const legs = new Map();
  const unfinished = new Set();
  let peer = null;
  let takeCall = null;
  let warnedAt = -Infinity;

  const transport = await openTransport({listen, admits, log});
  const sentBy = () => `${peer.ownAddress()}:${transport.address.port}`;
  const client = createClientTransactions({transport, sentBy});
  const server = createServerTransactions({
    transport,
    onRequest: transaction =>
      route(transaction).catch(err => {
        log.error({err}, 'A SIP request could not be handled');
        transaction.respond(500);
      }),
  });

  transport.on('message', (text, source) => {
    try {
      const message = parseMessage(text);
      if (message?.method) {
        server.receive(message, peer.returnHop(source, message.headers.via[0]));
      } else if (message && !message.truncated) {
        client.receive(message);
      }
    } catch (err) {
      log.error({err}, 'A SIP message could not be handled');
    }
  });

  function admits(source) {
    const isPeer = Boolean(peer?.admits(source));
    // Scanners never stop, but a carrier's unlisted address must be findable.
    if (!isPeer && performance.now() - warnedAt > STRANGER_WARNING_MS) {
      warnedAt = performance.now();
      log.warn({source}, 'Ignoring SIP that does not come from the trunk');
    }
    return isPeer;
  }

  function track(leg) {
    const key = legKey(leg.callId, leg.tag);
    legs.set(key, leg);
    return leg.once('ended', () => legs.delete(key));
  }

  async function offerCall(invite) {
    const leg = track(new IncomingLeg(agent, invite));
    try {
      await takeCall(leg);
    } catch (error) {
      leg.refuse('overloaded');
      throw error;
    }
  }

  async function route(transaction) {
    const {request} = transaction;
    const {tag} = request.headers.to.params;
    const leg = legs.get(legKey(request.headers['call-id'], tag));
    const [refusal, headers] = screen(request) ?? [];
    if (refusal) {
      transaction.respond(refusal, {headers});
    } else if (leg) {
      await leg.receive(transaction);
    } else if (tag || !['INVITE', 'OPTIONS'].includes(request.method)) {
      transaction.respond(481);
    } else if (!takeCall) {
      transaction.respond(503);
    } else if (request.method === 'OPTIONS') {
      transaction.respond(200, {headers: {...CAPABILITIES, accept: SDP}});
    } else if (!contactOf(request)) {
      transaction.respond(400);
    } else {
      await offerCall(transaction);
    }
  }

  async function exchange(build, {hops = peer.hops(), ...options} = {}) {
    let response = NO_RESPONSE;
    for (const hop of hops) {
      const authenticator = createAuthenticator(peer.credentials);
      const patienceMs = hop === hops.at(-1) ? undefined : NEXT_SERVER_AFTER_MS;
      const sentAt = performance.now();
      do {
        const request = authenticator.sign(build(hop));
        response = await client.send(request, hop, {patienceMs, ...options});
        if (options.signal?.aborted) {
          return response;
        }
      } while (authenticator.accepts(response));
      if (response !== NO_RESPONSE && response.status !== 503) {
        break;
      }
      peer.avoid(hop);
      transport.dropIfSilentSince(sentAt, hop);
    }
    return response;
  }

  const agent = {
    log,
    transport,
    transmit: client.transmit,

    get peer() {
      return peer;
    },

    async pairWith(url, extraSources) {
      const listenHost = transport.address.host;
      const found = await findPeer({
        url,
        extraSources,
        listenHost,
        publicIp,
        log,
      });
      peer?.close();
      peer = found;
    },

    uriAtPeer: user => `sip:${escapeUser(user)}@${peer.domain}`,

    // A trunk finds an account by its own domain, and otherwise knows us by address.
    ownUri: user =>
      `sip:${escapeUser(user)}@${peer.credentials ? peer.domain.split(':')[0] : sentBy()}`,

    contact(hop) {
      const user = escapeUser(peer.credentials?.user ?? 'saidso');
      const parameter = hop.transport === 'tcp' ? ';transport=tcp' : '';
      return `<sip:${user}@${sentBy()}${parameter}>`;
    },

    /**
     * Sends `build(hop)` and resolves with its final response, answering
     * challenges and trying the trunk's next server when one is down.
     */
    request(build, options) {
      const response = exchange(build, options).finally(() =>
        unfinished.delete(response),
      );
      unfinished.add(response);
      return response;
    },

    onCall(handler) {
      takeCall = handler;
    },

    dial: call => track(new OutgoingLeg(agent, call)),

    async close() {
      takeCall = null;
      legs.forEach(leg => leg.hangUp());
      await within(FAREWELL_MS, Promise.allSettled(unfinished));
      peer?.close();
      await transport.close();
      client.close();
    },
  };
  return agent;
}
