/**
 * @typedef {object} Speech
 * @property {() => {state: 'loading' | 'ready' | 'unavailable', progress?: number, problem?: string}} status
 * @property {(listener: () => void) => void} onStatus Called when `state` changes.
 * @property {(audio: AsyncIterable<Voices>, options?: TranscribeOptions) => AsyncIterable<Progress>} transcribe
 *   Pulls audio only as fast as it is recognised, live or not. Waits for a
 *   loading model, and throws when there is none.
 */

/**
 * The same stretch of each side, at 8 kHz. With `prompts`, their echo in a
 * microphone stays out of the text.
 *
 * @typedef {{them: Int16Array, me: Int16Array, prompts?: Int16Array}} Voices
 */

/**
 * @typedef {object} TranscribeOptions
 * @property {AbortSignal} [signal]
 * @property {() => number} [urgency] Asked whenever work is picked; the highest goes first.
 */

/**
 * The next turns, final and in order of their start.
 *
 * @typedef {{segments: {speaker: 'them' | 'me', startSec: number, endSec: number, text: string}[]}} Progress
 */
export const SPEECH = ['status', 'onStatus', 'transcribe', 'close'];
