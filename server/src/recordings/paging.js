import {z} from 'zod';
import {idField, Refusal} from '#contract';

/** A cursor is the time and id of a page's last row, so new and deleted rows shift nothing. */
export function readCursor(text, id = idField) {
  if (!text) {
    return null;
  }
  const {data} = z
    .tuple([z.string().regex(/^\d{1,13}$/), id])
    .safeParse(Buffer.from(text, 'base64url').toString().split(' '));
  if (!data) {
    throw new Refusal('invalid', 'That cursor did not come from this list.', {
      field: 'cursor',
    });
  }
  return {at: new Date(Number(data[0])), id: data[1]};
}

/** `found` holds more than `limit` rows when there is a next page. */
export function pageOf(found, limit, timeColumn = 'startedAt') {
  const last = found.length > limit && found[limit - 1];
  return {
    rows: found.slice(0, limit),
    nextCursor: last
      ? Buffer.from(`${last[timeColumn].getTime()} ${last.id}`).toString(
          'base64url',
        )
      : null,
  };
}
