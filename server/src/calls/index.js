import {Refusal} from '#contract';
import {receiveCall} from './inbound.js';
import {checkCall, placeCall} from './outbound.js';
import {findConversationId} from './queries.js';
import {createSwitchboard} from './switchboard.js';

// An app and its call may be on different nodes, so instructions go by the bus.
const INSTRUCTIONS = 'calls';

export function createCalls(services) {
  const {db, bus, trunk} = services;
  const switchboard = createSwitchboard(services);
  const context = {...services, switchboard};

  const callsOf = userId =>
    switchboard.calls().filter(call => call.user?.id === userId);
  const runningCallId = userId => findConversationId(db, userId, context);
  const publish = (client, message) =>
    bus.publish(INSTRUCTIONS, {client, message});
  const hangUp = calls => calls.forEach(call => call.end('hung_up'));

  bus.subscribe(INSTRUCTIONS, instruction => {
    const calls = callsOf(instruction.client.userId);
    if (instruction.message.type === 'accountErased') {
      hangUp(calls);
    } else {
      calls.forEach(call => call.emit('instruction', instruction));
    }
  });

  async function instruct(client, message) {
    // An offer waits for its answer, so the app must hear when no call will give one.
    const isHere = callsOf(client.userId).some(
      call =>
        call.id === message.callId && !call.hasEnded && !call.voicemailReason,
    );
    if (
      message.sdp &&
      !isHere &&
      (await runningCallId(client.userId)) !== message.callId
    ) {
      throw new Refusal('not_found', 'That call has ended.');
    }
    publish(client, message);
  }

  return {
    runningCallId,
    instruct,
    dial: (client, message) => placeCall(client, message, context),
    catchUp: client => publish(client, {type: 'catchUp'}),
    dropClient: client => publish(client, {type: 'signedOut'}),
    drain: switchboard.drain,
    figures: () => ({
      running: switchboard.calls().length,
      endedByReason: switchboard.endedByReason,
    }),

    hangUpFor(userId) {
      publish({userId}, {type: 'accountErased'});
      hangUp(callsOf(userId));
      return switchboard.whenSettled(userId);
    },

    hangUpAll() {
      switchboard.calls().forEach(call => call.end('failed'));
      return switchboard.drain();
    },

    handlers: {
      checkCall: ({userId, body}) => checkCall(userId, body.e164, context),
    },

    async start() {
      await switchboard.start();
      trunk.onCall(leg => receiveCall(leg, context));
    },
    close: switchboard.close,
  };
}
