import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import {pipeline} from 'node:stream';
import {text} from 'node:stream/consumers';
import {AwsV4Signer} from 'aws4fetch';

const SILENCE_LIMIT_MS = 30000;

async function describeFile(path) {
  const hash = createHash('sha256');
  let size = 0;
  for await (const bytes of createReadStream(path)) {
    hash.update(bytes);
    size += bytes.length;
  }
  // The store refuses an upload that does not match its signed hash.
  return {'content-length': size, 'x-amz-content-sha256': hash.digest('hex')};
}

const exchange = ({url, method, headers}, path) =>
  new Promise((resolve, reject) => {
    const request = (url.protocol === 'https:' ? https : http).request(url, {
      method,
      headers: Object.fromEntries(headers),
      timeout: SILENCE_LIMIT_MS,
    });
    request.on('timeout', () => request.destroy(new Error('no answer')));
    request.on('error', reject);
    request.on('response', response => {
      // From here on the reader sets the pace, and a paused player reads nothing.
      request.setTimeout(0);
      resolve(response);
    });
    if (path) {
      pipeline(
        createReadStream(path),
        request,
        error => error && reject(error),
      );
    } else {
      request.end();
    }
  });

/** Any S3-compatible store, at `https://key:secret@host/bucket[/prefix][?region=name]`. */
export async function openS3Storage({url}) {
  const {origin, pathname, username, password, searchParams} = new URL(url);
  const base = origin + pathname.replace(/\/*$/, '/');
  const account = {
    service: 's3',
    region: searchParams.get('region') ?? undefined,
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
  };

  async function send(method, key, {headers, path} = {}) {
    const signer = new AwsV4Signer({
      ...account,
      method,
      headers,
      url: base + encodeURIComponent(key),
    });
    const response = await exchange(await signer.sign(), path).catch(cause => {
      throw new Error(
        `The store at ${base} cannot be reached (${cause.code ?? cause.message}).`,
        {cause},
      );
    });
    if (response.statusCode >= 300) {
      const [, code] = /<Code>(\w+)</.exec(await text(response)) ?? [];
      throw new Error(
        `The store at ${base} refused a ${method} (${code ?? response.statusCode}).`,
      );
    }
    return response;
  }

  const command = async (...request) => {
    await text(await send(...request));
  };

  return {
    put: async (key, path) =>
      command('PUT', key, {path, headers: await describeFile(path)}),
    read: (key, range) =>
      send('GET', key, {
        headers: range && {range: `bytes=${range.start}-${range.end}`},
      }),
    remove: key => command('DELETE', key),

    async check() {
      for (const method of ['PUT', 'GET', 'DELETE']) {
        await command(method, 'saidso-check');
      }
    },
  };
}
