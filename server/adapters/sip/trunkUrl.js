import {unescape} from 'node:querystring';

const TRUNK_URL =
  /^sip:(?:([^:\s]+):(.+)@)?([^@;]+)((?:;(?:transport|proxy)=[^@;]+)*)$/i;
const HOST_AND_PORT = /^([\w.-]+)(?::([1-9]\d*))?$/;

function readAddress(text = '') {
  const [, host, port] = HOST_AND_PORT.exec(text) ?? [];
  return host && !(port > 65535) ? {host, port: port && Number(port)} : null;
}

/**
 * `domain` is the carrier's name in our messages, and `location` is where they
 * go. Throws a sentence for the operator, which never quotes the password.
 */
export function parseTrunkUrl(url) {
  if (/^\s*sips:|;transport=tls/i.test(url)) {
    throw new Error(
      'SIP over TLS needs Kamailio in front of the server: see docs/telephony.md.',
    );
  }
  const [, user, password, domain, parameters = ''] =
    TRUNK_URL.exec(url.trim()) ?? [];
  const {transport = 'udp', proxy = domain} = Object.fromEntries(
    parameters
      .toLowerCase()
      .split(';')
      .map(parameter => parameter.split('=')),
  );
  const address = readAddress(domain) && readAddress(proxy);
  if (!address || !['udp', 'tcp'].includes(transport)) {
    throw new Error(
      'The trunk must be written as sip:[user:password@]host[:port][;transport=tcp][;proxy=host:port], with host names or IPv4 addresses.',
    );
  }
  return {
    domain,
    location: {...address, transport},
    credentials: user && {user: unescape(user), password: unescape(password)},
  };
}
