import {listEntries} from './queries.js';
import {lossFrom} from './rules/purchases.js';
import {entryView, planView} from './views.js';

const ENTRIES_PER_PAGE = 50;

export const billingRoutes = ({db, receipts}, {plans, sales}) => ({
  async readPlan({userId, query}) {
    const plan = await plans.read(userId);
    const fromPosition = Math.min(
      Number(query.cursor || Infinity),
      plan.entryCount,
    );
    const entries = await listEntries(db, {
      userId,
      fromPosition,
      limit: ENTRIES_PER_PAGE,
    });
    const nextPosition = fromPosition - ENTRIES_PER_PAGE;
    return {
      plan: planView(plan),
      usage: entries.map(entryView),
      nextCursor: nextPosition > 0 ? String(nextPosition) : null,
    };
  },

  quotePurchase: async ({userId, body}) => ({
    forfeit: lossFrom(await plans.read(userId), body.productId),
    takesPurchases: Boolean(receipts),
  }),

  async confirmForfeit({userId, body}) {
    const {plan} = await sales.confirmForfeit(userId, body);
    return {plan: planView(plan)};
  },

  submitReceipt: ({userId, body}) => sales.submitReceipt(userId, body),
});
