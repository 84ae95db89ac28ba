/*
 * Cached values were validated when they arrived. A checksum detects later corruption at a fraction
 * of the cost of validating them again at every start.
 */

const CHECKSUM_LENGTH = 8;

/** 32-bit FNV-1a over UTF-16 code units. */
function computeChecksum(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

export function encodeCacheValue(value: unknown): string {
  const json = JSON.stringify(value);
  return computeChecksum(json) + json;
}

/** Returns null when `text` is missing or corrupt. */
export function decodeCacheValue<Value>(text: string | null | undefined): Value | null {
  const json = text?.slice(CHECKSUM_LENGTH);
  return json && text?.startsWith(computeChecksum(json)) ? JSON.parse(json) : null;
}
