import {createHash} from 'node:crypto';
import {createReadStream, createWriteStream, statSync} from 'node:fs';
import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';

async function request(url, headers) {
  const {host, pathname} = new URL(url);
  const response = await fetch(url, {headers}).catch(error => {
    throw new Error(
      `Could not reach ${host} for the speech model (${error.cause?.code ?? error.message}).`,
    );
  });
  if (!response.ok) {
    throw new Error(`${host} answered ${response.status} for ${pathname}.`);
  }
  return response;
}

// The hub lists a large file's SHA-256, and any other's git object id.
async function isIntact(path, {size, oid, lfs}) {
  const hash = lfs
    ? createHash('sha256')
    : createHash('sha1').update(`blob ${size}\0`);
  await pipeline(createReadStream(path, {highWaterMark: 2 ** 20}), hash);
  return hash.digest('hex') === (lfs?.oid ?? oid);
}

/** A model on a Hugging Face hub, whose files are to be downloaded into `folder`. */
export async function openHubModel({hubUrl, model}, folder) {
  const listing = await (
    await request(`${hubUrl}/api/models/${model}/tree/main`)
  ).json();

  function describe(name) {
    const entry = listing.find(({path}) => path === name);
    if (!entry) {
      throw new Error(`${model} has no ${name}.`);
    }
    const path = join(folder, name);
    return {
      ...entry,
      path,
      present: statSync(path, {throwIfNoEntry: false})?.size ?? 0,
    };
  }

  /** Goes on from where an earlier attempt stopped. */
  async function download(name, onProgress) {
    const {path, present, ...entry} = describe(name);
    if (present < entry.size) {
      const url = `${hubUrl}/${model}/resolve/main/${name}`;
      const {status, body} = await request(
        url,
        present ? {range: `bytes=${present}-`} : {},
      );
      let received = status === 206 ? present : 0;
      const file = createWriteStream(path, {flags: received ? 'a' : 'w'});
      const counted = Readable.from(body).map(chunk => {
        onProgress?.((received += chunk.length) / entry.size);
        return chunk;
      });
      await pipeline(counted, file).catch(error => {
        throw new Error(
          `The download of ${model} broke off (${error.message}).`,
        );
      });
    }
    if (!(await isIntact(path, entry))) {
      await rm(path);
      throw new Error(`${name} of ${model} does not match its checksum.`);
    }
  }

  return {describe, download};
}
