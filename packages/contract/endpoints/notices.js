import {z} from 'zod';
import {e164Field, idField, timeField} from '../fields.js';

export const NOTICES_PER_PAGE = 100;

export const noticeSchema = z.object({
  id: idField,
  // line_turned_on: a call with no forwarding header set the line to "on".
  kind: z.enum(['voicemail', 'missed_call', 'line_turned_on', 'line_released']),
  // Why the call did not reach the user.
  reason: z
    .enum([
      'trial_ended',
      'no_balance',
      'no_notifications',
      'declined',
      'busy',
      'signed_out',
      'no_answer',
      'unreachable',
      'caller_hung_up',
      'mailbox_full',
    ])
    .nullable(),
  remoteE164: e164Field.nullable(),
  recordingId: idField.nullable(),
  at: timeField,
});

export const noticeEndpoints = {
  listNotices: {
    route: 'GET /notices',
    summary: 'List what happened while the user was away, newest first',
    response: z.object({notices: z.array(noticeSchema)}),
  },
  dismissNotices: {
    route: 'POST /notices/dismiss',
    summary: 'Remove notices that the user has read',
    body: z.object({ids: z.array(idField).min(1).max(NOTICES_PER_PAGE)}),
  },
};
