import {closeSync, fstatSync, openSync, readSync} from 'node:fs';

const LENGTH_BYTES = 8;
const LARGEST_HEADER_BYTES = 100e6;

/** Calls `work` with a function that reads one float32 tensor of the file by name. */
export function withTensors(path, work) {
  const file = openSync(path, 'r');
  try {
    return work(tensorReader(file, path));
  } finally {
    closeSync(file);
  }
}

function tensorReader(file, path) {
  const {size} = fstatSync(file);
  const damaged = () => new Error(`${path} is not a whole safetensors file.`);

  function read(start, length) {
    if (!(start >= 0 && length >= 0 && start + length <= size)) {
      throw damaged();
    }
    const bytes = Buffer.allocUnsafeSlow(length);
    readSync(file, bytes, 0, length, start);
    return bytes;
  }

  const headerBytes = Number(read(0, LENGTH_BYTES).readBigUInt64LE());
  let header;
  try {
    header = JSON.parse(
      read(LENGTH_BYTES, Math.min(headerBytes, LARGEST_HEADER_BYTES)),
    );
  } catch {
    throw damaged();
  }

  return name => {
    if (header?.[name]?.dtype !== 'F32') {
      throw new Error(`${path} has no float32 tensor named ${name}.`);
    }
    const {shape, data_offsets: offsets} = header[name];
    const length = shape?.reduce?.((product, each) => product * each, 4);
    if (offsets?.[1] - offsets?.[0] !== length) {
      throw damaged();
    }
    const {buffer} = read(LENGTH_BYTES + headerBytes + offsets[0], length);
    return {data: new Float32Array(buffer), shape};
  };
}
