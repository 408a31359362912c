import {END_OF_HEAD, MAX_MESSAGE_BYTES} from './message.js';

const START_LINE = /^(?:SIP\/2\.0 \d{3}\b.*|\S+ \S+ SIP\/\S+)\r\n/;
const CONTENT_LENGTH = /\r\n(?:content-length|l)[ \t]*:[ \t]*(\S*)/i;

/**
 * Cuts a TCP stream into messages. The returned function takes the next chunk
 * and gives the messages that it completes. It throws when the stream is not
 * SIP or a message is too long, since nothing after that can be trusted.
 */
export function createFramer() {
  let pending = '';

  function sizeOfNext() {
    const headBytes = pending.indexOf(END_OF_HEAD);
    if (headBytes < 0) {
      return pending.length + 1;
    }
    const head = pending.slice(0, headBytes);
    const bodyBytes = CONTENT_LENGTH.exec(head)?.[1] ?? '0';
    if (!START_LINE.test(head) || !/^\d+$/.test(bodyBytes)) {
      throw new Error('The stream is not SIP.');
    }
    return headBytes + END_OF_HEAD.length + Number(bodyBytes);
  }

  return function* take(chunk) {
    pending += chunk;
    while ((pending = pending.trimStart())) {
      const size = sizeOfNext();
      if (size > MAX_MESSAGE_BYTES) {
        throw new Error('A SIP message is too long.');
      }
      if (size > pending.length) {
        return;
      }
      yield pending.slice(0, size);
      pending = pending.slice(size);
    }
  };
}
