import { createHash } from 'node:crypto';

/** A reproducible source of choices and UUIDs. */
export function createRandom(seed: string) {
  let counter = 0;

  function generateHex(): string {
    counter += 1;
    return createHash('md5').update(`${seed}/${counter}`).digest('hex');
  }

  const pickInteger = (limit: number) => Number.parseInt(generateHex().slice(0, 8), 16) % limit;

  return {
    pickInteger,
    /** Returns undefined for an empty list. */
    pickItem: <Item>(items: readonly Item[]): Item | undefined => items[pickInteger(items.length)],
    generateUuid: () => generateHex().replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
  };
}

export type Random = ReturnType<typeof createRandom>;
