import {playbackService} from '../../../src/player/playbackService';
import {startPlaying} from '../../../src/player/startPlaying';
import {selectCall} from '../../../src/stores/slices/call';
import {eventually} from '../../support/eventually';
import {phone, server, signInPhone, startInBackground} from '../support';
import {callIn, HARBOR, systemShows, until} from './steps';

const {callScreen, player} = phone;

describe('the system', () => {
  test('catches up with a call that ended or connected before it was shown', async () => {
    await signInPhone();
    const {store, callService} = await startInBackground();

    async function outrunSystem(act, phase) {
      let finish;
      callScreen.busyUntil = new Promise(resolve => (finish = resolve));
      const before = server.trunk.dialled.length;
      await callService.dial(HARBOR);
      const {far} = await eventually(() => server.trunk.dialled[before]);
      act(far);
      await until(() => selectCall(store.getState()), {phase});
      finish();
      await callScreen.busyUntil;
      expect(callScreen.call.state).toBe('dialing');
      return far;
    }

    await outrunSystem(far => far.end('busy'), 'ended');
    await systemShows({call: null});

    const answered = await outrunSystem(far => far.answer(), 'active');
    await systemShows({call: {state: 'active'}});
    answered.end();
  });

  test('never plays a recording into a call, and plays it on request afterwards', async () => {
    const account = await signInPhone();
    const {id} = await server.seedRecording(account.user.id, {durationSec: 3});
    const {store} = await startInBackground();
    await playbackService();
    store.dispatch(startPlaying({id, title: 'Lease', durationSec: 3}));
    await until(() => player.state, 'playing');

    const leg = callIn(account);
    await until(() => player.state, 'paused');
    callScreen.user.answer();
    player.send('remote-play');
    await until(() => selectCall(store.getState()), {recording: 'on'});
    expect(player.timesStarted).toBe(1);

    leg.far.end();
    await systemShows({call: null});
    player.send('remote-play');
    await until(() => player.state, 'playing');
  });
});
