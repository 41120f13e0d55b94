import { DatabaseError } from 'pg';

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, as on a standby during failover
  '3D000', // no such database, as during a restore
  '53', // insufficient resources
  '55000', // the database does not accept connections
  '57', // operator intervention: shutdown, start-up, cancellation
];

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** `pg` gives these errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  const { code = '', message, syscall } = error;
  if (error instanceof DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PREFIXES.some(prefix =>
      code.startsWith(prefix),
    );
  }
  return (
    syscall === 'connect' ||
    NETWORK_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGE_PATTERN.test(message)
  );
}
