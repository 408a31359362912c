import {isIPv6} from 'node:net';
import {NO_RESPONSE} from './clientTransactions.js';
import {isSuccess, randomToken} from './message.js';
import {refusesCredentials, startRegistration} from './registration.js';
import {within} from './timers.js';
import {openUserAgent} from './userAgent.js';

const CHECK_MS = 4000;

function sendOptions(agent) {
  const uri = `sip:${agent.peer.domain}`;
  const user = agent.peer.credentials?.user ?? 'saidso';
  const identity = {
    from: `<${agent.ownUri(user)}>;tag=${randomToken()}`,
    to: `<${uri}>`,
    'call-id': randomToken(),
  };
  let seq = 0;
  return agent.request(
    () => ({
      method: 'OPTIONS',
      uri,
      headers: {...identity, cseq: {seq: ++seq, method: 'OPTIONS'}},
    }),
    {patienceMs: CHECK_MS},
  );
}

async function check(agent, registration) {
  const {host, domain, transport, hops} = agent.peer;
  if (hops().length === 0) {
    throw new Error(`The trunk's name, ${host}, has no IPv4 address in DNS.`);
  }
  const [probe, registered = NO_RESPONSE] = await Promise.all([
    sendOptions(agent),
    within(CHECK_MS, registration?.outcome()),
  ]);
  if (probe === NO_RESPONSE && registered === NO_RESPONSE) {
    throw new Error(
      `The trunk at ${domain} does not answer over ${transport.toUpperCase()}. Check its address, the firewall, and that the carrier allows this server's address.`,
    );
  }
  if (refusesCredentials(registered)) {
    throw new Error(
      `The trunk refused the user name or password (SIP ${registered.status}).`,
    );
  }
  if (registration && !isSuccess(registered)) {
    throw new Error(
      `The trunk did not accept our registration (SIP ${registered.status}). If the carrier sends calls to a fixed address, turn registration off.`,
    );
  }
  if (probe.status === 503) {
    throw new Error('The trunk says that it is out of service (SIP 503).');
  }
}

/**
 * A carrier's SIP trunk. It opens even while the carrier is unreachable.
 *
 * @returns {Promise<import('../../src/ports/trunk.js').Trunk & {address: {host: string, port: number}}>}
 */
export async function openSipTrunk({
  listen,
  trunkUrl,
  publicIp,
  extraSources,
  register = true,
  log,
}) {
  if (isIPv6(listen.host)) {
    throw new Error('SIP must listen on an IPv4 address.');
  }
  const agent = await openUserAgent({listen, publicIp, log});
  try {
    await agent.pairWith(trunkUrl, extraSources);
  } catch (error) {
    await agent.close();
    throw error;
  }
  const registration =
    register && agent.peer.credentials ? startRegistration(agent) : null;

  function close() {
    registration?.stop();
    return agent.close();
  }

  let closing;
  return {
    address: agent.transport.address,
    onCall: agent.onCall,
    dial: ({to, from, negotiator}) => agent.dial({to, from, negotiator}),
    check: () => check(agent, registration),
    close: () => (closing ??= close()),
  };
}
