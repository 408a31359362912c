import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {CALLER, OFFER, personOn} from '../../support/calling.js';
import {eventually} from '../../support/eventually.js';
import {startPostgres} from '../../support/postgres.js';
import {startTestServer} from '../../support/server.js';

const postgres = await startPostgres();
const server = await startTestServer({
  databaseUrl: await postgres.createDatabase(),
});
after(() => server.close().finally(postgres.stop));

const fifty = make => Array.from({length: 50}, make);

test('on PostgreSQL, fifty simultaneous dials place one call and spend once', async () => {
  const person = await personOn(server);
  await server.billing.grant({
    phoneE164: person.user.phoneE164,
    productId: 'credit.500',
  });
  const apps = await Promise.all(fifty(() => person.connect()));
  apps.forEach(app => app.send({type: 'dial', e164: CALLER, sdp: OFFER}));

  const answerTo = ({received}) =>
    received.find(({type}) => type === 'media' || type === 'refused');
  await eventually(
    () => apps.every(answerTo) && server.trunk.dialled.length > 0,
  );
  assert.equal(
    apps.filter(app => answerTo(app).refusal?.code === 'on_a_call').length,
    49,
  );

  const [leg, ...others] = server.trunk.dialled;
  await leg.far.answer();
  await person.app.nextCall({recording: 'on'});
  server.clock.advance(130 * 1000);
  leg.far.end('hung_up');
  const {plan, talk} = await person.aftermath();
  assert.deepEqual([others, plan.creditCents, talk.length], [[], 485, 1]);
});

test('on PostgreSQL, of fifty simultaneous callers one rings and the rest reach voicemail', async () => {
  const person = await personOn(server);
  const legs = fifty(() => person.callIn());
  await eventually(
    () => legs.filter(({state}) => state === 'answered').length === 49,
  );
  legs.forEach(leg =>
    leg.far.end(leg.state === 'answered' ? 'hung_up' : 'cancelled'),
  );
  const {notices, talk} = await person.aftermath();
  assert.deepEqual(
    [
      notices.filter(({reason}) => reason === 'busy').length,
      notices.length,
      talk,
    ],
    [49, 50, []],
  );
});
