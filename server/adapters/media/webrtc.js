import {Audio, IceUdpMuxListener, PeerConnection} from 'node-datachannel';
import {SAMPLE_RATE} from '../../src/ports/spool.js';
import {reachableAddresses} from './addresses.js';
import {CODECS} from './g711.js';
import {canonicalName} from './rtcp.js';
import {bindSocket} from './sockets.js';
import {reduceOffer, withCandidates} from './webrtcSdp.js';

/** A WebRTC connection whose one PCMU track carries raw RTP and RTCP. */
export function createAudioConnection({config, mid, ssrc, onOpen, onPacket}) {
  const {name, payloadType} = CODECS.PCMU;
  const peer = new PeerConnection('saidso', {
    iceServers: [],
    disableAutoNegotiation: true,
    ...config,
  });
  const audio = new Audio(mid, 'SendRecv');
  audio.addAudioCodec(payloadType, `${name}/${SAMPLE_RATE}`);
  audio.addSSRC(ssrc, canonicalName(ssrc), 'call', 'audio');
  const track = peer.addTrack(audio);
  let state = 'connecting';

  track.onOpen(() => {
    if (state === 'connecting') {
      state = 'open';
      onOpen();
    }
  });
  track.onMessage(bytes => state !== 'closed' && onPacket(bytes));
  // The library frees a track and a connection only after calling these two.
  track.onClosed(() => (state = 'closed'));
  peer.onStateChange(() => {});

  return {
    peer,

    /** Returns whether the packet went out. */
    send(bytes) {
      try {
        return state === 'open' && track.sendMessageBinary(bytes);
      } catch {
        // The track closes on another thread, before `onClosed` says so.
        return false;
      }
    },

    close() {
      state = 'closed';
      track.close();
      peer.close();
    },
  };
}

/** Takes one UDP port for all apps, and returns a function that answers an app's offer. */
export async function listenForApps({host, port: wantedPort, publicIp}) {
  // Node's own bind picks the free port, and says why a set one cannot be had.
  const probe = await bindSocket(host, wantedPort ?? 0);
  const {port} = probe.address();
  await new Promise(resolve => probe.close(resolve));
  // Without a listener the library lets the port go between calls.
  const listener = new IceUdpMuxListener(port, host);
  listener.onUnhandledStunRequest(() => {});

  return function acceptApp(offer, options) {
    const {sdp, mid} = reduceOffer(offer);
    const connection = createAudioConnection({
      ...options,
      mid,
      config: {
        enableIceUdpMux: true,
        bindAddress: listener.address(),
        portRangeBegin: port,
        portRangeEnd: port,
      },
    });
    try {
      connection.peer.setRemoteDescription(sdp, 'offer');
      connection.peer.setLocalDescription('answer');
      const answer = withCandidates(
        connection.peer.localDescription().sdp,
        reachableAddresses(host, publicIp),
        port,
      );
      return {connection, answer};
    } catch (error) {
      connection.close();
      throw error;
    }
  };
}
