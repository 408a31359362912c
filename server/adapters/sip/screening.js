import {listOf, lists, SDP} from './message.js';
import {MIN_INTERVAL_SEC, readSessionExpires} from './sessionTimer.js';

const METHODS = 'INVITE, ACK, CANCEL, BYE, OPTIONS, UPDATE, PRACK, INFO';
const EXTENSIONS = 'timer, 100rel, histinfo';
const MAX_SEQUENCE = 2 ** 32 - 1;

export const CAPABILITIES = {allow: METHODS, supported: EXTENSIONS};

/** The `[status, headers]` that refuse a request whatever its call, if any (RFC 3261, section 8.2). */
export function screen(request) {
  const {method, uri, version, headers, content, sdp, truncated} = request;
  const {cseq} = headers;
  if (
    truncated ||
    version !== '2.0' ||
    cseq.method !== method ||
    cseq.seq > MAX_SEQUENCE
  ) {
    return [400];
  }
  if (!listOf(METHODS).includes(method)) {
    return [405, {allow: METHODS}];
  }
  if (!/^(sips?|tel):/i.test(uri)) {
    return [416];
  }
  const unsupported = listOf(headers.require).filter(
    extension => !lists(EXTENSIONS, extension),
  );
  if (unsupported.length > 0) {
    return [420, {unsupported: unsupported.join(', ')}];
  }
  if (method !== 'INVITE' && method !== 'UPDATE') {
    return null;
  }
  if (content.trim() && !sdp) {
    return [415, {accept: SDP}];
  }
  if (
    lists(headers.supported, 'timer') &&
    readSessionExpires(request)?.intervalSec < MIN_INTERVAL_SEC
  ) {
    return [422, {'Min-SE': MIN_INTERVAL_SEC}];
  }
  return null;
}
