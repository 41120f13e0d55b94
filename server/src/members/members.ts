/** Every function here that takes a transaction expects it to hold the restaurant's lock. */
import type { MemberDetails } from '@frimas/domain/api/members';
import type { Member, Role } from '@frimas/domain/records/member';
import type { Actor } from '@frimas/domain/sync/pushContext';
import type { Selectable, Updateable } from 'kysely';
import { getInstant } from '../clock';
import type { Database, DatabaseTransaction } from '../database/createDatabase';
import type { Tables } from '../database/tables';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { allocateChangeNumbers } from '../sync/changeNumbers';
import { rotateInviteCode } from './inviteCodes';

/** Keeps most pulls free of writes. */
const SYNC_TIME_RESOLUTION_MS = 60_000;

type MemberKey = Pick<Member, 'restaurantId' | 'id'>;

export function listActiveMembers(
  database: Database,
  restaurantId: string,
): Promise<MemberDetails[]> {
  return database
    .selectFrom('members')
    .leftJoin('users', 'users.id', 'members.userId')
    .select([
      'members.id',
      'members.displayName',
      'role',
      'isNameOnly',
      'email',
      'lastSyncedAt',
    ])
    .where('restaurantId', '=', restaurantId)
    .where('active', '=', true)
    .orderBy('members.displayName')
    .execute();
}

export async function recordSyncTime(
  { database, clock }: ServerDependencies,
  { userId }: Actor,
): Promise<void> {
  const staleBefore = getInstant(clock, -SYNC_TIME_RESOLUTION_MS);
  await database
    .updateTable('members')
    .set({ lastSyncedAt: getInstant(clock) })
    .where('userId', '=', userId)
    .where(expression =>
      expression('lastSyncedAt', 'is', null).or(
        'lastSyncedAt',
        '<=',
        staleBefore,
      ),
    )
    .execute();
}

function getMember(
  transaction: DatabaseTransaction,
  key: MemberKey,
): Promise<Selectable<Tables['members']>> {
  return transaction
    .selectFrom('members')
    .selectAll()
    .where(({ and }) => and(key))
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `member ${key.id} does not exist`),
    );
}

async function updateMember(
  transaction: DatabaseTransaction,
  key: MemberKey,
  values: Updateable<Tables['members']>,
): Promise<void> {
  const changeNumber = await allocateChangeNumbers(
    transaction,
    key.restaurantId,
  );
  await transaction
    .updateTable('members')
    .set({ ...values, changeNumber })
    .where(({ and }) => and(key))
    .execute();
}

export async function renameMember(
  transaction: DatabaseTransaction,
  key: MemberKey,
  displayName: string,
  changedAt: string,
): Promise<void> {
  const member = await getMember(transaction, key);
  if (member.displayName === displayName) {
    return;
  }
  const previousNames = JSON.stringify([
    ...member.previousNames,
    { displayName: member.displayName, endedAt: changedAt },
  ]);
  await updateMember(transaction, key, { displayName, previousNames });
}

export async function isLastOwner(
  transaction: DatabaseTransaction,
  key: MemberKey,
): Promise<boolean> {
  const owners = await transaction
    .selectFrom('members')
    .select('id')
    .where('restaurantId', '=', key.restaurantId)
    .where('role', '=', 'owner')
    .where('active', '=', true)
    .execute();
  return owners.length === 1 && owners[0]?.id === key.id;
}

async function assertNotLastOwner(
  transaction: DatabaseTransaction,
  key: MemberKey,
): Promise<void> {
  if (await isLastOwner(transaction, key)) {
    throw new ApiError(
      'last_owner',
      `member ${key.id} is the restaurant's last owner`,
    );
  }
}

export async function changeRole(
  transaction: DatabaseTransaction,
  key: MemberKey,
  role: Role,
): Promise<void> {
  const member = await getMember(transaction, key);
  if (member.userId === null) {
    throw new ApiError(
      'invalid_request',
      `member ${key.id} is name-only or removed, so its role cannot change`,
    );
  }
  if (member.role === role) {
    return;
  }
  await assertNotLastOwner(transaction, key);
  await updateMember(transaction, key, { role });

  // The member's devices must pull the restaurant again, with or without `inviteCode`.
  const changeNumber = await allocateChangeNumbers(
    transaction,
    key.restaurantId,
  );
  await transaction
    .updateTable('restaurants')
    .set({ changeNumber })
    .where('id', '=', key.restaurantId)
    .execute();
}

/** Ends the member's access. The row stays, so that records keep their author's name. */
export async function deactivateMember(
  transaction: DatabaseTransaction,
  key: MemberKey,
): Promise<void> {
  await assertNotLastOwner(transaction, key);
  await updateMember(transaction, key, {
    active: false,
    userId: null,
    lastSyncedAt: null,
  });
}

export async function removeMember(
  transaction: DatabaseTransaction,
  key: MemberKey,
): Promise<void> {
  const member = await getMember(transaction, key);
  if (!member.active) {
    return;
  }
  await deactivateMember(transaction, key);
  if (!member.isNameOnly) {
    await rotateInviteCode(transaction, key.restaurantId);
  }
}
