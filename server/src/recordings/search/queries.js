// Each query takes a search: `{userId, filters, cursor, limit}`, and where it
// matches text also `{terms, digits}`.
import {sql} from 'kysely';
import {anyOf, isPast, listedOf, newestFirst, ROW_COLUMNS} from '../queries.js';
import {needleOf, queryOn} from './keys.js';

function isWithOneOf(numbers) {
  const known = numbers.filter(Boolean);
  // Only a plain equality lets the index hand over the rows in order.
  const isKnown = sql`recordings.remote_e164 = ${known.length === 1 ? known[0] : anyOf(known)}`;
  return numbers.includes(null)
    ? sql`(${isKnown} or recordings.remote_e164 is null)`
    : isKnown;
}

// As a number, since PostgreSQL does not read every year as JavaScript writes it.
const timestamp = text => sql`to_timestamp(${Date.parse(text) / 1000})`;

const FILTERS = {
  callers: isWithOneOf,
  numbers: isWithOneOf,
  tagId: tagId => sql`exists (
    select from recording_tags
    where recording_id = recordings.id and tag_id = ${tagId}
      and user_id = recordings.user_id and started_at = recordings.started_at
  )`,
  direction: direction => sql`recordings.direction = ${direction}`,
  voicemail: wanted =>
    wanted ? sql`recordings.voicemail` : sql`not recordings.voicemail`,
  from: time => sql`recordings.started_at >= ${timestamp(time)}`,
  before: time => sql`recordings.started_at < ${timestamp(time)}`,
};

export const filtered = (db, {userId, filters}) =>
  Object.entries(filters).reduce(
    (query, [name, value]) => query.where(FILTERS[name](value)),
    listedOf(db, userId),
  );

export const findFiltered = (db, search) =>
  newestFirst(filtered(db, search), search.cursor)
    .select(['id', 'startedAt'])
    .limit(search.limit)
    .execute();

/** The first and last call that a search's dates and cursor leave. */
export function findSpan(db, {userId, filters: {from, before}, cursor}) {
  const filters = {...(from && {from}), ...(before && {before})};
  return filtered(db, {userId, filters})
    .where('startedAt', '<=', cursor?.at ?? sql`'infinity'`)
    .select(({fn}) => [
      fn.max('startedAt').as('newest'),
      fn.min('startedAt').as('oldest'),
    ])
    .executeTakeFirst();
}

/** The index knows pairs of words. Whether a longer phrase's pairs stand in a row is read from the text. */
function holdsPhrases({terms, digits}) {
  const checks = terms
    .filter(({words}) => words.length > 2)
    .map(
      term => sql`exists (
        select from passages
        where recording_id = recordings.id and strpos(words, ${needleOf(term)}) > 0
        offset 0
      )`,
    );
  return sql`(strpos(recordings.remote_e164, ${digits}) > 0 or ${sql.join([sql`true`, ...checks], sql` and `)})`;
}

// "offset 0" keeps the planner to this order: sort the candidates, then look
// at each in turn until there are enough.
async function confirm(db, search, candidates) {
  const passes = filtered(db, search)
    .select('id')
    .whereRef('id', '=', 'candidate.id')
    .where(holdsPhrases(search));
  const {rows} = await sql`
    select candidate.id, candidate.started_at
    from (
      select * from (${candidates}) as entry
      where ${isPast(search.cursor, 'startedAt', 'id')}
      order by started_at desc, id desc offset 0
    ) as candidate, lateral (${passes} offset 0) as passed
    order by candidate.started_at desc, candidate.id desc
    limit ${search.limit}
  `.execute(db);
  return rows;
}

const queriesOn = (shelves, search) =>
  sql`${shelves.map(shelf => queryOn(shelf, search))}::text[]::tsquery[]`;

/** Who passes each of the filters that have an index of their own, read from that index alone. */
function passersOf(db, {userId, filters: {tagId, callers, voicemail}}) {
  const passing = filters =>
    filtered(db, {userId, filters}).select(['id', 'startedAt']);
  return [
    tagId &&
      db
        .selectFrom('recordingTags')
        .select(['recordingId', 'startedAt'])
        .where(({and}) => and({userId, tagId})),
    callers && passing({callers}),
    voicemail && passing({voicemail}),
  ].filter(Boolean);
}

/** Intersecting first is far cheaper than confirming candidates that a narrow filter rejects. */
export function findOnShelves(db, search, months) {
  const queries = queriesOn(
    months.map(({shelf}) => shelf),
    search,
  );
  const sets = [
    sql`select id, started_at from entries_matching(${queries})`,
    ...passersOf(db, search).map(passers =>
      passers
        .where('startedAt', '>=', months.at(-1).from)
        .where('startedAt', '<', months[0].before),
    ),
  ];
  return confirm(db, search, sql.join(sets, sql` intersect `));
}

export const findAmong = (db, search, {ids, shelves}) =>
  confirm(
    db,
    search,
    sql`
      select recording_id as id, started_at from search_entries
      where recording_id = ${anyOf(ids)}
        and keys @@ ((select ${queriesOn(shelves, search)}))[array_position(${shelves}::text[], shelf)]
    `,
  );

/** For each recording, the first of its texts that hold the most terms. */
function bestPassage(terms) {
  const score = sql.join(
    terms.map(term => sql`(strpos(words, ${needleOf(term)}) > 0)::integer`),
    sql` + `,
  );
  return sql`(
    select json_build_object('source', source, 'text', text, 'atSec', at_sec, 'speaker', speaker)
    from (
      select *, ${score} as score from passages
      where recording_id = recordings.id
      order by score desc, source = 'transcript' desc, at_sec
      limit 1
    ) as best
    where score > 0
  )`;
}

/** In no order, since the planner would walk the account's whole index to get one. */
export const findResults = (db, {userId, terms}, ids) =>
  listedOf(db, userId)
    .select(ROW_COLUMNS)
    .$if(terms.length > 0, query => query.select(bestPassage(terms).as('best')))
    .where('id', '=', anyOf(ids))
    .execute();
