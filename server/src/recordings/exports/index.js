import {randomBytes, randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {exportFileName, Refusal} from '#contract';
import {findTag} from '../../tags/queries.js';
import {createLinks} from '../links.js';
import {findListedIds, notFound} from '../queries.js';
import {streamArchive} from './archive.js';
import {measureChoice} from './queries.js';
import {approximateZipBytes, stampOf} from './rules.js';
import {seal, unseal} from './sealing.js';

// encodeURIComponent leaves these four, which a header's file name may not hold.
const headerEncoded = text =>
  encodeURIComponent(text).replace(
    /['()*]/g,
    mark => `%${mark.charCodeAt(0).toString(16)}`,
  );

export function createExports(context) {
  const {db, clock, log} = context;
  const links = createLinks(context);

  async function refuseEmpty({userId, recordingIds: ids}) {
    if (ids && (await findListedIds(db, {userId, ids})).length === 0) {
      throw notFound();
    }
    throw new Refusal('not_ready', 'There is no audio to export yet.');
  }

  async function prepareExport({userId, body}) {
    const choice = {...body, userId};
    const tag = body.tagId && (await findTag(db, {userId, id: body.tagId}));
    const size = await measureChoice(db, choice);
    if (size.count === 0) {
      await refuseEmpty(choice);
    }
    const fileName = exportFileName({
      name: `Saidso ${tag?.name ?? 'recordings'}`,
      stamp: stampOf(clock.now(), body.timeZone),
      extension: 'zip',
    });

    const id = randomUUID();
    const secret = randomBytes(32).toString('base64url');
    let sealedRequest;
    const link = links.issue(`/exports/${id}`, subject => {
      sealedRequest = seal({...choice, fileName}, `${subject} ${secret}`);
      return secret;
    });
    await db
      .insertInto('exports')
      .values({id, userId, sealedRequest, expiresAt: link.expiresAt})
      .execute();
    return {
      ...link,
      fileName,
      count: size.count,
      approximateBytes: approximateZipBytes(size),
    };
  }

  async function streamExport({method, params: {id}, query}, reply) {
    const subject = links.subjectOf(`/exports/${id}`, query);
    const row = await db
      .selectFrom('exports')
      .select('sealedRequest')
      .where('id', '=', id)
      .executeTakeFirst();
    const request =
      row && unseal(row.sealedRequest, `${subject} ${query.signature}`);
    if (!request) {
      throw new Refusal('link_expired');
    }
    reply
      .type('application/zip')
      .header(
        'content-disposition',
        `attachment; filename*=UTF-8''${headerEncoded(request.fileName)}`,
      );
    return method === 'HEAD'
      ? Readable.from([])
      : streamArchive(context, request).on('error', err =>
          log.warn({err}, 'An export was cut short'),
        );
  }

  return {
    handlers: {prepareExport, streamExport},
    removeExpired: () =>
      db.deleteFrom('exports').where('expiresAt', '<=', clock.now()).execute(),
  };
}
