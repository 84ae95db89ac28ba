/** The version of the storage format, which docs/offline.md describes. Every key carries it. */
const FORMAT_VERSION = 1;
const ROOT_PREFIX = `setfolk/v${FORMAT_VERSION}/`;

export const DEVICE_KEYS = {
  appearance: `${ROOT_PREFIX}device/appearance`,
  serverInfo: `${ROOT_PREFIX}device/serverInfo`,
  catalogue: `${ROOT_PREFIX}device/catalogue`,
};

export function getAccountKeys(uid: string) {
  const accountPrefix = `${ROOT_PREFIX}${uid}/`;
  const cachePrefix = `${accountPrefix}cache/`;
  return {
    accountPrefix,
    cachePrefix,
    summary: `${cachePrefix}summary`,
    partitionPrefix: `${cachePrefix}partitions/`,
    outboxPrefix: `${accountPrefix}outbox/`,
    documentPrefix: `${accountPrefix}documents/`,
    photoPrefix: `${accountPrefix}photos/`,
  };
}

export type AccountKeys = ReturnType<typeof getAccountKeys>;

/** The latest session months are loaded at start, and never evicted. */
export const RECENT_MONTH_COUNT = 2;

/** Returns the keys of all session months but the most recent ones, oldest first. */
export function filterOldMonthKeys(keys: readonly string[]): string[] {
  return keys
    .filter((key) => key.startsWith(ROOT_PREFIX) && key.includes('/cache/partitions/sessions/'))
    .sort()
    .slice(0, -RECENT_MONTH_COUNT);
}
