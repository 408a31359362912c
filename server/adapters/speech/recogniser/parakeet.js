import {join} from 'node:path';
import onnx from 'onnxruntime-node';
import {readManifest} from '../model/manifest.js';
import {createDecoder} from './decoder.js';
import {melFeatures} from './features.js';
import {readFrames} from './reading.js';

/** Loads a converted model, and returns a function from 8 kHz samples to words. */
export async function loadParakeet(folder, threads) {
  const load = (name, intraOpNumThreads) =>
    onnx.InferenceSession.create(join(folder, `${name}.onnx`), {
      intraOpNumThreads,
      // It would keep a plan for every length of clip that it has seen.
      enableMemPattern: false,
    });
  const encoder = await load('encoder', threads);
  const decode = await createDecoder({
    ...readManifest(folder),
    predictor: await load('predictor', 1),
    joiner: await load('joiner', 1),
  });

  return async samples => {
    const features = new onnx.Tensor(melFeatures(samples));
    const {frames} = await encoder.run({features});
    return readFrames(frames, decode);
  };
}
