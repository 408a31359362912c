import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {after, before, describe, test} from 'node:test';
import {createFakeMedia} from '../../../dev/fakes/media.js';
import {systemClock} from '../../../server/adapters/clock/index.js';
import {openMedia} from '../../../server/adapters/media/index.js';
import {openSpool} from '../../../server/adapters/spool/index.js';
import {SAMPLE_RATE} from '../../../server/src/ports/spool.js';
import {readSpool} from '../../support/audio.js';
import {eventually} from '../../support/eventually.js';
import {testLog} from '../../support/log.js';
import {scratchFolder} from '../../support/scratch.js';
import {describeAudio, HOST, joinApp} from './parties.js';

const spoolFolder = scratchFolder();
const spool = await openSpool({folder: spoolFolder});

const KINDS = {
  fake: {
    open: () => createFakeMedia({spoolFolder, clock: systemClock}),
    join: (t, bridge) =>
      Promise.all([once(bridge, 'appConnected'), bridge.connectApp('offer')]),
  },
  real: {
    open: () => openMedia({host: HOST, spoolFolder, log: testLog}),
    join: joinApp,
  },
};

for (const [kind, {open, join}] of Object.entries(KINDS)) {
  describe(`the ${kind} media adapter`, () => {
    let media;
    before(async () => (media = await open()));
    after(() => media.close());

    test('offers and answers audio, and refuses what is malformed', async () => {
      const bridge = await media.openBridge();
      const {createOffer, acceptAnswer, answerOffer} = bridge.negotiator;
      const sdp = describeAudio({address: '0.0.0.0'});
      assert.match(await createOffer(), /^m=audio/m);
      await acceptAnswer(sdp);
      assert.match(await answerOffer(sdp), /^m=audio/m);
      await assert.rejects(acceptAnswer('malformed'));
      await assert.rejects(answerOffer('malformed'));
      await assert.rejects(bridge.connectApp('malformed'));
    });

    test('says each time that an app connects', async t => {
      const bridge = await media.openBridge();
      let connections = 0;
      bridge.on('appConnected', () => (connections += 1));
      await join(t, bridge);
      await join(t, bridge);
      bridge.disconnectApp();
      await join(t, bridge);
      assert.equal(connections, 3);
    });

    test('leaves a sealed spool as long as the recording, with its pause', async () => {
      const bridge = await media.openBridge();
      const callId = randomUUID();
      await bridge.startRecording(callId);
      await bridge.setPaused(true);
      const pausedAt = performance.now();
      await eventually(() => performance.now() - pausedAt > 101);
      await bridge.close();

      const {them} = await readSpool(spool, callId);
      const {durationSec, pauses} = await spool.seal(callId);
      assert.equal(them.length / SAMPLE_RATE, durationSec);
      assert.equal(pauses[0].endSec, durationSec);
      assert.ok(durationSec - pauses[0].startSec >= 0.1);
    });

    test('seals a spool that is closed while it starts', async () => {
      const bridge = await media.openBridge();
      const callId = randomUUID();
      await Promise.all([bridge.startRecording(callId), bridge.close()]);
      assert.ok(
        (await readSpool(spool, callId)).me.every(value => value === 0),
      );
    });

    test('does nothing once closed', async () => {
      const bridge = await media.openBridge();
      await Promise.all([bridge.close(), bridge.close()]);
      bridge.sendDigit('1');
      bridge.setHeld(true);
      bridge.disconnectApp();
      await bridge.setPaused(true);
      await bridge.startRecording('late');
      assert.equal(await spool.seal('late'), null);
      assert.equal(await bridge.play('warning', 'both'), false);
    });
  });
}
