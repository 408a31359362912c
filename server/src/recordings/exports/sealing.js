// Any node must be able to serve an export, yet its contact names are not ours
// to keep. So the request is saved encrypted, and the key exists only in the link.
import {createCipheriv, createDecipheriv, createHash} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const TAG_BYTES = 16;
// Each key seals one message.
const NONCE = Buffer.alloc(12);

const keyOf = secret => createHash('sha256').update(secret).digest();

export function seal(value, secret) {
  const cipher = createCipheriv(CIPHER, keyOf(secret), NONCE);
  return Buffer.concat([
    cipher.update(JSON.stringify(value)),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64');
}

/** Null when `secret` is not the one that sealed it. */
export function unseal(sealed, secret) {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv(CIPHER, keyOf(secret), NONCE);
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const text = decipher.update(bytes.subarray(0, -TAG_BYTES));
  try {
    decipher.final();
  } catch {
    return null;
  }
  return JSON.parse(text);
}
