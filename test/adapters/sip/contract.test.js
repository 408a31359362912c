import assert from 'node:assert/strict';
import {once} from 'node:events';
import {describe, test} from 'node:test';
import {createFakeTrunk} from '../../../dev/fakes/trunk.js';
import {openSipTrunk} from '../../../server/adapters/sip/index.js';
import {openUserAgent} from '../../../server/adapters/sip/userAgent.js';
import {assertAdapters} from '../../../server/src/ports/index.js';
import {testLog as log} from '../../support/log.js';
import {
  CALLER,
  LINE,
  LOOPBACK,
  notingNegotiator,
  USER,
} from '../../support/sipPeer.js';

async function openFake() {
  const trunk = createFakeTrunk();
  return {
    trunk,
    callIn: () =>
      trunk.callIn({from: CALLER, to: LINE, divertedFrom: [USER]}).far,
    called: async () => trunk.dialled[0].far,
  };
}

const openReal = transport => async t => {
  const urlOf = ({host, port}) => `sip:${host}:${port};transport=${transport}`;
  const carrier = await openUserAgent({listen: LOOPBACK, log});
  const trunk = await openSipTrunk({
    listen: LOOPBACK,
    trunkUrl: urlOf(carrier.transport.address),
    log,
  });
  await carrier.pairWith(urlOf(trunk.address));
  t.after(() => trunk.close().then(carrier.close));
  const negotiator = notingNegotiator();
  const arrival = new Promise(resolve => carrier.onCall(resolve));
  const farEndOf = leg => ({
    ring: () => leg.ring(negotiator),
    answer: () => leg.answer(),
    end: reason => (reason === 'busy' ? leg.refuse(reason) : leg.hangUp()),
  });
  const headers = {diversion: `<tel:${USER}>`};
  return {
    trunk,
    callIn: () =>
      farEndOf(carrier.dial({from: CALLER, to: LINE, headers, negotiator})),
    called: () => arrival.then(farEndOf),
  };
};

/** Resolves with the event that `action` causes. */
const eventAfter = async (leg, name, action) =>
  (await Promise.all([once(leg, name), action()]))[0][0];

async function ringingIn({trunk, callIn}) {
  const arrival = new Promise(resolve => trunk.onCall(resolve));
  const far = callIn();
  const leg = await arrival;
  await leg.ring(notingNegotiator());
  return {leg, far};
}

async function ringingOut({trunk, called}) {
  const leg = trunk.dial({
    to: CALLER,
    from: USER,
    negotiator: notingNegotiator(),
  });
  const far = await called();
  await eventAfter(leg, 'ringing', far.ring);
  return {leg, far};
}

for (const [name, open] of Object.entries({
  'the fake trunk': openFake,
  'SIP over UDP': openReal('udp'),
  'SIP over TCP': openReal('tcp'),
})) {
  describe(name, () => {
    test('has the port’s methods and passes its check', async t => {
      const {trunk} = await open(t);
      assertAdapters({trunk});
      await assert.doesNotReject(trunk.check());
    });

    test('carries an incoming call until the caller hangs up', async t => {
      const {leg, far} = await ringingIn(await open(t));
      assert.deepEqual(
        [leg.from, leg.to, leg.divertedFrom],
        [CALLER, LINE, [USER]],
      );
      await leg.answer();
      assert.equal(await leg.isAlive(), true);
      assert.deepEqual(await eventAfter(leg, 'ended', far.end), {
        reason: 'hung_up',
      });
      assert.equal(await leg.isAlive(), false);
    });

    test('ends a cancelled call once, whatever is done afterwards', async t => {
      const {leg, far} = await ringingIn(await open(t));
      const endings = [];
      leg.on('ended', ending => endings.push(ending));
      await eventAfter(leg, 'ended', () => far.end('cancelled'));
      await leg.answer();
      leg.refuse('busy');
      leg.hangUp();
      assert.deepEqual(endings, [{reason: 'cancelled'}]);
    });

    test('reports a busy number', async t => {
      const {leg, far} = await ringingOut(await open(t));
      assert.deepEqual(await eventAfter(leg, 'ended', () => far.end('busy')), {
        reason: 'busy',
      });
    });

    test('ends an answered call when it is closed', async t => {
      const network = await open(t);
      const {leg, far} = await ringingOut(network);
      await eventAfter(leg, 'answered', far.answer);
      assert.deepEqual(await eventAfter(leg, 'ended', network.trunk.close), {
        reason: 'local',
      });
    });
  });
}
