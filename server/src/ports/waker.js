/**
 * Gets the user's attention for a call that no connected app can ring for.
 *
 * @typedef {object} Waker
 * @property {(call: {phoneE164: string, remoteE164: ?string, link: string}) => Promise<void>} wake
 *   `link` opens the app on the ringing call.
 */
export const WAKER = ['wake'];
