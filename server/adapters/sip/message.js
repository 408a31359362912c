import {randomBytes} from 'node:crypto';
import sip from 'sip';

export const MAX_MESSAGE_BYTES = 16384;
export const END_OF_HEAD = '\r\n\r\n';
export const SDP = 'application/sdp';

const MAX_LINE_BYTES = 4096;
// The parser's time grows with the square of such a header, and no real one is this long.
const OVERLONG_DIGEST = /^\S{0,6}auth(entic|oriz)at.{600}/i;
const LIST_ITEM = /(?:"(?:[^"\\]|\\.)*"?|<[^>]*>?|[^,"<])+/g;
const ECHOED = new Map([
  ['v', 'via'],
  ['via', 'via'],
  ['f', 'from'],
  ['from', 'from'],
  ['t', 'to'],
  ['to', 'to'],
  ['record-route', 'record-route'],
]);
const REASONS = {
  100: 'Trying',
  180: 'Ringing',
  200: 'OK',
  400: 'Bad Request',
  404: 'Not Found',
  405: 'Method Not Allowed',
  415: 'Unsupported Media Type',
  416: 'Unsupported URI Scheme',
  420: 'Bad Extension',
  422: 'Session Interval Too Small',
  480: 'Temporarily Unavailable',
  481: 'Call/Transaction Does Not Exist',
  482: 'Loop Detected',
  486: 'Busy Here',
  487: 'Request Terminated',
  488: 'Not Acceptable Here',
  491: 'Request Pending',
  500: 'Server Internal Error',
  503: 'Service Unavailable',
  603: 'Decline',
};

export const randomToken = () => randomBytes(12).toString('hex');

/** The items of a comma-separated header. Commas in quotes and URIs stay. */
export const listOf = (header = '') =>
  (header.match(LIST_ITEM) ?? []).map(item => item.trim()).filter(Boolean);

export const lists = (header, token) =>
  listOf(header?.toLowerCase()).includes(token.toLowerCase());

function splitAtBlankLine(text) {
  const end = text.indexOf(END_OF_HEAD);
  return end < 0
    ? []
    : [text.slice(0, end), text.slice(end + END_OF_HEAD.length)];
}

// Gateways to the old network send the SDP beside an ISUP part.
function findSdp(contentType = '', body) {
  if (contentType.toLowerCase().startsWith(SDP)) {
    return body.trim() ? body : undefined;
  }
  const boundary = /^multipart\/.*?boundary="?([^";]+)/i.exec(contentType)?.[1];
  const part =
    boundary &&
    body
      .split(`--${boundary}`)
      .map(splitAtBlankLine)
      .find(([head]) => /^content-type: ?application\/sdp/im.test(head));
  return part?.[1];
}

// `sip` drops what it cannot read, such as an IPv6 hop, so the headers that
// go back to the trunk are kept as they came.
function verbatimHeaders(lines) {
  const verbatim = {};
  for (const line of lines) {
    const colon = line.indexOf(':');
    const name = ECHOED.get(line.slice(0, colon).trim().toLowerCase());
    if (name) {
      const value = line.slice(colon + 1).trim();
      verbatim[name] = verbatim[name] ? `${verbatim[name]}, ${value}` : value;
    }
  }
  return verbatim;
}

/**
 * Reads one message as `sip` does, adding `verbatim`, `sdp` and `truncated`.
 * Null when too little of it is readable even to refuse it.
 */
export function parseMessage(text) {
  const [head, rest] = splitAtBlankLine(text.trimStart());
  // The parser's time grows with the cube of a run of spaces.
  const lines = head
    ?.replace(/\r\n[ \t]/g, ' ')
    .split('\r\n')
    .map(line => line.replace(/\s{4,}/g, ' ').trimEnd())
    .filter(line => !OVERLONG_DIGEST.test(line));
  if (
    !lines?.every(line => line.length <= MAX_LINE_BYTES && /^.+$/.test(line))
  ) {
    return null;
  }
  const message = sip.parse(lines.join('\r\n') + END_OF_HEAD);
  const {headers = {}, method, status} = message ?? {};
  const {via, from, to, cseq} = headers;
  const isAddressed = via?.length && from && to && cseq && headers['call-id'];
  if (!isAddressed || !(method || (status >= 100 && status < 700))) {
    return null;
  }
  headers['session-expires'] ??= headers.x;
  const length = headers['content-length'] ?? rest.length;
  const content = rest.slice(0, length);
  return {
    ...message,
    content,
    verbatim: verbatimHeaders(lines.slice(1)),
    sdp: findSdp(headers['content-type'], content),
    truncated: content.length !== length,
  };
}

export const formatMessage = ({sdp, headers, ...startLine}) =>
  sip.stringify({
    ...startLine,
    headers: {...headers, 'content-type': sdp && SDP},
    content: sdp,
  });

export function responseTo(request, status, {tag, headers, sdp} = {}) {
  const {via, from, to} = request.verbatim;
  const needsTag = status > 100 && !request.headers.to.params.tag;
  return {
    status,
    reason: REASONS[status],
    headers: {
      via,
      from,
      to: needsTag ? `${to};tag=${tag}` : to,
      'call-id': request.headers['call-id'],
      cseq: request.headers.cseq,
      ...headers,
    },
    sdp,
  };
}

export const isSuccess = ({status}) => status >= 200 && status < 300;
