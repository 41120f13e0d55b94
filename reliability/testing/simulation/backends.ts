import type { Change, EntityType } from '@frimas/domain/records/entities';
import type { Role } from '@frimas/domain/records/member';
import type { Actor } from '@frimas/domain/sync/pushContext';
import { changeRole } from '../../../server/src/members/members';
import { lockRestaurant } from '../../../server/src/sync/changeNumbers';
import { RECORD_TABLES } from '../../../server/src/sync/recordTables';
import type { RealBackend } from '../../../src/testing/realBackend';
import {
  createFakeBackend,
  type TestBackend,
} from '../../../src/testing/testDevice';

/** Small enough that many pulls have several pages. */
const FAKE_PAGE_SIZE = 5;

export interface SimulationBackend extends TestBackend {
  setRole(actor: Actor, role: Role): Promise<unknown>;
  expireSessions(): Promise<unknown>;
  /** Reads the server's storage directly, not through a pull. */
  listRecords(
    restaurantId: string,
    entityType: EntityType,
  ): Promise<Change['record'][]>;
}

export function createInMemoryBackend(): SimulationBackend {
  const backend = createFakeBackend({ pageSize: FAKE_PAGE_SIZE });
  return {
    ...backend,
    setRole: async ({ userId }, role) => backend.setRole(userId, role),
    expireSessions: async () => backend.expireSessions(),
    listRecords: async (restaurantId, entityType) =>
      backend.listRecords(restaurantId, entityType),
  };
}

export function createPostgresBackend(backend: RealBackend): SimulationBackend {
  const { database } = backend.testServer;
  return {
    ...backend,
    setRole: ({ restaurantId, userId }, role) =>
      database.transaction().execute(async transaction => {
        await lockRestaurant(transaction, restaurantId);
        await changeRole(transaction, { restaurantId, id: userId }, role);
      }),
    expireSessions: () => database.deleteFrom('sessions').execute(),
    listRecords: (restaurantId, entityType) =>
      database
        .selectFrom(RECORD_TABLES[entityType].tableName)
        .selectAll()
        .where('restaurantId', '=', restaurantId)
        .$castTo<Change['record']>()
        .execute(),
  };
}
