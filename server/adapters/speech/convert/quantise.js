const TILE = 16;

// Processors without VNNI add two neighbouring products in 16 bits. That
// cannot overflow while the two weights add up to no more than 128.
function scaleOf(data, start, length) {
  let peak = 1e-12;
  for (let at = start; at < start + length; at += 2) {
    const first = data[at];
    const second = data[at + 1];
    if (Math.abs(first) + Math.abs(second) > peak) {
      peak = Math.max(peak, ...[first, second, first + second].map(Math.abs));
    }
  }
  return peak / 127;
}

/** Turns an [outputs, inputs] matrix into int8 [inputs, outputs], with a scale for each output. */
export function quantise(data, outputs) {
  const inputs = data.length / outputs;
  const scales = Float32Array.from({length: outputs}, (_, output) =>
    scaleOf(data, output * inputs, inputs),
  );
  const weights = new Int8Array(data.length);
  // Transposing a few rows at a time keeps them in the processor's cache.
  for (let first = 0; first < outputs; first += TILE) {
    const end = Math.min(first + TILE, outputs);
    for (let input = 0; input < inputs; input++) {
      for (let output = first; output < end; output++) {
        weights[input * outputs + output] = Math.floor(
          data[output * inputs + input] / scales[output] + 0.5,
        );
      }
    }
  }
  return {weights, scales, shape: [inputs, outputs]};
}
