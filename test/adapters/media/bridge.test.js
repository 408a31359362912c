import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {after, describe, test} from 'node:test';
import fc from 'fast-check';
import {CODECS} from '../../../server/adapters/media/g711.js';
import {openMedia} from '../../../server/adapters/media/index.js';
import {buildRtp} from '../../../server/adapters/media/rtp.js';
import {bindSocket} from '../../../server/adapters/media/sockets.js';
import {openSpool} from '../../../server/adapters/spool/index.js';
import {
  excerpt,
  loudness,
  readSpool,
  secondsHeard,
  silence,
  tone,
} from '../../support/audio.js';
import {eventually} from '../../support/eventually.js';
import {testLog} from '../../support/log.js';
import {scratchFolder} from '../../support/scratch.js';
import {HOST, joinApp, joinFarEnd} from './parties.js';

const [THEM, ME, OTHER, ANNOUNCEMENT, WARNING, BEEP] = [
  2400, 2800, 3200, 1400, 1800, 1000,
];

const folder = scratchFolder();
const spool = await openSpool({folder});
const media = await openMedia({host: HOST, spoolFolder: folder, log: testLog});

async function startCall(t, {withApp = true, ...farOptions} = {}) {
  const bridge = await media.openBridge();
  t.after(() => bridge.close());
  const callId = randomUUID();
  const far = await joinFarEnd(t, bridge, farOptions);
  const app = withApp && (await joinApp(t, bridge));
  await bridge.startRecording(callId);
  async function finish() {
    await bridge.close();
    return {...(await spool.seal(callId)), ...(await readSpool(spool, callId))};
  }
  return {bridge, far, app, finish};
}

const hears = (party, hertz, seconds) =>
  eventually(() => secondsHeard(party.heard(), hertz) >= seconds, {
    everyMs: 250,
  });

async function talk(far, app) {
  await Promise.all([far.say(tone(THEM, 1)), app.say(tone(ME, 1))]);
  await Promise.all([hears(app, THEM, 0.9), hears(far, ME, 0.9)]);
}

function assertOneStream(packets) {
  assert.equal(new Set(packets.map(({ssrc}) => ssrc)).size, 1);
  packets.forEach(({sequence}, index) =>
    assert.equal(sequence, (packets[0].sequence + index) & 0xffff),
  );
}

describe('a bridge', {concurrency: true}, () => {
  after(() => media.close());

  for (const codec of Object.values(CODECS)) {
    test(`carries ${codec.name} both ways and spools each side apart`, async t => {
      const {far, app, finish} = await startCall(t, {
        codec,
        formats: codec.payloadType,
      });
      await talk(far, app);
      assert.equal(secondsHeard(app.heard(), ME), 0);
      assert.equal(secondsHeard(far.heard(), THEM), 0);
      assertOneStream(far.packets);

      const {them, me, prompts} = await finish();
      assert.ok(secondsHeard(them, THEM) >= 0.9 && secondsHeard(me, ME) >= 0.9);
      assert.deepEqual(
        [secondsHeard(them, ME), secondsHeard(me, THEM), loudness(prompts)],
        [0, 0, 0],
      );
    });
  }

  test('sends packets of the length that the trunk asks for', async t => {
    const {far, app} = await startCall(t, {attributes: ['ptime:30']});
    await talk(far, app);
    assert.ok(far.packets.every(({payload}) => payload.length === 240));
    assertOneStream(far.packets);
  });

  test('mixes the announcement over speech for both, and spools it on its own track', async t => {
    const {bridge, far, app, finish} = await startCall(t);
    const played = bridge.play('announcement', 'both');
    await talk(far, app);
    assert.equal(await played, true);
    await Promise.all([
      hears(far, ANNOUNCEMENT, 0.25),
      hears(app, ANNOUNCEMENT, 0.25),
    ]);

    const {them, me, prompts} = await finish();
    assert.ok(secondsHeard(prompts, ANNOUNCEMENT) >= 0.25);
    assert.deepEqual(
      [secondsHeard(them, ANNOUNCEMENT), secondsHeard(me, ANNOUNCEMENT)],
      [0, 0],
    );
  });

  test('plays a prompt for the app to the app alone', async t => {
    const {bridge, far, app} = await startCall(t);
    assert.equal(await bridge.play('warning', 'app'), true);
    await hears(app, WARNING, 0.3);
    assert.equal(secondsHeard(far.heard(), WARNING), 0);
  });

  test('greets a caller who sends nothing, with no app, then takes the message', async t => {
    const {bridge, far, finish} = await startCall(t, {withApp: false});
    assert.equal(await bridge.play('greeting', 'trunk'), true);
    await hears(far, BEEP, 0.35);
    const sent = far.packets.length;
    await far.say(tone(THEM, 1));
    await eventually(() => far.packets.length > sent + 75);
    assertOneStream(far.packets);
    assert.ok(secondsHeard((await finish()).them, THEM) >= 0.9);
  });

  test('says that a prompt did not play when a party is missing or the call ends', async t => {
    const {bridge} = await startCall(t, {withApp: false});
    assert.equal(await bridge.play('warning', 'both'), false);
    const played = bridge.play('greeting', 'trunk');
    await bridge.close();
    assert.equal(await played, false);
  });

  test('sends quick digits one by one as telephone events, and spools none', async t => {
    const {bridge, far, finish} = await startCall(t, {
      formats: '0 96',
      attributes: ['rtpmap:96 telephone-event/8000'],
    });
    [...'11#'].forEach(digit => bridge.sendDigit(digit));
    const events = () =>
      far.packets.filter(({payloadType}) => payloadType === 96);
    const ends = () => events().filter(({payload}) => payload[1] & 0x80);
    await eventually(() => ends().length === 9);

    const presses = new Map(
      ends().map(({timestamp, payload}) => [timestamp, payload[0]]),
    );
    assert.deepEqual([...presses.values()], [1, 1, 11]);
    assert.equal(events().filter(({marker}) => marker).length, 3);
    assertOneStream(far.packets);
    const {me, prompts} = await finish();
    assert.deepEqual([loudness(me), loudness(prompts)], [0, 0]);
  });

  test('sounds a digit for a far end that takes no telephone events', async t => {
    const {bridge, far} = await startCall(t, {formats: '0'});
    bridge.sendDigit('5');
    await Promise.all([hears(far, 770, 0.09), hears(far, 1336, 0.09)]);
  });

  test('keeps the call going through a pause, and stores nothing of it', async t => {
    const {bridge, far, app, finish} = await startCall(t);
    await bridge.setPaused(true);
    await talk(far, app);
    await Promise.all([far.say(silence(0.2)), bridge.play('warning', 'app')]);
    await bridge.setPaused(false);
    await far.say(tone(OTHER, 0.5));
    await hears(app, OTHER, 0.45);

    const {them, me, prompts, pauses} = await finish();
    assert.deepEqual(
      [secondsHeard(them, THEM), loudness(me), loudness(prompts)],
      [0, 0, 0],
    );
    assert.equal(pauses.length, 1);
    assert.ok(pauses[0].endSec - pauses[0].startSec >= 1);
    assert.ok(secondsHeard(excerpt(them, pauses[0].endSec), OTHER) >= 0.4);
  });

  test('neither passes on nor spools a word while the user holds', async t => {
    const {bridge, far, app, finish} = await startCall(t);
    bridge.setHeld(true);
    await bridge.play('warning', 'app');
    await Promise.all([far.say(tone(OTHER, 0.5)), app.say(tone(OTHER, 0.5))]);
    await bridge.play('warning', 'app');
    bridge.setHeld(false);
    await bridge.play('warning', 'app');
    await talk(far, app);

    const {them, me} = await finish();
    for (const audio of [far.heard(), app.heard(), them, me]) {
      assert.equal(secondsHeard(audio, OTHER), 0);
    }
    assertOneStream(far.packets);
  });

  test('reports the far end’s hold, passes on its music, and resumes', async t => {
    const {bridge, far, app} = await startCall(t);
    const holds = [];
    bridge.on('farHold', ({held}) => holds.push(held));
    assert.match(await far.offer({attributes: ['sendonly']}), /a=recvonly/);
    await Promise.all([far.say(tone(OTHER, 1)), app.say(tone(OTHER, 0.3))]);
    await hears(app, OTHER, 0.9);
    await far.offer();
    await talk(far, app);
    assert.deepEqual(holds, [true, false]);
    assert.equal(secondsHeard(far.heard(), OTHER), 0);
  });

  test('drops RTP from anyone but the negotiated peer, and malformed packets from it', async t => {
    const {far, app, finish} = await startCall(t);
    const stranger = await bindSocket(HOST, 0);
    t.after(() => stranger.close());
    const payload = CODECS.PCMU.encode(tone(OTHER, 0.02));
    for (let sequence = 0; sequence < 20; sequence += 1) {
      const packet = {
        payloadType: 0,
        sequence,
        timestamp: sequence * 160,
        ssrc: 7,
        payload,
      };
      stranger.send(buildRtp(packet), far.bridgePort, HOST);
    }
    fc.sample(fc.uint8Array({maxLength: 60, size: 'max'}), {
      seed: 1,
      numRuns: 100,
    }).forEach(far.send);
    await talk(far, app);
    assert.equal(secondsHeard(app.heard(), OTHER), 0);
    assert.equal(secondsHeard((await finish()).them, OTHER), 0);
  });

  test('goes on as it was after a bad offer from either side', async t => {
    const {bridge, far, app} = await startCall(t);
    await assert.rejects(
      far.offer({formats: '18', port: 9}),
      /no PCMU or PCMA/,
    );
    await assert.rejects(
      bridge.connectApp('v=0\r\nm=video 9'),
      /not one WebRTC audio stream/,
    );
    await talk(far, app);
  });

  test('reports a lost app, and takes its new connection into the same recording', async t => {
    const {bridge, far, app, finish} = await startCall(t);
    await talk(far, app);
    app.close();
    await once(bridge, 'appLost');
    const again = await joinApp(t, bridge);
    await again.say(tone(OTHER, 0.5));
    await hears(far, OTHER, 0.45);
    assertOneStream(far.packets);

    const {me} = await finish();
    assert.ok(
      secondsHeard(me, ME) >= 0.9 && secondsHeard(excerpt(me, 3), OTHER) >= 0.4,
    );
  });

  test('reports a far end that sends nothing', async t => {
    const {bridge} = await startCall(t, {withApp: false});
    const [{silentSec}] = await once(bridge, 'farSilent');
    assert.ok(silentSec >= 10);
  });

  test('sends RTCP reports on what it sent and received', async t => {
    const {far, app} = await startCall(t);
    await talk(far, app);
    const report = await eventually(() =>
      far.reports.find(bytes => bytes[0] === 0x81),
    );
    assert.equal(report[1], 200);
    assert.equal(report.readUInt32BE(4), far.packets[0].ssrc);
    assert.deepEqual(
      [report.readUInt32BE(28), report.readUInt32BE(32)],
      [7, 0],
    );
    assert.equal(report[53], 202);
  });
});
