/** The backup and restore commands of docs/hosting.md. They need PostgreSQL's client programs on `PATH`. */
import { execFileSync } from 'node:child_process';

export function backUpDatabase(databaseUrl: string): Buffer {
  return execFileSync('pg_dump', ['--format=custom', databaseUrl], {
    maxBuffer: Infinity,
  });
}

export function restoreDatabase(databaseUrl: string, backup: Buffer): void {
  execFileSync(
    'pg_restore',
    [
      '--clean',
      '--if-exists',
      '--no-owner',
      '--single-transaction',
      `--dbname=${databaseUrl}`,
    ],
    { input: backup },
  );
}
