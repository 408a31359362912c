import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import cors from '@fastify/cors';
import staticFiles from '@fastify/static';
import fastify from 'fastify';
import {z} from 'zod';
import {formatNumber, toE164} from '#contract';
import {readWav} from '../../server/adapters/media/wav.js';
import {MONOLOGUES} from '../samples/index.js';
import {GOOD_MANNERS} from './exchange.js';
import {pageState, SUGGESTED_NUMBER} from './pageState.js';

const THIS_MACHINE = /^(http:\/\/)?(localhost|127\.0\.0\.1)(:\d+)?$/;
const MAX_WAV_BYTES = 50 * 1024 * 1024;
const OWN_FILE = 'own-file';
const ROOT = join(import.meta.dirname, '../..');
const FOLDERS = {
  '/': join(import.meta.dirname, 'page'),
  '/fonts/': join(ROOT, 'src/resource/fonts'),
  '/contract/': join(ROOT, 'packages/contract'),
};

const phoneNumber = z
  .string()
  .transform(toE164)
  .refine(Boolean, 'Enter a whole phone number, with its area code.');
const choicesSchema = z.object({
  action: z.enum(['answer', 'ring', 'busy', 'decline']),
  sample: z.enum([...MONOLOGUES.map(({id}) => id), OWN_FILE]),
});

async function readUpload(bytes) {
  const folder = await mkdtemp(join(tmpdir(), 'saidso-'));
  const file = join(folder, 'upload.wav');
  try {
    await writeFile(file, bytes);
    return (await readWav(file))[0];
  } catch {
    throw new RangeError('That is not a PCM WAV file.');
  } finally {
    await rm(folder, {recursive: true});
  }
}

function addRoutes(app, {carrier, lineOf}) {
  const visitor = () => carrier.mobiles().at(-1) ?? SUGGESTED_NUMBER;
  let choices = {action: 'answer', sample: MONOLOGUES[0].id};
  let ownAudio = null;

  const speech = () => ({
    say: choices.sample === OWN_FILE ? ownAudio : choices.sample,
    ...GOOD_MANNERS,
  });

  function choose(changes) {
    choices = {...choices, ...changes};
    carrier.whenCalled({action: choices.action, ...speech()});
    return choices;
  }

  app.get('/api/state', async () => {
    const state = await pageState({carrier, lineOf, number: visitor()});
    const ownFile = ownAudio ? [{id: OWN_FILE, title: 'Your own file'}] : [];
    return {...state, samples: [...state.samples, ...ownFile], choices};
  });

  app.post('/api/choices', async ({body}) =>
    choose(choicesSchema.partial().parse(body)),
  );

  app.post('/api/speech', {bodyLimit: MAX_WAV_BYTES}, async ({body}) => {
    ownAudio = await readUpload(body);
    return choose({sample: OWN_FILE});
  });

  app.post('/api/dial', async ({body}) => {
    const {forwardedTo} = carrier.dialCode(
      z
        .object({code: z.string(), from: phoneNumber.default(visitor)})
        .parse(body),
    );
    const message = forwardedTo
      ? `Calls are now forwarded to ${formatNumber(forwardedTo)}.`
      : 'Call forwarding is off.';
    return {forwardedTo, message};
  });

  app.post('/api/calls', async ({body}) => {
    const parties = z.object({from: phoneNumber.nullable(), to: phoneNumber});
    return {id: carrier.call({...parties.parse(body), ...speech()}).id};
  });

  app.post('/api/calls/:id', async ({params, body}) => {
    const call = carrier.calls.find(({id}) => id === params.id);
    const {action} = z.object({action: z.string()}).parse(body);
    const onlyIfCalled =
      call?.direction === 'received' ? ['answer', 'decline', 'busy'] : [];
    if (!call || !['say', 'hangUp', ...onlyIfCalled].includes(action)) {
      throw new RangeError('That cannot be done with this call.');
    }
    if (action === 'say') {
      call.say(speech().say ?? MONOLOGUES[0].id);
    } else {
      await call[action]();
    }
    return {};
  });
}

/** Serves "the other phone" and the requests behind its buttons. */
export async function servePage({carrier, lineOf, port}) {
  const app = fastify({forceCloseConnections: true});
  // The page shows sign-in codes, so other sites in the same browser are kept out.
  app.addHook('onRequest', async ({headers: {host, origin = host}}, reply) => {
    if (!THIS_MACHINE.test(host) || !THIS_MACHINE.test(origin)) {
      return reply.code(403).send({message: 'Open this page at 127.0.0.1.'});
    }
  });
  app.setErrorHandler((error, request, reply) => {
    const isBadInput =
      error instanceof z.ZodError || error instanceof RangeError;
    reply
      .code(error.statusCode ?? (isBadInput ? 400 : 500))
      .send({message: error.issues?.[0].message ?? error.message});
  });
  app.addContentTypeParser(
    'audio/wav',
    {parseAs: 'buffer'},
    async (request, body) => body,
  );
  await app.register(cors, {origin: THIS_MACHINE});
  for (const [prefix, root] of Object.entries(FOLDERS)) {
    await app.register(staticFiles, {prefix, root, decorateReply: false});
  }
  addRoutes(app, {carrier, lineOf});
  await app.listen({host: '127.0.0.1', port});
  return app;
}
