import onnx from 'onnxruntime-node';
import {FRAME_SEC} from '../model/format.js';

const {Tensor} = onnx;
const MOST_TOKENS_PER_FRAME = 10;

const indexOfLargest = values => values.indexOf(Math.max(...values));
const probabilityOf = (index, scores) =>
  1 / scores.reduce((sum, score) => sum + Math.exp(score - scores[index]), 0);

/** Greedy decoding of a token-and-duration transducer: each step also says how many frames to skip. */
export async function createDecoder(model) {
  const {predictor, joiner, pieces, blank, durations, memoryShape} = model;
  const [rows, width] = memoryShape;
  const predict = (token, memory) =>
    predictor.run({token: new Tensor(Int32Array.of(token)), memory});
  const opening = await predict(
    blank,
    new Tensor(new Float32Array(rows * width), memoryShape),
  );

  return async (frames, blankPenalty) => {
    const tokens = [];
    let {prediction, nextMemory} = opening;
    for (let at = 0, repeats = 0; at < frames.dims[0];) {
      const frame = new Tensor(frames.data.slice(at * width, (at + 1) * width));
      const {data} = (await joiner.run({frame, prediction})).scores;
      const tokenScores = data.subarray(0, blank + 1);
      tokenScores[blank] -= blankPenalty;
      const token = indexOfLargest(tokenScores);
      const duration = durations[indexOfLargest(data.subarray(blank + 1))];
      if (token !== blank) {
        tokens.push({
          piece: pieces[token],
          probability: probabilityOf(token, tokenScores),
          startSec: at * FRAME_SEC,
          endSec: (at + Math.max(1, duration)) * FRAME_SEC,
        });
        ({prediction, nextMemory} = await predict(token, nextMemory));
      }
      const stays =
        duration === 0 && token !== blank && repeats < MOST_TOKENS_PER_FRAME;
      repeats = stays ? repeats + 1 : 0;
      at += stays ? 0 : Math.max(1, duration);
    }
    return tokens;
  };
}
