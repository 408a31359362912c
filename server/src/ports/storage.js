/**
 * @typedef {object} Storage
 * @property {(key: string, path: string) => Promise<void>} put
 *   Stores a copy of the file, whole and durably or not at all.
 * @property {(key: string, range?: {start: number, end: number}) => Promise<import('node:stream').Readable>} read
 *   `end` is inclusive.
 * @property {(key: string) => Promise<void>} remove Safe to repeat.
 */
export const STORAGE = ['put', 'read', 'remove', 'check'];
