// The steps that sipp scenarios are made of. Words in [brackets] are sipp's own.
const CODECS = {PCMU: 0, PCMA: 8, G729: 18};
const CONTACT =
  'Contact: <sip:far@[local_ip]:[local_port];transport=[transport]>';
const TAG = 'tag=far-[pid]-[call_number]';

const attributesOf = values =>
  Object.entries(values)
    .filter(([, value]) => value)
    .map(
      ([name, value]) => ` ${name}="${String(value).replaceAll('<', '&lt;')}"`,
    )
    .join('');

function send(lines, {headers = [], sdp, repeats}) {
  const head = [
    ...lines,
    CONTACT,
    ...headers,
    ...(sdp ? ['Content-Type: application/sdp'] : []),
    'Content-Length: [len]',
  ];
  const attributes = attributesOf({retrans: repeats && 500});
  return `<send${attributes}><![CDATA[\n${head.join('\n')}\n\n${sdp ?? ''}\n]]></send>`;
}

export const audio = ({
  codec = 'PCMU',
  direction = 'sendrecv',
  version = 1,
} = {}) =>
  [
    'v=0',
    `o=far 1 ${version} IN IP4 [local_ip]`,
    's=-',
    'c=IN IP4 [media_ip]',
    't=0 0',
    `m=audio [rtpstream_audio_port] RTP/AVP ${CODECS[codec]} 101`,
    `a=rtpmap:${CODECS[codec]} ${codec}/8000`,
    'a=rtpmap:101 telephone-event/8000',
    `a=${direction}`,
  ].join('\n');

/**
 * Waits for a request (a method) or a response (a status). The call fails
 * unless the message matches each POSIX pattern in `having`.
 */
export function expect(what, {having = [], actions = [], optional} = {}) {
  const checks = having.map(
    regexp =>
      `<ereg${attributesOf({regexp})} search_in="msg" check_it="true" assign_to="checked"/>`,
  );
  const attributes = attributesOf({
    [typeof what === 'number' ? 'response' : 'request']: what,
    rrs: what === 200 || what === 'INVITE',
    optional,
  });
  const reference = having.length ? '<Reference variables="checked"/>' : '';
  return `<recv${attributes}><action>${[...checks, ...actions].join('')}</action></recv>${reference}`;
}

export const pause = milliseconds =>
  `<pause milliseconds="${Math.round(milliseconds)}"/>`;

/** Starts sending what `startSipp` was given to say. */
export const speak = (codec = 'PCMU') =>
  `<nop><action><exec rtp_stream="${codec}.raw,1,${CODECS[codec]}"/></action></nop>`;

/** Responds to the last request. `first` adds our tag, which only a new call lacks. */
export const respond = (status, {first, cseq, ...content} = {}) =>
  send(
    [
      `SIP/2.0 ${status}`,
      cseq ? 'Via:[$via]' : '[last_Via:]',
      '[last_Record-Route:]',
      '[last_From:]',
      first ? `[last_To:];${TAG}` : '[last_To:]',
      '[last_Call-ID:]',
      cseq ? `CSeq:${cseq}` : '[last_CSeq:]',
    ],
    content,
  );

const request = (method, seq, {uri, from, to, branch = method, ...content}) =>
  send(
    [
      `${method} ${uri ?? '[next_url]'} SIP/2.0`,
      `Via: SIP/2.0/[transport] [local_ip]:[local_port];branch=z9hG4bK-[pid]-[call_number]-${branch}-${seq}`,
      ...(uri ? [] : ['[routes]']),
      'Max-Forwards: 70',
      `From: ${from};${TAG}`,
      `To: ${to}`,
      'Call-ID: [call_id]',
      `CSeq: ${seq} ${method}`,
    ],
    {repeats: method !== 'ACK', ...content},
  );

/** The requests of a call that sipp places. A null `from` is a withheld number. */
export function caller({from, to, divertedFrom}) {
  const uri = `sip:${to}@[remote_ip]:[remote_port]`;
  const opening = {
    uri,
    from: `<sip:${from ? `${from}@[local_ip]` : 'anonymous@anonymous.invalid'}>`,
    to: `<${uri}>`,
    branch: 'INVITE',
  };
  const tagged = `<${uri}>[peer_tag_param]`;
  const diversion = divertedFrom
    ? [`Diversion: <sip:${divertedFrom}@[local_ip]>;reason=unconditional`]
    : [];
  return {
    invite: ({headers = [], sdp = audio()} = {}) => [
      request('INVITE', 1, {
        ...opening,
        headers: [...diversion, ...headers],
        sdp,
      }),
      expect(100, {optional: true}),
    ],
    cancel: () => request('CANCEL', 1, opening),
    acknowledgeRefusal: () => request('ACK', 1, {...opening, to: tagged}),
    inCall: (method, seq, content) =>
      request(method, seq, {from: opening.from, to: tagged, ...content}),
  };
}

const REMEMBERED = {from: 'From', to: 'To', via: 'Via', invite: 'CSeq'};

/** The steps of a call that sipp receives. */
export const callee = {
  expectInvite: ({actions = [], ...options} = {}) => [
    expect('INVITE', {
      ...options,
      actions: [
        ...actions,
        ...Object.entries(REMEMBERED).map(
          ([name, header]) =>
            `<ereg regexp=".*" search_in="hdr" header="${header}:" assign_to="${name}"/>`,
        ),
      ],
    }),
    `<Reference variables="${Object.keys(REMEMBERED)}"/>`,
  ],
  /** Responds to the INVITE when another request has come since. */
  respondToInvite: (status, content) =>
    respond(status, {first: true, cseq: '[$invite]', ...content}),
  inCall: (method, seq, content) =>
    request(method, seq, {from: '[$to]', to: '[$from]', ...content}),
};

/** Waits for a request and fails the call unless its digest is right. */
export const expectSigned = (expectRequest, {user, password}) => [
  expectRequest({
    actions: [
      `<verifyauth assign_to="signed" username="${user}" password="${password}"/>`,
    ],
  }),
  '<nop condexec="signed" condexec_inverse="true"><action><error message="Wrong digest"/></action></nop>',
];
