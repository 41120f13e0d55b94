import { createDelivery } from '@frimas/domain/testing/factories';
import {
  refreshTokens,
  signUpOwner,
  signUpStaff,
  type TestMember,
} from '../testing/accounts';
import { pullPage, pullRecords, pushRecords } from '../testing/sync';
import {
  createTestServer,
  sendRequest,
  type TestServer,
} from '../testing/testServer';

let owner: TestMember;
let staff: TestMember;
let testServer: TestServer;

beforeAll(async () => {
  testServer = await createTestServer();
});
afterAll(() => testServer.close());

beforeEach(async () => {
  owner = await signUpOwner(testServer);
  staff = await signUpStaff(testServer, owner);
});

test('a new display name reaches the other members', async () => {
  const { cursor } = await pullPage(testServer, owner);

  await sendRequest(testServer, staff, 'PATCH /account', {
    displayName: ' Nguyễn ',
  });

  expect(await pullRecords(testServer, owner, 'member', cursor)).toMatchObject([
    { id: staff.user.id, displayName: 'Nguyễn' },
  ]);
});

test('a new locale changes no other field', async () => {
  await sendRequest(testServer, staff, 'PATCH /account', { locale: 'en' });

  expect((await refreshTokens(testServer, staff)).user).toEqual({
    ...staff.user,
    locale: 'en',
  });
});

describe('deleting an account', () => {
  beforeEach(async () => {
    await pushRecords(testServer, staff, 'delivery', [
      createDelivery({ loggedBy: staff.user.id }),
    ]);
    await sendRequest(testServer, null, 'POST /auth/code', {
      email: staff.user.email,
    });
    await sendRequest(testServer, staff, 'DELETE /account');
  });

  test('leaves its e-mail address in no table', async () => {
    const { database } = testServer;
    const tables = await database.introspection.getTables();

    const rows = await Promise.all(
      tables.map(({ name }) => database.selectFrom(name).selectAll().execute()),
    );

    expect(JSON.stringify(rows)).toContain(owner.user.email);
    expect(JSON.stringify(rows)).not.toContain(staff.user.email);
  });

  test('ends its sessions', async () => {
    await expect(refreshTokens(testServer, staff)).rejects.toThrow(
      'session_expired',
    );
  });

  test('keeps its records', async () => {
    expect(await pullRecords(testServer, owner, 'delivery')).toMatchObject([
      { loggedBy: staff.user.id },
    ]);
  });

  test('keeps its name as an inactive member', async () => {
    expect(await pullRecords(testServer, owner, 'member')).toContainEqual(
      expect.objectContaining({
        id: staff.user.id,
        displayName: 'Test cook',
        active: false,
      }),
    );
  });
});
