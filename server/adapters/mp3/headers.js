// At the calls' own 8 kHz an MP3 is MPEG-2.5, which not every player takes.
export const MP3_SAMPLE_RATE = 16000;
export const KILOBITS = 32;

// MPEG-2 layer III, joint stereo, at the rates above. Every frame is the same
// size, so a player finds any moment by arithmetic.
const FRAME_HEADER = 0xfff34844;
const FRAME_BYTES = 144;
const FRAME_SAMPLES = 576;

const INFO_OFFSET = 21;
const HAS_FRAMES_AND_BYTES = 0b11;
const LAME_OFFSET = INFO_OFFSET + 16;
const LEAD_IN_SAMPLES = 576;

/** The silent first frame. It tells players that the rate is constant, and how much of each end is the encoder's padding. */
export function seekHeader({audioBytes, samples}) {
  const frames = Math.floor(audioBytes / FRAME_BYTES);
  const padding = Math.max(
    0,
    frames * FRAME_SAMPLES - LEAD_IN_SAMPLES - samples,
  );
  const frame = Buffer.alloc(FRAME_BYTES);
  frame.writeUInt32BE(FRAME_HEADER);
  frame.write('Info', INFO_OFFSET);
  frame.writeUInt32BE(HAS_FRAMES_AND_BYTES, INFO_OFFSET + 4);
  frame.writeUInt32BE(frames, INFO_OFFSET + 8);
  frame.writeUInt32BE(FRAME_BYTES + audioBytes, INFO_OFFSET + 12);
  frame.write('LAME3.100', LAME_OFFSET);
  frame.writeUIntBE((LEAD_IN_SAMPLES << 12) | padding, LAME_OFFSET + 21, 3);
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
