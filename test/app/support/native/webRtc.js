import {nativeHalfOf, nativeModule, onIos, phoneState} from './bridge';
import {network} from './network';
import {permissions} from './permissions';

const TRACK = {
  id: 'microphone',
  kind: 'audio',
  enabled: true,
  readyState: 'live',
  remote: false,
};
const END = {
  id: 'audio',
  rtpParameters: {codecs: [], headerExtensions: [], encodings: [], rtcp: {}},
};

/** `microphone` is 'closed', 'open' or 'muted'. */
export const webRtc = phoneState(() => ({microphone: 'closed'}));

const peers = new Map();
webRtc.packetsReceived = () => [...peers.values()].at(-1).packetsReceived;

const described = async sdpInfo => ({sdpInfo, transceiversInfo: []});
const askForMicrophone = () => permissions.ask('microphone') === 'granted';

if (!onIos) {
  nativeModule(
    'PermissionsAndroid',
    'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/modules/permissions',
    {
      requestPermission: async () =>
        askForMicrophone() ? 'granted' : 'denied',
    },
  );
}

webRtc.native = nativeModule(
  'WebRTCModule',
  nativeHalfOf('react-native-webrtc'),
  {
    ...(onIos && {
      requestPermission: async () => askForMicrophone(),
      audioSessionDidActivate() {},
      audioSessionDidDeactivate() {},
    }),
    getUserMedia(constraints, succeed) {
      webRtc.microphone = 'open';
      succeed('stream', [{...TRACK}]);
    },
    mediaStreamTrackSetEnabled(peerId, trackId, enabled) {
      webRtc.microphone = enabled ? 'open' : 'muted';
    },
    mediaStreamTrackRelease() {
      webRtc.microphone = 'closed';
    },
    mediaStreamRemoveTrack() {},
    mediaStreamRelease() {},

    peerConnectionInit(configuration, id) {
      peers.set(id, {network: network.type, packetsReceived: 0});
      return true;
    },
    peerConnectionAddTrack: () => ({
      transceiverOrder: 0,
      sender: END,
      transceiver: {sender: END, receiver: END, direction: 'sendrecv'},
    }),
    peerConnectionCreateOffer: () => described({type: 'offer', sdp: 'v=0'}),
    peerConnectionSetLocalDescription: (id, offer) => described(offer),
    peerConnectionSetRemoteDescription(id, answer) {
      peers.get(id).answered = true;
      return described(answer);
    },
    peerConnectionClose(id) {
      peers.get(id).answered = false;
    },

    // Packets arrive only over the network on which the connection was made.
    async peerConnectionGetStats(id) {
      const peer = peers.get(id);
      if (peer.answered && peer.network === network.type) {
        peer.packetsReceived += 1;
      }
      const {packetsReceived} = peer;
      return JSON.stringify([['in', {type: 'inbound-rtp', packetsReceived}]]);
    },
  },
);
