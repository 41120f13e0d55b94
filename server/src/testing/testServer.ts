import type {
  FastifyInstance,
  InjectOptions,
  LightMyRequestResponse,
} from 'fastify';
import { createServer } from '../createServer';
import { createDatabase } from '../database/createDatabase';
import { migrateDatabase } from '../database/migrateDatabase';
import type { ServerConfiguration, ServerDependencies } from '../dependencies';
import { closeGracefully } from '../http/closeGracefully';
import { restoreDatabase } from './backup';
import { createRecordingMailer, type RecordingMailer } from './recordingMailer';
import { createTestClock, type TestClock } from './testClock';
import { createTestDatabase } from './testDatabase';

export interface TestServer extends ServerDependencies {
  server: FastifyInstance;
  mailer: RecordingMailer;
  clock: TestClock;
  databaseName: string;
  /** Stops the server and drops its database. */
  close(): Promise<void>;
}

interface TestServerOptions extends Pick<ServerDependencies, 'logStream'> {
  /** Restored before the migrations run. */
  backup?: Buffer;
  clock?: TestClock;
  configuration?: Partial<ServerConfiguration>;
}

/** Creates the real server on a database of its own. Call `server.listen` to reach it over HTTP. */
export async function createTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  if (options.backup) {
    restoreDatabase(testDatabase.url, options.backup);
  }
  const dependencies = {
    database: createDatabase(testDatabase.url),
    mailer: createRecordingMailer(),
    clock: options.clock ?? createTestClock(),
    logStream: options.logStream,
    configuration: {
      databaseUrl: testDatabase.url,
      jwtSecret: 'a-test-secret-of-at-least-32-characters',
      publicUrl: 'https://frimas.example',
      ...options.configuration,
    },
  };
  await migrateDatabase(dependencies.database);
  const server = await createServer(dependencies);

  return {
    ...dependencies,
    server,
    databaseName: testDatabase.name,
    async close() {
      server.server.closeAllConnections();
      await closeGracefully(server);
      await dependencies.database.destroy();
      await testDatabase.drop();
    },
  };
}

/** Injects a request such as `'POST /sync/push'`, as `caller` or, for `null`, with no token. */
export function sendRequest(
  { server }: Pick<TestServer, 'server'>,
  caller: { accessToken: string } | null,
  route: string,
  body?: object,
): Promise<LightMyRequestResponse> {
  const [method, url] = route.split(' ');
  return server.inject({
    method: method as InjectOptions['method'],
    url,
    headers: caller ? { authorization: `Bearer ${caller.accessToken}` } : {},
    body,
  });
}

/** Like `sendRequest`, but returns the JSON body and throws on an error status. */
export async function requestJson<Body>(
  ...parameters: Parameters<typeof sendRequest>
): Promise<Body> {
  const response = await sendRequest(...parameters);
  if (response.statusCode >= 400) {
    throw new Error(
      `${parameters[2]} answered ${response.statusCode}: ${response.body}`,
    );
  }
  return response.json();
}
