import {screen} from '@testing-library/react-native';
import {spend} from '../../support/billing';
import {eventually} from '../../support/eventually';
import {launchSignedIn, onIos, phone, server, tap} from '../support';
import {bridge, callIn, systemShows, until} from './steps';

const {callKeep, user} = phone.callScreen;

const switchShows = (label, checked) =>
  until(() => screen.getByLabelText(label).props.accessibilityState, {checked});

describe('during a call', () => {
  test('the system and the app stay in step', async () => {
    const leg = callIn(await launchSignedIn());
    await systemShows({call: {state: 'ringing'}});
    user.answer();
    await screen.findByText('Recording');
    await systemShows({call: {state: 'active'}, watchesForEar: true});
    expect(callKeep.answerIncomingCall).not.toHaveBeenCalled();
    if (onIos) {
      expect(phone.webRtc.native.audioSessionDidActivate).toHaveBeenCalled();
    }

    user.mute(true);
    await switchShows('Mute', true);
    expect(phone.webRtc.microphone).toBe('muted');
    await tap('Mute', 'switch');
    await systemShows({call: {muted: false}});
    expect(phone.webRtc.microphone).toBe('open');

    await tap('Hold', 'switch');
    await systemShows({call: {held: true}});
    expect(bridge().held).toBe(true);
    user.hold(false);
    await switchShows('Hold', false);
    expect(bridge().held).toBe(false);
    expect(callKeep.setOnHold).toHaveBeenCalledTimes(1);

    await tap('Speaker', 'switch');
    await systemShows({route: 'Speaker', watchesForEar: false});
    await switchShows('Speaker', true);
    user.chooseRoute('Bluetooth');
    await screen.findByHintText('Now on Bluetooth');
    await tap('Speaker', 'switch');
    await switchShows('Speaker', true);
    await tap('Speaker', 'switch');
    await systemShows({route: 'Bluetooth'});

    await tap('Keypad');
    await tap('Pound');
    user.press('42');
    await until(() => bridge().digits.join(''), '#42');

    user.end();
    await until(() => leg.state, 'ended');
    expect(callKeep.endCall).not.toHaveBeenCalled();
    expect(phone.webRtc.microphone).toBe('closed');
  });

  test('a new network, a failed recording and the end of the balance are each told at once', async () => {
    const account = await server.signIn();
    await spend(server, account, 28);
    const leg = callIn(await launchSignedIn({account}));
    await tap('Answer');
    await screen.findByText('Recording');
    expect(callKeep.answerIncomingCall).toHaveBeenCalledTimes(1);

    await eventually(() => phone.webRtc.packetsReceived());
    phone.network.switchTo('none');
    await screen.findByText('Reconnecting…');
    phone.network.switchTo('cellular');
    await screen.findByText('Recording');
    expect(leg.state).toBe('answered');

    bridge().emit('recordingFailed');
    await screen.findByText('This call is not being recorded.');
    expect(screen.queryByText('Recording')).toBeNull();
    bridge().emit('recordingRestored');
    await screen.findByText('Recording');

    await tap('Minimize call');
    await eventually(() => {
      server.clock.advance(5000);
      return bridge().played.some(({prompt}) => prompt === 'warning');
    });
    await screen.findByText('Your balance is running out.');
    await tap(/^Return to the call/);
    await screen.findByText(/The call ends in/);

    server.clock.advance(30000);
    await screen.findByText('The call ended because your balance ran out.');
    await systemShows({call: null});
  });
});
