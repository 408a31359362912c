import {createHash, createHmac} from 'node:crypto';

/** For values few enough to try one by one: without `secret`, the hash tells nothing. */
export const keyedHash = (secret, ...parts) =>
  createHmac('sha256', secret)
    .update(JSON.stringify(parts))
    .digest('base64url');

export const hashPhone = (secret, e164) => keyedHash(secret, 'phone', e164);

export const hashToken = token =>
  createHash('sha256').update(token).digest('base64url');
