import {openMicrophone} from './microphone.js';

/**
 * One call's microphone and its connection to the server.
 *
 * @typedef {object} CallAudio
 * @property {() => Promise<string>} createOffer Starts a new connection in place of the last.
 * @property {(sdp: string) => Promise<void>} acceptAnswer
 * @property {() => Promise<number>} packetsReceived On the newest connection.
 * @property {(muted: boolean) => void} setMuted
 * @property {() => void} close
 */

/**
 * Audio over the standard WebRTC API, which browsers and react-native-webrtc share.
 *
 * @returns {() => Promise<CallAudio>}
 */
export const createWebRtcAudio =
  ({RTCPeerConnection, mediaDevices, onRemoteTrack}) =>
  async () => {
    const microphone = await openMicrophone(mediaDevices);
    let peer = null;

    return {
      // The server learns this device's address from its packets, so the offer
      // waits for no candidates and no ICE server is asked.
      async createOffer() {
        peer?.close();
        const opened = new RTCPeerConnection({iceServers: []});
        peer = opened;
        opened.ontrack = ({track}) => onRemoteTrack?.(track);
        microphone.sendOver(opened);
        const offer = await opened.createOffer();
        await opened.setLocalDescription(offer);
        return offer.sdp;
      },

      acceptAnswer: sdp => peer.setRemoteDescription({type: 'answer', sdp}),

      async packetsReceived() {
        const reports = Array.from((await peer.getStats()).values());
        const inbound = reports.find(({type}) => type === 'inbound-rtp');
        return Number(inbound?.packetsReceived ?? 0);
      },

      setMuted: microphone.setMuted,

      close() {
        peer?.close();
        microphone.close();
      },
    };
  };
