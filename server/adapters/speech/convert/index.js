import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {SOURCE_FILES} from '../model/format.js';
import {writeManifest} from '../model/manifest.js';
import {buildEncoder} from './encoder.js';
import {createGraph} from './graph.js';
import {withLayers} from './layers.js';
import {withTensors} from './safetensors.js';
import {buildJoiner, buildPredictor} from './transducer.js';

const PARTS = {
  encoder: buildEncoder,
  predictor: buildPredictor,
  joiner: buildJoiner,
};

const readJson = (folder, name) => JSON.parse(readFileSync(join(folder, name)));

/** Turns a Parakeet TDT checkpoint in Transformers' layout into 8-bit ONNX graphs. */
export function convertModel(source, target) {
  const config = readJson(source, SOURCE_FILES.config);
  withTensors(join(source, SOURCE_FILES.weights), read => {
    for (const [name, build] of Object.entries(PARTS)) {
      const graph = createGraph(target, name);
      graph.save(build(withLayers(graph, read), config));
    }
  });

  const {vocab} = readJson(source, SOURCE_FILES.tokenizer).model;
  writeManifest(target, {
    pieces: Object.keys(vocab).sort((a, b) => vocab[a] - vocab[b]),
    blank: config.blank_token_id,
    durations: config.durations,
    memoryShape: [2 * config.num_decoder_layers, config.decoder_hidden_size],
  });
}
