import {join} from 'node:path';

export const BACKUP_FORMAT = 1;

/** The manifest is written last, so a folder without one is not a whole backup. */
export const layoutOf = folder => ({
  manifest: join(folder, 'manifest.json'),
  secret: join(folder, 'secret'),
  tables: join(folder, 'tables'),
  audio: join(folder, 'audio'),
  spool: join(folder, 'spool'),
});

/** Every file in the store that a recording owns. Only MP3s have a checksum. */
export async function listStoredFiles(db) {
  const rows = await db
    .selectFrom('recordings')
    .select(['id', 'audioKey', 'voicesKey', 'sha256'])
    .execute();
  return rows
    .flatMap(({id, audioKey, voicesKey, sha256}) => [
      {id, column: 'audioKey', key: audioKey, sha256},
      {id, column: 'voicesKey', key: voicesKey},
    ])
    .filter(({key}) => key);
}
