import {eventually} from './eventually.js';
import {connectApp} from './socket.js';

export const CALLER = '+14165550123';
export const OFFER = 'an offer';

/** A new account on a test server, with a connected app and the steps of a call. */
export async function personOn(server) {
  const account = await server.signIn();
  const connect = clientId => connectApp(server.url, account.token, clientId);
  const app = await connect();
  const bridge = () => server.media.bridges.at(-1);

  const callIn = (details = {}) =>
    server.trunk.callIn({
      from: CALLER,
      to: account.recorderLine.numberE164,
      divertedFrom: [account.user.phoneE164],
      ...details,
    });

  async function ring(details) {
    const leg = callIn(details);
    const {id: callId, remoteE164} = await app.nextCall({phase: 'incoming'});
    await tell({type: 'ringing', callId});
    return {leg, callId, remoteE164, bridge: bridge()};
  }

  /** Resolves once the server has acted on the message. */
  async function tell(message) {
    app.send(message);
    app.send({type: 'ping'});
    await app.next('pong');
  }

  async function whenRecording(call) {
    const message = await app.next(
      'call',
      ({call: {id, recordingId}}) => id === call.callId && recordingId,
    );
    return {...call, recordingId: message.call.recordingId};
  }

  async function dial(e164 = CALLER) {
    const dialledBefore = server.trunk.dialled.length;
    app.send({type: 'dial', e164, sdp: OFFER});
    const {id: callId} = await app.nextCall({phase: 'dialing'});
    const leg = await eventually(() => server.trunk.dialled[dialledBefore]);
    return {leg, callId, bridge: bridge()};
  }

  return {
    ...account,
    app,
    connect,
    callIn,
    ring,
    tell,
    dial,

    async answer(details) {
      const call = await ring(details);
      app.send({type: 'answer', callId: call.callId, sdp: OFFER});
      return whenRecording(call);
    },

    async talk(e164) {
      const call = await dial(e164);
      await call.leg.far.answer();
      return whenRecording(call);
    },

    /** What the account holds once its calls are settled. */
    async aftermath() {
      await eventually(() => server.calls.figures().running === 0);
      const answers = await Promise.all(
        ['recordings', 'notices', 'plan'].map(path =>
          account.api.ok(`GET /${path}`),
        ),
      );
      const {recordings, notices, plan, usage} = Object.assign(...answers);
      return {
        recordings,
        notices,
        plan,
        talk: usage.filter(({type}) => type === 'talk'),
      };
    },
  };
}
