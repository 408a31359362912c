import {createLog} from '../../server/src/log.js';

export const testLog = createLog(process.env.SAIDSO_LOG_LEVEL ?? 'error');
