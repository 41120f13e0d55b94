import type { ExportFormat, ExportRequest } from '@frimas/domain/api/exports';
import type { EntityType } from '@frimas/domain/records/entities';
import {
  APPLIANCE_ID,
  createAppliance,
  createCleaningTask,
  createMember,
  STAFF_ID,
  TASK_ID,
} from '@frimas/domain/testing/factories';
import { signUpOwner } from '../../testing/accounts';
import { pushRecords } from '../../testing/sync';
import { sendRequest, type TestServer } from '../../testing/testServer';

export const MARCH_REQUEST: ExportRequest = {
  startDate: '2026-03-01',
  endDate: '2026-03-31',
  locale: 'en',
};

/** Creates a restaurant with the member, appliance and task that the record factories refer to. */
export async function createTestLogbook(
  testServer: TestServer,
  cookName = 'Test cook',
) {
  const owner = await signUpOwner(testServer);

  async function addRecords(entityType: EntityType, ...records: object[]) {
    const { results } = await pushRecords(
      testServer,
      owner,
      entityType,
      records,
    );
    expect(results.filter(({ status }) => status !== 'accepted')).toEqual([]);
  }

  function requestExport(format: ExportFormat, overrides = {}) {
    return sendRequest(testServer, owner, `POST /exports/${format}`, {
      ...MARCH_REQUEST,
      ...overrides,
    });
  }

  await addRecords(
    'member',
    createMember({ id: STAFF_ID, displayName: cookName }),
  );
  await addRecords('appliance', createAppliance({ id: APPLIANCE_ID }));
  await addRecords('cleaningTask', createCleaningTask({ id: TASK_ID }));
  return { owner, addRecords, requestExport };
}

export type TestLogbook = Awaited<ReturnType<typeof createTestLogbook>>;
