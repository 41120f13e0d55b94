import { signUpStaff } from '../testing/accounts';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from '../testing/testServer';
import {
  createTestLogbook,
  MARCH_REQUEST,
  type TestLogbook,
} from './testing/testLogbook';

let testServer: TestServer;
let logbook: TestLogbook;

beforeAll(async () => {
  testServer = await createTestServer();
  logbook = await createTestLogbook(testServer);
});
afterAll(() => testServer.close());

describe.each([
  ['pdf', 'application/pdf'],
  ['csv', 'text/csv; charset=utf-8'],
] as const)('POST /exports/%s', (format, contentType) => {
  test('answers with a named file', async () => {
    const response = await logbook.requestExport(format);

    expect(response.headers).toMatchObject({
      'content-type': contentType,
      'content-disposition': `attachment; filename="frimas-logbook_2026-03-01_2026-03-31.${format}"`,
    });
  });

  test('refuses staff', async () => {
    const staff = await signUpStaff(testServer, logbook.owner);

    const response = await sendRequest(
      testServer,
      staff,
      `POST /exports/${format}`,
      MARCH_REQUEST,
    );

    expect(response.statusCode).toBe(403);
  });

  test('accepts ten years', async () => {
    const response = await logbook.requestExport(format, {
      startDate: '2016-03-31',
    });

    expect(response.statusCode).toBe(200);
  });

  test.each([
    [{ startDate: '2026-04-01' }, 'endDate must not be before startDate'],
    [{ startDate: '2026-02-30' }, 'startDate Invalid ISO date'],
    [{ endDate: '31/03/2026' }, 'endDate Invalid ISO date'],
    [{ startDate: '2016-01-01' }, 'at most 3660 days'],
    [{ locale: 'de' }, 'locale'],
  ])('refuses %j', async (overrides, expectedMessage) => {
    const response = await logbook.requestExport(format, overrides);

    expect(response.json()).toEqual({
      errorCode: 'invalid_request',
      message: expect.stringContaining(expectedMessage),
    });
  });
});
