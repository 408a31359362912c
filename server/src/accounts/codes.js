import {randomInt, randomUUID} from 'node:crypto';
import {normalizeIP} from '@fastify/rate-limit';
import {sql} from 'kysely';
import {Refusal} from '#contract';
import {DAY_MS, HOUR_MS} from '../calendar.js';
import {
  describeWait,
  liveCodes,
  RESEND_AFTER_SEC,
  secondsToWait,
} from './codeRules.js';
import {keyedHash} from './hashes.js';

const takeTurn = (trx, name) =>
  sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(trx);

const newestFirst = trx => trx.selectFrom('codes').orderBy('sentAt', 'desc');

const codesFor = (trx, subjectHash) =>
  newestFirst(trx).selectAll().where('subjectHash', '=', subjectHash).execute();

/**
 * One-time codes. A `subject` is what a code is asked for: a phone number that
 * signs in, or the id of an account that proves an e-mail address.
 */
export function createCodes({db, clock, settings, log}) {
  const hash = (...parts) => keyedHash(settings.secret, ...parts);

  async function assertUnderLimits(trx, {subjectHash, channel, requesterHash}) {
    const now = clock.now();
    const fromServer = await newestFirst(trx)
      .select(['sentAt', 'requesterHash'])
      .where('sentAt', '>', new Date(now - HOUR_MS))
      .execute();
    const sent = {
      fromServer,
      fromRequester: fromServer.filter(
        code => code.requesterHash === requesterHash,
      ),
      toSubject: (await codesFor(trx, subjectHash)).filter(
        code => code.channel === channel,
      ),
    };
    const retryAfterSec = secondsToWait(sent, settings, now);
    if (retryAfterSec > 0) {
      throw new Refusal(
        'rate_limited',
        `You can ask for another code ${describeWait(retryAfterSec)}.`,
        {retryAfterSec},
      );
    }
  }

  /** Makes a code and hands it to `deliver`. One that cannot be delivered never counts. */
  async function issue({subject, channel, ip, userId, email}, deliver) {
    const id = randomUUID();
    const code = String(randomInt(1e6)).padStart(6, '0');
    const row = {
      id,
      channel,
      userId,
      email,
      subjectHash: hash('subject', subject),
      codeHash: hash('code', id, code),
      requesterHash: hash('requester', normalizeIP(ip)),
    };
    await db.transaction().execute(async trx => {
      await takeTurn(trx, 'issue a code');
      await assertUnderLimits(trx, row);
      await trx
        .insertInto('codes')
        .values({...row, sentAt: clock.now()})
        .execute();
    });
    try {
      await deliver(code);
    } catch (error) {
      log.error({err: error, channel}, 'A code could not be sent');
      await db.deleteFrom('codes').where('id', '=', id).execute();
      throw new Refusal(
        'unavailable',
        'The code could not be sent. Try again soon.',
      );
    }
    return {resendAfterSec: RESEND_AFTER_SEC};
  }

  /**
   * Spends the code and runs `onProven(trx, {channel, email})` in the same
   * transaction, so the code stays good if that fails.
   */
  async function redeem({subject, code}, onProven) {
    const subjectHash = hash('subject', subject);
    const {refusal, result} = await db.transaction().execute(async trx => {
      await takeTurn(trx, subjectHash);
      const live = liveCodes(await codesFor(trx, subjectHash), clock.now());
      if (live.length === 0) {
        return {refusal: 'code_expired'};
      }
      const match = live.find(
        ({id, codeHash}) => codeHash === hash('code', id, code),
      );
      await trx
        .updateTable('codes')
        .set(match ? {used: true} : {tries: sql`tries + 1`})
        .where(
          'id',
          'in',
          live.map(({id}) => id),
        )
        .execute();
      // Returned and not thrown, so that a wrong try is committed.
      return match
        ? {result: await onProven(trx, match)}
        : {refusal: 'wrong_code'};
    });
    if (refusal) {
      throw new Refusal(refusal);
    }
    return result;
  }

  const forgetOld = () =>
    db
      .deleteFrom('codes')
      .where('sentAt', '<', new Date(clock.now() - DAY_MS))
      .execute();

  return {issue, redeem, forgetOld};
}
