import {appendFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import protobuf from 'protobufjs';

const Model = protobuf
  .loadSync(join(import.meta.dirname, 'onnx.proto'))
  .lookupType('Model');

const OPERATOR_SETS = [
  {domain: '', version: 18},
  {domain: 'com.microsoft', version: 1},
];
const LARGEST_INLINE_BYTES = 1024;
const ALIGNMENT_BYTES = 64;

const describeAttribute = ([name, value]) =>
  Array.isArray(value)
    ? {name, kind: 'INTS', ints: value}
    : {name, kind: 'INT', int: value};

const describeValue = (name, type) => ({
  name,
  type: {tensor: {element: type.name}},
});

/**
 * Builds NAME.onnx, with values passed around by their names. Weights go to
 * NAME.weights as they come, so that only one is in memory at a time.
 */
export function createGraph(folder, name) {
  const graph = {name, nodes: [], constants: [], inputs: [], outputs: []};
  const location = `${name}.weights`;
  let offset = 0;
  let count = 0;
  const nextName = () => `v${count++}`;

  function store(bytes) {
    const whereabouts = Object.entries({
      location,
      offset,
      length: bytes.length,
    }).map(([key, value]) => ({key, value}));
    const padding = Buffer.alloc(-bytes.length & (ALIGNMENT_BYTES - 1));
    appendFileSync(join(folder, location), bytes);
    appendFileSync(join(folder, location), padding);
    offset += bytes.length + padding.length;
    return {external: true, whereabouts};
  }

  function constant(data, shape = [data.length]) {
    const bytes = Buffer.from(data.buffer, data.byteOffset, data.byteLength);
    graph.constants.push({
      name: nextName(),
      element: data.constructor.name,
      shape,
      ...(bytes.length > LARGEST_INLINE_BYTES ? store(bytes) : {bytes}),
    });
    return graph.constants.at(-1).name;
  }

  function addNode(qualifiedName, inputs, attributes, outputs) {
    const [operator, domain] = qualifiedName.split('@');
    graph.nodes.push({
      operator,
      domain,
      inputs,
      outputs,
      attributes: Object.entries(attributes).map(describeAttribute),
    });
    return outputs;
  }

  const op = (operator, inputs, attributes = {}) =>
    addNode(operator, inputs, attributes, [nextName()])[0];
  const ints = (...values) => constant(BigInt64Array.from(values, BigInt));

  return {
    constant,
    op,
    ints,
    int: value => constant(BigInt64Array.of(BigInt(value)), []),
    float: value => constant(Float32Array.of(value), []),
    add: (a, b) => op('Add', [a, b]),
    multiply: (a, b) => op('Mul', [a, b]),
    reshape: (value, ...shape) => op('Reshape', [value, ints(...shape)]),
    transpose: (value, ...perm) => op('Transpose', [value], {perm}),
    split: (value, length, axis = -1) =>
      addNode(
        'Split',
        [value],
        {axis, num_outputs: length},
        Array.from({length}, nextName),
      ),

    input(inputName, type = Float32Array) {
      graph.inputs.push(describeValue(inputName, type));
      return inputName;
    },

    save(outputs) {
      for (const [outputName, value] of Object.entries(outputs)) {
        addNode('Identity', [value], {}, [outputName]);
        graph.outputs.push(describeValue(outputName, Float32Array));
      }
      const model = {irVersion: 9, operatorSets: OPERATOR_SETS, graph};
      const bytes = Model.encode(Model.fromObject(model)).finish();
      appendFileSync(join(folder, location), '', {flush: true});
      writeFileSync(join(folder, `${name}.onnx`), bytes, {flush: true});
    },
  };
}
