import {RECONNECT_GRACE_SEC} from '#contract';

const LOOK_EVERY_MS = 250;
// The server sends packets even in silence, so this long without one is a broken path.
const STALLED_AFTER_MS = 1000;
const CONNECT_WITHIN_MS = 5000;

/**
 * Keeps a call's audio flowing: when packets stop, it offers the server a new
 * connection. Time is counted in looks, so a suspended app gives up on nothing.
 *
 * @param {{audio: import('./webRtcAudio.js').CallAudio}} options
 */
export function linkAudio({audio, connection, callId, onReconnecting, onLost}) {
  let isStopped = false;
  let isAnswered = false;
  let isRenewing = false;
  let packets = 0;
  let quietMs = 0;
  let renewAtMs = CONNECT_WITHIN_MS;
  let timer = setTimeout(look, LOOK_EVERY_MS);

  async function isFlowing() {
    const earlier = packets;
    packets = await audio.packetsReceived().catch(() => earlier);
    if (packets > earlier) {
      quietMs = 0;
      renewAtMs = STALLED_AFTER_MS;
      onReconnecting(false);
    }
    return packets > earlier;
  }

  async function renew() {
    // An offer made before the new network is up would use the old one.
    if (!(await connection.check()) || (await isFlowing()) || isStopped) {
      return;
    }
    renewAtMs = quietMs + CONNECT_WITHIN_MS;
    const sdp = await audio.createOffer();
    packets = 0;
    isAnswered = false;
    if (!isStopped) {
      connection.send({type: 'reconnect', callId, sdp});
    }
  }

  async function look() {
    if (!(await isFlowing())) {
      quietMs += LOOK_EVERY_MS;
    }
    if (isStopped) {
      return;
    }
    if (quietMs >= RECONNECT_GRACE_SEC * 1000) {
      return onLost();
    }
    timer = setTimeout(look, LOOK_EVERY_MS);
    if (packets > 0 && quietMs === LOOK_EVERY_MS) {
      // A socket that died with the audio is then found out by the time it is needed.
      connection.check();
    }
    if (quietMs >= renewAtMs && !isRenewing) {
      isRenewing = true;
      // Whatever fails here shows as more quiet, and is tried again.
      renew()
        .catch(() => {})
        .then(() => (isRenewing = false));
      onReconnecting(true);
    }
  }

  return {
    acceptAnswer(sdp) {
      if (!isAnswered) {
        isAnswered = true;
        audio.acceptAnswer(sdp).catch(() => (renewAtMs = 0));
      }
    },

    /** A connection that was still being made went down with the old socket. */
    noteNewSocket() {
      if (packets === 0) {
        renewAtMs = 0;
      }
    },

    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
