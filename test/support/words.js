import assert from 'node:assert/strict';

const wordsOf = text => text.toLowerCase().match(/[a-z]{4,}/g) ?? [];

/** Most of the longer words of `said` are in what `speaker` is recorded as saying. */
export function assertTranscribed(segments, speaker, said) {
  const heard = segments
    .filter(turn => turn.speaker === speaker)
    .map(({text}) => text)
    .join(' ');
  const found = wordsOf(said).filter(word => wordsOf(heard).includes(word));
  assert.ok(
    found.length >= 0.6 * wordsOf(said).length,
    `"${heard}" for "${said}"`,
  );
}
