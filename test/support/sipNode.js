import {Call} from '../../dev/carrier/call.js';
import {openSipTrunk} from '../../server/adapters/sip/index.js';
import {testLog} from './log.js';
import {LOOPBACK} from './sipPeer.js';

/**
 * The SIP adapter with a telephone behind it in place of the server, for tests
 * of what stands in front. It answers each call, unless given a `refusal`.
 */
export async function openSipNode(t, trunkUrl) {
  const trunk = await openSipTrunk({listen: LOOPBACK, trunkUrl, log: testLog});
  t.after(trunk.close);
  const node = {
    ...trunk,
    calls: [],
    refusal: null,
    dial({from, to}) {
      const call = new Call({direction: 'placed', from, to});
      call.dial(trunk, {to});
      return call;
    },
  };
  trunk.onCall(async leg => {
    if (node.refusal) {
      return leg.refuse(node.refusal);
    }
    const call = new Call({direction: 'received', from: leg.from, to: leg.to});
    node.calls.push(Object.assign(call, {divertedFrom: leg.divertedFrom}));
    await call.ring(leg);
    await call.answer();
  });
  return node;
}
