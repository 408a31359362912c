/* eslint-env browser */
import uuid from 'react-native-uuid';
import {createCallService, createWebRtcAudio} from '../index.js';
import {createTonePlayer} from './tones.js';

function toneFor({phase, earlyMedia}) {
  if (phase === 'incoming') {
    return 'ringtone';
  }
  return phase === 'ringing' && !earlyMedia ? 'ringback' : null;
}

/** @returns {import('../../../src/services/CallService.js').CallService} */
export function createBrowserCallService() {
  const output = new Audio();
  output.autoplay = true;
  const playTone = createTonePlayer();
  const service = createCallService({
    clientId: uuid.v4(),
    openAudio: createWebRtcAudio({
      RTCPeerConnection: window.RTCPeerConnection,
      mediaDevices: navigator.mediaDevices,
      onRemoteTrack: track => (output.srcObject = new MediaStream([track])),
    }),
  });

  let isOnCall = false;
  service.subscribe(({type, call}) => {
    if (type === 'call') {
      playTone(toneFor(call));
      isOnCall = !['incoming', 'ended'].includes(call.phase);
    }
  });

  // A call cannot outlive its page: ask first, then spare the far end the wait.
  window.addEventListener(
    'beforeunload',
    event => isOnCall && event.preventDefault(),
  );
  window.addEventListener('pagehide', () => isOnCall && service.hangUp());
  return service;
}
