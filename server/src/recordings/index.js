import {audioRoutes} from './audio.js';
import {callerRoutes} from './callers.js';
import {createDeletion} from './deletion.js';
import {createExports} from './exports/index.js';
import {createFiles} from './files.js';
import {noteRoutes} from './notes.js';
import {createProcessing} from './processing/index.js';
import {recordingRoutes} from './routes.js';
import {searchRoutes} from './search/routes.js';
import {createSweeper} from './sweeper.js';
import {createTranscriptionQueue} from './transcripts/queue.js';
import {transcriptRoutes} from './transcripts/routes.js';

/** Everything that becomes of a call's audio, from the spool on. */
export function createRecordings(context) {
  const files = createFiles(context);
  const queue = createTranscriptionQueue({...context, files});
  const processing = createProcessing({...context, files, queue});
  const zipExports = createExports(context);
  const sweeper = createSweeper(context, {
    spools: processing.resume,
    timeOuts: processing.timeOut,
    transcripts: queue.giveUpOnOldest,
    files: files.removeDue,
    exports: zipExports.removeExpired,
  });
  const deletion = createDeletion({...context, files, sweeper});

  return {
    begin: processing.begin,
    finish: processing.finish,
    eraseSomeOf: deletion.eraseSomeOf,

    handlers: {
      ...recordingRoutes({...context, deletion}),
      ...callerRoutes(context),
      ...audioRoutes(context),
      ...noteRoutes(context),
      ...transcriptRoutes(context),
      ...searchRoutes(context),
      ...zipExports.handlers,
    },

    async start() {
      await queue.start();
      await files.abandonUploads();
      sweeper.start();
    },

    async close() {
      await sweeper.close();
      await processing.close();
      await queue.close();
    },
  };
}

/** A process that only transcribes what nodes without a model have queued. */
export async function startTranscriptionWorker(context) {
  const queue = createTranscriptionQueue({
    ...context,
    files: createFiles(context),
  });
  await queue.start();
  return {close: queue.close};
}
