// What the converter writes and the recogniser reads.

/** Raise this whenever the converter's output changes, so that caches are made again. */
export const FORMAT_VERSION = 1;

export const SOURCE_FILES = {
  config: 'config.json',
  tokenizer: 'tokenizer.json',
  weights: 'model.safetensors',
};

export const MEL_BANDS = 128;
export const FEATURES_PER_SEC = 100;
export const SUBSAMPLING = 8;
export const FRAME_SEC = SUBSAMPLING / FEATURES_PER_SEC;

/** The encoder takes no more than this at once. */
export const MAX_FRAMES = 200;
