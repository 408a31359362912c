import {lookup} from 'node:dns/promises';
import {forkEngine} from './engineProcess.js';
import {RemoteBridge} from './RemoteBridge.js';

const addressOf = async host => (await lookup(host, {verbatim: false})).address;

/**
 * @param {object} options
 * @param {string} options.host Where RTP binds, and WebRTC unless `webrtcHost` is set.
 * @param {string} [options.publicIp] The address to tell peers, behind NAT.
 * @param {{first: number, last: number}} [options.rtpPorts] Free ports unless set.
 * @param {number} [options.webrtcPort] The one UDP port of all apps. A free one unless set.
 * @returns {Promise<import('../../src/ports/media.js').Media>}
 */
export async function openMedia({log, host, webrtcHost, ...options}) {
  const settings = {
    ...options,
    host: await addressOf(host),
    webrtcHost: await addressOf(webrtcHost ?? host),
  };
  const bridges = new Map();
  let lastBridgeId = 0;
  let isClosed = false;
  let running = null;

  function deliver({bridgeId, event, details}) {
    if (event === 'warning') {
      const {message, ...fields} = details;
      log.warn(fields, message);
    } else {
      bridges.get(bridgeId)?.emit(event, details);
    }
  }

  // The next call starts a new process.
  function onExit(cause) {
    running = null;
    if (!isClosed) {
      log.error({...cause, calls: bridges.size}, 'The media process died');
    }
    for (const bridge of [...bridges.values()]) {
      bridge.close();
      bridge.emit('failed');
    }
  }

  async function start() {
    const engine = forkEngine(deliver);
    try {
      await engine.ask('start', settings);
    } catch (error) {
      await engine.stop();
      running = null;
      throw error;
    }
    engine.exited.then(onExit);
    return engine;
  }

  running = start();
  await running;

  return {
    async openBridge() {
      if (isClosed) {
        throw new Error('The media process has been closed.');
      }
      const engine = await (running ??= start());
      const id = ++lastBridgeId;
      await engine.ask('openBridge', id);
      const onClose = () => bridges.delete(id);
      bridges.set(id, new RemoteBridge({id, engine, onClose}));
      return bridges.get(id);
    },

    async close() {
      isClosed = true;
      await Promise.all([...bridges.values()].map(bridge => bridge.close()));
      const engine = await running?.catch(() => null);
      await engine?.stop();
    },
  };
}
