const TIME_FIELDS = [
  'trialEndsAt',
  'periodEnd',
  'idleSince',
  'nextFeeAt',
  'dueAt',
];
const JSON_FIELDS = [
  'owedDays',
  'paidPeriodEnds',
  'waitingProducts',
  'reservations',
  'consent',
];

const convert = (source, fields, change) =>
  Object.fromEntries(
    fields.map(field => [field, source[field] && change(source[field])]),
  );

const toRow = plan => ({
  ...plan,
  ...convert(plan, TIME_FIELDS, ms => new Date(ms)),
  ...convert(plan, JSON_FIELDS, JSON.stringify),
});

const fromRow = row =>
  row && {...row, ...convert(row, TIME_FIELDS, date => date.getTime())};

const planRow = (db, userId) =>
  db.selectFrom('plans').selectAll().where('userId', '=', userId);

export const findPlan = async (db, userId) =>
  fromRow(await planRow(db, userId).executeTakeFirst());

export const lockPlan = async (trx, userId) =>
  fromRow(await planRow(trx, userId).forUpdate().executeTakeFirst());

export async function timeZoneOf(trx, userId) {
  const {timeZone} = await trx
    .selectFrom('users')
    .select('timeZone')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return timeZone;
}

export const insertPlan = (trx, plan) =>
  trx.insertInto('plans').values(toRow(plan)).execute();

export const deletePlan = (trx, userId) =>
  trx.deleteFrom('plans').where('userId', '=', userId).execute();

export async function savePlan(trx, {plan, entries}) {
  const {userId} = plan;
  await trx
    .updateTable('plans')
    .set(toRow(plan))
    .where('userId', '=', userId)
    .execute();
  if (entries.length > 0) {
    await trx
      .insertInto('usageEntries')
      .values(
        entries.map(entry => ({...entry, userId, at: new Date(entry.at)})),
      )
      .execute();
  }
}

export const listDuePlans = (db, now) =>
  db.selectFrom('plans').select('userId').where('dueAt', '<=', now).execute();

export const findTalkEntry = (trx, callId) =>
  trx
    .selectFrom('usageEntries')
    .selectAll()
    .where('callId', '=', callId)
    .executeTakeFirst();

export const listEntries = (db, {userId, fromPosition, limit}) =>
  db
    .selectFrom('usageEntries')
    .leftJoin('calls', 'calls.id', 'usageEntries.callId')
    .selectAll('usageEntries')
    .select(['calls.remoteE164', 'calls.direction', 'calls.startedAt'])
    .where('usageEntries.userId', '=', userId)
    .where('position', '<=', fromPosition)
    .where('position', '>', fromPosition - limit)
    .orderBy('position', 'desc')
    .execute();

/** Returns null if the receipt is new, and otherwise the row of its first use. */
export async function claimReceipt(trx, receipt) {
  const claimed = await trx
    .insertInto('receipts')
    .values(receipt)
    .onConflict(conflict => conflict.doNothing())
    .returning('transactionId')
    .executeTakeFirst();
  return claimed
    ? null
    : trx
        .selectFrom('receipts')
        .select('userId')
        .where('transactionId', '=', receipt.transactionId)
        .executeTakeFirstOrThrow();
}
