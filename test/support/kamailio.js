import {execFile} from 'node:child_process';
import {copyFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {startPeerProgram} from './peerProgram.js';
import {freePort} from './ports.js';
import {scratchFolder} from './scratch.js';

const HOST = '127.0.0.1';
export const KAMAILIO = '/usr/sbin/kamailio';
export const DEPLOY_FOLDER = join(import.meta.dirname, '../../deploy');

/**
 * Kamailio with the shipped configuration. Its address is known before `start`,
 * so that the nodes can be given `trunkUrl` first.
 */
export async function createKamailio() {
  const folder = scratchFolder();
  const inFolder = name => join(folder, name);
  const [port, tlsPort] = [await freePort(), await freePort()];
  let program;

  /** The addresses that its probes have not found to be down. */
  async function activeServers() {
    const {stdout} = await promisify(execFile)('/usr/sbin/kamcmd', [
      ...['-s', `unix:${inFolder('kamailio_ctl')}`],
      'dispatcher.list',
    ]);
    return [...stdout.matchAll(/URI: (\S+)\s+FLAGS: [AT]/g)].map(
      ([, uri]) => uri,
    );
  }

  const siteLines = ({tls, defines}) => [
    `listen=udp:${HOST}:${port}`,
    `listen=tcp:${HOST}:${port}`,
    ...(tls ? ['#!define WITH_TLS', `listen=tls:${HOST}:${tlsPort}`] : []),
    ...Object.entries({
      DISPATCHER_LIST: inFolder('dispatcher.list'),
      ...defines,
    }).map(([name, value]) => `#!define ${name} "${value}"`),
  ];

  return {
    trunkUrl: `sip:${HOST}:${port}`,
    address: {host: HOST, port},
    tlsAddress: {host: HOST, port: tlsPort, transport: 'tls'},
    activeServers,
    output: () => program.output(),

    /**
     * @param {object} site
     * @param {{host: string, port: number}[]} site.nodes
     * @param {string | string[]} site.trunkUrl The carrier's servers, first choice first.
     * @param {{key: string, cert: string, trunkCa: string}} [site.tls]
     * @param {object} [site.defines] Further values for kamailio-site.cfg.
     */
    async start(site) {
      const {nodes, trunkUrl, tls} = site;
      const files = {
        'kamailio-site.cfg': siteLines(site),
        'dispatcher.list': [
          ...nodes.map(node => `1 sip:${node.host}:${node.port}`),
          ...[trunkUrl].flat().map((url, index) => `2 ${url} 0 ${9 - index}`),
        ],
        ...(tls && {
          'saidso-key.pem': [tls.key],
          'saidso-cert.pem': [tls.cert],
          'trunk-ca.pem': [tls.trunkCa],
        }),
      };
      for (const [name, lines] of Object.entries(files)) {
        await writeFile(inFolder(name), `${lines.join('\n')}\n`);
      }
      for (const name of ['kamailio.cfg', 'kamailio-tls.cfg']) {
        await copyFile(join(DEPLOY_FOLDER, name), inFolder(name));
      }
      program = await startPeerProgram(
        KAMAILIO,
        [
          '-f',
          inFolder('kamailio.cfg'),
          '-Y',
          folder,
          '-DD',
          '-E',
          '--atexit=no',
        ],
        // It ends its worker processes only when asked politely.
        {cwd: folder, stopSignal: 'SIGTERM'},
      );
      await program.until(activeServers);
    },

    close: async () => program?.stop(),
  };
}
