import {createSocket} from 'node:dgram';
import dns from 'node:dns/promises';
import {once} from 'node:events';
import {BlockList, isIPv4} from 'node:net';
import {after, within} from './timers.js';
import {keyOf} from './transport.js';
import {parseTrunkUrl} from './trunkUrl.js';

const SIP_PORT = 5060;
const ANY_ADDRESS = '0.0.0.0';
const FIRST_LOOKUP_MS = 3000;
const RETRY_MS = 5000;
const REFRESH_MS = 60000;
const AVOID_MS = 300000;
// An address that has left DNS still carries the calls it began.
const REMEMBER_MS = 12 * 3600 * 1000;

function parseSources(sources) {
  const list = new BlockList();
  for (const source of sources) {
    const [, address, bits = 32] = /^(.*?)(?:\/(\d+))?$/s.exec(source.trim());
    if (!isIPv4(address) || Number(bits) > 32) {
      throw new Error(
        `The trunk source "${source}" is not an IPv4 address or a range such as 192.0.2.0/24.`,
      );
    }
    list.addSubnet(address, Number(bits));
  }
  return list;
}

// RFC 3263: a name with no port is looked up as a service first.
async function findServers({host, port, transport}) {
  const records =
    port || isIPv4(host)
      ? []
      : await dns.resolveSrv(`_sip._${transport}.${host}`).catch(() => []);
  const servers = records.length
    ? records.toSorted((a, b) => a.priority - b.priority || b.weight - a.weight)
    : [{name: host, port: port ?? SIP_PORT}];
  const found = await Promise.allSettled(
    servers.map(({name}) => dns.lookup(name, {family: 4, all: true})),
  );
  return found.flatMap(({value = []}, index) =>
    value.map(({address}) => ({transport, address, port: servers[index].port})),
  );
}

// Connecting a UDP socket sends nothing: it only asks the routing table.
async function localAddressTowards({address, port}) {
  const socket = createSocket('udp4');
  try {
    socket.connect(port, address);
    await once(socket, 'connect');
    return socket.address().address;
  } finally {
    socket.close();
  }
}

const PRIVATE_NETWORKS = parseSources([
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
]);

/** The one party that we exchange SIP with: where it is, and what counts as it. */
export async function findPeer({
  url,
  extraSources = [],
  listenHost,
  publicIp,
  log,
}) {
  const {credentials, domain, location} = parseTrunkUrl(url);
  const extra = parseSources(extraSources);
  const seenAt = new Map();
  const avoidedUntil = new Map();
  let servers = [];
  let localAddress = listenHost;
  let timer;
  let closed = false;

  async function refresh() {
    try {
      const found = await findServers(location);
      if (found.length === 0) {
        throw new Error(`The name ${location.host} has no IPv4 address.`);
      }
      servers = found;
      const now = performance.now();
      servers.forEach(({address}) => seenAt.set(address, now));
      seenAt.forEach((at, key) => now - at > REMEMBER_MS && seenAt.delete(key));
      if (listenHost === ANY_ADDRESS) {
        localAddress = await localAddressTowards(servers[0]);
      }
    } catch (err) {
      log.warn({err}, 'The trunk cannot be found');
    }
    if (!closed) {
      timer = after(servers.length ? REFRESH_MS : RETRY_MS, refresh);
    }
  }
  await within(FIRST_LOOKUP_MS, refresh());

  const isAvoided = hop => avoidedUntil.get(keyOf(hop)) > performance.now();
  const listensOn = port => servers.some(server => server.port === port);

  return {
    ...location,
    credentials,
    domain,

    /** Ours, as the trunk reaches it. No NAT stands between us and a private address. */
    ownAddress: () =>
      servers.some(({address}) => PRIVATE_NETWORKS.check(address))
        ? localAddress
        : (publicIp ?? localAddress),

    /** The servers to try in order, with those that lately failed last. */
    hops: () => servers.toSorted((a, b) => isAvoided(a) - isAvoided(b)),

    avoid: hop =>
      servers.includes(hop) &&
      avoidedUntil.set(keyOf(hop), performance.now() + AVOID_MS),

    /**
     * Carriers send from any port. On our own address only the port tells the
     * trunk from other programs, and a TCP client cannot choose its port.
     */
    admits: ({transport, address, port}) =>
      (seenAt.has(address) &&
        (address !== localAddress ||
          listensOn(port) ||
          (transport === 'tcp' && location.transport === 'tcp'))) ||
      extra.check(address),

    /**
     * Where to answer a request: always at the address it came from. The port
     * in its Via is believed only when the trunk is known to listen there.
     */
    returnHop(source, via) {
      const viaPort = via.port ?? SIP_PORT;
      if (source.transport === 'tcp') {
        const port = listensOn(viaPort) ? viaPort : servers[0]?.port;
        return {...source, port: port ?? source.port};
      }
      const wantsViaPort = !('rport' in via.params) && listensOn(viaPort);
      return wantsViaPort ? {...source, port: viaPort} : source;
    },

    /** Follows a dialog to another of the trunk's servers, and nowhere else. */
    hopTowards({host, port}, current) {
      const named = {
        transport: current.transport,
        address: host,
        port: port || SIP_PORT,
      };
      const isSibling =
        host !== current.address &&
        isIPv4(host) &&
        listensOn(named.port) &&
        this.admits(named);
      return isSibling ? named : current;
    },

    close() {
      closed = true;
      clearTimeout(timer);
    },
  };
}
