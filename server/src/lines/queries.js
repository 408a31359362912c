import {sql} from 'kysely';

const lineWhere = (db, column, value) =>
  db.selectFrom('lines').selectAll().where(column, '=', value);

export const findLineOf = (db, userId) =>
  lineWhere(db, 'userId', userId).executeTakeFirst();

export const findLine = (db, numberE164) =>
  lineWhere(db, 'numberE164', numberE164).executeTakeFirst();

/** The number's old line if it is unowned, else a free one, from `country` if there is one. */
export const lockFreeLine = (trx, {ownerHash, country, now}) =>
  trx
    .selectFrom('lines')
    .select('id')
    .where('userId', 'is', null)
    .where(({or, eb}) =>
      or([
        eb('formerOwnerHash', '=', ownerHash),
        eb('restsUntil', 'is', null),
        eb('restsUntil', '<=', now),
      ]),
    )
    .orderBy(sql`former_owner_hash is distinct from ${ownerHash}`)
    .orderBy(sql`country <> ${country}`)
    .orderBy('restsUntil', order => order.asc().nullsFirst())
    .orderBy('numberE164')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();

export const updateLine = (db, {id, ...changes}) =>
  db
    .updateTable('lines')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const extendRest = (db, id, restsUntil) =>
  db
    .updateTable('lines')
    .set({restsUntil})
    .where('id', '=', id)
    .where('userId', 'is', null)
    .execute();

/** Resolves with those that were not in the pool yet. */
export const insertLines = (db, lines) =>
  db
    .insertInto('lines')
    .values(lines)
    .onConflict(conflict => conflict.doNothing())
    .returning('numberE164')
    .execute();

export const deleteUnownedLine = (db, id) =>
  db
    .deleteFrom('lines')
    .where('id', '=', id)
    .where('userId', 'is', null)
    .returning('id')
    .executeTakeFirst();

export const listLines = db =>
  db
    .selectFrom('lines')
    .leftJoin('users', 'users.id', 'lines.userId')
    .leftJoin('plans', 'plans.userId', 'lines.userId')
    .selectAll('lines')
    .select(['users.phoneE164', 'plans.kind', 'plans.idleSince'])
    .orderBy('numberE164')
    .execute();
