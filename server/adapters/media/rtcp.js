const SENDER_REPORT = 200;
const SOURCE_DESCRIPTION = 202;
const CNAME = 1;
const SECONDS_FROM_1900_TO_1970 = 2208988800;

export const canonicalName = ssrc => `saidso-${ssrc}`;

function words(values) {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value >>> 0, index * 4));
  return bytes;
}

function packet(type, count, ...parts) {
  const length = Math.ceil(Buffer.concat(parts).length / 4);
  const header = Buffer.of(0x80 | count, type, length >> 8, length);
  return Buffer.concat([header, ...parts], 4 + length * 4);
}

const reportBlock = ({ssrc, lostShare, lost, highestSequence, jitter}) =>
  words([
    ssrc,
    (Math.min(255, lostShare * 256) << 24) | Math.min(lost, 0x7fffff),
    highestSequence,
    jitter,
    0,
    0,
  ]);

/** A compound RTCP packet (RFC 3550) on what a leg was sent and, if anything, what it sent. */
export function buildReport(sent, received) {
  const seconds = Date.now() / 1000;
  const name = Buffer.from(canonicalName(sent.ssrc));
  const blocks = received ? [reportBlock(received)] : [];
  const senderInfo = words([
    sent.ssrc,
    seconds + SECONDS_FROM_1900_TO_1970,
    (seconds % 1) * 2 ** 32,
    sent.timestamp,
    sent.packets,
    sent.bytes,
  ]);
  return Buffer.concat([
    packet(SENDER_REPORT, blocks.length, senderInfo, ...blocks),
    packet(
      SOURCE_DESCRIPTION,
      1,
      words([sent.ssrc]),
      Buffer.of(CNAME, name.length, ...name, 0),
    ),
  ]);
}
