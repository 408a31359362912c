import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen} from '@testing-library/react-native';
import {formatNumber} from '#contract';
import {
  selectTagEdits,
  tagEditQueued,
} from '../../../src/stores/slices/tagEdits';
import {sessionEnded, sessionStarted} from '../../../src/stores/slices/session';
import {readCode} from '../../../src/utils/oneTimeCode';
import {tidyOwnNumber} from '../../../src/utils/ownNumber';
import {eventually} from '../../support/eventually';
import {
  launchApp,
  launchSignedIn,
  onIos,
  phone,
  server,
  signInPhone,
  startInBackground,
  tap,
  whenStored,
} from '../support';

let numbersUsed = 0;
const newNumber = () => `+1${onIos ? 604 : 613}555015${numbersUsed++}`;
const codeFor = (outbox, address) =>
  outbox.sent.findLast(({to}) => to === address).text.match(/\d{6}/)[0];

const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function everythingStored() {
  return JSON.stringify(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );
}

const lastReport = () =>
  phone.network.sent.findLast(line => line.includes('/devices/current'));

async function openSettings() {
  phone.system.launchUrl = 'saidso://settings';
  return launchSignedIn();
}

describe('typed and pasted input', () => {
  test.each([
    '4165550142',
    '+1 416 555 0142',
    '1-416-555-0142',
    '416.555.0142',
    '\u202a+1 (416) 555‑0142\u202c',
    '４１６５５５０１４２',
  ])('%s is one number', text => {
    expect(tidyOwnNumber(text, '')).toBe('(416) 555-0142');
  });

  test('a bracket can be deleted', () => {
    expect(tidyOwnNumber('416', '41')).toBe('(416)');
    expect(tidyOwnNumber('(416', '(416)')).toBe('(416');
  });

  test.each([
    ['481 207', '', '481207'],
    ['Good for 10 minutes: 481207', '', '481207'],
    ['000000481207', '000000', '481207'],
    ['4812079', '481207', '481207'],
    ['48x', '48', '48'],
  ])('“%s” after “%s” is the code %s', (text, previous, code) => {
    expect(readCode(text, previous)).toBe(code);
  });
});

test('a newcomer gets past refusals, no connection and a wrong code', async () => {
  const number = newNumber();
  phone.permissions.forgetAll();
  phone.permissions.answers.notifications = 'denied';
  await launchApp();
  await screen.findByText(/does not carry emergency calls/);
  await tap('Get started');
  await tap('Allow notifications');
  await screen.findByText(/Without them, forwarded calls go to voicemail/);
  await tap('Continue');

  await type('Mobile number', '+52 55 5658 1234');
  expect(phone.permissions.status).toMatchObject({
    microphone: 'granted',
    contacts: 'granted',
  });
  await tap('Send code');
  await screen.findByText('Enter a US or Canadian mobile number.');

  phone.network.switchTo('none');
  await type('Mobile number', number);
  await screen.findByLabelText(/^Country: Canada/);
  await tap('Send code');
  await screen.findByText('No connection');
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
    formatNumber(number),
  );

  phone.network.switchTo('wifi');
  await tap('Send code');
  await screen.findByText(/Send again in 0:/);
  const code = codeFor(server.sms, number);
  await type('6-digit code', code === '000000' ? '111111' : '000000');
  await screen.findByText(/That code is not right/);
  await type('6-digit code', code);
  await screen.findByText('Your recorder line');
  await eventually(() => lastReport().includes('"notificationsAllowed":false'));

  phone.system.moveAppTo('background');
  phone.permissions.status.notifications = 'granted';
  phone.system.moveAppTo('active');
  await eventually(() => lastReport().includes('"notificationsAllowed":true'));

  const [{username, password}] = phone.keychain.items.values();
  await whenStored(texts => texts.filter(text => text.includes(username))[1]);
  expect(await everythingStored()).not.toContain(password);
  await launchApp();
  await screen.findByRole('tab', {name: 'Home'});
});

test('an address verified in Settings signs the user in again after a 401', async () => {
  const {user, api} = await openSettings();
  const address = `${user.id}@example.com`;
  await tap(/^E-mail address/);
  await type('Address', ` ${address.toUpperCase()} `);
  await tap('Send code');
  await screen.findByText(`Sent to ${address}`);
  await type('6-digit code', codeFor(server.mail, address));
  await screen.findByText('E-mail address verified');

  await api.ok('POST /auth/sign-out');
  await screen.findByText('You were signed out.');
  await eventually(() => phone.keychain.items.size === 0);

  const mails = server.mail.sent.length;
  await tap('Get started');
  await type('Mobile number', user.phoneE164);
  await tap('Get the code by e-mail');
  await eventually(() => server.mail.sent.length > mails);
  await type('6-digit code', codeFor(server.mail, address));
  await screen.findByText('Your recorder line');
});

test('a keystore that has lost its key leads back to sign-in', async () => {
  await signInPhone();
  phone.keychain.broken = true;
  await launchApp();
  await screen.findByText('Get started');
});

test('a 401 from any request ends the session', async () => {
  const {store} = await startInBackground({
    // No socket, so only HTTP can bring the news.
    callService: new Proxy({}, {get: () => () => () => {}}),
  });
  store.dispatch(sessionStarted({token: 'revoked', userId: 'someone'}));
  await eventually(() => store.getState().session.expired);
  expect(store.getState().session.token).toBeNull();
});

test.each([
  ['kept after a 401 for the same account', true, 'first', 1],
  ['dropped when another account signs in', true, 'second', 0],
  ['dropped on signing out', false, 'first', 0],
])('queued edits are %s', async (_, expired, next, left) => {
  phone.network.switchTo('none');
  const {store} = await startInBackground();
  store.dispatch(sessionStarted({token: 'one', userId: 'first'}));
  store.dispatch(tagEditQueued({type: 'create', tagId: 'new', name: 'Lease'}));
  store.dispatch(sessionEnded({expired}));
  store.dispatch(sessionStarted({token: 'two', userId: next}));
  expect(selectTagEdits(store.getState())).toHaveLength(left);
});

test('Settings saves a switch, and signing out leaves nothing on the phone', async () => {
  const {user, api} = await openSettings();
  await tap('Recording announcement', 'switch');
  await screen.findByText(/getting consent is up to you/);
  await tap('Turn off');
  await eventually(
    async () => !(await api.ok('GET /me')).user.announceRecording,
  );

  await tap('Sign out');
  await screen.findByRole('button', {name: 'Recorder OFF'});
  fireEvent.press(screen.getByLabelText('Sign out'));
  await screen.findByText('Get started');
  expect((await api('GET /me')).status).toBe(401);
  await eventually(async () => !(await everythingStored()).includes(user.id));
  expect(phone.keychain.items.size).toBe(0);
});

test('deleting the account says what is kept, and offers to stop forwarding', async () => {
  const {user} = await openSettings();
  await tap(/^Delete account/);
  await screen.findByText(/keyed hash of your number/);
  screen.getByRole('button', {name: 'Recorder OFF'});
  fireEvent.press(screen.getByLabelText('Delete account'));
  await screen.findByText('Get started');
  const rows = server.db.selectFrom('users').select('id');
  await eventually(
    async () => !(await rows.where('id', '=', user.id).executeTakeFirst()),
  );
});
