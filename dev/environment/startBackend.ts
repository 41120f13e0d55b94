import { randomBytes } from 'node:crypto';
import { createServer } from '../../server/src/createServer';
import { createDatabase } from '../../server/src/database/createDatabase';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import type {
  LogStream,
  ServerDependencies,
} from '../../server/src/dependencies';
import { createSmtpMailer } from '../../server/src/mailer';
import { startDispatcher } from '../../server/src/reminders/dispatcher';
import { createApiClient, type ApiClient } from './apiClient';
import { startMailInbox, type MailInbox } from './mailInbox';
import { createOffsetClock, type OffsetClock } from './offsetClock';

interface BackendOptions {
  databaseUrl: string;
  host: string;
  port: number;
  publicUrl: string;
  clockOffsetMs: number;
  logStream?: LogStream;
}

export interface Backend {
  serverUrl: string;
  dependencies: ServerDependencies;
  api: ApiClient;
  clock: OffsetClock;
  inbox: MailInbox;
  stop(): Promise<void>;
}

/** Migrates the database and starts the real server, with a local mail inbox and an adjustable clock. */
export async function startBackend({
  databaseUrl,
  host,
  port,
  publicUrl,
  clockOffsetMs,
  logStream,
}: BackendOptions): Promise<Backend> {
  const database = createDatabase(databaseUrl);
  await migrateDatabase(database);

  const clock = createOffsetClock(clockOffsetMs);
  const inbox = await startMailInbox();
  const dependencies: ServerDependencies = {
    database,
    clock,
    logStream,
    mailer: createSmtpMailer(inbox.smtpUrl, 'Frimas <frimas@example.com>'),
    // A new secret only makes signed-in devices refresh their access token.
    configuration: {
      databaseUrl,
      publicUrl,
      jwtSecret: randomBytes(32).toString('hex'),
    },
  };
  const server = await createServer(dependencies);
  const serverUrl = await server.listen({ host, port });
  const stopDispatcher = startDispatcher(dependencies, server.log);

  return {
    serverUrl,
    dependencies,
    api: createApiClient(serverUrl, dependencies),
    clock,
    inbox,
    async stop() {
      await Promise.all([stopDispatcher(), server.close()]);
      await Promise.all([database.destroy(), inbox.stop()]);
    },
  };
}
