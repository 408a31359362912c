/**
 * Mexico's numbering plan.
 *
 * @typedef {object} Lookup
 * @property {(e164: string) => 'landline' | 'mobile' | 'unknown'} lineTypeOf
 */
export const LOOKUP = ['lineTypeOf'];
