import {screen} from '@testing-library/react-native';
import {selectCall} from '../../../src/stores/slices/call';
import {eventually} from '../../support/eventually';
import {
  launchApp,
  onIos,
  phone,
  reopenScreen,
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

  test(`that the system will not ring for ${onIos ? 'can be answered in the app' : 'goes to voicemail'}`, async () => {
    const account = await signInPhone();
    const {store, callService} = await startInBackground();
    phone.callScreen.refusesToRing = true;
    const leg = callIn(account);
    await until(() => callKeep.displayIncomingCall.mock.calls.length, 1);
    if (onIos) {
      await callService.answer();
      await until(() => selectCall(store.getState()), {recording: 'on'});
    } else {
      await reachedVoicemail();
    }
    leg.far.end();
  });

  if (!onIos) {
    test('opens from its notification, and outlives Back and a new screen', async () => {
      const account = await signInPhone();
      await startInBackground();
      const leg = callIn(account);
      await systemShows({notification: {status: 'RINGING'}});
      phone.system.launchUrl = 'saidso://call';
      await reopenScreen();
      await tap('Answer');
      await screen.findByText('Recording');

      phone.system.pressBack();
      await screen.findByLabelText(/^Return to the call/);
      phone.system.launchUrl = null;
      await reopenScreen();
      await tap('Hang up');
      await until(() => leg.state, 'ended');
    });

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
