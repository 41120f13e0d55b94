import type { Clock } from './clock';
import type { Database } from './database/createDatabase';
import type { Mailer } from './mailer';

export interface ServerConfiguration {
  /** The address of `database`, for the one connection that listens for notifications. */
  databaseUrl: string;
  jwtSecret: string;
  /** The address at which diners reach the server, with no trailing slash. */
  publicUrl: string;
  /** The addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies?: string[];
  /** Defaults to `EVENTS_POLL_TIMEOUT_MS`. */
  eventsPollTimeoutMs?: number;
  /** Defaults to `EXPORT_IDLE_TIMEOUT_MS`. */
  exportIdleTimeoutMs?: number;
}

export interface LogStream {
  write(line: string): void;
}

export interface ServerDependencies {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  configuration: ServerConfiguration;
  /** Receives one JSON line per log entry. Nothing is logged without it. */
  logStream?: LogStream;
}
