import { sql } from 'kysely';
import { getInstant } from '../clock';
import {
  signIn,
  signUpOwner,
  signUpStaff,
  type TestMember,
} from '../testing/accounts';
import { SMALL_PNG, uploadMedia } from '../testing/media';
import { createSampleChanges } from '../testing/sampleChanges';
import { pullPage, pushChanges } from '../testing/sync';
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

async function joinRestaurant(
  caller: { accessToken: string },
  inviteCode?: string,
) {
  const response = await sendRequest(
    testServer,
    caller,
    'POST /restaurants/join',
    { inviteCode, displayName: 'Cook' },
  );
  return response.json();
}

test('a new restaurant has a menu address under publicUrl', () => {
  expect(owner.restaurant.menuUrl).toMatch(
    /^https:\/\/frimas\.example\/m\/[a-z\d]{12}$/,
  );
});

test('the join response omits the invite code', () => {
  expect(staff.restaurant).not.toHaveProperty('inviteCode');
});

test('input normalization: an invite code works in lower case with a space', async () => {
  const code = owner.restaurant.inviteCode!.toLowerCase();

  const { restaurant } = await joinRestaurant(
    await signIn(testServer),
    `${code.slice(0, 4)} ${code.slice(4)}`,
  );

  expect(restaurant.id).toBe(owner.restaurant.id);
});

test('a replaced invite code is refused', async () => {
  await sendRequest(testServer, owner, 'POST /restaurants/invite-code');

  const { errorCode } = await joinRestaurant(
    await signIn(testServer),
    owner.restaurant.inviteCode,
  );

  expect(errorCode).toBe('invite_code_invalid');
});

test('the right invite code is refused after ten wrong ones', async () => {
  const account = await signIn(testServer);
  await Promise.all(
    Array.from({ length: 10 }, () => joinRestaurant(account, '00000000')),
  );

  const { errorCode } = await joinRestaurant(
    account,
    owner.restaurant.inviteCode,
  );

  expect(errorCode).toBe('rate_limited');
});

test('two parallel requests create one restaurant', async () => {
  const account = await signIn(testServer);
  const body = { name: 'Bistro', permitNumber: '1', displayName: 'Owner' };

  const responses = await Promise.all(
    [1, 2].map(() =>
      sendRequest(testServer, account, 'POST /restaurants', body),
    ),
  );

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
    200, 409,
  ]);
});

describe('deleting the restaurant', () => {
  function deleteRestaurant() {
    return sendRequest(testServer, owner, 'DELETE /restaurant');
  }

  async function listTablesWithRestaurantRows() {
    const { database } = testServer;
    const tableNames: string[] = [];
    for (const { name } of await database.introspection.getTables()) {
      const { rows } = await sql`
        select from ${sql.table(name)} as record
        where record::text like ${`%${owner.restaurant.id}%`}`.execute(
        database,
      );
      if (rows.length > 0) {
        tableNames.push(name);
      }
    }
    return tableNames;
  }

  test('leaves its id in no table but sessions', async () => {
    await pushChanges(
      testServer,
      owner,
      createSampleChanges(owner, getInstant(testServer.clock)),
    );
    await uploadMedia(testServer, owner, SMALL_PNG);

    await deleteRestaurant();

    expect(await listTablesWithRestaurantRows()).toEqual(['sessions']);
  });

  test("ends its staff's access", async () => {
    await deleteRestaurant();

    await expect(pullPage(testServer, staff)).rejects.toThrow(
      'membership_revoked',
    );
  });

  test('lets the owner delete the account', async () => {
    await deleteRestaurant();

    expect(
      (await sendRequest(testServer, owner, 'DELETE /account')).statusCode,
    ).toBe(204);
  });

  test('is refused while there is another owner', async () => {
    await sendRequest(testServer, owner, `PATCH /members/${staff.user.id}`, {
      role: 'owner',
    });

    expect((await deleteRestaurant()).json().errorCode).toBe('forbidden');
  });
});
