import {toE164} from '#contract';
import {admitInbound} from './admission.js';
import {ringApps} from './ringing.js';
import {sayAndHangUp, takeMessage} from './voicemail.js';

async function route(call, context) {
  const {lines, media, switchboard} = context;
  const {leg, remoteE164} = call;
  const lineE164 = toE164(leg.to);
  const divertedFrom = leg.divertedFrom.map(toE164).filter(Boolean);
  const {outcome, userId} = await lines.routeCall({
    lineE164,
    remoteE164,
    divertedFrom,
  });
  if (outcome === 'unknown') {
    return leg.refuse('unknown_number');
  }
  if (outcome === 'owned') {
    await switchboard.whenSettled(userId);
    await admitInbound(call, {userId, lineE164}, context);
  }
  call.attachBridge(await media.openBridge());
}

function deliver(call, context) {
  if (!call.user) {
    return sayAndHangUp(call, 'unavailable');
  }
  return call.voicemailReason
    ? takeMessage(call, call.voicemailReason, context)
    : ringApps(call, context);
}

/** Takes a call from the trunk. */
export async function receiveCall(leg, context) {
  const {switchboard} = context;
  if (!switchboard.hasRoom()) {
    return leg.refuse('overloaded');
  }
  const call = switchboard.open({
    direction: 'inbound',
    remoteE164: toE164(leg.from),
  });
  call.attachLeg(leg);
  call.registration = route(call, context).catch(error => {
    call.log.error({err: error}, 'Could not take a call');
    // This answer tells the carrier to try another node.
    leg.refuse('overloaded');
    call.end('failed');
  });
  await call.registration;
  if (call.bridge) {
    await call.run(() => leg.ring(call.bridge.negotiator));
    await call.run(() => deliver(call, context));
  }
}
