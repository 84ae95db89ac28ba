import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

// DDL takes no parameters, so these functions inline their values.

export function requireRange(value: SQLWrapper, min: number, max: number): SQL {
  return sql`${value} between ${min} and ${max}`.inlineParams();
}

export function requireOneOf(value: SQLWrapper, allowed: readonly (string | number)[]): SQL {
  return sql`${value} in ${allowed}`.inlineParams();
}

export function requireSubset(values: SQLWrapper, allowed: readonly string[], minLength = 1): SQL {
  const allowedArray = `{${allowed.join(',')}}`;
  return sql`${values} <@ ${allowedArray} and cardinality(${values}) >= ${minLength}`.inlineParams();
}

/** Requires `key` of every object in the JSON array `items` to be from 1 to `max`. */
export function requireItemRange(items: SQLWrapper, key: string, max: number): SQL {
  const outOfRangePath = `$[*].${key} ? (@ < 1 || @ > ${max})`;
  return sql`not jsonb_path_exists(${items}, ${outOfRangePath})`.inlineParams();
}
