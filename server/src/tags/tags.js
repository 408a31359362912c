import {MAX_TAGS, Refusal, tagKey} from '#contract';
import {notFound} from '../recordings/queries.js';
import {findTagsWithCounts, tagsOf} from './queries.js';

const {compare} = new Intl.Collator('en', {numeric: true});

function nameColumns(typed) {
  const name = typed.normalize('NFC').replace(/\s+/g, ' ');
  return {name, nameKey: tagKey(name)};
}

/** A replayed request finds its tag by id, even if that was renamed since. */
async function findOrCreate(trx, {userId, id, name}) {
  await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
  const tags = await tagsOf(trx, userId).select('nameKey').execute();
  const columns = nameColumns(name);
  const existing =
    tags.find(tag => tag.id === id?.toLowerCase()) ??
    tags.find(tag => tag.nameKey === columns.nameKey);
  if (existing) {
    return existing;
  }
  if (tags.length >= MAX_TAGS) {
    throw new Refusal(
      'too_large',
      `You can have ${MAX_TAGS} tags. Delete one to make room.`,
    );
  }
  return (
    trx
      .insertInto('tags')
      .values({userId, id, ...columns})
      // Another tag may just have been renamed to this.
      .onConflict(conflict =>
        conflict.constraint('tags_one_per_name').doUpdateSet({userId}),
      )
      .returningAll()
      .executeTakeFirst()
  );
}

export function tagRoutes({db, apps}) {
  return {
    async listTags({userId}) {
      const tags = await findTagsWithCounts(db, userId);
      return {tags: tags.sort((a, b) => compare(a.name, b.name))};
    },

    async createTag({userId, body}) {
      const tag = await db
        .transaction()
        .execute(trx => findOrCreate(trx, {...body, userId}));
      apps.announceChange(userId, 'tags', tag.id);
      return tag;
    },

    async renameTag({userId, params: {id}, body}) {
      const tag = await db
        .updateTable('tags')
        .set(nameColumns(body.name))
        .where(({and}) => and({userId, id}))
        .returningAll()
        .executeTakeFirstOrThrow(notFound)
        .catch(error => {
          throw error.constraint === 'tags_one_per_name'
            ? new Refusal('tag_exists')
            : error;
        });
      apps.announceChange(userId, 'tags', id);
      return tag;
    },

    async deleteTag({userId, params: {id}}) {
      await db
        .deleteFrom('tags')
        .where(({and}) => and({userId, id}))
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
      apps.announceChange(userId, 'tags', id);
      apps.announceChange(userId, 'recordings');
    },
  };
}
