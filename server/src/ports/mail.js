/**
 * @typedef {object} Mail
 * @property {(message: {to: string, subject: string, text: string}) => Promise<void>} send
 *   Resolves once the mail server has accepted the message, and rejects within seconds otherwise.
 */
export const MAIL = ['send', 'check', 'close'];
