import {
  LONGEST_CALL_SEC,
  WARNING_SEC,
  WARNING_TONE_EVERY_SEC,
} from './limits.js';

const cutFor = ({affordableMinutes}) =>
  affordableMinutes * 60 < LONGEST_CALL_SEC
    ? {atSec: affordableMinutes * 60, reason: 'no_balance'}
    : {atSec: LONGEST_CALL_SEC, reason: 'too_long'};

/** Warns through the last 30 affordable seconds, then cuts the call. */
export function enforceTalkLimit(call, app, {db, billing}) {
  let cut = cutFor(call.allowance);

  // Asked again at each step, so that a purchase made meanwhile extends the call.
  const reserveAgain = () =>
    db
      .transaction()
      .execute(trx =>
        billing.reserveTalk(trx, {userId: call.user.id, callId: call.id}),
      );

  function checkAt(atSec) {
    call.after(atSec - call.elapsedSec, async () => {
      const allowance = await call.attempt(reserveAgain);
      cut = allowance ? cutFor(allowance) : cut;
      if (atSec >= cut.atSec) {
        call.end(cut.reason, {durationSec: cut.atSec});
      } else if (atSec >= cut.atSec - WARNING_SEC) {
        app.show({cut});
        checkAt(atSec + WARNING_TONE_EVERY_SEC);
        await call.bridge.play('warning', 'app');
      } else {
        app.show({cut: null});
        checkAt(cut.atSec - WARNING_SEC);
      }
    });
  }

  checkAt(cut.atSec - WARNING_SEC);
}
