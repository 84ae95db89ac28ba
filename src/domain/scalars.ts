import * as v from 'valibot';

const MAX_TIMESTAMP_MS = Date.UTC(2200, 0, 1);

export const UuidSchema = v.pipe(
  v.string('Expected a UUID'),
  v.uuid('Expected a UUID'),
  v.toLowerCase(),
);

/** Milliseconds since the Unix epoch. */
export const TimestampSchema = createIntegerSchema(
  0,
  MAX_TIMESTAMP_MS,
  'Expected a time in milliseconds between 1970 and 2200',
);

export function createIntegerSchema(min: number, max: number, message: string) {
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}
