import {createWriteStream} from 'node:fs';
import {mkdir, open} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {sql} from 'kysely';

const ROWS_AT_ONCE = 2000;

const fileOf = (folder, table) => join(folder, `${table}.jsonl`);

/** Our tables, each after those that it refers to. */
async function listTables(db) {
  const {rows} = await sql`
    with recursive chain (oid, depth) as (
      select oid, 0 from pg_class
      where relkind = 'r' and relnamespace = current_schema()::regnamespace and relname not like 'kysely%'
      union
      select conrelid, depth + 1 from pg_constraint join chain on confrelid = chain.oid
    )
    select oid::regclass::text as name from chain group by oid order by max(depth), name
  `.execute(db);
  return rows.map(({name}) => name);
}

async function* linesOf(trx, table) {
  await sql`declare dump cursor for select to_jsonb(t)::text as line from ${sql.table(table)} t`.execute(
    trx,
  );
  let rows;
  do {
    ({rows} = await sql`fetch ${sql.lit(ROWS_AT_ONCE)} from dump`.execute(trx));
    // Line readers also break at these two characters, which JSON leaves bare.
    yield rows
      .map(({line}) => `${line}\n`)
      .join('')
      .replaceAll('\u2028', '\\u2028')
      .replaceAll('\u2029', '\\u2029');
  } while (rows.length > 0);
  await sql`close dump`.execute(trx);
}

/** Writes each table as one JSON object a line, which either engine can load. */
export async function dumpTables(trx, folder) {
  await mkdir(folder);
  for (const table of await listTables(trx)) {
    await pipeline(
      linesOf(trx, table),
      createWriteStream(fileOf(folder, table), {flush: true}),
    );
  }
}

const insertLines = (trx, table, lines) =>
  sql`
    insert into ${sql.table(table)}
    select * from jsonb_populate_recordset(null::${sql.table(table)}, ${`[${lines}]`}::text::jsonb)
  `.execute(trx);

export async function loadTables(trx, folder) {
  const tables = await listTables(trx);
  await sql`truncate ${sql.join(tables.map(sql.table))}`.execute(trx);
  for (const table of tables) {
    const lines = [];
    for await (const line of (await open(fileOf(folder, table))).readLines()) {
      if (lines.push(line) === ROWS_AT_ONCE) {
        await insertLines(trx, table, lines.splice(0));
      }
    }
    await insertLines(trx, table, lines);
  }
}
