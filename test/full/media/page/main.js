import {createBrowserCallService} from '../../../../packages/calls/browser/index.js';

// Notes what the service makes, to tell what it plays and to reach its microphone.
const made = {Audio: [], AudioBufferSourceNode: [], RTCPeerConnection: []};
for (const [name, instances] of Object.entries(made)) {
  window[name] = new Proxy(window[name], {
    construct(Type, values) {
      instances.push(new Type(...values));
      return instances.at(-1);
    },
  });
}

const service = createBrowserCallService();
service.subscribe(({call, connected}) => {
  window.hasReconnected ||=
    window.call?.reconnecting && call?.reconnecting === false;
  window.call = call ?? window.call;
  window.connected = connected ?? window.connected;
});
service.connect({serverUrl: location.origin, token: location.hash.slice(1)});

async function loudestPitch() {
  const [{srcObject, paused}] = made.Audio;
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, {fftSize: 8192});
  context.createMediaStreamSource(srcObject).connect(analyser);
  await new Promise(resolve => setTimeout(resolve, 300));
  const levels = new Float32Array(analyser.frequencyBinCount);
  analyser.getFloatFrequencyData(levels);
  await context.close();
  const bin = levels.indexOf(Math.max(...levels));
  return paused ? 0 : (bin * context.sampleRate) / analyser.fftSize;
}

const isSoundingTone = () =>
  made.AudioBufferSourceNode.some(({context}) => context.state === 'running');

function unplugMicrophone() {
  const [{track}] = made.RTCPeerConnection.at(-1).getSenders();
  track.stop();
  track.dispatchEvent(new Event('ended'));
}

Object.assign(window, {
  service,
  unplugMicrophone,
  loudestPitch,
  isSoundingTone,
});
