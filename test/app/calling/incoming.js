import {screen} from '@testing-library/react-native';
import {eventually} from '../../support/eventually';
import {
  launchApp,
  onIos,
  phone,
  server,
  signInPhone,
  startInBackground,
  tap,
} from '../support';
import {bridge, callIn, HARBOR, systemShows, until} from './steps';

const {callKeep, user} = phone.callScreen;
const reachedVoicemail = () =>
  until(() => bridge().played, [{prompt: 'greeting'}]);

describe('an incoming call', () => {
  test('opens from the texted link after a cold start, and can be declined', async () => {
    const account = await signInPhone();
    const leg = callIn(account, null);
    await until(() => leg.state, 'ringing');
    [phone.system.launchUrl] = await eventually(() => {
      server.clock.advance(100);
      return /http\S+/.exec(server.sms.sent.at(-1).text);
    });

    await launchApp();
    await screen.findByText('Incoming call');
    await systemShows({call: {state: 'ringing', name: 'Unknown caller'}});
    await tap('Decline');
    await reachedVoicemail();
    await systemShows({call: null});
    leg.far.end();

    phone.system.openLink(phone.system.launchUrl);
    await screen.findByText('This call is no longer ringing');
  });

  test('rings under the contact’s name with no screen open', async () => {
    phone.contacts.save('Harbor Realty', '(416) 555-0123');
    const account = await signInPhone();
    await startInBackground();

    const missed = callIn(account);
    await systemShows({call: {handle: HARBOR, name: 'Harbor Realty'}});
    missed.far.end('cancelled');
    await systemShows({call: null});
    expect(callKeep.reportEndCallWithUUID).toHaveBeenCalledWith(
      expect.any(String),
      onIos ? 2 : 6,
    );

    // The system cannot go back to ringing, and nobody could be heard.
    phone.permissions.status.microphone = 'blocked';
    await until(() => server.calls.figures().running, 0);
    const unheard = callIn(account);
    await systemShows({call: {state: 'ringing'}});
    user.answer();
    await reachedVoicemail();
    await systemShows({call: null});
    unheard.far.end();
  });

  if (!onIos) {
    test('is awaited by the foreground service while the line may be on', async () => {
      const account = await signInPhone();
      await startInBackground();
      await systemShows({notification: {status: 'READY'}});
      expect(callKeep.setup).toHaveBeenCalledWith({selfManaged: true});

      const leg = callIn(account);
      await systemShows({
        notification: {status: 'RINGING', caller: '(416) 555-0123'},
      });
      user.silence();
      await systemShows({notification: {status: 'SILENCED'}});
      user.tapNotification('answer');
      await systemShows({
        notification: {status: 'ON_CALL'},
        call: {state: 'active'},
      });
      user.tapNotification('end');
      await until(() => leg.state, 'ended');
      await systemShows({notification: {status: 'READY'}, call: null});

      await account.api.ok('PUT /line/state', {state: 'off'});
      await systemShows({notification: null});
      await account.api.ok('PUT /line/state', {state: 'on'});
      await systemShows({notification: {status: 'READY'}});
      await account.api.ok('POST /auth/sign-out');
      await systemShows({notification: null});
      await until(() => phone.keychain.items.size, 0);
    });
  }
});
