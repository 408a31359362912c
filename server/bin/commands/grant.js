import {describeAmount} from '#contract';
import {askServer} from '../control.js';

export async function grant({dataDir}, phoneE164, productId, {forfeit}) {
  const {plan, forfeited} = await askServer(dataDir, 'grant', {
    phoneE164,
    productId,
    forfeit,
  });
  console.log(
    `Granted ${productId}. The plan is ${plan.kind}, with ${plan.affordableMinutes} minutes to talk.`,
  );
  if (forfeited) {
    console.log(`Forfeited: ${describeAmount(forfeited)}.`);
  }
}
