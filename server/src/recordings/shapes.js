// Rows as the contract describes them. Its schemas drop the other columns.

export const asRecording = row => ({
  ...row,
  startedAt: row.startedAt.toISOString(),
  format: 'mp3',
});

export const asNote = row => ({...row, createdAt: row.createdAt.toISOString()});

export const packWaveform = ({them, me}) =>
  Buffer.from([...them, ...me]).toString('base64');

function unpackWaveform(packed) {
  const levels = [...Buffer.from(packed, 'base64')];
  const steps = levels.length / 2;
  return {them: levels.slice(0, steps), me: levels.slice(steps)};
}

export const asDetails = (row, notes) => ({
  ...asRecording(row),
  endedAt: row.endedAt.toISOString(),
  waveform: row.waveform && unpackWaveform(row.waveform),
  notes: notes.map(asNote),
});
