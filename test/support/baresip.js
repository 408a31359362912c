import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {readdir, writeFile} from 'node:fs/promises';
import {connect} from 'node:net';
import {join} from 'node:path';
import {joinAudio, readWav, silence, writeWav} from './audio.js';
import {startPeerProgram} from './peerProgram.js';
import {freePort} from './ports.js';
import {scratchFolder} from './scratch.js';

const HOST = '127.0.0.1';
const MODULE_FOLDERS = ['/usr', '/usr/local', '/opt/homebrew'].map(prefix =>
  join(prefix, 'lib/baresip/modules'),
);
// baresip hangs up when its file ends.
const TRAILING_SILENCE_SEC = 240;

const configuration = ({folder, port, controlPort, tls}) => `
sip_listen ${HOST}:${port}
net_interface ${HOST}
dns_server ${HOST}:${controlPort}
module_path ${MODULE_FOLDERS.find(existsSync)}
module g711.so
module aufile.so
module aubridge.so
module sndfile.so
module_tmp account.so
module_app menu.so
module_app ctrl_tcp.so
ctrl_tcp_listen ${HOST}:${controlPort}
audio_source aufile,${join(folder, 'speech.wav')}
audio_player aubridge,speaker
audio_alert aubridge,bell
snd_path ${folder}
${tls ? `sip_certificate ${join(folder, 'tls.pem')}` : ''}
`;

const userOf = uri => decodeURIComponent(/sip:([^@]*)@/.exec(uri)[1]);

/** Its control socket speaks JSON in netstrings. */
async function openControl(port) {
  const socket = connect(port, HOST).setEncoding('latin1');
  await once(socket, 'connect');
  const events = [];
  let pending = '';
  socket.on('error', () => {});
  socket.on('data', chunk => {
    pending += chunk;
    for (;;) {
      const start = pending.indexOf(':') + 1;
      const end = start + parseInt(pending, 10);
      if (!start || pending.length <= end) {
        return;
      }
      events.push(JSON.parse(pending.slice(start, end)));
      pending = pending.slice(end + 1);
    }
  });
  return {
    events,
    send(command, params) {
      const json = JSON.stringify({command, params});
      socket.write(`${json.length}:${json},`);
    },
  };
}

/**
 * baresip as the phone `number` and the trunk in one. It answers by itself,
 * and on each call says `say` (PCM or a WAV's path) after `afterSec`. With
 * `tls`, a `{key, cert}`, it also listens at `tlsUrl`.
 */
export async function startBaresip({
  number,
  say = silence(0),
  afterSec = 0,
  codec = 'PCMU',
  tls,
}) {
  const folder = scratchFolder();
  const [port, controlPort] = [await freePort(), await freePort()];
  const words = typeof say === 'string' ? (await readWav(say))[0] : say;
  await writeWav(join(folder, 'speech.wav'), [
    joinAudio([silence(afterSec), words, silence(TRAILING_SILENCE_SEC)]),
  ]);
  await writeFile(
    join(folder, 'config'),
    configuration({folder, port, controlPort, tls}),
  );
  if (tls) {
    await writeFile(join(folder, 'tls.pem'), `${tls.cert}\n${tls.key}`);
  }
  await writeFile(
    join(folder, 'accounts'),
    `<sip:${number}@${HOST}:${port}>;regint=0;answermode=auto;audio_codecs=${codec}\n`,
  );
  const program = await startPeerProgram('baresip', ['-4', '-f', folder], {
    cwd: folder,
  });
  const {events, send} = await program.until(() => openControl(controlPort));
  let taken = 0;

  const eventsOf = (type, id) =>
    events.filter(event => event.type === type && (!id || event.id === id));

  /** Resolves with the next call, in either direction, once it is connected. */
  async function connected() {
    const index = taken++;
    const {id, peeruri} = await program.until(
      () => eventsOf('CALL_ESTABLISHED')[index],
    );
    const ended = () => program.until(() => eventsOf('CALL_CLOSED', id)[0]);
    return {
      callerId: userOf(peeruri),
      digits: () =>
        eventsOf('CALL_DTMF_START', id)
          .map(({param}) => param)
          .join(''),
      hold: () => send('hold'),
      resume: () => send('resume'),
      ended,

      async hangUp() {
        send('hangup');
        await ended();
      },

      /** What it heard, as PCM. Waits for the call to end; ask before the next begins. */
      async heard() {
        await ended();
        const dumps = (await readdir(folder)).filter(name =>
          name.endsWith('-dec.wav'),
        );
        // The file's header gives no length until baresip has closed it.
        return program.until(async () => {
          const [pcm] = await readWav(join(folder, dumps.sort().at(-1)));
          return pcm.length > 0 && pcm;
        });
      },
    };
  }

  return {
    trunkUrl: `sip:${HOST}:${port}`,
    address: {host: HOST, port},
    tlsUrl: `sip:${HOST}:${port + 1};transport=tls`,
    dial: (to, {host, port: serverPort, transport = 'udp'}) =>
      send('dial', `sip:${to}@${host}:${serverPort};transport=${transport}`),
    connected,
    close: program.stop,
  };
}
