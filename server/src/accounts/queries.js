const userWhere = (db, column, value) =>
  db
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();

export const findUser = (db, id) => userWhere(db, 'id', id);

export const findUserByPhone = (db, phoneE164) =>
  userWhere(db, 'phoneE164', phoneE164);

export const insertUser = (trx, user) =>
  trx.insertInto('users').values(user).returningAll().executeTakeFirstOrThrow();

export const updateUser = (db, id, changes) =>
  db.updateTable('users').set(changes).where('id', '=', id).execute();

export const listErasedUsers = db =>
  db.selectFrom('users').select('id').where('phoneE164', 'is', null).execute();

export const deleteUser = (db, id) =>
  db.deleteFrom('users').where('id', '=', id).execute();

/** Resolves with whether the number still had its trial. */
export async function spendTrial(trx, phoneHash) {
  const spent = await trx
    .insertInto('spentTrials')
    .values({phoneHash})
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  return Boolean(spent);
}
