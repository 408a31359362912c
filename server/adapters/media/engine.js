import {reachableAddresses} from './addresses.js';
import {Bridge} from './Bridge.js';
import {loadPrompts} from './prompts.js';
import {samplesNow} from './samples.js';
import {bindSocket, createPortPool} from './sockets.js';
import {listenForApps} from './webrtc.js';

const TICK_MS = 10;

/** All the bridges of a node. `emit` takes a bridge's id, an event and its details. */
export async function startEngine(settings, emit) {
  const {host, webrtcHost, publicIp, rtpPorts, webrtcPort, spoolFolder} =
    settings;
  (await bindSocket(host, 0)).close();
  const acceptApp = await listenForApps({
    host: webrtcHost,
    port: webrtcPort,
    publicIp,
  });
  const bindRtpSockets = createPortPool(host, rtpPorts);
  const prompts = await loadPrompts();
  const bridges = new Map();
  const sealing = new Set();
  let ticker = null;

  function tick() {
    const now = samplesNow();
    bridges.forEach(bridge => bridge.tick(now));
    if (bridges.size === 0) {
      clearInterval(ticker);
      ticker = null;
    }
  }

  async function closeBridge(id) {
    const sealed = bridges.get(id)?.close();
    bridges.delete(id);
    sealing.add(sealed);
    await sealed;
    sealing.delete(sealed);
  }

  return {
    async openBridge(id) {
      const bridge = new Bridge({
        sockets: await bindRtpSockets(),
        address: reachableAddresses(host, publicIp)[0],
        emit: (event, details) => emit(id, event, details),
        acceptApp,
        prompts,
        spoolFolder,
      });
      bridges.set(id, bridge);
      ticker ??= setInterval(tick, TICK_MS);
    },

    onBridge: (id, method, ...values) => bridges.get(id)[method](...values),
    closeBridge,
    close: () =>
      Promise.all([...sealing, ...[...bridges.keys()].map(closeBridge)]),
  };
}
