import {Refusal} from '#contract';
import {admitOutbound} from './admission.js';
import {AppLeg} from './AppLeg.js';
import {startConversation} from './conversation.js';
import {
  APP_AUDIO_WITHIN_SEC,
  DIALS_PER_HOUR,
  OUTBOUND_RING_SEC,
} from './limits.js';
import {countDialsInHour, findUser} from './queries.js';

async function approveDestination(userId, text, {db, destinations}) {
  return destinations.approve({user: await findUser(db, userId), text});
}

// Ringing is free, so without this a script could ring strangers without end.
async function assertDialRate(userId, {db, clock}) {
  if ((await countDialsInHour(db, userId, clock.now())) >= DIALS_PER_HOUR) {
    throw new Refusal(
      'rate_limited',
      `You can place ${DIALS_PER_HOUR} calls an hour. Try again later.`,
    );
  }
}

function dialFarEnd(call, app, context) {
  const leg = context.trunk.dial({
    to: call.remoteE164,
    from: call.user.phoneE164,
    negotiator: call.bridge.negotiator,
  });
  call.attachLeg(leg);
  const stopWaiting = call.after(OUTBOUND_RING_SEC, () =>
    call.end('no_answer'),
  );
  leg.on('ringing', () => app.show({phase: 'ringing'}));
  leg.on('earlyMedia', () => app.show({phase: 'ringing', earlyMedia: true}));
  leg.once('answered', () => {
    stopWaiting();
    call.run(() => startConversation(call, app, context));
  });
}

export async function checkCall(userId, text, context) {
  const {db, billing} = context;
  const e164 = await approveDestination(userId, text, context);
  const {affordableMinutes} = await db
    .transaction()
    .execute(trx => billing.talkAllowance(trx, userId));
  return {e164, affordableMinutes};
}

/** Places a call for an app. The far end rings only once the app's audio is up. */
export async function placeCall(client, {e164, sdp}, context) {
  const {apps, lines, media, switchboard} = context;
  const {userId} = client;
  const remoteE164 = await approveDestination(userId, e164, context);
  await assertDialRate(userId, context);
  const line = await lines.lineOf(userId);
  await switchboard.whenSettled(userId);
  if (!switchboard.hasRoom()) {
    throw new Refusal(
      'unavailable',
      'The server cannot take another call right now. Try again soon.',
    );
  }
  const call = switchboard.open({direction: 'outbound', remoteE164});
  try {
    call.registration = admitOutbound(
      call,
      {userId, lineE164: line?.numberE164},
      context,
    );
    await call.registration;
    call.attachBridge(await media.openBridge());
    const app = new AppLeg(call, apps);
    const stopWaiting = call.after(APP_AUDIO_WITHIN_SEC, () =>
      call.end('failed'),
    );
    app.once('connected', () => {
      stopWaiting();
      call.run(() => dialFarEnd(call, app, context));
    });
    await app.connect(client, sdp, 'dialing');
  } catch (error) {
    call.end('failed');
    throw error;
  }
}
