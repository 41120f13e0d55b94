import type { FastifyInstance } from 'fastify';
import { createServer } from './createServer';
import { createSmtpMailer } from './mailer';
import {
  REFUSED_EMAIL,
  startSmtpServer,
  type TestSmtpServer,
} from './testing/smtpServer';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from './testing/testServer';

const email = 'marie@example.ca';

let testServer: TestServer;
let smtpServer: TestSmtpServer;
let server: FastifyInstance;
let logLines: string[];

beforeAll(async () => {
  testServer = await createTestServer();
});
afterAll(() => testServer.close());

beforeEach(async () => {
  logLines = [];
  smtpServer = await startSmtpServer();
  server = await createServer({
    ...testServer,
    mailer: createSmtpMailer(smtpServer.url, 'Frimas <code@frimas.example>'),
    logStream: { write: line => logLines.push(line) },
  });
});
afterEach(() => Promise.all([server.close(), smtpServer.close()]));

function requestCode(body: object) {
  return sendRequest({ server }, null, 'POST /auth/code', body);
}

function verifyFirstCode() {
  const code = /Frimas : (\d{6})/.exec(smtpServer.messages[0])?.[1];
  return sendRequest({ server }, null, 'POST /auth/verify', { email, code });
}

test('a code delivered over SMTP signs its recipient in', async () => {
  await requestCode({ email });

  expect(smtpServer.messages[0]).toContain(`To: ${email}`);
  expect((await verifyFirstCode()).statusCode).toBe(200);
});

test('a stopped mail server gives mail_unavailable', async () => {
  await smtpServer.close();

  expect((await requestCode({ email })).json().errorCode).toBe(
    'mail_unavailable',
  );
});

test('a failed resend leaves the previous code valid', async () => {
  await requestCode({ email });
  await smtpServer.close();

  await requestCode({ email });

  expect((await verifyFirstCode()).statusCode).toBe(200);
});

test('a refused recipient is logged without its address', async () => {
  await requestCode({ email: REFUSED_EMAIL });

  expect(logLines.join('')).toContain('EENVELOPE');
  expect(logLines.join('')).not.toContain(REFUSED_EMAIL);
});
