import { type SQL, sql } from 'drizzle-orm';

import { EQUIPMENT_VALUES } from '../../../src/domain/tags';

/*
 * A list tag is also stored as a bit mask, which is small enough to filter inside an index.
 * A value's bit is its index in the tag's list of values, so changing that list needs a migration.
 */

/** `none` has no bit, since every equipment filter allows it. */
export const MASKED_EQUIPMENT = EQUIPMENT_VALUES.filter((value) => value !== 'none');

export function toMask(selected: readonly string[], allValues: readonly string[]): number {
  return allValues.reduce(
    (mask, value, bit) => (selected.includes(value) ? mask | (1 << bit) : mask),
    0,
  );
}

/** Returns the SQL form of `toMask` for the text[] column `columnName`. */
export function toMaskExpression(columnName: string, allValues: readonly string[]): SQL {
  const bits = allValues.map((value, bit) => `(('${value}' = any(${columnName}))::int << ${bit})`);
  return sql.raw(bits.join(' | '));
}

/** Returns every mask that has no bit outside `mask`. */
export function listSubmasks(mask: number): number[] {
  return [...Array(mask + 1).keys()].filter((candidate) => (candidate & ~mask) === 0);
}
