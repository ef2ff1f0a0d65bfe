import { ProblemError } from '@badlo/domain/errors';
import { timeField, uuidField } from '@badlo/domain/schemas/fields';
import { parseInput } from '@badlo/domain/schemas/parseInput';
import { object } from 'yup';

export const timeAndIdCursorSchema = object({
  at: timeField().required(),
  id: uuidField().required(),
});

/** A position after every row, at which a newest-first list starts. */
export const FIRST_TIME_AND_ID = {
  at: 'infinity',
  id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};

/** Returns the position that a `nextCursor` encodes, or undefined if there is no cursor. */
export function decodeCursor(cursor, schema) {
  if (!cursor) return undefined;
  try {
    return parseInput(schema, JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new ProblemError('field_invalid', { field: 'cursor' });
  }
}

export function encodeCursor(position) {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Builds a page from up to `limit + 1` rows, each with its `position` in the list. */
export function buildPage(rows, limit) {
  return {
    items: rows.slice(0, limit).map(({ position: _position, ...item }) => item),
    nextCursor:
      rows.length > limit ? encodeCursor(rows[limit - 1].position) : null,
  };
}

/** Returns a page as JSON text. Each item has the `json` that PostgreSQL serialised for it. */
export function serializePage({ items, nextCursor }) {
  const itemsJson = items.map(item => item.json).join(',');
  return `{"items":[${itemsJson}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
