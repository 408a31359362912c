import {z} from 'zod';
import {isHomeNumber} from '../destinations.js';
import {
  countField,
  e164Field,
  idField,
  textField,
  timeField,
  timeZoneField,
} from '../fields.js';
import {toE164} from '../phoneNumbers.js';
import {plainText} from '../text.js';
import {planSchema} from './billing.js';
import {lineSchema} from './lines.js';

export const ownNumberField = z
  .string()
  .max(40, {abort: true})
  .overwrite(text => toE164(text) ?? '')
  .refine(isHomeNumber, 'Enter a US or Canadian mobile number.');

export const codeField = z
  .string()
  .overwrite(text => plainText(text).replace(/[\s.\p{Pd}]/gu, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an e-mail address.'));

export const userSchema = z.object({
  id: idField,
  phoneE164: e164Field,
  callerIdVerified: z.boolean(),
  createdAt: timeField,
  announceRecording: z.boolean(),
  textWhenUnreachable: z.boolean(),
  timeZone: z.string(),
  email: z.string().nullable(),
});

export const accountSchema = z.object({
  user: userSchema,
  // Null after the operator has released an idle line.
  recorderLine: lineSchema.nullable(),
  plan: planSchema,
});

const codeSent = z.object({resendAfterSec: countField});

export const accountEndpoints = {
  requestCode: {
    route: 'POST /auth/code',
    summary:
      'Send a sign-in code by text, or to the account’s verified e-mail address',
    access: 'public',
    body: z.object({
      phoneE164: ownNumberField,
      channel: z.enum(['sms', 'email']).default('sms'),
    }),
    response: codeSent,
  },
  verifyCode: {
    route: 'POST /auth/verify',
    summary: 'Exchange a code for a token, creating the account the first time',
    access: 'public',
    body: z.object({
      phoneE164: ownNumberField,
      code: codeField,
      // The device supplies these, so the user could not mend a bad one.
      deviceName: textField(60).optional().catch(undefined),
      timeZone: timeZoneField.optional().catch(undefined),
    }),
    response: accountSchema.extend({token: z.string()}),
  },
  signOut: {route: 'POST /auth/sign-out', summary: 'Revoke this token'},
  readAccount: {
    route: 'GET /me',
    summary: 'Read the account',
    response: accountSchema,
  },
  updateAccount: {
    route: 'PATCH /me',
    summary: 'Change the account’s preferences',
    body: z
      .strictObject({
        announceRecording: z.boolean(),
        textWhenUnreachable: z.boolean(),
        timeZone: timeZoneField,
      })
      .partial(),
    response: accountSchema,
  },
  eraseAccount: {
    route: 'DELETE /me',
    summary: 'Delete the account and all its recordings',
  },
  requestEmailCode: {
    route: 'POST /me/email',
    summary: 'Send a code that proves an e-mail address',
    body: z.object({email: emailField}),
    response: codeSent,
  },
  confirmEmail: {
    route: 'POST /me/email/verify',
    summary: 'Keep the e-mail address that the code was sent to',
    body: z.object({code: codeField}),
    response: accountSchema,
  },
  removeEmail: {
    route: 'DELETE /me/email',
    summary: 'Forget the e-mail address',
    response: accountSchema,
  },
  listDevices: {
    route: 'GET /devices',
    summary: 'List the signed-in devices',
    response: z.object({
      devices: z.array(
        z.object({
          id: idField,
          name: z.string(),
          signedInAt: timeField,
          lastSeenAt: timeField,
          current: z.boolean(),
        }),
      ),
    }),
  },
  updateDevice: {
    route: 'PATCH /devices/current',
    summary: 'Report whether this device may show an incoming call',
    body: z.object({notificationsAllowed: z.boolean()}),
  },
  signOutOthers: {
    route: 'DELETE /devices/others',
    summary: 'Sign out every other device',
  },
};
