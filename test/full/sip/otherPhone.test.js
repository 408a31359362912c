import assert from 'node:assert/strict';
import {join} from 'node:path';
import {test} from 'node:test';
import axe from 'axe-core';
import {startCarrier} from '../../../dev/carrier/index.js';
import {openSmpp} from '../../../server/adapters/smpp/index.js';
import {signInText} from '../../../server/src/accounts/messages.js';
import {secondsHeard, tone, writeWav} from '../../support/audio.js';
import {launchBrowser, SMALL_PHONE_SIZE} from '../../support/browser.js';
import {eventually} from '../../support/eventually.js';
import {testLog as log} from '../../support/log.js';
import {scratchFolder} from '../../support/scratch.js';
import {openSipNode} from '../../support/sipNode.js';
import {CALLER, LINE, USER} from '../../support/sipPeer.js';

test('the other phone’s page', async t => {
  const lines = new Map();
  const carrier = await startCarrier({
    lineOf: async number => lines.get(number),
  });
  const node = await openSipNode(t, carrier.trunkUrl);
  const sms = await openSmpp({url: carrier.smsUrl, log});
  const browser = await launchBrowser();
  t.after(() => Promise.all([browser, sms, carrier].map(part => part.close())));
  await carrier.connect({sipAddress: node.address, appUrl: carrier.url});
  const page = await browser.open(carrier.url, {
    viewport: SMALL_PHONE_SIZE,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const press = name => page.getByRole('button', {name}).click();
  const shows = text => page.getByText(text).first().waitFor();

  async function assertAccessible() {
    await page.evaluate(axe.source);
    const {violations} = await page.evaluate('axe.run()');
    assert.deepEqual(
      violations.map(({id}) => id),
      [],
    );
    assert.ok(
      await page.evaluate('document.documentElement.scrollWidth <= innerWidth'),
    );
  }

  await t.test(
    'shows a sign-in code to copy, and texts as plain text',
    async () => {
      await shows('Open Saidso');
      await assertAccessible();
      await sms.send({to: USER, text: `${signInText('048190')} <b>Hi</b>`});
      await shows('<b>Hi</b>');
      await press('Copy the code');
      await shows('Copied');
      assert.equal(
        await page.evaluate('navigator.clipboard.readText()'),
        '048190',
      );
    },
  );

  await t.test(
    'forwards and calls with one button, and shows what it says',
    async () => {
      lines.set(USER, LINE);
      await press('Turn on forwarding and call me');
      await shows('in a synthetic voice');
      const [{from, to, divertedFrom}] = node.calls;
      assert.deepEqual([from, to, divertedFrom], [CALLER, LINE, [USER]]);
      await assertAccessible();
      await press('Hang up');
      await shows('Connected for');
    },
  );

  await t.test(
    'shows the caller ID, and answers with the visitor’s own file',
    async () => {
      const file = join(scratchFolder(), 'own.wav');
      await writeWav(file, [tone(700, 2)]);
      await page.getByLabel('your own WAV').setInputFiles(import.meta.filename);
      await shows('That is not a PCM WAV file.');
      await page.getByLabel('your own WAV').setInputFiles(file);
      await page
        .getByRole('option', {name: 'Your own file'})
        .waitFor({state: 'attached'});
      await Promise.all([
        page.waitForResponse('**/api/choices'),
        page.getByLabel('When called').selectOption('ring'),
      ]);
      const call = node.dial({from: USER, to: CALLER});
      await press('Answer');
      assert.match(
        await page.getByRole('article').innerText(),
        /Caller ID\s+\(415\) 555-0100/,
      );
      await eventually(() => secondsHeard(call.heard(), 700) > 0.5);
    },
  );

  await t.test('says so when the carrier has stopped', async () => {
    await carrier.close();
    await shows('The test carrier is not running');
    assert.deepEqual(page.faults, []);
  });
});
