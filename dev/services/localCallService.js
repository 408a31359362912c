import {Refusal} from '#contract';
import {offline} from '../../packages/calls/failures.js';

/**
 * Simulates ringing, active and ended calls, with no server and no sound. A
 * dialled number rings after one step and answers after two more.
 * `ring(e164)` brings a call in, and `hangUpFarEnd()` ends one from there.
 *
 * @returns {import('../../src/services/CallService.js').CallService}
 */
export function createLocalCallService({stepMs = 700, ringMs = 30000} = {}) {
  const clientId = crypto.randomUUID();
  const listeners = new Set();
  let connected = false;
  let call = null;
  let timer;

  const emit = event => [...listeners].forEach(listener => listener(event));

  function after(ms, step) {
    clearTimeout(timer);
    timer = setTimeout(step, ms);
  }

  function change(changes) {
    if (call) {
      const elapsedSec = call.connectedAt
        ? (Date.now() - call.connectedAt) / 1000
        : 0;
      const changed = {...call, elapsedSec, ...changes};
      call = changed.phase === 'ended' ? null : changed;
      emit({type: 'call', call: changed});
    }
  }

  function begin(details) {
    if (!connected) {
      throw offline();
    }
    if (call) {
      throw new Refusal('on_a_call');
    }
    call = {
      id: crypto.randomUUID(),
      clientId: null,
      earlyMedia: false,
      recording: 'off',
      recordingId: null,
      held: false,
      heldByThem: false,
      cut: null,
      endReason: null,
      connectedAt: null,
      muted: false,
      speaker: false,
      hasSpeaker: true,
      reconnecting: false,
    };
    change(details);
  }

  const activate = () =>
    change({phase: 'active', recording: 'on', connectedAt: Date.now()});
  const isRinging = () => call?.phase === 'incoming';

  function end(endReason) {
    clearTimeout(timer);
    change({phase: 'ended', recording: 'off', endReason});
  }

  function setConnected(value) {
    if (connected !== value) {
      connected = value;
      emit({type: 'connection', connected});
    }
  }

  return {
    connect: () => setConnected(true),
    disconnect() {
      end(isRinging() ? 'missed' : 'hung_up');
      setConnected(false);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    async dial(remoteE164) {
      begin({direction: 'outbound', phase: 'dialing', remoteE164, clientId});
      after(stepMs, () => {
        after(2 * stepMs, activate);
        change({phase: 'ringing'});
      });
    },

    async answer() {
      if (!isRinging()) {
        throw new Refusal('not_found', 'That call has ended.');
      }
      after(stepMs / 2, activate);
      change({phase: 'connecting', clientId});
    },

    decline: () => isRinging() && end('declined'),
    hangUp: () => end(isRinging() ? 'declined' : 'hung_up'),
    setMuted: muted => change({muted}),
    setSpeaker: speaker => change({speaker}),
    setHeld: held => change({held}),
    setRecordingPaused: paused =>
      call?.phase === 'active' && change({recording: paused ? 'paused' : 'on'}),
    sendDigit() {},
    refreshConnection() {},
    setStandby() {},

    ring(remoteE164) {
      begin({direction: 'inbound', phase: 'incoming', remoteE164});
      after(ringMs, () => end('voicemail'));
    },
    hangUpFarEnd: () => end(isRinging() ? 'missed' : 'they_hung_up'),
  };
}
