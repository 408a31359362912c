/**
 * @typedef {object} Sms
 * @property {(message: {to: string, text: string}) => Promise<void>} send
 *   Resolves once the carrier has accepted the text, and rejects within seconds otherwise.
 */
export const SMS = ['send', 'check', 'close'];
