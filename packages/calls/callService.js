import {Refusal, toE164} from '#contract';
import {openConnection} from './connection.js';
import {DeviceCall} from './DeviceCall.js';
import {offline} from './failures.js';

const RING_OFFLINE_MS = 10000;

/**
 * The signalling that browser, phone and Node share. A platform brings the audio.
 *
 * @param {object} platform
 * @param {string} platform.clientId A UUID made at launch.
 * @param {() => Promise<import('./webRtcAudio.js').CallAudio>} platform.openAudio
 * @returns {import('../../src/services/CallService.js').CallService}
 */
export function createCallService({
  clientId,
  openAudio,
  WebSocket = globalThis.WebSocket,
}) {
  const listeners = new Set();
  // How this device left calls that the server has not yet shown as ended.
  const farewells = new Map();
  let connection = null;
  let connected = null;
  let call = null;
  let offlineTimer;

  const emit = event => [...listeners].forEach(listener => listener(event));
  const isRinging = () => call?.snapshot?.phase === 'incoming';

  function setConnected(value) {
    if (connected !== value) {
      connected = value;
      clearTimeout(offlineTimer);
      if (!value && isRinging()) {
        offlineTimer = setTimeout(
          () => end({endReason: 'missed'}),
          RING_OFFLINE_MS,
        );
      }
      emit({type: 'connection', connected});
    }
  }

  function begin() {
    connection.setInCall(true);
    call = new DeviceCall({
      connection,
      openAudio,
      onChange: state => emit({type: 'call', call: state}),
      onLost: () => leave('hangUp', 'lost'),
    });
    return call;
  }

  function end(last) {
    const ended = call;
    call = null;
    clearTimeout(offlineTimer);
    // The far end is still on the line until the server hears the farewell.
    connection?.setInCall(farewells.size > 0);
    ended?.end(last);
  }

  function leave(type, endReason) {
    if (call?.snapshot) {
      farewells.set(call.snapshot.id, type);
      call.send({type});
    }
    end({endReason});
  }

  // An answer that is already on its way makes a decline too late.
  const hangUp = () =>
    isRinging() && !call.request?.sent
      ? leave('decline', 'declined')
      : leave('hangUp', 'hung_up');

  function forgetFarewells(isOver) {
    [...farewells.keys()].filter(isOver).forEach(id => farewells.delete(id));
    connection.setInCall(Boolean(call) || farewells.size > 0);
  }

  function isAwaited({id, direction, remoteE164}) {
    const sent = call?.request?.sent;
    return sent?.type === 'dial'
      ? direction === 'outbound' && remoteE164 === toE164(sent.e164)
      : sent?.callId === id;
  }

  function onSnapshot(snapshot) {
    const {id: callId, phase} = snapshot;
    const isCurrent = call?.snapshot?.id === callId;
    if (phase === 'ended') {
      forgetFarewells(id => id === callId);
      return isCurrent && end(snapshot);
    }
    if (snapshot.clientId && snapshot.clientId !== clientId) {
      forgetFarewells(id => id === callId);
      return isCurrent && end({endReason: 'elsewhere'});
    }
    if (farewells.has(callId)) {
      return connection.send({type: farewells.get(callId), callId});
    }
    if (snapshot.clientId) {
      // A call that this device has given up on would run with nobody on it.
      return (isCurrent && call.link) || isAwaited(snapshot)
        ? call.update(snapshot)
        : connection.send({type: 'hangUp', callId});
    }
    if (!isCurrent) {
      call?.refuse(new Refusal('on_a_call'));
      end({endReason: 'lost'});
      begin();
    }
    connection.send({type: 'ringing', callId});
    call.update(snapshot);
  }

  function onReady({callId}) {
    forgetFarewells(id => id !== callId);
    if (call?.snapshot && call.snapshot.id !== callId) {
      end({endReason: isRinging() ? 'missed' : 'lost'});
    } else {
      call?.resume(callId);
    }
    setConnected(true);
  }

  function onRefused({request, refusal: {code, message, ...details}}) {
    if (request === call?.request?.sent?.type) {
      call.refuse(new Refusal(code, message, details));
    } else if (request === 'reconnect' && code === 'not_found' && call?.link) {
      end({endReason: 'lost'});
    }
  }

  const handlers = {
    ready: onReady,
    refused: onRefused,
    call: message => onSnapshot(message.call),
    media: ({callId, sdp}) =>
      call?.snapshot?.id === callId && call.link?.acceptAnswer(sdp),
    changed: emit,
  };

  function disconnect() {
    if (isRinging()) {
      // It rings on for the account's other devices.
      end({endReason: 'missed'});
    } else {
      hangUp();
    }
    farewells.clear();
    connection?.close();
    connection = null;
    if (connected) {
      setConnected(false);
    }
  }

  return {
    connect({serverUrl, token}) {
      disconnect();
      connection = openConnection({
        WebSocket,
        serverUrl,
        hello: {token, clientId},
        onMessage: message => handlers[message.type]?.(message),
        onDown: () => setConnected(false),
        onUnauthorized() {
          disconnect();
          emit({type: 'unauthorized'});
        },
      });
    },
    disconnect,

    refreshConnection() {
      connection?.check();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    async dial(e164) {
      if (!connection) {
        throw offline();
      }
      if (call) {
        throw new Refusal('on_a_call');
      }
      const placed = begin();
      try {
        await placed.take({type: 'dial', e164});
      } catch (error) {
        if (call === placed) {
          end({});
        }
        throw error;
      }
    },

    async answer() {
      if (call?.snapshot?.direction !== 'inbound') {
        throw new Refusal('not_found', 'That call has ended.');
      }
      await call.take({type: 'answer', callId: call.snapshot.id});
    },

    decline() {
      if (isRinging()) {
        hangUp();
      }
    },
    hangUp,
    setMuted: muted => call?.setMuted(muted),
    setHeld: held => call?.order({type: 'hold', held}),
    setRecordingPaused: paused => call?.order({type: 'pause', paused}),
    sendDigit: digit => call?.send({type: 'digit', digit}),

    // Only a phone has a second output and a background to stay alive in.
    setSpeaker() {},
    setStandby() {},
  };
}
