import {createHash, randomBytes, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {openDatabase} from '../src/db/index.js';
import {OperatorError, withSetting} from './OperatorError.js';

export const secretFileOf = dataDir => join(dataDir, 'secret');
export const spoolFolderOf = ({dataDir}) => join(dataDir, 'spool');
const nodeIdFileOf = dataDir => join(dataDir, 'node-id');

export const hasServed = ({dataDir}) => existsSync(nodeIdFileOf(dataDir));

async function readOrCreate(file, create) {
  if (!existsSync(file)) {
    await writeFile(`${file}.new`, create(), {mode: 0o600, flush: true});
    await rename(`${file}.new`, file);
  }
  return (await readFile(file, 'utf8')).trim();
}

/** Makes the data folder, and adds to the settings what is generated into it. */
export const prepareDataFolder = ({dataDir, secret, ...settings}) =>
  withSetting('SAIDSO_DATA_DIR', async () => {
    await mkdir(dataDir, {recursive: true, mode: 0o700});
    return {
      ...settings,
      dataDir,
      nodeId: await readOrCreate(nodeIdFileOf(dataDir), randomUUID),
      secret:
        secret ??
        (await readOrCreate(secretFileOf(dataDir), () =>
          randomBytes(32).toString('base64url'),
        )),
    };
  });

export const openDatabaseOf = ({databaseUrl, dataDir}, log, options) =>
  withSetting(databaseUrl ? 'SAIDSO_DATABASE_URL' : 'SAIDSO_DATA_DIR', () =>
    openDatabase({
      url: databaseUrl,
      folder: join(dataDir, 'database'),
      log,
      ...options,
    }),
  );

/** A node with another secret would refuse its neighbours' codes and links, and hand out second trials. */
export async function assertSharedSecret(db, secret) {
  const secretHash = createHash('sha256').update(secret).digest('hex');
  await db
    .insertInto('installation')
    .values({secretHash})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const stored = await db
    .selectFrom('installation')
    .select('secretHash')
    .executeTakeFirst();
  if (stored.secretHash !== secretHash) {
    throw new OperatorError(
      'SAIDSO_SECRET must be the secret that this database was first used with. It is in the file "secret" of the first node’s data folder, and of every backup.',
    );
  }
}
