import { isIP } from 'node:net';

import * as v from 'valibot';

import { createIntegerSchema } from '../../src/domain/scalars';

const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'] as const;
const NAMED_PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const DATABASE_URL_MESSAGE =
  'must be set to an address like postgres://user:password@host:5432/setfolk';
const PUBLIC_URL_MESSAGE = 'must be an address with no path, like https://setfolk.example.com';

function isProxyRange(range: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
  const maxPrefixLength = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return NAMED_PROXY_RANGES.includes(range) || Number(prefixLength) <= maxPrefixLength;
}

function createIntegerSetting(min: number, max: number, defaultValue: number) {
  const rangeSchema = createIntegerSchema(min, max, `must be an integer from ${min} to ${max}`);
  return v.optional(v.pipe(v.string(), v.transform(Number), rangeSchema), String(defaultValue));
}

function createListSetting(isValidItem: (item: string) => boolean, itemDescription: string) {
  return v.pipe(
    v.optional(v.string(), ''),
    v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
    v.everyItem(isValidItem, `must be a comma-separated list of ${itemDescription}`),
  );
}

const SettingsSchema = v.object({
  DATABASE_URL: v.pipe(
    v.optional(v.string(), ''),
    v.regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
  ),
  DATABASE_POOL_SIZE: createIntegerSetting(2, 1000, 10),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: createIntegerSetting(0, 65_535, 3000),
  PUBLIC_URL: v.optional(
    v.pipe(
      v.string(),
      v.url(PUBLIC_URL_MESSAGE),
      v.regex(/^https?:\/\/[^/?#@]+\/?$/i, PUBLIC_URL_MESSAGE),
      v.transform((url) => new URL(url).origin),
    ),
  ),
  RATE_LIMIT_PER_MINUTE: createIntegerSetting(1, Number.MAX_SAFE_INTEGER, 1200),
  AUTH_RATE_LIMIT_PER_MINUTE: createIntegerSetting(1, Number.MAX_SAFE_INTEGER, 120),
  TRUST_PROXY: createListSetting(isProxyRange, 'IP addresses, CIDR ranges or "loopback"'),
  LOG_LEVEL: v.optional(
    v.pipe(
      v.string(),
      v.toLowerCase(),
      v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`),
    ),
    'info',
  ),
  SUPPORT_CONTACT: v.optional(v.string()),
  IOS_APP_IDS: createListSetting(
    (appId) => /^[A-Z0-9]{10}\.[\w.-]+$/.test(appId),
    'ids like ABCDE12345.com.example.setfolk',
  ),
  ANDROID_PACKAGE: v.optional(
    v.pipe(v.string(), v.regex(/^\w+(\.\w+)+$/, 'must be a name like com.example.setfolk')),
  ),
  ANDROID_CERT_FINGERPRINTS: createListSetting(
    (fingerprint) => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/.test(fingerprint),
    'upper-case SHA-256 fingerprints like 14:6D:E9:…',
  ),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Treats a blank value as unset. Throws a one-line error that names the first invalid setting. */
export function parseSettings(env: Environment): Settings {
  const values = Object.keys(SettingsSchema.entries).map((name) => [
    name,
    env[name]?.trim() || undefined,
  ]);
  const result = v.safeParse(SettingsSchema, Object.fromEntries(values));
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(`${v.getDotPath(issue)} ${issue.message}`);
  }
  const settings = result.output;
  if (Boolean(settings.ANDROID_PACKAGE) !== settings.ANDROID_CERT_FINGERPRINTS.length > 0) {
    throw new Error('ANDROID_PACKAGE and ANDROID_CERT_FINGERPRINTS must be set together');
  }
  return settings;
}
