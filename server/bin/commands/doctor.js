import {createLog} from '../../src/log.js';
import {closeAdapters, openAdapter} from '../adapters.js';
import {askServer, isServing} from '../control.js';
import {openDatabaseOf} from '../dataFolder.js';
import {examineNode} from '../examination.js';

async function examineStopped(settings) {
  const log = createLog('silent');
  const opened = {};
  const findings = await examineNode(settings, async part => {
    if (part === 'settings') {
      return settings;
    }
    opened[part] = await (part === 'db'
      ? openDatabaseOf(settings, log)
      : openAdapter(part, settings, log));
    return part === 'db' ? opened.db.db : opened[part];
  });
  await closeAdapters(opened);
  return findings;
}

export async function doctor(settings) {
  const serving = await isServing(settings.dataDir);
  console.log(
    `The settings are valid. The server is ${serving ? 'running' : 'not running'}.\n`,
  );
  const findings = await (serving
    ? askServer(settings.dataDir, 'examine')
    : examineStopped(settings));
  for (const {subject, verdict, text} of findings) {
    console.log(`${verdict.padEnd(6)} ${subject.padEnd(10)} ${text}`);
  }
  process.exitCode = findings.some(({verdict}) => verdict === 'fault') ? 1 : 0;
}
