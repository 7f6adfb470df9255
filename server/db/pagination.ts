import { z } from 'zod';
import { createValidationError } from '@/domain/errors';

export interface PageQuery {
  cursor?: string;
  limit: number;
}

/** A sort key element that is compared with a PostgreSQL `integer` column. */
export const cursorIntegerSchema = z.coerce.number().pipe(z.int32());

const SEPARATOR = '_';

/** Builds a page from up to `limit + 1` rows. The extra row only signals that a next page exists. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => (string | number)[]) {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, next: rows.length > limit && lastItem ? getSortKey(lastItem).join(SEPARATOR) : null };
}

/** Parses a cursor made by `createPage`. `sortKeySchema` is a tuple whose inputs are strings. */
export function parseCursor<Schema extends z.ZodTuple>(
  cursor: string | undefined,
  sortKeySchema: Schema,
): z.output<Schema> | null {
  if (!cursor) return null;
  const result = sortKeySchema.safeParse(cursor.split(SEPARATOR));
  if (!result.success) throw createValidationError({ cursor: 'invalid' });
  return result.data;
}
