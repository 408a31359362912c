import {Platform} from 'react-native';
import {mediaDevices, RTCPeerConnection} from 'react-native-webrtc';
import {createWebRtcAudio} from '../webRtcAudio.js';

// `adb reverse` carries no UDP, but the emulator knows its host's loopback by this address.
class EmulatorPeerConnection extends RTCPeerConnection {
  setRemoteDescription({type, sdp}) {
    return super.setRemoteDescription({
      type,
      sdp: sdp.replaceAll(' 127.0.0.1', ' 10.0.2.2'),
    });
  }
}

export const openPhoneAudio = createWebRtcAudio({
  mediaDevices,
  RTCPeerConnection:
    __DEV__ && Platform.OS === 'android'
      ? EmulatorPeerConnection
      : RTCPeerConnection,
});
