import {formatNumber, parseNumber, Refusal, toE164} from '#contract';
import {findUser, findUserByPhone} from '../accounts/queries.js';
import * as queries from './queries.js';
import {
  asOf,
  daysAfter,
  IDLE_DAYS,
  standingWarning,
  statusOf,
  WARNING_DAYS,
} from './rules.js';

const refuse = message => new Refusal('invalid', message);
const toTime = date => date?.toISOString() ?? null;

function readLineNumber(text) {
  const numberE164 = toE164(text);
  if (!numberE164?.startsWith('+1')) {
    throw refuse(`"${text}" is not a US or Canadian number.`);
  }
  return numberE164;
}

const warningText = numberE164 =>
  `Saidso: your recorder line ${formatNumber(numberE164)} closes in ${WARNING_DAYS} days. ` +
  'Buy a plan to keep it, or turn off call forwarding. Your recordings stay.';

/** The operator's side of the lines. Refusals here are written for the operator. */
export function createPool(
  {db, clock, settings, sms, apps, billing, notices},
  service,
) {
  async function list() {
    const now = clock.now();
    return (await queries.listLines(db)).map(line => {
      const status = statusOf(line, now);
      return {
        numberE164: line.numberE164,
        country: line.country,
        status,
        ownerE164: line.phoneE164,
        state: line.userId && asOf(line, now).state,
        planKind: line.kind,
        idleSince: toTime(line.idleSince),
        warnedAt: toTime(standingWarning(line, line.idleSince)),
        restsUntil: status === 'resting' ? toTime(line.restsUntil) : null,
      };
    });
  }

  async function stock(numbers) {
    const lines = numbers.map(numberE164 => ({
      numberE164,
      // An area code newer than our tables has no country yet.
      country: parseNumber(numberE164).country ?? 'US',
      stateChangedAt: clock.now(),
    }));
    const added = lines.length > 0 ? await queries.insertLines(db, lines) : [];
    return added.map(line => line.numberE164);
  }

  async function add(texts) {
    const numbers = [...new Set(texts.map(readLineNumber))];
    for (const number of numbers) {
      if (await findUserByPhone(db, number)) {
        throw refuse(`${number} is an account’s own number.`);
      }
    }
    const added = await stock(numbers);
    return {added, present: numbers.filter(number => !added.includes(number))};
  }

  async function pooledLine(text) {
    const numberE164 = readLineNumber(text);
    const line = await queries.findLine(db, numberE164);
    if (!line) {
      throw new Refusal('not_found', `${numberE164} is not in the pool.`);
    }
    return line;
  }

  async function remove(text) {
    const {id, numberE164, restsUntil} = await pooledLine(text);
    // Added again, or resold by the carrier, it would bring a stranger those calls.
    if (restsUntil > clock.now()) {
      throw refuse(
        `${numberE164} rests until ${toTime(restsUntil)}, since its former owner may still forward calls to it.`,
      );
    }
    if (!(await queries.deleteUnownedLine(db, id))) {
      throw refuse(`${numberE164} belongs to an account. Release it first.`);
    }
    return {numberE164, stillInSettings: settings.lines.includes(numberE164)};
  }

  /** Runs `act` under the owner's lock, if the owner has long had no plan. */
  async function withIdleLine(text, act) {
    const {numberE164, userId} = await pooledLine(text);
    const unowned = refuse(`${numberE164} belongs to no account.`);
    if (!userId) {
      throw unowned;
    }
    return db.transaction().execute(async trx => {
      const {idleSince} = await billing.lockAccount(trx, userId);
      if (!idleSince || daysAfter(idleSince, IDLE_DAYS) > clock.now()) {
        throw refuse(
          `The owner of ${numberE164} has had a plan or credit in the last ${IDLE_DAYS} days.`,
        );
      }
      const line = await queries.findLine(trx, numberE164);
      if (line.userId !== userId) {
        throw unowned;
      }
      const warnedAt = standingWarning(line, idleSince);
      return act({line, warnedAt, owner: await findUser(trx, userId)}, trx);
    });
  }

  async function warn(text) {
    const {
      line,
      owner,
      warnedAt: firstWarnedAt,
    } = await withIdleLine(text, found => found);
    const {id, numberE164} = line;
    try {
      await sms.send({to: owner.phoneE164, text: warningText(numberE164)});
    } catch (error) {
      throw new Refusal(
        'unavailable',
        `The warning was not sent. ${error.message}`,
      );
    }
    const warnedAt = firstWarnedAt ?? clock.now();
    await queries.updateLine(db, {id, warnedAt});
    return {
      numberE164,
      releasableAt: toTime(daysAfter(warnedAt, WARNING_DAYS)),
    };
  }

  async function release(text) {
    const {numberE164, userId} = await withIdleLine(
      text,
      async ({line, owner, warnedAt}, trx) => {
        if (!warnedAt) {
          throw refuse(`Warn the owner of ${line.numberE164} first.`);
        }
        const releasableAt = daysAfter(warnedAt, WARNING_DAYS);
        if (releasableAt > clock.now()) {
          throw refuse(
            `The owner of ${line.numberE164} has until ${toTime(releasableAt)} to answer the warning.`,
          );
        }
        await service.retire(trx, owner);
        await notices.add(trx, {userId: owner.id, kind: 'line_released'});
        return line;
      },
    );
    apps.announceChange(userId, 'account');
    apps.announceChange(userId, 'notices');
    const {restsUntil} = await queries.findLine(db, numberE164);
    return {numberE164, restsUntil: toTime(restsUntil)};
  }

  return {
    list,
    add,
    remove,
    warn,
    release,
    start: () => stock(settings.lines.map(readLineNumber)),
  };
}
