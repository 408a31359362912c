import {createPlans} from './plans.js';
import {deletePlan} from './queries.js';
import {billingRoutes} from './routes.js';
import {changeTimeZone, followRecorder} from './rules/recorderDays.js';
import {createSales} from './sales.js';
import {createTalkTime} from './talkTime.js';
import {planView} from './views.js';

/** Plans and balances. No other area writes one. */
export function createBilling(context) {
  const {jobs} = context;
  const plans = createPlans(context);
  const sales = createSales(context, plans);

  return {
    ...createTalkTime(plans),
    grant: sales.grant,
    openPlan: plans.open,
    closePlan: deletePlan,
    planOf: async userId => planView(await plans.read(userId)),

    /** Takes the account's lock. `idleSince` is null while it has a plan. */
    async lockAccount(trx, userId) {
      const {plan} = await plans.apply(trx, userId);
      return {idleSince: plan.idleSince};
    },

    followRecorder: (trx, userId, change) =>
      plans.apply(trx, userId, ledger => followRecorder(ledger, change)),

    /** Comes before the account's own change, since past days count in the old zone. */
    changeTimeZone: (trx, userId, timeZone) =>
      plans.apply(trx, userId, ledger => changeTimeZone(ledger, timeZone)),

    handlers: billingRoutes(context, {plans, sales}),
    start: () => jobs.repeat('settle-plans', '* * * * *', plans.settleAllDue),
  };
}
