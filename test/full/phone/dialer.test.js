import assert from 'node:assert/strict';
import {test} from 'node:test';
import {browseArchives, button, shown, tab} from '../../support/archive.js';
import {eventually} from '../../support/eventually.js';
import {startStack} from '../../support/stack.js';

const {server, openArchive} = await browseArchives(startStack());
const numberField = page => page.getByRole('textbox', {name: 'Phone number'});

async function openDialer(options) {
  const {page} = await openArchive(options);
  await tab(page, 'Dialer').click();
  await numberField(page).waitFor();
  return page;
}

test('a keyboard types, pastes and calls, and a busy number stays for another try', async () => {
  const page = await openDialer({
    permissions: ['microphone', 'clipboard-write'],
  });
  await page.keyboard.type('41655');
  await page.keyboard.press('Backspace');
  assert.equal(await numberField(page).inputValue(), '(416) 5');
  await page.keyboard.press('Enter');
  await page.getByText(/^Enter 10 digits/).waitFor();

  await numberField(page).fill('907-555-0123');
  await shown(page, 'Saidso cannot call Alaska.').waitFor();
  assert.ok(await button(page, 'Call and record').isDisabled());

  await button(page, 'Delete last digit').click();
  await page.evaluate(() =>
    navigator.clipboard.writeText('Tel. 604.555.0117 x12'),
  );
  await page.keyboard.press('ControlOrMeta+V');
  await page.getByText(/^Canada · they see \(415\)/).waitFor();

  server.carrier.whenCalled({action: 'busy'});
  await page.keyboard.press('Enter');
  await shown(page, 'The line is busy.').waitFor();
  assert.equal(server.carrier.calls.at(-1).to, '+16045550117');
  assert.equal(await numberField(page).inputValue(), '(604) 555-0117');
});

test('contacts are found by name or digits, outlive a reload and a bad file, and leave at sign-out', async () => {
  const account = await server.signIn();
  const page = await openDialer({
    account,
    contacts: {'Café Noël': '(416) 555-0123'},
  });
  const contact = button(page, /^Café Noël/);
  await page.getByRole('searchbox', {name: 'Search contacts'}).fill('noel');
  await contact.click();
  assert.equal(await numberField(page).inputValue(), '(416) 555-0123');

  await button(page, 'Settings').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^Replace contacts/).click(),
  ]);
  await chooser.setFiles({
    name: 'a.vcf',
    mimeType: 'text/csv',
    buffer: Buffer.from('Name,Phone'),
  });
  await page.getByText(/^This is not a vCard file/).waitFor();

  await page.goto(`${server.url}/app/dialer`);
  for (const key of ['0 +', '1', '2 ABC', '3 DEF']) {
    await button(page, key).click();
  }
  await contact.waitFor();

  await account.api.ok('POST /auth/sign-out');
  await eventually(() =>
    page.evaluate(async () => {
      const entries = await Array.fromAsync(
        (await navigator.storage.getDirectory()).values(),
      );
      const texts = entries.map(async entry =>
        (await entry.getFile?.())?.text(),
      );
      return !(await Promise.all(texts)).join().includes('Noël');
    }),
  );
});

test('a refused microphone is explained, and the call goes through once it is allowed', async () => {
  const page = await openDialer({permissions: []});
  await numberField(page).fill('4165550123');
  await button(page, 'Call and record').click();
  await shown(page, 'Saidso needs the microphone').waitFor();

  server.carrier.whenCalled({action: 'ring'});
  await page.context().grantPermissions(['microphone']);
  await button(page, 'Try again').click();
  await shown(page, 'Ringing…').waitFor();
  assert.equal(await shown(page, 'Recording').count(), 0);
  await button(page, 'Hang up').click();
  await server.carrier.calls.at(-1).until('ended');
});
