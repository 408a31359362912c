import {createHash} from 'node:crypto';
import {fireEvent, screen} from '@testing-library/react-native';
import {recentQuery, transcriptQuery} from '../../src/api/recordings/queries';
import {playbackService} from '../../src/player/playbackService';
import {preferenceSet} from '../../src/stores/slices/preferences';
import {selectTagEdits, tagEditQueued} from '../../src/stores/slices/tagEdits';
import {eventually} from '../support/eventually';
import {
  launchApp,
  launchSignedIn,
  phone,
  server,
  signInPhone,
  startInBackground,
  whenStored,
} from './support';

const {files, network, player, share} = phone;
const WORDS = 'I read the revised lease.';

// Finding by label or text costs a fraction of finding by role.
const press = async label => {
  fireEvent.press(await screen.findByLabelText(label));
};
const pressText = async text => {
  fireEvent.press(await screen.findByText(text));
};
const downloadedIds = () =>
  [...files.contents.keys()].flatMap(
    path => /recordings\/(.+)\.mp3$/.exec(path)?.[1] ?? [],
  );

async function record({user}, durationSec = 3) {
  const {id} = await server.seedRecording(user.id, {
    durationSec,
    startedAt: new Date(2026, 2, 9, 14, 5).getTime(),
    segments: [{speaker: 'them', startSec: 1, endSec: 3, text: WORDS}],
  });
  return id;
}

async function launchWithRecording() {
  const account = await server.signIn();
  const id = await record(account, 40);
  return {id, ...(await launchSignedIn({account}))};
}

test('playback obeys the lock screen, renews a dead link and pauses for a call', async () => {
  phone.contacts.save('Harbor Realty', '(416) 555-0123');
  const {id, recorderLine} = await launchWithRecording();
  await press('Play Harbor Realty');
  await eventually(() => player.state === 'playing');
  expect(player.track).toMatchObject({
    url: expect.stringContaining(`${server.url}/audio/${id}?`),
    title: 'Harbor Realty',
    duration: 40,
  });

  player.send('playback-progress-updated', {position: 12});
  player.send('playback-error', {code: 'android-io-bad-http-status'});
  await eventually(
    () =>
      player.native.load.mock.calls.length === 2 && player.state === 'playing',
  );
  expect(player.position).toBe(12);

  await playbackService();
  player.send('remote-jump-backward', {interval: 10});
  player.send('remote-pause');
  await screen.findByLabelText('Play Harbor Realty');
  expect(player.position).toBe(2);
  player.send('remote-play');
  await screen.findByLabelText('Pause Harbor Realty');

  const leg = server.trunk.callIn({to: recorderLine.numberE164});
  await eventually(() => player.state === 'paused');
  player.send('remote-play');
  await eventually(() => player.state === 'paused');
  expect(player.native.reset).not.toHaveBeenCalled();
  leg.far.end();
});

test('export offers the MP3 under its name, and a full disk can be tried again', async () => {
  phone.contacts.save('Café #1 100%/B', '416.555.0123 x12');
  const {id, api} = await launchWithRecording();
  await pressText('Café #1 100%/B');

  files.full = true;
  await press('Export');
  await screen.findByText(/Check your connection and free space/);
  files.full = false;
  await press('Try again');

  const {name, type, bytes} = await eventually(() => share.offered[0]);
  expect([name, type]).toEqual([
    'Café #1 100% B_2026-03-09_1405.mp3',
    'audio/mpeg',
  ]);
  expect(createHash('sha256').update(bytes).digest('hex')).toBe(
    (await api.ok(`GET /recordings/${id}`)).sha256,
  );
});

test('offline, a download plays and tag edits survive a restart, then merge with another device’s', async () => {
  const {id, api, store} = await launchWithRecording();
  store.dispatch(preferenceSet({autoDownload: true}));
  await screen.findByLabelText('Downloaded');
  network.switchTo('none');
  await screen.findByText('No connection.');

  const theirs = await api.ok('POST /tags', {name: 'Client A'});
  const kept = await api.ok('POST /tags', {name: 'Lease'});
  const deleted = await api.ok('POST /tags', {name: 'Old'});
  await api.ok(`PUT /recordings/${id}/tags/${kept.id}`);
  await api.ok(`DELETE /tags/${deleted.id}`);
  store.dispatch(
    tagEditQueued({type: 'add', tagId: deleted.id, recordingIds: [id]}),
  );
  await pressText(WORDS);
  await press('Add tag');
  fireEvent.changeText(await screen.findByLabelText('New tag'), ' client a ');
  await press('Add this tag');
  await whenStored(
    texts =>
      /client a[^]*recordingIds/.test(texts.join()) &&
      texts.join().includes('"pages"'),
  );

  const restarted = await launchApp();
  await screen.findByText(/3 tag edits will sync later/);
  await screen.findByText('client a');
  await press('Play (416) 555-0123');
  await eventually(() => player.track?.url.startsWith('file:///'));

  network.switchTo('wifi');
  await screen.findByText('Client A');
  await eventually(
    () => selectTagEdits(restarted.store.getState()).length === 0,
  );
  const {tagIds} = await api.ok(`GET /recordings/${id}`);
  expect([...tagIds].sort()).toEqual([theirs.id, kept.id].sort());
});

test('auto-download waits for Wi-Fi and brings transcripts, and files go with their recording or the session', async () => {
  const account = await signInPhone();
  const ids = [await record(account), await record(account)];
  network.switchTo('cellular');
  const {store, queryClient} = await startInBackground();
  store.dispatch(preferenceSet({autoDownload: true}));
  await queryClient.fetchInfiniteQuery(recentQuery);
  expect(network.sent.join()).not.toContain('/audio');

  network.switchTo('wifi');
  await eventually(() => downloadedIds().length === 2);
  await whenStored(
    texts => texts.filter(text => text.includes('"segments"')).length === 2,
  );
  expect(files.native.mkdir).toHaveBeenCalledWith(
    expect.stringMatching(/recordings$/),
    {NSURLIsExcludedFromBackupKey: true},
  );

  await account.api.ok(`DELETE /recordings/${ids[0]}`);
  await queryClient.fetchInfiniteQuery(recentQuery);
  await whenStored(texts => !texts.join().includes(ids[0]));
  expect(downloadedIds()).toEqual([ids[1]]);

  await account.api.ok('POST /auth/sign-out');
  await whenStored(texts => !texts.join().includes(WORDS));
  await eventually(() => files.contents.size === 0);
});

test('opened transcripts come back after a restart, the oldest making room', async () => {
  await signInPhone();
  network.switchTo('none');
  const keys = ['a', 'b', 'c'].map(id => transcriptQuery(id).queryKey);
  const {queryClient} = await startInBackground();
  keys.forEach(key =>
    queryClient.setQueryData(key, {segments: [{text: 'x'.repeat(500000)}]}),
  );

  const restarted = await startInBackground();
  const restored = () =>
    keys.map(key => Boolean(restarted.queryClient.getQueryData(key)));
  await eventually(() => restored()[2]);
  expect(restored()).toEqual([false, true, true]);
});

test('a processing row is polled every 10 seconds, for 10 minutes', () => {
  const pollAfter = (minutes, state) => {
    const startedAt = new Date(
      Date.now() - (minutes + 1) * 60000,
    ).toISOString();
    const recordings = [{state, startedAt, durationSec: 60}];
    return recentQuery.refetchInterval({
      state: {data: {pages: [{recordings}]}},
    });
  };
  expect(pollAfter(9.9, 'processing')).toBe(10000);
  expect(pollAfter(11, 'processing')).toBe(false);
  expect(pollAfter(0, 'ready')).toBe(false);
});
