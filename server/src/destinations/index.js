import {isEmergencyNumber, judgeDestination, Refusal, toE164} from '#contract';

const NO_PLAN = 'This server has no Mexican numbering plan.';
const MEXICAN_REFUSALS = {
  mobile: 'This is a mobile number. In Mexico, Saidso calls landlines only.',
  unknown: 'This number is not listed as a landline in Mexico.',
};

const unsupported = reason => new Refusal('destination', undefined, {reason});

/** Which numbers an account may call. */
export function createDestinations({lookup, lines}) {
  function mexicanLineType(e164) {
    if (!lookup) {
      throw new Refusal(
        'destination',
        `Destination not supported. ${NO_PLAN}`,
        {
          reason: NO_PLAN,
        },
      );
    }
    return lookup.lineTypeOf(e164);
  }

  /** Resolves with the E.164 form of `text`, or throws a `destination` refusal. */
  async function approve({user, text}) {
    if (isEmergencyNumber(text)) {
      throw unsupported(
        'Saidso does not carry emergency calls. Use your phone’s own dialer.',
      );
    }
    const e164 = toE164(text);
    if (!e164) {
      throw unsupported('This is not a complete phone number.');
    }
    const {verdict, reason} = judgeDestination(e164, {ownE164: user.phoneE164});
    if (verdict === 'refused') {
      throw unsupported(reason);
    }
    if (verdict === 'needs_lookup') {
      const lineType = mexicanLineType(e164);
      if (lineType !== 'landline') {
        throw unsupported(MEXICAN_REFUSALS[lineType]);
      }
    } else if (await lines.isRecorderLine(e164)) {
      throw unsupported('This is a recorder line.');
    }
    return e164;
  }

  function lookUpNumber({body}) {
    const e164 = toE164(body.e164);
    if (!e164) {
      throw new Refusal('invalid', 'This is not a complete phone number.', {
        field: 'e164',
      });
    }
    return {lineType: lookup?.lineTypeOf(e164) ?? 'unknown'};
  }

  return {approve, handlers: {lookUpNumber}};
}
