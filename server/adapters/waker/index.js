import {formatNumber} from '#contract';

/** Wakes the user with a text, which needs no push vendor. */
export const createTextWaker = ({sms}) => ({
  wake: ({phoneE164, remoteE164, link}) =>
    sms.send({
      to: phoneE164,
      text: `${formatNumber(remoteE164)} is calling you. Answer in Saidso: ${link}`,
    }),
});
