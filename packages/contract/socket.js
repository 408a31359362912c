import {z} from 'zod';
import {e164Field, idField} from './fields.js';

export const SOCKET_PATH = '/socket';
export const SOCKET_UNAUTHORIZED = 4401;

/** How long the server keeps the far end while the app finds a network. */
export const RECONNECT_GRACE_SEC = 30;

// An offer crosses between nodes in one PostgreSQL notification of 8,000 bytes.
const sdp = z.string().min(1).max(6000);
const message = (type, shape) => z.object({type: z.literal(type), ...shape});
const aboutCall = (type, shape) => message(type, {callId: idField, ...shape});

/** What the app sends. It makes every WebRTC offer. */
export const appMessage = z.discriminatedUnion('type', [
  // `clientId` is made at launch and outlives reconnections.
  message('hello', {token: z.string().max(200), clientId: idField}),
  message('ping'),
  message('dial', {e164: z.string().max(40), sdp}),
  // Proves that the app is awake: a suspended phone's socket can look open.
  aboutCall('ringing'),
  aboutCall('answer', {sdp}),
  aboutCall('decline'),
  aboutCall('hangUp'),
  aboutCall('reconnect', {sdp}),
  aboutCall('digit', {digit: z.string().regex(/^[0-9*#]$/)}),
  aboutCall('hold', {held: z.boolean()}),
  aboutCall('pause', {paused: z.boolean()}),
]);

export const callSnapshot = z.object({
  id: idField,
  direction: z.enum(['inbound', 'outbound']),
  remoteE164: e164Field.nullable(),
  // Inbound: incoming, connecting, active. Outbound: dialing, ringing, active.
  phase: z.enum([
    'incoming',
    'connecting',
    'dialing',
    'ringing',
    'active',
    'ended',
  ]),
  // The app that has the call. Null while every app of the account rings.
  clientId: idField.nullable(),
  // Whether the network sends its own ringback or message before an answer.
  earlyMedia: z.boolean(),
  // The call clock when this was sent, so the device's clock does not matter.
  elapsedSec: z.number(),
  recording: z.enum(['off', 'on', 'paused', 'failed']),
  recordingId: idField.nullable(),
  held: z.boolean(),
  heldByThem: z.boolean(),
  // Set from the warning tone on: when on the call clock the call is cut, and why.
  cut: z
    .object({atSec: z.number(), reason: z.enum(['no_balance', 'too_long'])})
    .nullable(),
  endReason: z
    .enum([
      'hung_up',
      'they_hung_up',
      'missed',
      'voicemail',
      'busy',
      'declined',
      'no_answer',
      'invalid_number',
      'no_balance',
      'too_long',
      'lost',
      'failed',
    ])
    .nullable(),
});

/** What the server sends. */
export const serverMessage = z.discriminatedUnion('type', [
  // `callId` is the account's running call, whose snapshot follows.
  message('ready', {callId: idField.nullable()}),
  message('pong'),
  message('call', {call: callSnapshot}),
  // The WebRTC answer to `dial`, `answer` or `reconnect`, after a first snapshot.
  aboutCall('media', {sdp}),
  // `request` is the type of the refused message.
  message('refused', {
    request: z.string().nullable(),
    refusal: z.looseObject({code: z.string(), message: z.string()}),
  }),
  message('changed', {
    subject: z.enum([
      'recordings',
      'transcript',
      'tags',
      'plan',
      'account',
      'notices',
    ]),
    id: idField.optional(),
  }),
]);
