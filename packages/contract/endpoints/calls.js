import {z} from 'zod';
import {countField, e164Field} from '../fields.js';

const dialled = z.object({e164: z.string().max(40)});

export const callEndpoints = {
  checkCall: {
    route: 'POST /calls/check',
    summary: 'Tell whether the account may call a number now',
    body: dialled,
    response: z.object({e164: e164Field, affordableMinutes: countField}),
  },
  lookUpNumber: {
    route: 'POST /lookup',
    summary: 'Find a number’s line type',
    body: dialled,
    response: z.object({lineType: z.enum(['landline', 'mobile', 'unknown'])}),
  },
};
