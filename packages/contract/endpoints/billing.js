import {z} from 'zod';
import {
  countField,
  cursorField,
  e164Field,
  idField,
  timeField,
} from '../fields.js';

export const RATES = {
  trialDays: 7,
  trialMinutes: 30,
  talkCentsPerMinute: 5,
  recorderCentsPerDay: 10,
  includedMinutes: 100,
  // How long a subscription waits for proof of its renewal.
  graceDays: 3,
};

/** What each product grants. Prices are the stores' to say. */
export const CATALOGUE = {
  'subscription.monthly': {
    kind: 'subscription',
    minutes: RATES.includedMinutes,
  },
  'pack.100': {kind: 'pack', minutes: 100},
  'pack.1000': {kind: 'pack', minutes: 1000},
  'credit.500': {kind: 'credit', cents: 500},
  'credit.2000': {kind: 'credit', cents: 2000},
};

/** `85¢`, `$5.00`. */
export const formatCents = cents =>
  cents < 100 ? `${cents}¢` : `$${(cents / 100).toFixed(2)}`;

/** `$4.85 of credit`, `1 minute`. No plan or product holds both. */
export const describeAmount = ({cents, minutes}) =>
  cents > 0
    ? `${formatCents(cents)} of credit`
    : `${minutes} ${minutes === 1 ? 'minute' : 'minutes'}`;

export const productIdField = z.enum(Object.keys(CATALOGUE));

export const planSchema = z.object({
  userId: idField,
  kind: z.enum(['trial', 'prepaid', 'subscription', 'none']),
  trialEndsAt: timeField.nullable(),
  creditCents: countField,
  // Also holds the trial's minutes.
  includedMinutesLeft: countField,
  packMinutes: countField,
  periodEnd: timeField.nullable(),
  // Later than `periodEnd` when further periods are paid for.
  paidThrough: timeField.nullable(),
  storeProductId: z.string().nullable(),
  affordableMinutes: countField,
  // What a call would be refused with now.
  refusal: z.enum(['add_credit', 'subscribe']).nullable(),
  // Paid for, and granted once the user confirms what the switch forfeits.
  waitingProducts: z.array(productIdField),
});

/** `minutes` and `amountCents` are never negative: `type` says which way they went. */
export const usageEntrySchema = z.object({
  id: idField,
  userId: idField,
  type: z.enum(['talk', 'recorderDay', 'purchase', 'forfeit']),
  minutes: countField.nullable(),
  amountCents: countField,
  at: timeField,
  callId: idField.nullable(),
  // Signed. Summed over the log, they give the plan's three balances.
  creditChange: z.int(),
  includedChange: z.int(),
  packChange: z.int(),
  // A purchase's product, or 'trial'.
  productId: z.string().nullable(),
  // The calendar day that a recorder fee pays for.
  day: z.iso.date().nullable(),
  reason: z.enum(['switch', 'period_ended', 'trial_ended']).nullable(),
  call: z
    .object({
      remoteE164: e164Field.nullable(),
      direction: z.enum(['inbound', 'outbound']),
      startedAt: timeField,
      talkSec: countField,
    })
    .nullable(),
});

const forfeitSchema = z.object({cents: countField, minutes: countField});

export const billingEndpoints = {
  readPlan: {
    route: 'GET /plan',
    summary: 'Read the plan and its usage entries, newest first',
    query: z.object({
      cursor: cursorField
        .regex(/^\d*$/, 'That cursor is not valid.')
        .optional(),
    }),
    response: z.object({
      plan: planSchema,
      usage: z.array(usageEntrySchema),
      nextCursor: cursorField.nullable(),
    }),
  },
  quotePurchase: {
    route: 'POST /billing/quote',
    summary: 'Tell what buying a product would forfeit',
    body: z.object({productId: productIdField}),
    response: z.object({
      forfeit: forfeitSchema.nullable(),
      // False when the server would refuse the receipt, so nobody should pay.
      takesPurchases: z.boolean(),
    }),
  },
  confirmForfeit: {
    route: 'POST /billing/confirm',
    summary:
      'Agree to what a product forfeits: now if it is waiting, else when its receipt arrives',
    body: z.object({productId: productIdField, forfeit: forfeitSchema}),
    response: z.object({plan: planSchema}),
  },
  submitReceipt: {
    route: 'POST /billing/receipt',
    summary: 'Grant a purchase from the store’s signed proof',
    body: z.object({
      productId: productIdField,
      store: z.enum(['apple', 'google']).optional(),
      // Apple's JWS, or Google's purchase JSON beside its `signature`.
      proof: z.string().max(20000).optional(),
      signature: z.string().max(2000).optional(),
    }),
    response: z.object({
      // With any of these the server has kept the receipt, and the store can finish it.
      outcome: z.enum(['granted', 'waiting', 'repeated', 'expired']),
      plan: planSchema,
    }),
  },
};
