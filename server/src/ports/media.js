/**
 * @typedef {object} Media
 * @property {() => Promise<Bridge>} openBridge
 */

/**
 * The audio of one call. The app hears the trunk from the start, for early
 * media. The trunk hears the app while `setHeld` is false, as it is at first.
 *
 * An event emitter:
 * - `appConnected`, `appLost`: the newest WebRTC connection came up or went quiet.
 * - `farHold` `{held}`: the far end put the call on hold or took it back.
 * - `farSilent` `{silentSec}`: every 10 seconds without a packet from the far end.
 * - `recordingFailed`: the spool cannot be written. Audio still flows.
 * - `recordingRestored`: it can be written again.
 * - `failed`: audio has stopped for good.
 *
 * Its methods do nothing once it is closed; those that negotiate then reject.
 *
 * @typedef {object} Bridge
 * @property {import('./trunk.js').Negotiator} negotiator
 * @property {(offer: string) => Promise<string>} connectApp
 *   Answers the app's offer, replacing any earlier connection. A bad offer rejects and changes nothing.
 * @property {() => void} disconnectApp Drops the app's connection, if any, with no `appLost`.
 * @property {(callId: string) => Promise<void>} startRecording
 *   Starts the call's spool at second zero. Rejects when it cannot be written,
 *   but keeps trying, so `recordingRestored` may follow.
 * @property {(paused: boolean) => Promise<void>} setPaused A pause is spooled as silence and marked.
 * @property {(held: boolean) => void} setHeld Neither side is heard or spooled while the user holds.
 * @property {(prompt: Prompt, to: 'both' | 'app' | 'trunk') => Promise<boolean>} play
 *   Mixes a prompt over speech and into the spool. Resolves with whether all of it played.
 * @property {(digit: string) => void} sendDigit
 * @property {() => Promise<void>} close Resolves when the spool is sealed. Safe to repeat; never rejects.
 */

/**
 * `greeting` ends with the beep.
 *
 * @typedef {'announcement' | 'warning' | 'greeting' | 'mailboxFull' | 'unavailable'} Prompt
 */
export const MEDIA = ['openBridge', 'close'];
