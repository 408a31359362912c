/**
 * @typedef {object} Encoder
 * @property {(audio: AsyncIterable<import('./spool.js').AudioBlock>, options: {path: string, recordedAt: Date, signal?: AbortSignal}) => Promise<Encoded>} encode
 *   Writes a seekable MP3 to `path` as the audio arrives, off the caller's event loop.
 */

/** @typedef {{sizeBytes: number, sha256: string, waveform: {them: number[], me: number[]}}} Encoded */
export const ENCODER = ['encode', 'close'];
