import {markPassage, parseQuery} from '#contract';
import {pageOf, readCursor} from '../paging.js';
import {asRecording} from '../shapes.js';
import {shelfOf, shelvesBetween} from './keys.js';
import {
  findAmong,
  findFiltered,
  findOnShelves,
  findResults,
  findSpan,
} from './queries.js';

// When filters leave no more than this, testing each beats reading the index.
const FEW = 400;
// Older shelves may be full of a word that the newest lack.
const MOST_GROWTH = 3;

const byNewest = (a, b) => b.startedAt - a.startedAt || (a.id < b.id ? 1 : -1);

export function searchRoutes({db}) {
  async function readShelves(search) {
    const span = await findSpan(db, search);
    const shelves = span.newest ? shelvesBetween(search.userId, span) : [];
    const found = [];
    for (let read = 0; read < shelves.length && found.length < search.limit;) {
      const limit = search.limit - found.length;
      // As many as should fill the page, going by the shelves so far.
      const growth = Math.min(limit / found.length, MOST_GROWTH);
      const next = shelves.slice(read, read + 1 + Math.floor(read * growth));
      found.push(...(await findOnShelves(db, {...search, limit}, next)));
      read += next.length;
    }
    return found;
  }

  async function findByText(search) {
    if (search.terms.length === 0) {
      return [];
    }
    if (Object.keys(search.filters).length > 0) {
      const left = await findFiltered(db, {...search, limit: FEW + 1});
      if (left.length <= FEW) {
        const shelves = left.map(row => shelfOf({...search, ...row}));
        return findAmong(db, search, {
          ids: left.map(({id}) => id),
          shelves: [...new Set(shelves)],
        });
      }
    }
    return readShelves(search);
  }

  async function find({query, numbers, ...search}) {
    if (!numbers?.length) {
      return query ? findByText(search) : findFiltered(db, search);
    }
    const found = await Promise.all([
      findByText(search),
      findFiltered(db, {...search, filters: {...search.filters, numbers}}),
    ]);
    const byId = new Map(found.flat().map(row => [row.id, row]));
    return [...byId.values()].sort(byNewest);
  }

  async function searchRecordings({userId, query, body}) {
    const search = {
      ...body,
      ...parseQuery(body.query),
      userId,
      cursor: readCursor(body.cursor ?? query.cursor),
      limit: body.limit + 1,
    };
    const {rows, nextCursor} = pageOf(await find(search), body.limit);
    const results = await findResults(
      db,
      search,
      rows.map(({id}) => id),
    );
    return {
      recordings: results.sort(byNewest).map(({best, ...row}) => ({
        ...asRecording(row),
        hit: best ? {...best, ...markPassage(search.terms, best.text)} : null,
      })),
      nextCursor,
    };
  }

  return {searchRecordings};
}
