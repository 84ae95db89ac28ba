/** docs/api.md states these; change both together. */
export const SERVER_LIMITS = {
  maxJsonBodyBytes: 128 * 1024,
  /** Each waiting upload holds up to 5 MB of memory. */
  maxWaitingPhotos: 32,
  pageSize: 20,
  maxSearchLength: 100,
  maxWorkoutsPerMember: 2000,
  maxSavesPerMember: 5000,
  maxSyncedFeatured: 200,
  maxSyncedShares: 100,
  /**
   * A sync response takes no further partition once it holds this many records. It must exceed
   * `maxSyncedFeatured`, whose counts may change between any two calls.
   */
  syncRecordBudget: 300,
} as const;
