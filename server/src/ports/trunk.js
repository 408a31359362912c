/**
 * The telephone network.
 *
 * @typedef {object} Trunk
 * @property {(handler: (leg: IncomingLeg) => void) => void} onCall
 * @property {(call: {to: string, from: string, negotiator: Negotiator}) => OutgoingLeg} dial
 *   `from` is the caller ID. Never throws: a failure is an `ended` event, on a later tick.
 */

/**
 * Agrees on audio for one leg. The trunk calls it for every offer and answer,
 * early media, hold and session refreshes included.
 *
 * @typedef {object} Negotiator
 * @property {() => Promise<string>} createOffer
 * @property {(sdp: string) => Promise<void>} acceptAnswer Rejects when it has no usable audio.
 * @property {(sdp: string) => Promise<string>} answerOffer Likewise, and then changes nothing.
 */

/**
 * An event emitter. It emits `ended` exactly once, with `{reason}`:
 * local (we ended it), hung_up, cancelled, busy, declined, no_answer,
 * invalid_number, lost or failed. Its methods do nothing after that.
 *
 * @typedef {object} Leg
 * @property {() => void} hangUp Ends the leg in whatever state it is.
 * @property {() => Promise<boolean>} isAlive Asks the far end, waiting at most 8 seconds.
 */

/**
 * Also emits `ringing`, `earlyMedia` and `answered`.
 *
 * @typedef {Leg} OutgoingLeg
 */

/**
 * A Leg whose numbers are written as the trunk sent them.
 *
 * @typedef {object} IncomingLeg
 * @property {?string} from Null when the caller withheld it.
 * @property {string} to
 * @property {string[]} divertedFrom Numbers that say they forwarded the call.
 * @property {(negotiator: Negotiator) => Promise<void>} ring Ends the leg if its audio is unusable.
 * @property {() => Promise<void>} answer After `ring`. Resolves once audio can flow or the leg has ended.
 * @property {(why: 'unknown_number' | 'busy' | 'unavailable' | 'overloaded') => void} refuse
 */
export const TRUNK = ['onCall', 'dial', 'check', 'close'];
