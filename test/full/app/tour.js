// Walks through every screen of the app, with long names, and calls
// `visit(page, name)` at each stop.
import {sampleDetails, seedRecording} from '../../../dev/seed/recordings.js';
import {
  button,
  importContacts,
  row,
  said,
  shown,
  tab,
} from '../../support/archive.js';

const CALLER = '+14165550123';
const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley (Harbor Realty)';
const LONG_TAG = 'Waterfront lease renegotiation';
const VOICEMAIL = 'Please call me back about the delivery.';

async function furnishedAccount(stack) {
  const account = await stack.signIn();
  const userId = account.user.id;
  const {id} = await seedRecording(stack, userId, {
    ...(await sampleDetails('lease-renewal')),
    remoteE164: CALLER,
  });
  const tag = await account.api.ok('POST /tags', {name: LONG_TAG});
  await account.api.ok(`PUT /recordings/${id}/tags/${tag.id}`);
  const {callId} = await seedRecording(stack, userId, {
    remoteE164: null,
    voicemail: true,
    startedAt: stack.clock.now() - 24 * 60 * 60 * 1000,
    segments: [said(VOICEMAIL)],
  });
  return {...account, voicemailCallId: callId};
}

function guide(page, visit) {
  const stop = async (name, landmark) => {
    await landmark.waitFor();
    await visit(page, name);
  };
  async function sheet(name, opener) {
    await opener.click();
    await button(page, 'Close sheet').click({trial: true});
    await visit(page, name);
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({state: 'detached'});
  }
  return {stop, sheet, press: name => button(page, name).click()};
}

async function onboarding({stack, open, visit}) {
  const page = await open({permissions: []});
  const {stop, sheet, press} = guide(page, visit);
  const number = '+12125550177';

  await stop('welcome', button(page, 'Get started'));
  await press('Get started');
  await stop('permissions', button(page, 'Continue'));
  await press('Continue');
  await press('Send code');
  await stop('number', page.getByRole('alert'));
  await sheet('country', button(page, /^Country/));
  await page.getByRole('textbox').fill(number);
  await press('Send code');
  await stop('code', button(page, 'Verify'));
  await page.getByRole('textbox').fill(stack.carrier.lastTextTo(number));
  await stop('forwarding', shown(page, 'Your recorder line'));
  await press('Choose carrier');
  await page.getByRole('radio', {name: 'T-Mobile'}).click();
  await sheet('codes', button(page, 'Edit codes'));
  await sheet('dial code', page.getByRole('switch'));
  await press('Test forwarding');
  await press(/settings instead/);
  await stop('forwarding test', shown(page, 'Waiting…'));
  await press('Go to recordings');
  await stop('empty home', shown(page, /^No recordings yet/));
  await press('Settings');
  await stop('settings', shown(page, 'Caller ID'));
  await sheet('e-mail', button(page, /^E-mail address/));
  await sheet('devices', button(page, 'Signed-in devices'));
  await sheet('delete account', button(page, /^Delete account/));
}

async function archive({stack, open, visit}) {
  const account = await furnishedAccount(stack);
  const page = await open({account});
  const {stop, sheet, press} = guide(page, visit);

  await importContacts(page, {[LONG_NAME]: CALLER});
  await button(page, /^Play /)
    .first()
    .click();
  await stop('home', button(page, 'Close player'));
  await press('Close player');
  await row(page, LONG_NAME).click();
  await stop('recording', shown(page, 'You').first());
  await sheet('tag picker', button(page, 'Add tag'));
  await sheet('rename', button(page, /^Rename/));
  await sheet('recording menu', button(page, 'More actions'));
  await tab(page, 'Notes').click();
  await stop('notes', button(page, 'Add a note'));
  await tab(page, 'Details').click();
  await stop('details', button(page, 'Copy details'));
  await press('Back');

  await sheet('filters', button(page, 'Filters'));
  await press('Select');
  await stop('selecting', button(page, 'Stop selecting'));
  await press('Stop selecting');
  await tab(page, 'By tag').click();
  await stop('by tag', page.getByRole('group', {name: LONG_TAG}));
  await tab(page, 'By caller').click();
  const caller = row(page, '1 recording').filter({hasText: LONG_NAME});
  await stop('by caller', caller);
  await caller.click();
  await stop('caller', button(page, /^Play /));
  await press('Back');
  // The screen that is closing has a search box too.
  await tab(page, 'By caller').waitFor();
  await page.getByRole('searchbox').fill('delivery');
  await stop('search', row(page, '…call me back about the delivery.'));
  await press('Clear search');
  await tab(page, 'Tags').click();
  await stop('tags', button(page, `Options for ${LONG_TAG}`));

  const userId = account.user.id;
  for (const notice of [
    {kind: 'voicemail', reason: 'no_balance', callId: account.voicemailCallId},
    {kind: 'missed_call', reason: 'unreachable', remoteE164: CALLER},
  ]) {
    await stack.notices.add(stack.db, {userId, ...notice});
  }
  stack.apps.announceChange(userId, 'notices');
  await tab(page, 'Home').click();
  await sheet('notices', button(page, '1 more'));
  await page.context().setOffline(true);
  await tab(page, 'Plan').click();
  await stop('offline', shown(page, /^No connection/).first());
}

async function calling({stack, open, visit}) {
  const account = await stack.signIn();
  const page = await open({account});
  const {stop, sheet, press} = guide(page, visit);

  await importContacts(page, {[LONG_NAME]: CALLER});
  await tab(page, 'Plan').click();
  await stop('plan', button(page, /\$/).first());
  await sheet('plan switch', button(page, /\$/).first());

  await tab(page, 'Dialer').click();
  const number = page.getByRole('textbox', {name: 'Phone number'});
  await number.fill('9075550123');
  await stop('refused', shown(page, /Destination not supported/).first());
  await number.fill(CALLER);
  await stop('dialer', shown(page, /they see/));

  stack.carrier.call({from: CALLER, to: account.recorderLine.numberE164});
  await stop('incoming', button(page, 'Answer'));
  await press('Answer');
  await stop('call', shown(page, 'Recording'));
  await press('Keypad');
  await stop('call keypad', button(page, 'Pound'));
  await press('Minimize call');
  await stop('call bar', tab(page, 'Home'));
}

export const TOURS = {onboarding, archive, calling};
