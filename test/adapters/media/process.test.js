import assert from 'node:assert/strict';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {test} from 'node:test';
import fc from 'fast-check';
import {openMedia} from '../../../server/adapters/media/index.js';
import {
  bindSocket,
  createPortPool,
} from '../../../server/adapters/media/sockets.js';
import {openSpool} from '../../../server/adapters/spool/index.js';
import {createLog} from '../../../server/src/log.js';
import {readSpool, secondsHeard, tone} from '../../support/audio.js';
import {childOf} from '../../support/processes.js';
import {scratchFolder} from '../../support/scratch.js';
import {
  appOffer,
  damaged,
  HOST,
  joinApp,
  joinFarEnd,
  portIn,
} from './parties.js';

const spoolFolder = scratchFolder();
const spool = await openSpool({folder: spoolFolder});

async function start(t, options) {
  const media = await openMedia({
    host: HOST,
    spoolFolder,
    log: createLog('silent'),
    ...options,
  });
  t.after(() => media.close());
  return media;
}

async function freePorts() {
  const {rtp, rtcp} = await createPortPool(HOST)();
  return [rtp, await bindSocket(HOST, 0), rtcp].map(socket => {
    const {port} = socket.address();
    socket.close();
    return port;
  });
}

test('a killed media process fails its calls, keeps their audio, and is replaced', async t => {
  const media = await start(t);
  const bridge = await media.openBridge();
  const far = await joinFarEnd(t, bridge);
  await bridge.startRecording('killed');
  far.say(tone(700, 30));
  let spooledSec = 0;
  for await (const {them} of spool.follow('killed')) {
    spooledSec += secondsHeard(them, 700);
    if (spooledSec > 0) {
      break;
    }
  }

  const playing = bridge.play('greeting', 'trunk');
  process.kill(childOf(process.pid, 'saidso-media'), 'SIGKILL');
  await once(bridge, 'failed');
  assert.equal(await playing, false);
  await bridge.close();
  await spool.seal('killed');
  assert.ok(
    secondsHeard((await readSpool(spool, 'killed')).them, 700) >= spooledSec,
  );
  await joinApp(t, await media.openBridge());
});

test('calls outlast signals to the process group, and are sealed when the server is killed', async t => {
  const server = fork(
    join(import.meta.dirname, 'drainingServer.js'),
    [spoolFolder],
    {
      detached: true,
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    },
  );
  server.stderr.pipe(process.stderr);
  t.after(() => server.kill('SIGKILL'));
  await once(server, 'message');
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.kill(-server.pid, signal);
    assert.match((await once(server, 'message'))[0], /m=audio/);
  }

  server.kill('SIGKILL');
  // The media process shares this pipe, which ends only when both are gone.
  await once(server.stderr, 'end');
  assert.ok((await readSpool(spool, 'draining')).them.length > 0);
});

test('damaged offers from an app disturb no other call', async t => {
  const media = await start(t);
  const [bridge, other] = [await media.openBridge(), await media.openBridge()];
  await joinApp(t, other);
  for (const offer of fc.sample(damaged(await appOffer()), {
    seed: 1,
    numRuns: 200,
  })) {
    await bridge.connectApp(offer).then(
      answer => assert.match(answer, /a=fingerprint/),
      error => assert.doesNotMatch(error.message, /has stopped/),
    );
  }
  assert.equal(await other.play('warning', 'app'), true);
});

test('behind NAT, peers are told the public address and the set ports', async t => {
  const [first, webrtcPort] = await freePorts();
  const media = await start(t, {
    publicIp: '192.0.2.1',
    rtpPorts: {first, last: first + 1},
    webrtcPort,
  });
  const bridge = await media.openBridge();
  const offer = await bridge.negotiator.createOffer();
  assert.match(offer, /c=IN IP4 192.0.2.1/);
  assert.equal(portIn(offer), first);
  assert.deepEqual(
    (await bridge.connectApp(await appOffer())).match(/\S+ \d+(?= typ )/g),
    [`192.0.2.1 ${webrtcPort}`],
  );

  await assert.rejects(media.openBridge(), /Every RTP port is in use/);
  await bridge.close();
  await media.openBridge();
  await assert.rejects(start(t, {webrtcPort}), {code: 'EADDRINUSE'});
});
