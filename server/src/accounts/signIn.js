import {Refusal} from '#contract';
import {hashPhone} from './hashes.js';
import {assertCanMail, signInMail, signInText} from './messages.js';
import {findUserByPhone, insertUser, spendTrial} from './queries.js';

// The app sends its own. This one has the most people of the zones we serve.
const DEFAULT_TIME_ZONE = 'America/New_York';

export function createSignIn(
  {db, clock, settings, sms, mail, billing, lines},
  {codes, devices},
) {
  const sendText = request =>
    codes.issue(request, code =>
      sms.send({to: request.subject, text: signInText(code)}),
    );

  /** Answers alike whether or not the number has an account with an address. */
  async function sendMail(request) {
    assertCanMail(mail);
    const {id: userId, email} =
      (await findUserByPhone(db, request.subject)) ?? {};
    return codes.issue({...request, userId, email}, code =>
      email ? mail.send({to: email, ...signInMail(code)}) : mail.check(),
    );
  }

  function requestCode({phoneE164, channel, ip}) {
    const send = channel === 'email' ? sendMail : sendText;
    return send({subject: phoneE164, channel, ip});
  }

  async function signUp(trx, {phoneE164, timeZone = DEFAULT_TIME_ZONE}) {
    const user = await insertUser(trx, {
      phoneE164,
      timeZone,
      createdAt: clock.now(),
    });
    await lines.assign(trx, user);
    await billing.openPlan(trx, {
      userId: user.id,
      withTrial: await spendTrial(trx, hashPhone(settings.secret, phoneE164)),
    });
    return user;
  }

  /** Resolves with `{userId, token}`. */
  const verifyCode = ({phoneE164, code, deviceName, timeZone}) =>
    codes.redeem({subject: phoneE164, code}, async (trx, {channel, email}) => {
      const known = await findUserByPhone(trx, phoneE164);
      // An e-mailed code proves no number, and dies with its address.
      if (channel === 'email' && !(email && email === known?.email)) {
        throw new Refusal('code_expired');
      }
      const {id: userId} = known ?? (await signUp(trx, {phoneE164, timeZone}));
      return {
        userId,
        token: await devices.enrol(trx, {userId, name: deviceName}),
      };
    });

  return {requestCode, verifyCode};
}
