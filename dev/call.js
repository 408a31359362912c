import {Option, program} from 'commander';
import {Refusal} from '#contract';
import {readWav} from '../server/adapters/media/wav.js';
import {connectHeadlessApp} from './headless/index.js';
import {writeWav} from './wav.js';

const options = program
  .name('node dev/call.js')
  .description('The app’s side of one call, without a screen.')
  .requiredOption('--server <url>', 'the server’s address')
  .requiredOption(
    '--token <token>',
    'an account’s token, from POST /auth/verify',
  )
  .addOption(
    new Option('--answer', 'wait for a call and answer it').conflicts('dial'),
  )
  .option('--dial <e164>', 'call this number')
  .option(
    '--play <file.wav>',
    'say this once connected; of two channels, the second',
  )
  .option('--hang-up', 'hang up once all is said')
  .option('--save <file.wav>', 'save what was heard')
  .showHelpAfterError()
  .parse()
  .opts();

if (!options.answer && !options.dial) {
  program.error('error: give either --answer or --dial');
}

let app;

async function converse(speech) {
  const ended = app.until('ended');
  app
    .until('active')
    .then(() => app.say(speech))
    .then(
      () => options.hangUp && app.hangUp(),
      // Nobody picked up, which `ended` reports.
      () => {},
    );
  if (options.dial) {
    await app.dial(options.dial);
  } else {
    await app.until('incoming');
    await app.answer().catch(error => {
      if (app.call().phase !== 'ended') {
        throw error;
      }
    });
  }
  console.error(`The call ended: ${(await ended).endReason}`);
  if (options.save) {
    await writeWav(options.save, [app.heard()]);
  }
}

try {
  const speech = options.play
    ? (await readWav(options.play)).at(-1)
    : new Int16Array();
  app = await connectHeadlessApp({
    serverUrl: options.server,
    token: options.token,
  });
  const signedOut = new Promise((_, reject) =>
    app.subscribe(
      ({type}) => type === 'unauthorized' && reject(new Refusal(type)),
    ),
  );
  const interrupted = new Promise(resolve =>
    process.once('SIGINT', resolve).once('SIGTERM', resolve),
  );
  console.log('ready');
  await Promise.race([converse(speech), signedOut, interrupted]);
} catch (error) {
  if (error instanceof Refusal) {
    console.log(error.code);
  }
  console.error(error.message);
  process.exitCode = 1;
} finally {
  app?.disconnect();
}
