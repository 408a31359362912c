import {readFile} from 'node:fs/promises';
import {unescape} from 'node:querystring';

/**
 * Reads `scheme://user:password@host:port?ca=FILE`. `ports` holds the default
 * port of each allowed scheme; one that ends in "s" means TLS.
 */
export async function readServiceUrl(text, ports) {
  const url = URL.canParse(text) && new URL(text);
  if (!url || !ports[url.protocol] || !url.hostname) {
    throw new Error(
      `The address must look like ${Object.keys(ports)[0]}//user:password@host:port, with / ? # and % in the password percent-encoded.`,
    );
  }
  const caFile = url.searchParams.get('ca');
  return {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || ports[url.protocol],
    secure: url.protocol.endsWith('s:'),
    user: unescape(url.username),
    password: unescape(url.password),
    ca: caFile ? await readFile(caFile) : undefined,
    options: url.searchParams,
  };
}
