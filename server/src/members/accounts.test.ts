import { createDelivery, CREATED_AT } from '@frimas/domain/testing/factories';
import type { Tables } from '../database/tables';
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

describe('previousNames', () => {
  const expectedNames = [{ displayName: 'Test cook', endedAt: CREATED_AT }];

  async function pullPreviousNames() {
    const members = await pullRecords(testServer, owner, 'member');
    return members.find(({ id }) => id === staff.user.id)?.previousNames;
  }

  function sendNameChange(displayName: string) {
    return sendRequest(testServer, staff, 'PATCH /account', { displayName });
  }

  test('gains the name that a change replaces', async () => {
    await sendNameChange('Samuel');

    expect(await pullPreviousNames()).toEqual(expectedNames);
  });

  test('stays empty when the same name is sent', async () => {
    await sendNameChange('Test cook');

    expect(await pullPreviousNames()).toEqual([]);
  });

  test('gains the name of a removed member who rejoins under another', async () => {
    await sendRequest(testServer, owner, `DELETE /members/${staff.user.id}`);
    const [{ inviteCode }] = await pullRecords(testServer, owner, 'restaurant');

    await sendRequest(testServer, staff, 'POST /restaurants/join', {
      inviteCode,
      displayName: 'Samuel',
    });

    expect(await pullPreviousNames()).toEqual(expectedNames);
  });

  test('cannot be erased by a push', async () => {
    await sendNameChange('Samuel');

    await pushRecords(testServer, owner, 'member', [
      { id: staff.user.id, displayName: 'Samuel', previousNames: [] },
    ]);

    expect(await pullPreviousNames()).toEqual(expectedNames);
  });

  test('grows by at most 10 names a day', async () => {
    for (let index = 0; index < 11; index += 1) {
      await sendNameChange(`Name ${index}`);
    }

    expect(await pullPreviousNames()).toHaveLength(10);
  });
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
      tables.map(({ name }) =>
        database
          .selectFrom(name as keyof Tables)
          .selectAll()
          .execute(),
      ),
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
