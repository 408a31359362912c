import assert from 'node:assert/strict';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import fc from 'fast-check';
import {loadPrompts} from '../../../server/adapters/media/prompts.js';
import {buildRtp, parseRtp} from '../../../server/adapters/media/rtp.js';
import {SAMPLE_RATE} from '../../../server/src/ports/spool.js';
import {
  loudness,
  readWav,
  secondsHeard,
  secondsOfOtherSound,
  tone,
  writeWav,
} from '../../support/audio.js';
import {scratchFolder} from '../../support/scratch.js';

test('RTP is read past contributing sources, an extension and padding', () => {
  const bytes = Buffer.from(
    'b188 0002 00000003 00000004 00000005 bede0001 10ff0000 aabb 000003'.replaceAll(
      ' ',
      '',
    ),
    'hex',
  );
  const packet = {
    marker: true,
    payloadType: 8,
    sequence: 2,
    timestamp: 3,
    ssrc: 4,
    payload: Buffer.of(0xaa, 0xbb),
  };
  assert.deepEqual(parseRtp(bytes), packet);
  assert.deepEqual(parseRtp(buildRtp(packet)), packet);
});

test('any bytes are either RTP with a payload or dropped', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0x70, max: 0xcf}),
      fc.uint8Array({maxLength: 100, size: 'max'}),
      (first, rest) => {
        const packet = parseRtp(Buffer.of(first, ...rest));
        assert.ok(packet === null || packet.payload.length > 0);
      },
    ),
    {seed: 1, numRuns: 5000},
  );
});

test('the announcement is a tone and words, in under 3 seconds', async () => {
  const {announcement, ...others} = await loadPrompts();
  assert.ok(announcement.length < 3 * SAMPLE_RATE);
  assert.ok(secondsHeard(announcement, 1400) >= 0.25);
  assert.ok(secondsOfOtherSound(announcement, [1400]) >= 0.8);
  assert.deepEqual(Object.keys(others).sort(), [
    'greeting',
    'mailboxFull',
    'unavailable',
    'warning',
  ]);
});

test('a WAV file at another rate is resampled without aliasing', async () => {
  const path = join(scratchFolder(), 'call.wav');
  const channels = [tone(200, 3), tone(2000, 3)];
  await writeWav(path, channels);
  assert.deepEqual(await readWav(path), channels);

  const bytes = readFileSync(path);
  bytes.writeUInt32LE(3 * SAMPLE_RATE, bytes.indexOf('fmt ') + 12);
  writeFileSync(path, bytes);
  const [low, tooHigh] = await readWav(path);
  assert.equal(secondsHeard(low, 600), 1);
  assert.ok(loudness(tooHigh) < 100);
});

test('a file that is no WAV is refused by name', async () => {
  await assert.rejects(
    readWav(import.meta.filename),
    /formats.test.js is not a PCM WAV file/,
  );
});
