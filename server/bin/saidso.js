#!/usr/bin/env node
import {mkdirSync} from 'node:fs';
import {resolve} from 'node:path';
import {Argument, program} from 'commander';
import {CATALOGUE} from '#contract';
import {VERSION} from '../src/version.js';
import {OperatorError, withSetting} from './OperatorError.js';
import {NEEDED_TO_SERVE, readSettings} from './settings.js';

// Each command loads only what it needs.
const load = name => import(`./commands/${name}.js`);
const absolute = path => resolve(path);

async function enterDataFolder(needed = ['dataDir']) {
  const settings = readSettings(needed);
  await withSetting('SAIDSO_DATA_DIR', () => {
    mkdirSync(settings.dataDir, {recursive: true});
    process.chdir(settings.dataDir);
  });
  return settings;
}

/** Runs `name` of a command's module with the settings, then the command's arguments. */
const inDataFolder =
  (module, name, needed) =>
  async (...input) => {
    const settings = await enterDataFolder(needed);
    await (await load(module))[name](settings, ...input);
  };

program
  .name('saidso')
  .description(
    'The Saidso call recorder’s server. Its settings are SAIDSO_* environment variables.',
  )
  .version(VERSION);

program
  .command('serve')
  .description('run the server')
  .action(async () => {
    const settings = await enterDataFolder(NEEDED_TO_SERVE);
    await (await load('serve')).serve(settings);
  });

program
  .command('worker')
  .description('transcribe recordings for nodes that have no speech model')
  .action(
    inDataFolder('worker', 'work', ['dataDir', 'databaseUrl', 'storageUrl']),
  );

program
  .command('doctor')
  .description('check the settings and every service, and say how to mend them')
  .action(inDataFolder('doctor', 'doctor', NEEDED_TO_SERVE));

program
  .command('transcribe')
  .description('print the transcript of a mono or two-channel PCM WAV file')
  .argument('<file>')
  .option('--json', 'print {segments}')
  .action(async (file, options) =>
    (await load('transcribe')).transcribe(file, options, readSettings([])),
  );

program
  .command('grant')
  .description('give an account a product')
  .argument('<phone>', 'the account’s own number')
  .addArgument(new Argument('<product>').choices(Object.keys(CATALOGUE)))
  .option('--forfeit', 'go ahead though paid credit or minutes are lost')
  .action(inDataFolder('grant', 'grant'));

const lines = program
  .command('lines')
  .description('manage the pool of recorder lines');
lines
  .command('list', {isDefault: true})
  .description('show every line')
  .option('--json', 'print {lines}')
  .action(inDataFolder('lines', 'list'));
lines
  .command('add <numbers...>')
  .description('add lines to the pool')
  .action(inDataFolder('lines', 'add'));
lines
  .command('remove <number>')
  .description('take a free line out of the pool')
  .action(inDataFolder('lines', 'remove'));
lines
  .command('warn <number>')
  .description('text the owner of an idle line that it will be released')
  .action(inDataFolder('lines', 'warn'));
lines
  .command('release <number>')
  .description('take an idle line from its warned owner')
  .action(inDataFolder('lines', 'release'));

program
  .command('backup')
  .description('copy the database, the audio and the secret into a new folder')
  .argument('<folder>', 'where to write', absolute)
  .action(inDataFolder('backup', 'backUp'));

program
  .command('restore')
  .description('load a backup into an empty database and store')
  .argument('<folder>', 'the backup', absolute)
  .action(inDataFolder('backup', 'restore'));

// Whatever this process and its children write is private to the service's user.
process.umask(0o077);
try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
// A start that failed half-way leaves sockets open.
process.stdout.write('', () => process.exit());
