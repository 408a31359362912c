/**
 * Gets the user's attention for a call that no connected app can ring for.
 *
 * @typedef {object} Waker
 * @property {(call: {callId: string, phoneE164: string, remoteE164: ?string}) => Promise<void>} wake
 */
export const WAKER = ['wake'];
