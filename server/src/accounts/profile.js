import {Refusal} from '#contract';
import {lineView} from '../lines/routes.js';
import {addressMail, assertCanMail} from './messages.js';
import {findUser, updateUser} from './queries.js';

/** Reading and changing a signed-in account. */
export function createProfile({db, mail, apps, billing, lines}, {codes}) {
  async function read(userId) {
    const [user, line, plan] = await Promise.all([
      findUser(db, userId),
      lines.lineOf(userId),
      billing.planOf(userId),
    ]);
    if (!user) {
      throw new Refusal('unauthorized');
    }
    return {
      user: {...user, createdAt: user.createdAt.toISOString()},
      recorderLine: lineView(line),
      plan,
    };
  }

  async function update(userId, changes) {
    if (Object.keys(changes).length > 0) {
      await db.transaction().execute(async trx => {
        if (changes.timeZone) {
          await billing.changeTimeZone(trx, userId, changes.timeZone);
        }
        await updateUser(trx, userId, changes);
      });
      apps.announceChange(userId, 'account');
    }
    return read(userId);
  }

  function requestEmailCode({userId, email, ip}) {
    assertCanMail(mail);
    return codes.issue(
      {subject: userId, channel: 'email', ip, userId, email},
      code => mail.send({to: email, ...addressMail(code)}),
    );
  }

  async function confirmEmail(userId, code) {
    await codes.redeem({subject: userId, code}, (trx, {email}) =>
      updateUser(trx, userId, {email}),
    );
    apps.announceChange(userId, 'account');
    return read(userId);
  }

  return {read, update, requestEmailCode, confirmEmail};
}
