import laws from 'alawmulaw';

const {alaw, mulaw} = laws;

/** Inside the server all audio is µ-law, where this byte is silence. */
export const SILENCE = 0xff;

const EVERY_BYTE = Uint8Array.from(Array(256).keys());
const PCM_OF_MULAW = mulaw.decode(EVERY_BYTE);

export const decodeSample = byte => PCM_OF_MULAW[byte];
export const encodeSample = sample => mulaw.encodeSample(sample) & 0xff;

function translator(from, to) {
  const table = to.encode(from.decode(EVERY_BYTE));
  return bytes => bytes.map(byte => table[byte]);
}

/** `encode` and `decode` go between PCM and the codec. */
export const CODECS = {
  PCMU: {
    name: 'PCMU',
    payloadType: 0,
    encode: mulaw.encode,
    decode: mulaw.decode,
    toMulaw: bytes => bytes,
    fromMulaw: bytes => bytes,
  },
  PCMA: {
    name: 'PCMA',
    payloadType: 8,
    encode: alaw.encode,
    decode: alaw.decode,
    toMulaw: translator(alaw, mulaw),
    fromMulaw: translator(mulaw, alaw),
  },
};

/** Adds PCM to µ-law audio in place. The encoder clips what is too loud. */
export function mixInto(bytes, samples) {
  for (let index = 0; index < samples.length; index += 1) {
    bytes[index] = encodeSample(decodeSample(bytes[index]) + samples[index]);
  }
}
