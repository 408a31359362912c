import {fireEvent, screen} from '@testing-library/react-native';
import {spend} from '../../support/billing';
import {launchSignedIn, onIos, phone, server, tap} from '../support';
import {enter, HARBOR, pressCall, systemShows, until} from './steps';

const MEXICAN_MOBILE = '+52 55 5555 0150';
const {callKeep} = phone.callScreen;

describe('the Dialer', () => {
  test('calls a contact under their name, which never leaves the phone', async () => {
    phone.contacts.save('Zoë Harbor', '\u202a416.555.0123\u202c x12');
    phone.permissions.status.contacts = onIos ? 'limited' : 'granted';
    const {user} = await launchSignedIn();
    await tap('Dialer', 'tab');
    fireEvent.changeText(
      await screen.findByLabelText('Search contacts'),
      'zoe',
    );
    await tap('Zoë Harbor, mobile, (416) 555-0123');

    const busy = await pressCall();
    expect(busy).toMatchObject({to: HARBOR, from: user.phoneE164});
    await systemShows({
      call: {state: 'dialing', handle: HARBOR, name: 'Zoë Harbor'},
    });
    busy.far.end('busy');
    await screen.findByText('The line is busy.');
    await systemShows({call: null});

    const leg = await pressCall();
    leg.far.ring();
    await systemShows({ringback: true});
    leg.far.answer();
    await systemShows({ringback: false, call: {state: 'active'}});
    await screen.findByText('Recording');
    const {id} = phone.callScreen.call;
    server.clock.advance(5000);
    await tap('Hang up');

    await screen.findByText('Today');
    expect(callKeep.endCall.mock.calls).toEqual([[id]]);
    expect(leg.state).toBe('ended');
    expect(phone.webRtc.microphone).toBe('closed');
    expect(phone.network.sent.join()).not.toMatch(/Harbor/i);
  });

  test('says why it cannot call, and hands an emergency to the phone regardless', async () => {
    phone.permissions.status.contacts = 'denied';
    phone.permissions.status.microphone = 'blocked';
    phone.contacts.save('Harbor Realty', HARBOR);
    const account = await server.signIn();
    await spend(server, account, 30);
    await launchSignedIn({account});
    await tap('Dialer', 'tab');

    await enter(MEXICAN_MOBILE);
    await screen.findByText(/In Mexico, Saidso calls landlines only/);
    expect(screen.getByText('Destination not supported')).toBeOnTheScreen();
    expect(screen.getByLabelText('Call and record')).toBeDisabled();

    fireEvent.changeText(screen.getByLabelText('Search contacts'), 'real');
    expect(phone.contacts.native.getAllWithoutPhotos).not.toHaveBeenCalled();
    await tap('Allow contacts');
    await tap(/^Harbor Realty/);

    await tap('Call and record');
    await tap('Open settings');
    await until(
      () => phone.permissions.native.openSettings.mock.calls,
      [['application']],
    );
    await until(() => screen.queryAllByText('Open settings').length, 0);

    phone.network.switchTo('none');
    expect(await screen.findByLabelText('No connection')).toBeDisabled();
    await enter('911');
    await tap('Call 911');
    await until(() => phone.system.opened, ['tel:911']);

    phone.network.switchTo('wifi');
    phone.permissions.status.microphone = 'granted';
    await enter(HARBOR);
    await tap('Call and record');
    await screen.findByRole('heading', {name: 'Add credit'});
    expect(callKeep.startCall).not.toHaveBeenCalled();
    expect(phone.webRtc.microphone).toBe('closed');
  });
});
