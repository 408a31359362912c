/**
 * The raw audio of calls on this node's disk, written by the media bridge.
 * Everything else about a recording can be made again from it.
 *
 * @typedef {object} Spool
 * @property {() => Promise<string[]>} list The ids of the calls that have a spool.
 * @property {(callId: string, options?: {signal?: AbortSignal}) => AsyncIterable<AudioBlock>} follow
 *   Reads from the start at the reader's pace, waits for more, and ends once the spool is sealed.
 *   Throws when the call has no spool, when it is removed unsealed, or on the signal.
 * @property {(callId: string) => Promise<?SpoolSummary>} seal
 *   Marks the end, also after a crash, and wakes its followers. Safe to repeat. Null when the call has no spool.
 * @property {(callId: string) => Promise<void>} remove
 */

/**
 * The same stretch of each track, at most a few seconds, at SAMPLE_RATE.
 *
 * @typedef {{them: Int16Array, me: Int16Array, prompts: Int16Array}} AudioBlock
 */

/** @typedef {{durationSec: number, pauses: {startSec: number, endSec: number}[]}} SpoolSummary */
export const SPOOL = ['list', 'follow', 'seal', 'remove'];

export const SAMPLE_RATE = 8000;
