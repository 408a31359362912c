// At the calls' own 8 kHz an MP3 is MPEG-2.5, which not every player takes.
export const MP3_SAMPLE_RATE = 16000;
export const KILOBITS = 32;

// MPEG-2 layer III, joint stereo, at the rates above. Every frame is the same
// size, so a player finds any moment by arithmetic.
const FRAME_HEADER = 0xfff34844;
const FRAME_BYTES = 144;
const INFO_OFFSET = 21;
const HAS_FRAMES_AND_BYTES = 0b11;

/** The silent first frame that tells players the exact length, and that the rate is constant. */
export function seekHeader(audioBytes) {
  const frame = Buffer.alloc(FRAME_BYTES);
  frame.writeUInt32BE(FRAME_HEADER);
  frame.write('Info', INFO_OFFSET);
  frame.writeUInt32BE(HAS_FRAMES_AND_BYTES, INFO_OFFSET + 4);
  frame.writeUInt32BE(Math.floor(audioBytes / FRAME_BYTES), INFO_OFFSET + 8);
  frame.writeUInt32BE(FRAME_BYTES + audioBytes, INFO_OFFSET + 12);
  return frame;
}

/** An ID3v2.4 tag with the time in UTC. It names nobody, since the file gets shared. */
export function dateTag(recordedAt) {
  // Holds for the sizes here, which are below 128.
  const sizeOf = text => `\0\0\0${String.fromCharCode(text.length)}`;
  const time = `\0${recordedAt.toISOString().slice(0, 19)}`;
  const frame = `TDRC${sizeOf(time)}\0\0${time}`;
  return Buffer.from(`ID3\x04\0\0${sizeOf(frame)}${frame}`, 'latin1');
}
