import {isIP} from 'node:net';
import {networkInterfaces} from 'node:os';

export const isWildcard = address => address === '0.0.0.0' || address === '::';
export const isLoopback = address => address.startsWith('127.');

/** The addresses to tell peers about for a socket bound to `host`, best first. */
export function reachableAddresses(host, publicIp) {
  if (publicIp || !isWildcard(host)) {
    return [publicIp ?? host];
  }
  return Object.values(networkInterfaces())
    .flat()
    .filter(({address, scopeid}) => isIP(address) === isIP(host) && !scopeid)
    .sort((a, b) => a.internal - b.internal)
    .map(({address}) => address);
}
