import axios, { type AxiosAdapter } from 'axios';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { startSmtpServer } from '../../server/src/testing/smtpServer';

const MAIN_PATH = path.join(__dirname, '../../server/src/main.ts');
export const HEAP_LIMIT_MIB = 192;

async function spawnServer(databaseUrl: string, smtpUrl: string) {
  const child = spawn(
    process.execPath,
    [`--max-old-space-size=${HEAP_LIMIT_MIB}`, '--import', 'tsx', MAIN_PATH],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        JWT_SECRET: 'a-test-secret-of-at-least-32-characters',
        PUBLIC_URL: 'https://frimas.example',
        SMTP_URL: smtpUrl,
        MAIL_FROM: 'code@frimas.example',
        HOST: '127.0.0.1',
        PORT: '0',
      },
    },
  );
  const exitPromise = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const match = /listening at (http:[^"]+)/.exec(line);
      if (match) {
        resolve(match[1]!);
      }
    });
    exitPromise.then(([exitCode]) =>
      reject(
        new Error(`the server exited with code ${exitCode} before listening`),
      ),
    );
  });
  return {
    url,
    async kill() {
      child.kill('SIGKILL');
      await exitPromise;
    },
  };
}

/** Runs the production entry point in a child process, with a mail server. Test devices follow it across restarts. */
export async function startServerProcess(databaseUrl: string) {
  let smtpServer = await startSmtpServer();
  let server = await spawnServer(databaseUrl, smtpServer.url);
  const adapter: AxiosAdapter = config =>
    axios.getAdapter('fetch')({ ...config, baseURL: server.url });

  return {
    adapter,
    serverUrl: server.url,
    clock: createFakeClock(Date.now()),
    getSignInCode: (email: string) =>
      smtpServer.messages
        .findLast(message => message.includes(email))!
        .match(/^Subject: (\d{6})/m)![1]!,
    kill: () => server.kill(),
    async start() {
      server = await spawnServer(databaseUrl, smtpServer.url);
    },
    stopMailServer: () => smtpServer.close(),
    async startMailServer() {
      smtpServer = await startSmtpServer(Number(new URL(smtpServer.url).port));
    },
    async close() {
      await server.kill();
      await smtpServer.close();
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
