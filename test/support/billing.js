import {randomUUID} from 'node:crypto';
import {createTestClock} from './clock.js';

/** A test clock whose date can also `skip` months, without firing every timer on the way. */
export function createCalendarClock(start) {
  const clock = createTestClock(start);
  let skippedMs = 0;
  return {
    ...clock,
    now: () => new Date(clock.now().getTime() + skippedMs),
    skip(ms) {
      skippedMs += ms;
    },
  };
}

/** Gives an account a product, as the operator does. */
export const give = (server, {user}, productId) =>
  server.billing.grant({phoneE164: user.phoneE164, productId, forfeit: true});

/** Uses up talk time without holding a call. */
export const spend = (server, {user}, minutes, callId = randomUUID()) =>
  server.db.transaction().execute(trx =>
    server.billing.settleTalk(trx, {
      userId: user.id,
      callId,
      talkSec: minutes * 60,
    }),
  );

/** A receipt that the approving store accepts, and that can be sent again. */
export const receiptFor = ({clock}, productId) => ({
  productId,
  proof: `${productId} ${randomUUID()} ${clock.now().getTime()}`,
});
