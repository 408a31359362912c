import {unescape} from 'node:querystring';

const TRUNK_URL =
  /^sip:(?:\/\/)?(?:(?<user>[^:\s]+):(?<password>.+)@)?(?<host>[\w.-]+)(?::(?<port>\d+))?\/?(?:;transport=(?<transport>udp|tcp))?$/i;

/** Throws a sentence for the operator, which never quotes the password. */
export function parseTrunkUrl(url) {
  if (/^\s*sips:|;transport=tls/i.test(url)) {
    throw new Error(
      'SIP over TLS needs Kamailio in front of the server: see docs/telephony.md.',
    );
  }
  const {
    user,
    password,
    host,
    port,
    transport = 'udp',
  } = TRUNK_URL.exec(url.trim())?.groups ?? {};
  if (!host || Number(port) === 0 || Number(port) > 65535) {
    throw new Error(
      'The trunk must be written as sip:[user:password@]host[:port][;transport=tcp], with a host name or an IPv4 address.',
    );
  }
  return {
    host,
    port: port && Number(port),
    transport: transport.toLowerCase(),
    credentials: user && {user: unescape(user), password: unescape(password)},
  };
}
