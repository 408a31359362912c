import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {startCarrier} from '../../dev/carrier/index.js';
import {apiClient} from '../../dev/api.js';
import {seedDataFolder} from './database.js';
import {eventually} from './eventually.js';
import {testLog} from './log.js';
import {freePort} from './ports.js';
import {scratchFolder} from './scratch.js';
import {environmentFor, signInThrough} from './stack.js';

export const SAIDSO = [
  process.execPath,
  join(import.meta.dirname, '../../server/bin/saidso.js'),
];

const running = new Set();
process.on('exit', () => running.forEach(child => child.kill('SIGKILL')));

/** Starts the `saidso` command. `finished` resolves with `{status, stdout, stderr}`. */
export function spawnSaidso(input, env, [program, ...before] = SAIDSO) {
  const child = spawn(program, [...before, ...input], {
    env,
    cwd: scratchFolder(),
    detached: true,
  });
  const output = {stdout: '', stderr: ''};
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', text => (output[name] += text));
  }
  running.add(child);
  const finished = once(child, 'close').then(([status]) => {
    running.delete(child);
    return {status, ...output};
  });

  return {
    pid: child.pid,
    output,
    finished,
    /** Signals its children too, as systemd and a terminal do. */
    stop(signal = 'SIGTERM') {
      if (running.has(child)) {
        process.kill(-child.pid, signal);
      }
      return finished;
    },
    /** Resolves with the first log entry that has this text. */
    async logged(text) {
      const find = () =>
        output.stdout
          .split('\n')
          .slice(0, -1)
          .find(line => line.includes(text));
      await eventually(() => find() || !running.has(child), {withinMs: 120000});
      if (!find()) {
        throw new Error(
          `saidso ended without logging "${text}": ${output.stderr}${output.stdout}`,
        );
      }
      return JSON.parse(find());
    },
  };
}

export const runSaidso = (...details) => spawnSaidso(...details).finished;

/**
 * `saidso serve` as an operator runs it, in its own process. It keeps its ports
 * and data folder when it is stopped and started again.
 */
export async function startServed({
  carrier: sharedCarrier,
  environment: overrides = {},
  command,
} = {}) {
  const carrier = sharedCarrier ?? (await startCarrier({log: testLog}));
  const dataDir = overrides.SAIDSO_DATA_DIR ?? scratchFolder();
  if (!overrides.SAIDSO_DATA_DIR && !overrides.SAIDSO_DATABASE_URL) {
    await seedDataFolder(dataDir);
  }
  const environment = {
    ...environmentFor(carrier, dataDir),
    SAIDSO_HTTP_LISTEN: `127.0.0.1:${await freePort()}`,
    SAIDSO_SIP_LISTEN: `127.0.0.1:${await freePort()}`,
    SAIDSO_SPEECH_MODEL: 'none',
    ...overrides,
  };
  const url = `http://${environment.SAIDSO_HTTP_LISTEN}`;

  const served = {
    url,
    dataDir,
    carrier,
    environment,
    api: apiClient(url),
    signIn: (...who) => signInThrough(carrier, url, ...who),
    run: (...input) => runSaidso(input, environment, command),

    async start() {
      served.process = spawnSaidso(['serve'], environment, command);
      served.sipAddress = (await served.process.logged('Saidso is ready')).sip;
    },

    async close() {
      await served.process.stop('SIGKILL');
      if (!sharedCarrier) {
        await carrier.close();
      }
    },
  };
  await served.start();
  if (!sharedCarrier) {
    await carrier.connect({sipAddress: served.sipAddress, appUrl: url});
  }
  return served;
}
