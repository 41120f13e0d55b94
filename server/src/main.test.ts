import { createAppliance } from '@frimas/domain/testing/factories';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { systemClock, getInstant } from './clock';
import { lockRestaurant } from './sync/changeNumbers';
import { signUpOwner } from './testing/accounts';
import { createPushRequest } from './testing/sync';
import { createTestClock } from './testing/testClock';
import { createTestServer, type TestServer } from './testing/testServer';
import { startSmtpServer, type TestSmtpServer } from './testing/smtpServer';
import { waitForBlockedQueries, waitUntil } from './testing/waitUntil';

const LISTENING_PATTERN = /listening at (http:[^"]+)/;

let testServer: TestServer;
let smtpServer: TestSmtpServer;
let serverProcess: ChildProcess;
let output: string;

beforeAll(async () => {
  testServer = await createTestServer({
    clock: createTestClock(getInstant(systemClock)),
  });
  smtpServer = await startSmtpServer();
});
afterAll(() => Promise.all([testServer.close(), smtpServer.close()]));
afterEach(() => {
  serverProcess.kill('SIGKILL');
});

/** Runs the production entry point on the test server's database, and resolves to its exit code. */
async function runMain(
  overrides: Record<string, string> = {},
): Promise<number> {
  const { databaseUrl, jwtSecret, publicUrl } = testServer.configuration;
  serverProcess = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'main.ts')],
    {
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        JWT_SECRET: jwtSecret,
        PUBLIC_URL: publicUrl,
        SMTP_URL: smtpServer.url,
        MAIL_FROM: 'code@frimas.example',
        HOST: '127.0.0.1',
        PORT: '0',
        ...overrides,
      },
    },
  );
  output = '';
  serverProcess.stdout?.on('data', chunk => (output += chunk));
  serverProcess.stderr?.on('data', chunk => (output += chunk));
  const [exitCode] = await once(serverProcess, 'close');
  return exitCode;
}

test('the server refuses to start with a short secret', async () => {
  expect(await runMain({ JWT_SECRET: 'short' })).toBe(1);
  expect(output).toContain('JWT_SECRET must have at least 32 characters');
});

test('SIGTERM lets a push in progress finish before a clean exit', async () => {
  const owner = await signUpOwner(testServer);
  const exitCode = runMain();
  await waitUntil(() => LISTENING_PATTERN.test(output));
  const blocker = await testServer.database.startTransaction().execute();
  await lockRestaurant(blocker, owner.restaurant.id);
  const response = fetch(`${LISTENING_PATTERN.exec(output)?.[1]}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${owner.accessToken}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(
      createPushRequest(testServer, [
        { entityType: 'appliance', record: createAppliance() },
      ]),
    ),
  });
  await waitForBlockedQueries(testServer.database, 1);

  serverProcess.kill('SIGTERM');
  await waitUntil(() => output.includes('shutting down'));
  await blocker.commit().execute();

  expect((await response).status).toBe(200);
  expect(await exitCode).toBe(0);
});
