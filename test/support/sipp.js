import {existsSync} from 'node:fs';
import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {CODECS} from '../../server/adapters/media/g711.js';
import {SAMPLE_RATE} from '../../server/src/ports/spool.js';
import {joinAudio, readWav, silence} from './audio.js';
import {startPeerProgram} from './peerProgram.js';
import {freePort} from './ports.js';
import {scratchFolder} from './scratch.js';
import {audio, caller, expect, pause, respond, speak} from './sippSteps.js';

const HOST = '127.0.0.1';

/**
 * sipp aborts a call when a repeated request reaches it after its response, as
 * happens on a busy machine. With these `args` it waits on for what it expects.
 */
export const IGNORING_REPEATS = [
  '-default_behaviors',
  'all,-abortunexp',
  '-recv_timeout',
  '40s',
];

/**
 * Runs a scenario made of sippSteps.js, and resolves once sipp listens.
 * `finished` resolves with the SIP it exchanged, or rejects if a call failed.
 *
 * @param {object} options
 * @param {{host: string, port: number}} [options.server] Where it calls.
 * @param {number} [options.port] Its own, where the server expects its trunk.
 * @param {Int16Array} [options.say] What the `speak` step sends.
 */
export async function startSipp(
  steps,
  {server, port, say, transport = 'udp', calls = 1, args = []},
) {
  const cwd = scratchFolder();
  const inFolder = name => join(cwd, name);
  const xml = `<?xml version="1.0"?>\n<scenario name="saidso">\n${steps.flat(Infinity).join('\n')}\n</scenario>`;
  await writeFile(inFolder('scenario.xml'), xml);
  for (const {name, encode} of say ? Object.values(CODECS) : []) {
    await writeFile(inFolder(`${name}.raw`), encode(say));
  }
  const options = {
    sf: 'scenario.xml',
    m: calls,
    t: transport === 'tcp' ? 't1' : 'u1',
    i: HOST,
    p: port ?? (await freePort()),
    mi: HOST,
    mp: await freePort(),
    ci: HOST,
    cp: await freePort(),
    max_socket: 100,
    timeout: '240s',
    message_file: 'messages.log',
    error_file: 'errors.log',
    stf: 'statistics.csv',
  };
  const program = await startPeerProgram(
    'sipp',
    [
      ...(server ? [`${server.host}:${server.port}`] : []),
      ...Object.entries(options).flatMap(([name, value]) => [
        `-${name}`,
        value,
      ]),
      ...[
        '-nostdin',
        '-bind_local',
        '-timeout_error',
        '-trace_msg',
        '-trace_err',
        '-trace_stat',
      ],
      ...args,
    ],
    {cwd},
  );
  // It writes its first statistics when its sockets are open.
  await program.until(() => existsSync(inFolder('statistics.csv')));

  const finished = program.exited.then(async code => {
    const messages = await readFile(inFolder('messages.log'), 'utf8');
    if (code) {
      const errors = await readFile(inFolder('errors.log'), 'utf8').catch(
        program.output,
      );
      throw new Error(
        `sipp failed:\n${errors.slice(-8000)}\n${messages.slice(-8000)}`,
      );
    }
    return messages;
  });
  return {finished, stop: program.stop};
}

function endingOf(call, {hangsUp, talkMs}) {
  return hangsUp
    ? [pause(talkMs), call.inCall('BYE', 2), expect(200)]
    : [expect('BYE'), respond('200 OK')];
}

/**
 * Calls `to` on the server, and resolves when the call is over. Once answered
 * it waits `afterSec`, says `say` (PCM or a WAV's path) and hangs up, or with
 * `hangsUp: false` waits for the server to. `cancels` gives up while it rings.
 *
 * Unless `port` is the trunk's, the server needs 127.0.0.1 as a trunk source.
 */
export async function callWithSipp({
  from,
  to,
  divertedFrom,
  say = silence(1),
  afterSec = 0,
  codec = 'PCMU',
  hangsUp = true,
  cancels = false,
  ...options
}) {
  const words = typeof say === 'string' ? (await readWav(say))[0] : say;
  const sound = joinAudio([silence(afterSec), words]);
  const call = caller({from, to, divertedFrom});
  const rest = cancels
    ? [
        expect(180),
        call.cancel(),
        expect(200),
        expect(487),
        call.acknowledgeRefusal(),
      ]
    : [
        expect(180, {optional: true}),
        expect(200),
        call.inCall('ACK', 1),
        speak(codec),
        endingOf(call, {hangsUp, talkMs: (1000 * sound.length) / SAMPLE_RATE}),
      ];
  const {finished} = await startSipp(
    [call.invite({sdp: audio({codec})}), rest],
    {
      say: sound,
      // Answers when the server asks whether the call is still there.
      args: ['-aa'],
      ...options,
    },
  );
  return finished;
}
