import { RequestError } from '@/api/RequestError';
import type { ErrorCode } from '@/domain/errors';

/** Throws the refusal unless `condition` holds. */
export function assertRule(
  condition: unknown,
  code: ErrorCode,
  message: string,
  field?: string,
): asserts condition {
  if (!condition) {
    throw new RequestError({ code, message, ...(field && { fields: { [field]: message } }) });
  }
}
