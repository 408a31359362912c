import {Refusal} from '#contract';
import {
  findConversationId,
  findDevices,
  findUser,
  insertCall,
} from './queries.js';

async function balanceRefusal(trx, userId, billing) {
  try {
    await billing.talkAllowance(trx, userId);
    return null;
  } catch (error) {
    if (error instanceof Refusal) {
      return error;
    }
    throw error;
  }
}

/** Why the user cannot talk now, if so. Takes the plan's lock, so simultaneous calls take turns. */
async function talkRefusal(trx, userId, context) {
  const refusal = await balanceRefusal(trx, userId, context.billing);
  const isBusy = await findConversationId(trx, userId, context);
  return isBusy
    ? new Refusal('on_a_call', undefined, {reason: 'busy'})
    : refusal;
}

function whyNoDeviceRings(devices) {
  if (devices.length === 0) {
    return 'signed_out';
  }
  return devices.every(device => device.notificationsAllowed === false)
    ? 'no_notifications'
    : null;
}

/** Stores a call and reserves its talk time, unless `decide` refuses it or names a reason for voicemail. */
async function admit(call, {userId, lineE164}, context, decide) {
  const {db, billing, settings} = context;
  const admitted = await db.transaction().execute(async trx => {
    const voicemailReason = await decide(
      trx,
      await talkRefusal(trx, userId, context),
    );
    const user = await findUser(trx, userId);
    await insertCall(trx, call, {
      user,
      lineE164,
      voicemailReason,
      nodeId: settings.nodeId,
    });
    const allowance = voicemailReason
      ? null
      : await billing.reserveTalk(trx, {userId, callId: call.id});
    return {user, voicemailReason, allowance};
  });
  Object.assign(call, admitted);
}

export const admitInbound = (call, line, context) =>
  admit(call, line, context, async (trx, refusal) =>
    refusal
      ? refusal.details.reason
      : whyNoDeviceRings(await findDevices(trx, line.userId)),
  );

export const admitOutbound = (call, line, context) =>
  admit(call, line, context, (trx, refusal) => {
    if (refusal) {
      throw refusal;
    }
    return null;
  });
