import {createHash} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, statSync} from 'node:fs';
import {mkdir, readFile, rename, rm, statfs} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {Worker} from 'node:worker_threads';
import lockfile from 'proper-lockfile';
import {z} from 'zod';
import {
  FORMAT_VERSION,
  MEL_BANDS,
  SOURCE_FILES,
  SUBSAMPLING,
} from './format.js';
import {openHubModel} from './hub.js';
import {isConverted} from './manifest.js';

const HUB_NAME = /^\w[\w.-]*\/\w[\w.-]*$/;
const DOWNLOAD_SHARE = 0.9;
const CONVERTED_SHARE = 0.3;
const LOCKING = {
  realpath: false,
  stale: 20000,
  update: 2000,
  retries: {forever: true, minTimeout: 250, maxTimeout: 1000},
};

const supportedConfig = z.object({
  model_type: z.literal('parakeet_tdt'),
  encoder_config: z.object({
    num_mel_bins: z.literal(MEL_BANDS),
    subsampling_factor: z.literal(SUBSAMPLING),
    attention_bias: z.literal(false),
    convolution_bias: z.literal(false),
    scale_input: z.literal(false),
  }),
});

const remove = path => rm(path, {recursive: true, force: true});
const gigabytes = bytes => `${(bytes / 1e9).toFixed(1)} GB`;

async function checkConfig(folder, model) {
  const config = await readFile(join(folder, SOURCE_FILES.config), 'utf8');
  if (!supportedConfig.safeParse(JSON.parse(config)).success) {
    throw new Error(
      `${model} is not a Parakeet TDT model, the only kind that Saidso runs.`,
    );
  }
}

async function download(options, folder, onStep) {
  await mkdir(folder, {recursive: true});
  const hub = await openHubModel(options, folder);
  await hub.download(SOURCE_FILES.config);
  await checkConfig(folder, options.model);
  await hub.download(SOURCE_FILES.tokenizer);

  // Recordings may share this disk, so it must not be filled.
  const {size, present} = hub.describe(SOURCE_FILES.weights);
  const needed = size - present + size * CONVERTED_SHARE;
  const {bavail, bsize} = await statfs(folder);
  if (bavail * bsize < needed) {
    throw new Error(
      `The speech model needs ${gigabytes(needed)} free in ${options.cacheDir}.`,
    );
  }

  const activity = `Downloading the speech model (${gigabytes(size)}, once)`;
  let reported;
  await hub.download(SOURCE_FILES.weights, share => {
    const progress = Math.floor(share * DOWNLOAD_SHARE * 100) / 100;
    if (progress !== reported) {
      onStep({activity, progress: (reported = progress)});
    }
  });
}

// On a thread, so that this one can keep the lock fresh.
async function convert(source, folder, onStep) {
  onStep({activity: 'Preparing the speech model', progress: DOWNLOAD_SHARE});
  const target = `${folder}.partial`;
  await remove(target);
  await mkdir(target);
  try {
    const entry = new URL('../convert/thread.js', import.meta.url);
    await once(new Worker(entry, {workerData: {source, target}}), 'exit');
    await remove(folder);
    await rename(target, folder);
  } finally {
    await remove(target);
  }
}

function fromFolder({model}, onStep) {
  const missing = Object.values(SOURCE_FILES).find(
    name => !existsSync(join(model, name)),
  );
  if (missing) {
    throw new Error(`${model} holds no speech model: it has no ${missing}.`);
  }
  const {size, mtimeMs} = statSync(join(model, SOURCE_FILES.weights));
  const identity = createHash('sha256').update(
    `${resolve(model)} ${size} ${mtimeMs}`,
  );
  return {
    name: `local-${identity.digest('hex').slice(0, 16)}`,
    async build(folder) {
      await checkConfig(model, model);
      await convert(model, folder, onStep);
    },
  };
}

function fromHub(options, onStep) {
  if (!HUB_NAME.test(options.model)) {
    throw new Error(
      `${options.model} is neither a folder nor a model’s name, written as publisher/model.`,
    );
  }
  return {
    name: options.model.replace('/', '--'),
    async build(folder) {
      const source = `${folder}.download`;
      await download(options, source, onStep);
      await convert(source, folder, onStep);
      await remove(source);
    },
  };
}

/** Returns the folder of the converted model, after making it if no process has yet. */
export async function prepareModel(options, onStep) {
  const {model, cacheDir} = options;
  if (isConverted(model)) {
    return model;
  }
  const {name, build} = (existsSync(model) ? fromFolder : fromHub)(
    options,
    onStep,
  );
  const folder = join(cacheDir, 'models', `${name}.${FORMAT_VERSION}`);
  if (!isConverted(folder)) {
    await mkdir(join(cacheDir, 'models'), {recursive: true});
    const unlock = await lockfile.lock(folder, LOCKING);
    try {
      if (!isConverted(folder)) {
        await build(folder);
      }
    } finally {
      await unlock();
    }
  }
  return folder;
}
