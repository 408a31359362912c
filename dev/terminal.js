import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import getPort from 'get-port';
import pretty from 'pino-pretty';
import {createLog} from '../server/src/log.js';

export const DEV_FOLDER = join(import.meta.dirname, '../.dev');
mkdirSync(DEV_FOLDER, {recursive: true});

export const terminalLog = createLog(
  process.env.SAIDSO_LOG_LEVEL ?? 'info',
  pretty({singleLine: true, sync: true}),
);

/** The usual port, or a free one when something else has it. */
export const usualOrFreePort = (port, host = '127.0.0.1') =>
  getPort({port, host});
