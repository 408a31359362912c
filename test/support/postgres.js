import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {chownSync} from 'node:fs';
import {join} from 'node:path';
import pg from 'pg';
import {eventually} from './eventually.js';
import {freePort} from './ports.js';
import {scratchFolder} from './scratch.js';

const output = (...command) =>
  execFileSync(command[0], command.slice(1), {encoding: 'utf8'}).trim();

// PostgreSQL refuses to run as root.
const serviceUser = () =>
  process.getuid() === 0
    ? {
        uid: Number(output('id', '-u', 'postgres')),
        gid: Number(output('id', '-g', 'postgres')),
      }
    : {uid: process.getuid(), gid: process.getgid()};

/** A real PostgreSQL of the test's own. `stop` and `start` keep its data and port. */
export async function startPostgres() {
  const programs = output('pg_config', '--bindir');
  const folder = scratchFolder();
  const options = {...serviceUser(), cwd: folder, stdio: 'ignore'};
  chownSync(folder, options.uid, options.gid);
  execFileSync(
    join(programs, 'initdb'),
    [
      '-D',
      folder,
      '-U',
      'saidso',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--no-locale',
      '--no-sync',
    ],
    options,
  );
  const port = await freePort();
  const urlOf = name => `postgres://saidso@127.0.0.1:${port}/${name}`;
  let server;
  let databases = 0;
  process.on('exit', () => server.kill('SIGQUIT'));

  async function query(text) {
    const client = new pg.Client(urlOf('postgres'));
    await client.connect();
    return client.query(text).finally(() => client.end());
  }

  async function start() {
    server = spawn(
      join(programs, 'postgres'),
      ['-D', folder, '-h', '127.0.0.1', '-p', port, '-k', folder, '-F'],
      options,
    );
    await eventually(() => query('select 1'), {everyMs: 100});
  }

  async function stop() {
    if (server.kill('SIGINT')) {
      await once(server, 'exit');
    }
  }

  await start();
  return {
    start,
    stop,
    /** Resolves with the address of a new, empty database. */
    async createDatabase() {
      const name = `test_${databases++}`;
      await query(`create database ${name}`);
      return urlOf(name);
    },
  };
}
