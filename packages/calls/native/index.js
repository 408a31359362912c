import uuid from 'react-native-uuid';
import {formatNumber} from '#contract';
import {createCallService} from '../callService.js';
import {createAudioOutput} from './audioOutput.js';
import {createForegroundService} from './foregroundService';
import {openPhoneAudio} from './phoneAudio.js';
import {mirrorInSystem} from './systemCall.js';

/** The shared call client, kept in step with the phone's call screen and audio. */
export function createPhoneCallService() {
  const calls = createCallService({
    clientId: uuid.v4(),
    openAudio: openPhoneAudio,
  });
  const listeners = new Set();
  const emit = event => [...listeners].forEach(listener => listener(event));
  let running = null;
  let nameFor;

  const showInSystem = mirrorInSystem(calls);
  const service = createForegroundService(calls);
  const output = createAudioOutput(() => running && announce(running));

  function announce(call) {
    running = call.phase === 'ended' ? null : call;
    const name = nameFor?.(call.remoteE164) ?? formatNumber(call.remoteE164);
    showInSystem(call, name);
    service.update({call: running, name});
    emit({type: 'call', call: {...call, ...output.follow(call)}});
  }

  calls.subscribe(event => {
    if (event.type === 'call') {
      return announce(event.call);
    }
    if (event.type === 'connection') {
      service.update({connected: event.connected});
    }
    emit(event);
  });

  return {
    ...calls,

    connect(account) {
      nameFor = account.nameFor;
      calls.connect(account);
    },

    refreshConnection() {
      calls.refreshConnection();
      service.insist();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    setStandby: standby => service.update({standby}),

    setSpeaker(on) {
      if (running) {
        output.setSpeaker(running.id, on);
      }
    },
  };
}
