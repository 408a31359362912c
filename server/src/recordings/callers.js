import {sql} from 'kysely';
import {z} from 'zod';
import {e164Field} from '#contract';
import {pageOf, readCursor} from './paging.js';
import {anyOf, isPast, listedOf} from './queries.js';

const CALLERS_PER_PAGE = 1000;
const WITHHELD = '';

/** Brings the By caller list up to date, in the transaction that listed or deleted recordings of these numbers. */
export async function recountCallers(trx, userId, remoteNumbers) {
  const numbers = [
    ...new Set(remoteNumbers.map(number => number ?? WITHHELD)),
  ].sort();
  // Locked first, so that the count sees the work of whoever held the lock before.
  await sql`
    insert into callers (user_id, number) select ${userId}, unnest(${numbers}::text[])
    on conflict (user_id, number) do update set count = 0
  `.execute(trx);
  const callsWhere = condition =>
    listedOf(trx, userId).select('startedAt').where(condition);
  const calls = callsWhere(sql`remote_e164 = number`).unionAll(
    callsWhere(sql`remote_e164 is null and number = ${WITHHELD}`),
  );
  await sql`
    update callers set (count, last_at) = (select count(*), max(started_at) from ${calls} as calls)
    where user_id = ${userId} and number = ${anyOf(numbers)}
  `.execute(trx);
  await trx
    .deleteFrom('callers')
    .where(({and}) => and({userId, count: 0}))
    .where('number', '=', anyOf(numbers))
    .execute();
}

export const callerRoutes = ({db}) => ({
  async listCallers({userId, query}) {
    const cursor = readCursor(query.cursor, e164Field.or(z.literal(WITHHELD)));
    const found = await db
      .selectFrom('callers')
      .select(['number as id', 'count', 'lastAt'])
      .where('userId', '=', userId)
      .where(isPast(cursor, 'lastAt', 'number'))
      .orderBy('lastAt', 'desc')
      .orderBy('number', 'desc')
      .limit(CALLERS_PER_PAGE + 1)
      .execute();
    const {rows, nextCursor} = pageOf(found, CALLERS_PER_PAGE, 'lastAt');
    return {
      callers: rows.map(({id, count, lastAt}) => ({
        remoteE164: id === WITHHELD ? null : id,
        count,
        lastAt: lastAt.toISOString(),
      })),
      nextCursor,
    };
  },
});
