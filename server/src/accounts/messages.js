import {Refusal} from '#contract';
import {CODE_MINUTES} from './codeRules.js';

const CAUTION = `It works for ${CODE_MINUTES} minutes. Do not share it.`;
const IGNORE = 'If you did not ask for it, ignore this message.';

export const signInText = code => `${code} is your Saidso code. ${CAUTION}`;

export const signInMail = code => ({
  subject: 'Your Saidso sign-in code',
  text: `${signInText(code)}\n\n${IGNORE}\n`,
});

export const addressMail = code => ({
  subject: 'Confirm your e-mail address for Saidso',
  text: `Enter ${code} in Saidso to confirm this address. ${CAUTION}\n\n${IGNORE}\n`,
});

export function assertCanMail(mail) {
  if (!mail) {
    throw new Refusal(
      'unavailable',
      'This server is not set up to send e-mail.',
    );
  }
}
