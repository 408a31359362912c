import {createHmac, timingSafeEqual} from 'node:crypto';
import {Readable} from 'node:stream';
import parseRange from 'range-parser';
import {Refusal} from '#contract';
import {createLinks} from './links.js';
import {isListed, listedOf, notFound} from './queries.js';

const UNSATISFIABLE = -1;

function isSame(given, expected) {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}

/** One range, or null for the whole file, which HTTP allows as the answer to any other request. */
function rangeOf({range, 'if-range': ifRange}, {sizeBytes, etag}) {
  if (!range?.startsWith('bytes=') || (ifRange && ifRange !== etag)) {
    return null;
  }
  // The parser refuses a tail longer than the file, where HTTP means all of it.
  const ranges = parseRange(
    sizeBytes,
    range.replace(/(?<==-)\d+$/, tail => Math.min(tail, sizeBytes)),
    {combine: true},
  );
  if (ranges === UNSATISFIABLE) {
    return UNSATISFIABLE;
  }
  return ranges.length === 1 ? ranges[0] : null;
}

export function audioRoutes({db, storage, clock, settings, publicUrl, log}) {
  const links = createLinks({clock, publicUrl});
  const sign = subject =>
    createHmac('sha256', settings.secret).update(subject).digest('base64url');

  const readStored = (key, range) =>
    storage.read(key, range).catch(err => {
      log.error({err}, 'Could not read audio from the store');
      throw new Refusal(
        'unavailable',
        'The audio cannot be reached right now. Try again soon.',
      );
    });

  return {
    async readAudioLink({userId, params: {id}}) {
      const {audioKey, state} = await listedOf(db, userId)
        .select(['audioKey', 'state'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow(notFound);
      if (!audioKey) {
        throw new Refusal(
          'not_ready',
          state === 'failed'
            ? 'The audio of this call could not be saved.'
            : undefined,
        );
      }
      return links.issue(`/audio/${id}`, sign);
    },

    async streamAudio({method, headers, params: {id}, query}, reply) {
      if (
        !isSame(query.signature, sign(links.subjectOf(`/audio/${id}`, query)))
      ) {
        throw new Refusal('link_expired');
      }
      const {audioKey, sizeBytes, sha256} = await db
        .selectFrom('recordings')
        .innerJoin('users', 'users.id', 'recordings.userId')
        .select(['audioKey', 'sizeBytes', 'sha256'])
        .where('recordings.id', '=', id)
        .where('users.phoneE164', 'is not', null)
        .where(isListed)
        .executeTakeFirstOrThrow(notFound);
      const etag = `"${sha256}"`;
      const range = rangeOf(headers, {sizeBytes, etag});
      if (range === UNSATISFIABLE) {
        reply.code(416).header('content-range', `bytes */${sizeBytes}`);
        return new Refusal(
          'invalid',
          'That range is outside the file.',
        ).toJSON();
      }

      const body =
        method === 'HEAD'
          ? Readable.from([])
          : await readStored(audioKey, range ?? undefined);
      reply.type('audio/mpeg').headers({
        etag,
        'accept-ranges': 'bytes',
        'content-length': range ? range.end - range.start + 1 : sizeBytes,
        // The link is the permission, also for an app opened under another name for this host.
        'cross-origin-resource-policy': 'cross-origin',
      });
      if (range) {
        reply
          .code(206)
          .header(
            'content-range',
            `bytes ${range.start}-${range.end}/${sizeBytes}`,
          );
      }
      return body;
    },
  };
}
