import {isIP} from 'node:net';
import sdpTransform from 'sdp-transform';
import {SAMPLE_RATE} from '../../src/ports/spool.js';
import {CODECS} from './g711.js';

const {name, payloadType} = CODECS.PCMU;
const HOST_PRIORITY = 2130706431;

/**
 * Cuts an app's offer down to what a connection needs, so that little of a
 * client's text reaches native code. With its candidates gone, the server sends
 * only to an address that has proved the ICE password.
 */
export function reduceOffer(sdp) {
  const session = sdpTransform.parse(sdp);
  const {
    type,
    port,
    protocol,
    payloads,
    mid,
    iceUfrag,
    icePwd,
    fingerprint,
    setup,
  } = {
    ...session,
    ...session.media[0],
  };
  const isUsable =
    session.media.length === 1 &&
    type === 'audio' &&
    port > 0 &&
    protocol === 'UDP/TLS/RTP/SAVPF' &&
    String(payloads).split(' ').includes(String(payloadType)) &&
    /^[\w-]{1,32}$/.test(mid ?? '') &&
    /^[\w+/=-]{4,256}$/.test(iceUfrag ?? '') &&
    /^[\w+/=-]{22,256}$/.test(icePwd ?? '') &&
    /^sha-256 [\dA-F]{2}(:[\dA-F]{2}){31}$/i.test(
      `${fingerprint?.type} ${fingerprint?.hash}`,
    ) &&
    setup === 'actpass';
  if (!isUsable) {
    throw new Error('The offer is not one WebRTC audio stream with PCMU.');
  }
  const audio = {
    type,
    port: 9,
    protocol,
    payloads: payloadType,
    rtp: [{payload: payloadType, codec: name, rate: SAMPLE_RATE}],
    direction: 'sendrecv',
    rtcpMux: 'rtcp-mux',
    mid,
    iceUfrag,
    icePwd,
    fingerprint,
    setup,
  };
  return {mid: String(mid), sdp: sdpTransform.write({media: [audio]})};
}

/** The description with exactly these addresses as its candidates. */
export function withCandidates(sdp, addresses, port) {
  const session = sdpTransform.parse(sdp);
  Object.assign(session.media[0], {
    port,
    connection: {version: isIP(addresses[0]), ip: addresses[0]},
    candidates: addresses.map((ip, index) => ({
      foundation: index + 1,
      component: 1,
      transport: 'UDP',
      priority: HOST_PRIORITY - 256 * index,
      ip,
      port,
      type: 'host',
    })),
    endOfCandidates: 'end-of-candidates',
  });
  return sdpTransform.write(session);
}
