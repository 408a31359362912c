import {randomInt} from 'node:crypto';
import {isIP, SocketAddress} from 'node:net';
import sdpTransform from 'sdp-transform';
import {SAMPLE_RATE} from '../../src/ports/spool.js';
import {isWildcard} from './addresses.js';
import {CODECS} from './g711.js';
import {samplesOfMs} from './samples.js';

const MAX_SDP_LENGTH = 16000;
const DIGITS = 'telephone-event';
const USUAL_PTIME_MS = 20;

/**
 * @typedef {object} Agreement
 * @property {string} address Where the far end takes RTP, with `port`.
 * @property {number} port
 * @property {number} rtcpPort
 * @property {object} codec One of CODECS, to send as `payloadType`.
 * @property {number} payloadType
 * @property {Map<number, object>} codecs What may arrive, by payload type.
 * @property {?number} digitPayloadType
 * @property {number} packetSamples
 * @property {boolean} sends Whether the far end takes audio now.
 * @property {boolean} held
 */

const ANSWERING = {
  sendrecv: 'sendrecv',
  sendonly: 'recvonly',
  recvonly: 'sendonly',
  inactive: 'inactive',
};
const STATIC_FORMATS = Object.values(CODECS).map(codec => [
  codec.payloadType,
  codec,
]);

const isPort = port => Number.isInteger(port) && port > 0 && port < 65536;

function formatsOf(media) {
  return (String(media.payloads).match(/\b\d+\b/g) ?? [])
    .map(Number)
    .filter(type => type < 128)
    .map(type => {
      const map = media.rtp.find(({payload}) => payload === type);
      const name = map
        ? map.rate === SAMPLE_RATE && String(map.codec).toUpperCase()
        : new Map(STATIC_FORMATS).get(type)?.name;
      return {type, name};
    });
}

function agreementWith(media, session, ipVersion) {
  const ip = String((media.connection ?? session.connection)?.ip);
  const formats = formatsOf(media);
  const audio = formats
    .filter(({name}) => Object.hasOwn(CODECS, name))
    .map(({type, name}) => [type, CODECS[name]]);
  if (
    media.type !== 'audio' ||
    media.protocol !== 'RTP/AVP' ||
    !isPort(media.port) ||
    isIP(ip) !== ipVersion ||
    audio.length === 0
  ) {
    return null;
  }
  const {address} = new SocketAddress({address: ip, family: `ipv${ipVersion}`});
  const direction = media.direction ?? session.direction ?? 'sendrecv';
  const ptimeMs = Math.min(
    Number(media.ptime ?? session.ptime) || USUAL_PTIME_MS,
    Number(media.maxptime) || Infinity,
  );
  return {
    address,
    port: media.port,
    rtcpPort: [media.rtcp?.port, media.port + 1, media.port].find(isPort),
    payloadType: audio[0][0],
    codec: audio[0][1],
    codecs: new Map([...STATIC_FORMATS, ...audio]),
    digitPayloadType:
      formats.find(({name}) => name === DIGITS.toUpperCase())?.type ?? null,
    packetSamples: samplesOfMs(Math.min(Math.max(ptimeMs, 10), 120)),
    direction,
    // Older equipment holds a call by naming no address.
    sends: direction.includes('recv') && !isWildcard(address),
    held: direction !== 'sendrecv' || isWildcard(address),
  };
}

function readDescription(sdp, ipVersion) {
  if (sdp.length > MAX_SDP_LENGTH) {
    throw new Error('The session description is too long.');
  }
  const session = sdpTransform.parse(sdp);
  if (session.media.every(media => media.protocol)) {
    for (const media of session.media) {
      const agreement = agreementWith(media, session, ipVersion);
      if (agreement) {
        return {agreement, chosen: media, streams: session.media};
      }
    }
  }
  throw new Error(
    `The session description has no PCMU or PCMA audio over plain RTP at an IPv${ipVersion} address.`,
  );
}

const declined = ({type, protocol, payloads = 0}) => ({
  type,
  protocol,
  payloads,
  port: 0,
});

/**
 * Offers and answers (RFC 3264) for plain RTP at `address` and `port`.
 *
 * @param {{address: string, port: number, onAgreed: (agreement: Agreement) => void}} local
 * @returns {import('../../src/ports/trunk.js').Negotiator}
 */
export function createNegotiator({address, port, onAgreed}) {
  const ipVersion = isIP(address);
  const sessionId = randomInt(2 ** 31);
  let sessionVersion = 0;
  let lastMedia;
  // Later offers keep the places of declined streams. Null is the audio's.
  let layout = [null];
  let digitPayloadType = 101;

  function describe(codecs, digitType, direction) {
    const rtp = [
      ...codecs.map(([payload, {name}]) => ({payload, codec: name})),
      ...(digitType === null ? [] : [{payload: digitType, codec: DIGITS}]),
    ];
    const audio = {
      type: 'audio',
      port,
      protocol: 'RTP/AVP',
      payloads: rtp.map(({payload}) => payload).join(' '),
      rtp: rtp.map(format => ({...format, rate: SAMPLE_RATE})),
      fmtp: digitType === null ? [] : [{payload: digitType, config: '0-15'}],
      ptime: USUAL_PTIME_MS,
      direction,
    };
    const media = layout.map(stream => stream ?? audio);
    if (JSON.stringify(media) !== lastMedia) {
      lastMedia = JSON.stringify(media);
      sessionVersion += 1;
    }
    return sdpTransform.write({
      origin: {
        username: 'saidso',
        sessionId,
        sessionVersion,
        netType: 'IN',
        ipVer: ipVersion,
        address,
      },
      name: '-',
      connection: {version: ipVersion, ip: address},
      timing: {start: 0, stop: 0},
      media,
    });
  }

  return {
    createOffer: async () =>
      describe(STATIC_FORMATS, digitPayloadType, 'sendrecv'),

    async acceptAnswer(sdp) {
      onAgreed(readDescription(sdp, ipVersion).agreement);
    },

    async answerOffer(sdp) {
      const {agreement, chosen, streams} = readDescription(sdp, ipVersion);
      layout = streams.map(media =>
        media === chosen ? null : declined(media),
      );
      digitPayloadType = agreement.digitPayloadType ?? digitPayloadType;
      onAgreed(agreement);
      return describe(
        [[agreement.payloadType, agreement.codec]],
        agreement.digitPayloadType,
        ANSWERING[agreement.direction],
      );
    },
  };
}
