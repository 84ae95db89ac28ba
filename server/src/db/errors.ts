import { DrizzleQueryError } from 'drizzle-orm';

/** `code` is an SQLSTATE, a Node system error code or one of the driver's own. */
type DriverError = Error & { code?: string; constraint_name?: string };

// Network and driver failures, then the SQLSTATE classes for a connection failure, a refused
// login, a missing database, a deadlock, exhausted resources, a shutdown and a read-only standby.
const UNAVAILABLE_CODE = /^(E[A-Z]+$|EAI_|CONNECT|QUERY_TIMEOUT|TLS_|08|28|3D|40|53|57|25006)/;

/** Returns the driver's error without Drizzle's wrapper, whose message lists the parameters. */
export function unwrapQueryError(error: unknown): DriverError {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : new Error(String(cause));
}

export function isDatabaseUnavailable(error: unknown): boolean {
  return UNAVAILABLE_CODE.test(unwrapQueryError(error).code ?? '');
}

/** Returns one line for an operator. It omits the address, which may hold a password. */
export function describeDatabaseFailure(error: unknown): string {
  const { code = '', message } = unwrapQueryError(error);
  const reason = message || code;
  if (code.startsWith('28')) {
    return `PostgreSQL refused the login (${reason}). Set DATABASE_URL to postgres://user:password@host:5432/database.`;
  }
  if (code === '3D000') {
    return `PostgreSQL has no such database (${reason}). Create it, or set DATABASE_URL to another.`;
  }
  return isDatabaseUnavailable(error)
    ? `Cannot reach PostgreSQL (${reason}). Start it, or set DATABASE_URL to its address.`
    : `Cannot use the database that DATABASE_URL names: ${reason}.`;
}
