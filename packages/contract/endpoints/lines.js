import {z} from 'zod';
import {e164Field, idField, timeField} from '../fields.js';

export const FORWARDING_TEST_SEC = 120;

export const lineSchema = z.object({
  id: idField,
  userId: idField,
  numberE164: e164Field,
  state: z.enum(['on', 'off', 'unknown']),
  stateChangedAt: timeField,
});

const testResult = z.object({detected: z.boolean()});

export const lineEndpoints = {
  claimLine: {
    route: 'POST /line',
    summary: 'Assign a recorder line to an account that has none',
    response: lineSchema,
  },
  setLineState: {
    route: 'PUT /line/state',
    summary: 'Say whether the carrier now forwards to the line',
    body: lineSchema.pick({state: true}),
    response: lineSchema,
  },
  startForwardingTest: {
    route: 'POST /forwarding/test',
    summary: 'Start waiting for a forwarded call',
    response: testResult,
  },
  readForwardingTest: {
    route: 'GET /forwarding/test',
    summary: 'Tell whether a forwarded call has arrived',
    response: testResult,
  },
};
