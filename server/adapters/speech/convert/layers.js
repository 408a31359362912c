import {quantise} from './quantise.js';

/** Adds to a graph the layers that take their weights from `read`. */
export function withLayers(graph, read) {
  const {constant, op, add, multiply} = graph;

  function weight(name, shape) {
    const tensor = read(name);
    return constant(tensor.data, shape ?? tensor.shape);
  }

  /** Multiplies [frames, inputs] by a matrix in 8 bits, each frame on a scale of its own. */
  function project(frames, name, gain = 1) {
    const matrix = read(name);
    const {weights, scales, shape} = quantise(matrix.data, matrix.shape[0]);
    const peaks = add(
      op('ReduceMax', [op('Abs', [frames]), graph.ints(-1)]),
      graph.float(1e-9),
    );
    const product = op('DynamicQuantizeMatMul@com.microsoft', [
      op('Div', [frames, peaks]),
      constant(weights, shape),
      constant(scales.map(scale => scale * gain)),
    ]);
    return multiply(product, peaks);
  }

  const gate = (value, by) => multiply(value, op('Sigmoid', [by]));

  return {
    ...graph,
    read,
    weight,
    project,
    gate,
    swish: value => gate(value, value),
    linear: (frames, name) =>
      add(project(frames, `${name}.weight`), weight(`${name}.bias`)),
    normalise: (frames, name) =>
      op('LayerNormalization', [
        frames,
        weight(`${name}.weight`),
        weight(`${name}.bias`),
      ]),
  };
}
