import {MAX_FRAMES} from '../model/format.js';

const DISTANCES = 2 * MAX_FRAMES - 1;

function distanceSinusoids(width) {
  return Float32Array.from({length: DISTANCES * width}, (_, at) => {
    const distance = MAX_FRAMES - 1 - Math.floor(at / width);
    const column = at % width;
    const angle = distance / 10000 ** ((column & ~1) / width);
    return column % 2 ? Math.cos(angle) : Math.sin(angle);
  });
}

/** Self-attention with relative positions, for layers as long as `sequence`. */
export function createAttention(net, sequence, config) {
  const {op, add, ints, int, reshape, transpose, project} = net;
  const {hidden_size: width, num_attention_heads: heads} = config;
  const headWidth = width / heads;
  const sinusoids = net.constant(distanceSinusoids(width), [DISTANCES, width]);

  const length = op('Shape', [sequence], {end: 1});
  const usedDistances = [
    op('Sub', [ints(MAX_FRAMES), length]),
    add(ints(MAX_FRAMES - 1), length),
    ints(-1),
  ];
  // Among those, the distance from frame i to frame j is at length - 1 - i + j.
  const indexes = op('Range', [int(0), op('Squeeze', [length]), int(1)]);
  const distanceIndexes = op('Expand', [
    add(op('Sub', [indexes, reshape(indexes, -1, 1)]), add(length, int(-1))),
    ints(heads, 1, 1),
  ]);

  return (frames, name) => {
    const byHead = (value, ...order) =>
      transpose(reshape(value, -1, heads, headWidth), ...order);
    const queries = byHead(project(frames, `${name}.q_proj.weight`), 1, 0, 2);
    const keys = byHead(project(frames, `${name}.k_proj.weight`), 1, 2, 0);
    const values = byHead(project(frames, `${name}.v_proj.weight`), 1, 0, 2);
    // This depends on no input, so the runtime works it out once, on loading.
    const distanceKeys = byHead(
      op('Gemm', [sinusoids, net.weight(`${name}.relative_k_proj.weight`)], {
        transB: 1,
      }),
      ...[1, 2, 0],
    );

    const score = (bias, against) =>
      op('MatMul', [
        add(queries, net.weight(`${name}.${bias}`, [heads, 1, headWidth])),
        against,
      ]);
    const byDistance = score(
      'bias_v',
      op('Slice', [distanceKeys, ...usedDistances]),
    );
    const scores = add(
      score('bias_u', keys),
      op('GatherElements', [byDistance, distanceIndexes], {axis: 2}),
    );
    const shares = op('Softmax', [
      net.multiply(scores, net.float(headWidth ** -0.5)),
    ]);
    const mixed = transpose(op('MatMul', [shares, values]), 1, 0, 2);
    return project(reshape(mixed, -1, width), `${name}.o_proj.weight`);
  };
}
