import {randomUUID} from 'node:crypto';
import WebSocket from 'ws';
import {createCallService} from '#calls';
import {Refusal} from '#contract';
import {offline} from '../../packages/calls/failures.js';
import {CODECS} from '../../server/adapters/media/g711.js';
import {joinAudio} from '../wav.js';
import {createVoice, openNodeAudio} from './audio.js';

/**
 * The app's side of calls, without a screen. Resolves, once it can be rung,
 * with a CallService that can also `say` and has `heard`. `platform` replaces
 * parts of what `createCallService` is given.
 */
export async function connectHeadlessApp({serverUrl, token, ...platform}) {
  const events = [];
  let voice = createVoice();
  let payloads = [];
  let call = null;

  const service = createCallService({
    clientId: randomUUID(),
    WebSocket,
    async openAudio() {
      payloads = [];
      return openNodeAudio({
        nextPayload: () => voice.nextPayload(),
        onRtp: ({payload}) => payloads.push(payload),
      });
    },
    ...platform,
  });
  service.subscribe(event => {
    events.push(event);
    call = event.call ?? call;
    if (event.call?.phase === 'ended') {
      voice = createVoice();
    }
  });

  const nextEvent = isWanted =>
    new Promise(resolve => {
      const unsubscribe = service.subscribe(event => {
        if (isWanted(event)) {
          unsubscribe();
          resolve(event);
        }
      });
    });

  service.connect({serverUrl, token});
  const {type, connected} = await nextEvent(() => true);
  if (!connected) {
    service.disconnect();
    throw type === 'unauthorized' ? new Refusal(type) : offline();
  }

  return {
    ...service,
    events,
    call: () => call,
    /** Speaks 8 kHz PCM from now on. Resolves when all is said. */
    say: pcm => voice.say(pcm),
    /** What has arrived in the latest call, as 8 kHz PCM. */
    heard: () => joinAudio(payloads.map(CODECS.PCMU.decode)),

    /** Resolves with the call once it is in this phase. Rejects if a call ends first. */
    async until(phase) {
      const reached =
        call?.phase === phase
          ? call
          : (
              await nextEvent(event =>
                [phase, 'ended'].includes(event.call?.phase),
              )
            ).call;
      if (reached.phase !== phase) {
        throw new Error(`The call ended: ${reached.endReason}.`);
      }
      return reached;
    },
  };
}
