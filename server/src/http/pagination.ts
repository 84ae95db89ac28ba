import { desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import * as v from 'valibot';

import type { Page } from '../../../src/domain/responses';
import { createIntegerSchema } from '../../../src/domain/scalars';
import { SERVER_LIMITS } from '../limits';

const CURSOR_MESSAGE = "This page of the list can't be found. Reload the list.";
const MAX_INT32 = 2 ** 31 - 1;

/** The sort key of a page's last row. Lists descend, and those ordered by time ignore `count`. */
export type Cursor = { count: number; time: number; id: string };

/** Sorts above every row, so the first page needs no statement of its own. */
export const FIRST_CURSOR: Cursor = {
  count: MAX_INT32,
  time: Number.MAX_SAFE_INTEGER,
  id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};

/** One more than a page: the extra row shows whether another page follows. */
export const PAGE_ROW_LIMIT = SERVER_LIMITS.pageSize + 1;

const CursorSchema = v.pipe(
  v.string(CURSOR_MESSAGE),
  v.regex(/^\d+_\d+_[\w-]+$/, CURSOR_MESSAGE),
  v.transform((text) => {
    const [count, time, id = ''] = text.split('_');
    return { count: Number(count), time: Number(time), id };
  }),
  v.object({
    count: createIntegerSchema(0, FIRST_CURSOR.count, CURSOR_MESSAGE),
    time: createIntegerSchema(0, FIRST_CURSOR.time, CURSOR_MESSAGE),
    id: v.pipe(v.string(), v.uuid(CURSOR_MESSAGE)),
  }),
);

export const PageQuerySchema = v.object({ cursor: v.optional(CursorSchema) });

/** Returns a list's order, and the condition that takes a `Cursor`'s fields as placeholders. */
export function defineKeyset(columns: { count?: SQLWrapper; time: SQLWrapper; id: SQLWrapper }): {
  order: SQL[];
  isAfterCursor: SQL;
} {
  const placeholders = Object.keys(columns).map((name) => sql.placeholder(name));
  return {
    order: Object.values(columns).map(desc),
    isAfterCursor: sql`${Object.values(columns)} < ${placeholders}`,
  };
}

/** Turns up to `PAGE_ROW_LIMIT` rows into a page. */
export function toPage<Row>(
  rows: Row[],
  getSortKey: (row: Row) => { count?: number; time: number; id: string },
): Page<Row> {
  const items = rows.slice(0, SERVER_LIMITS.pageSize);
  const lastItem = items.at(-1);
  if (lastItem === undefined || items.length === rows.length) {
    return { items, nextCursor: null };
  }
  const { count = 0, time, id } = getSortKey(lastItem);
  return { items, nextCursor: `${count}_${time}_${id}` };
}
