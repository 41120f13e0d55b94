import type { MemberListResponse } from '@frimas/domain/api/members';
import {
  createAppliance,
  createDelivery,
  createMember,
} from '@frimas/domain/testing/factories';
import { lockRestaurant } from '../sync/changeNumbers';
import {
  refreshTokens,
  signIn,
  signUpOwner,
  signUpStaff,
  type TestMember,
} from '../testing/accounts';
import { pullPage, pullRecords, pushRecords } from '../testing/sync';
import {
  createTestServer,
  requestJson,
  sendRequest,
  type TestServer,
} from '../testing/testServer';
import { waitForBlockedQueries } from '../testing/waitUntil';
import { changeRole } from './members';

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

function setRole(caller: TestMember, memberId: string, role: string) {
  return sendRequest(testServer, caller, `PATCH /members/${memberId}`, {
    role,
  });
}

function removeMember(memberId: string) {
  return sendRequest(testServer, owner, `DELETE /members/${memberId}`);
}

async function pullInviteCode(caller = owner, since?: string) {
  const [restaurant] = await pullRecords(
    testServer,
    caller,
    'restaurant',
    since,
  );
  return restaurant.inviteCode;
}

async function listMembers() {
  const { members } = await requestJson<MemberListResponse>(
    testServer,
    owner,
    'GET /members',
  );
  return members;
}

test('the member list shows when each account last synced', async () => {
  await pullPage(testServer, staff);

  expect(await listMembers()).toMatchObject([
    { email: staff.user.email, lastSyncedAt: '2026-03-02T14:00:00.000Z' },
    { email: owner.user.email, lastSyncedAt: null },
  ]);
});

describe('changing a role', () => {
  test("a new owner's next pull brings the invite code", async () => {
    const { cursor } = await pullPage(testServer, staff);

    await setRole(owner, staff.user.id, 'owner');

    expect(await pullInviteCode(staff, cursor)).toBe(
      owner.restaurant.inviteCode,
    );
  });

  test("a former owner's next pull drops the invite code", async () => {
    await setRole(owner, staff.user.id, 'owner');
    const { cursor } = await pullPage(testServer, owner);

    await setRole(staff, owner.user.id, 'staff');

    expect(await pullInviteCode(owner, cursor)).toBeUndefined();
  });

  test('the last owner cannot become staff', async () => {
    const response = await setRole(owner, owner.user.id, 'staff');

    expect(response.json().errorCode).toBe('last_owner');
  });

  test('two owners who demote each other at once leave one owner', async () => {
    await setRole(owner, staff.user.id, 'owner');

    await Promise.all([
      setRole(owner, staff.user.id, 'staff'),
      setRole(staff, owner.user.id, 'staff'),
    ]);

    const members = await pullRecords(testServer, owner, 'member');
    expect(members.filter(({ role }) => role === 'owner')).toHaveLength(1);
  });

  test('a push that waited behind a demotion has the new role', async () => {
    await setRole(owner, staff.user.id, 'owner');
    const demotion = await testServer.database.startTransaction().execute();
    await lockRestaurant(demotion, owner.restaurant.id);
    const push = pushRecords(testServer, owner, 'appliance', [
      createAppliance(),
    ]);
    await waitForBlockedQueries(testServer.database, 1);

    await changeRole(
      demotion,
      { restaurantId: owner.restaurant.id, id: owner.user.id },
      'staff',
    );
    await demotion.commit().execute();

    expect((await push).results[0].errorCode).toBe('forbidden');
  });
});

test('the last owner cannot be removed', async () => {
  const response = await removeMember(owner.user.id);

  expect(response.json().errorCode).toBe('last_owner');
});

describe('after an account is removed', () => {
  beforeEach(() => removeMember(staff.user.id));

  test('the invite code is new', async () => {
    expect(await pullInviteCode()).not.toBe(owner.restaurant.inviteCode);
  });

  test('a repeated removal succeeds', async () => {
    expect((await removeMember(staff.user.id)).statusCode).toBe(204);
  });

  test('its name is still pulled', async () => {
    expect(await pullRecords(testServer, owner, 'member')).toContainEqual(
      expect.objectContaining({ displayName: 'Test cook', active: false }),
    );
  });

  test('its refreshed token still gets membership_revoked', async () => {
    const refreshed = await refreshTokens(testServer, staff);

    await expect(pullPage(testServer, refreshed)).rejects.toThrow(
      'membership_revoked',
    );
  });

  test('it signs in with no restaurant', async () => {
    const { user } = await signIn(testServer, staff.user.email);

    expect(user).toMatchObject({
      id: staff.user.id,
      restaurantId: null,
      role: null,
    });
  });

  test('rejoining lets its old session push its queued records', async () => {
    await signUpStaff(testServer, owner, { email: staff.user.email });

    const { results } = await pushRecords(testServer, staff, 'delivery', [
      createDelivery({ loggedBy: staff.user.id }),
    ]);

    expect(results[0].status).toBe('accepted');
  });

  test('its old access token cannot write into the next restaurant that it joins', async () => {
    const { restaurant } = await signUpOwner(testServer);
    await requestJson(testServer, staff, 'POST /restaurants/join', {
      inviteCode: restaurant.inviteCode,
      displayName: 'Cook',
    });

    await expect(
      pushRecords(testServer, staff, 'member', [createMember()]),
    ).rejects.toThrow('membership_revoked');
  });

  test('joining another restaurant on a second device ends its old session', async () => {
    await signUpStaff(testServer, await signUpOwner(testServer), {
      email: staff.user.email,
    });

    await expect(refreshTokens(testServer, staff)).rejects.toThrow(
      'session_expired',
    );
  });
});

test('a removed owner rejoins as staff', async () => {
  await setRole(owner, staff.user.id, 'owner');
  await removeMember(staff.user.id);

  const { user } = await signUpStaff(testServer, owner, {
    email: staff.user.email,
  });

  expect(user.role).toBe('staff');
});

describe('a name-only member', () => {
  const member = createMember({ displayName: 'New hire' });

  beforeEach(() => pushRecords(testServer, staff, 'member', [member]));

  test('cannot become an owner', async () => {
    expect((await setRole(owner, member.id, 'owner')).statusCode).toBe(400);
  });

  test('leaves the list when removed', async () => {
    await removeMember(member.id);

    expect((await listMembers()).map(({ displayName }) => displayName)).toEqual(
      ['Test cook', 'Test owner'],
    );
  });

  test('is removed without a new invite code', async () => {
    await removeMember(member.id);

    expect(await pullInviteCode()).toBe(owner.restaurant.inviteCode);
  });

  test("with an account's id does not reveal that account's e-mail address", async () => {
    const { user } = await signIn(testServer);

    await pushRecords(testServer, owner, 'member', [
      createMember({ id: user.id }),
    ]);

    expect(await listMembers()).toContainEqual(
      expect.objectContaining({ id: user.id, email: null }),
    );
  });
});
