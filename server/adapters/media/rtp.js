export const RTP_HEADER_BYTES = 12;

/** RTCP that shares a port with RTP is told apart by its second byte (RFC 5761). */
export const isRtcp = bytes =>
  bytes.length >= 8 &&
  bytes[0] >> 6 === 2 &&
  bytes[1] >= 192 &&
  bytes[1] <= 223;

/** Null for anything but RTP with a payload. The payload shares memory with `bytes`. */
export function parseRtp(bytes) {
  if (
    bytes.length <= RTP_HEADER_BYTES ||
    bytes[0] >> 6 !== 2 ||
    isRtcp(bytes)
  ) {
    return null;
  }
  let start = RTP_HEADER_BYTES + 4 * (bytes[0] & 0x0f);
  if (bytes[0] & 0x10) {
    if (start + 4 > bytes.length) {
      return null;
    }
    start += 4 + 4 * bytes.readUInt16BE(start + 2);
  }
  const end = bytes.length - (bytes[0] & 0x20 ? bytes.at(-1) : 0);
  if (start >= end) {
    return null;
  }
  return {
    marker: bytes[1] >= 0x80,
    payloadType: bytes[1] & 0x7f,
    sequence: bytes.readUInt16BE(2),
    timestamp: bytes.readUInt32BE(4),
    ssrc: bytes.readUInt32BE(8),
    payload: bytes.subarray(start, end),
  };
}

/** `sequence` and `timestamp` may count past their fields, and wrap here. */
export function buildRtp({
  marker,
  payloadType,
  sequence,
  timestamp,
  ssrc,
  payload,
}) {
  const bytes = Buffer.allocUnsafe(RTP_HEADER_BYTES + payload.length);
  bytes[0] = 0x80;
  bytes[1] = marker ? payloadType | 0x80 : payloadType;
  bytes.writeUInt16BE(sequence & 0xffff, 2);
  bytes.writeUInt32BE(timestamp >>> 0, 4);
  bytes.writeUInt32BE(ssrc, 8);
  bytes.set(payload, RTP_HEADER_BYTES);
  return bytes;
}
