import {fireEvent, screen} from '@testing-library/react-native';
import {FORWARDING_TEST_SEC, noticeSchema} from '#contract';
import {describeNotice} from '../../../src/utils/noticeWords';
import {eventually} from '../../support/eventually';
import {
  launchApp,
  launchSignedIn,
  onIos,
  phone,
  server,
  tap,
  whenStored,
} from '../support';

const CALLER = '+14165550123';

async function openSetup(account) {
  phone.system.launchUrl = `${server.url}/app/forwarding`;
  const app = await launchSignedIn({account});
  return {...app, line: app.recorderLine.numberE164.slice(2)};
}

const addressBook = () =>
  phone.contacts.cards.map(({givenName, familyName, phoneNumbers}) =>
    [givenName, familyName, ...phoneNumbers.map(({number}) => number)]
      .filter(Boolean)
      .join(' '),
  );

/** The code in Android's dialer, or on the card that iOS shows. */
const handedOver = () =>
  onIos
    ? phone.contacts.native.viewExistingContact.mock.lastCall[0].phoneNumbers[0]
        .number
    : decodeURIComponent(new URL(phone.system.opened.at(-1)).pathname);

const whenLineIs = (api, state) =>
  eventually(
    async () => (await api.ok('GET /me')).recorderLine.state === state,
  );

test('the two contacts are written, then updated and never duplicated', async () => {
  phone.permissions.status.contacts = 'denied';
  phone.contacts.save('Recorder OFF', '*00');
  const {line} = await openSetup();
  await screen.findByText('Your carrier may charge for forwarded calls.');
  await tap('Add forwarding contacts');
  await tap('Verizon', 'radio');
  await screen.findByText('Two contacts saved');
  expect(addressBook()).toEqual(['Recorder OFF *73', `Recorder ON *72${line}`]);

  await tap('Edit codes');
  const on = await screen.findByLabelText('Code to turn on');
  fireEvent.changeText(on, '*21*5550000#');
  await tap('Save codes');
  await screen.findByText(`This code must hold your recorder line, ${line}.`);
  fireEvent.changeText(on, `*21* ${line.slice(0, 3)}-${line.slice(3)} #`);
  await tap('Save codes');
  await tap('Update the contacts');
  await screen.findByText('Two contacts saved');
  expect(addressBook()).toEqual([
    'Recorder OFF *73',
    `Recorder ON *21*${line}#`,
  ]);

  phone.contacts.cards = [];
  phone.contacts.savesFail = true;
  await tap('Save again');
  await screen.findByText(/did not save “Recorder ON”/);
});

test('without access to contacts the recorder can still be turned on', async () => {
  phone.permissions.status.contacts = 'denied';
  phone.permissions.answers.contacts = 'denied';
  const {line, api} = await openSetup();
  await tap('Add forwarding contacts');
  await tap('AT&T', 'radio');
  await screen.findByText(/no access to your contacts/);

  await tap('Recorder line: Unknown', 'switch');
  if (onIos) {
    await tap('Copy code');
    await tap('I turned it on');
  }
  await whenLineIs(api, 'on');
  expect(onIos ? phone.system.clipboard : handedOver()).toBe(`*21*${line}#`);
});

test('the toggle dials each code, can be undone, and turns off with no connection', async () => {
  const {api, recorderLine} = await launchSignedIn();
  await tap('Recorder line: Unknown', 'switch');
  await tap('T-Mobile', 'radio');
  await whenLineIs(api, 'on');
  expect(handedOver()).toBe(`**21*${recorderLine.numberE164.slice(1)}#`);

  await tap('Undo');
  await whenLineIs(api, 'unknown');
  await tap('Recorder line: Unknown', 'switch');
  await whenLineIs(api, 'on');

  phone.network.switchTo('none');
  await tap('Recorder line: On', 'switch');
  await screen.findByText('Recorder line: Off');
  expect(handedOver()).toBe('##21#');

  await whenStored(texts => texts.some(text => /State\W+off/.test(text)));
  await launchApp();
  await screen.findByText('Recorder line: Off');
  phone.network.switchTo('wifi');
  await whenLineIs(api, 'off');
});

test('the forwarding test gives up after two minutes, and sees a forwarded call', async () => {
  const {user, recorderLine} = await openSetup();
  await tap('Test forwarding');
  await screen.findByText('Waiting…');
  const realNow = Date.now;
  const later = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => realNow() + FORWARDING_TEST_SEC * 1000);
  await screen.findByText('Not detected');
  await tap('Test forwarding');
  await screen.findByText('Waiting…');
  later.mockRestore();

  await server.lines.routeCall({
    lineE164: recorderLine.numberE164,
    remoteE164: CALLER,
    divertedFrom: [user.phoneE164],
  });
  await screen.findByText('Forwarding works');
  await screen.findByText('Recorder line: On');
});

test('an account whose line was released can stop forwarding or get one again', async () => {
  const account = await server.signIn();
  await server.db
    .transaction()
    .execute(trx => server.lines.retire(trx, account.user));
  await openSetup(account);
  await screen.findByRole('button', {name: 'Recorder OFF'});
  await tap('Get a recorder line');
  await screen.findByText('Your recorder line');
});

test('Home says why a call did not ring, until that is dismissed', async () => {
  phone.contacts.save('Harbor Realty', '(416) 555-0123');
  const account = await server.signIn();
  await server.notices.add(server.db, {
    userId: account.user.id,
    kind: 'missed_call',
    reason: 'trial_ended',
    remoteE164: CALLER,
  });
  await launchSignedIn({account});
  await screen.findByText(
    /Missed call from Harbor Realty. Your trial has ended/,
  );
  screen.getByRole('button', {name: 'See plans'});
  await tap('Dismiss');
  await eventually(
    async () => (await account.api.ok('GET /notices')).notices.length === 0,
  );
  await eventually(() => !screen.queryByText(/Missed call/));
});

test.each(noticeSchema.shape.reason.unwrap().options)(
  'the reason %s has a sentence',
  reason => {
    expect(describeNotice({kind: 'voicemail', reason}, 'Ana').why).toMatch(
      /\.$/,
    );
  },
);
