/**
 * Calls, and the live connection that they arrive over. The entry plugs in an
 * implementation.
 *
 * @typedef {object} CallService
 * @property {(account: CallAccount) => void} connect Stays connected, reconnecting by itself.
 * @property {() => void} disconnect
 * @property {() => void} refreshConnection Call when the network changes or the app comes forward.
 * @property {(wanted: boolean) => void} setStandby Whether to stay reachable in the background.
 * @property {(listener: (event: CallEvent) => void) => () => void} subscribe
 * @property {(e164: string) => Promise<void>} dial
 *   Resolves once the call exists. Rejects with `{code, message}`: one of the
 *   server's refusals, `offline` or `microphone`.
 * @property {() => Promise<void>} answer Rejects likewise, and the call rings on.
 * @property {() => void} decline
 * @property {() => void} hangUp
 * @property {(muted: boolean) => void} setMuted
 * @property {(on: boolean) => void} setSpeaker
 * @property {(held: boolean) => void} setHeld
 * @property {(paused: boolean) => void} setRecordingPaused
 * @property {(digit: string) => void} sendDigit
 */

/**
 * @typedef {object} CallAccount
 * @property {string} serverUrl
 * @property {string} token
 * @property {(e164: string) => ?string} [nameFor] The contact's name, for the system call screen.
 */

/**
 * A `call` event follows every change. The last one of a call has the phase
 * `ended`; when another device took the call its `endReason` is `elsewhere`.
 *
 * @typedef {{type: 'call', call: Call}
 *   | {type: 'connection', connected: boolean}
 *   | {type: 'changed', subject: string, id?: string}
 *   | {type: 'unauthorized'}} CallEvent
 */

/**
 * The contract's `callSnapshot`, and what only this device knows.
 *
 * @typedef {object} Call
 * @property {?number} connectedAt Second zero of the call clock, as `Date.now()` here.
 * @property {boolean} muted
 * @property {boolean} speaker
 * @property {boolean} hasSpeaker Whether there is a second audio output to switch to.
 * @property {boolean} [bluetooth] Whether a Bluetooth device carries the audio.
 * @property {boolean} reconnecting
 */
export const CALL_SERVICE = [
  'connect',
  'disconnect',
  'refreshConnection',
  'setStandby',
  'subscribe',
  'dial',
  'answer',
  'decline',
  'hangUp',
  'setMuted',
  'setSpeaker',
  'setHeld',
  'setRecordingPaused',
  'sendDigit',
];
