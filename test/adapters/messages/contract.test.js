import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {startMailbox} from '../../../dev/carrier/mailbox.js';
import {startSmsCentre} from '../../../dev/carrier/smsCentre.js';
import {createOutbox} from '../../../dev/fakes/outbox.js';
import {openSmpp} from '../../../server/adapters/smpp/index.js';
import {openSmtp} from '../../../server/adapters/smtp/index.js';
import {assertAdapters} from '../../../server/src/ports/index.js';
import {eventually} from '../../support/eventually.js';
import {testLog as log} from '../../support/log.js';
import {freePort} from '../../support/ports.js';

const TEXTS = [
  'Your code is 123456.',
  '@£$_ {x} [5€] ^~|\\ é',
  '“Café” 東京 📞',
  'First line\n.\nLast line',
  'A long text. '.repeat(40).trim(),
];

function openFake() {
  const outbox = createOutbox();
  return {
    adapter: outbox,
    received: () => outbox.sent,
    stop: () => (outbox.down = true),
    restart: () => (outbox.down = false),
  };
}

const openReal = (startServer, openAdapter) => async t => {
  const port = await freePort();
  let server = await startServer({port});
  const adapter = await openAdapter(server.url);
  t.after(() => adapter.close().then(server.close));
  return {
    adapter,
    received: () => server.texts ?? server.mails,
    stop: server.close,
    restart: async () => (server = await startServer({port})),
  };
};

const PORTS = {
  sms: {
    envelope: {to: '+14155550100'},
    real: openReal(startSmsCentre, url => openSmpp({url, log})),
  },
  mail: {
    envelope: {to: 'sam@example.com', subject: 'Votre code Saidso, déjà là'},
    real: openReal(startMailbox, url =>
      openSmtp({url, from: 'saidso@example.com'}),
    ),
  },
};

for (const [port, {envelope, real}] of Object.entries(PORTS)) {
  for (const [kind, open] of Object.entries({fake: openFake, real})) {
    describe(`the ${kind} ${port} adapter`, () => {
      test('delivers every kind of text unchanged', async t => {
        const {adapter, received} = await open(t);
        assertAdapters({[port]: adapter});
        for (const text of TEXTS) {
          await adapter.send({...envelope, text});
          const last = received().at(-1);
          assert.deepEqual(last, {...last, ...envelope, text});
        }
        assert.equal(received().length, TEXTS.length);
      });

      test('fails while its server is away, and recovers by itself', async t => {
        const {adapter, received, stop, restart} = await open(t);
        await adapter.check();
        await stop();
        await assert.rejects(adapter.send({...envelope, text: 'Lost'}));
        await assert.rejects(adapter.check());
        await restart();
        await eventually(() => adapter.check().then(() => true));
        await adapter.send({...envelope, text: 'Found'});
        assert.deepEqual(
          received().map(({text}) => text),
          ['Found'],
        );
      });
    });
  }
}
