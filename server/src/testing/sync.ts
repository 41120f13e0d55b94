import type {
  PullResponse,
  PushRequest,
  PushResponse,
} from '@frimas/domain/api/sync';
import type { EntityType, RecordByType } from '@frimas/domain/records/entities';
import { getInstant } from '../clock';
import { requestJson, type TestServer } from './testServer';

type Caller = { accessToken: string };

export function createPushRequest(
  { clock }: TestServer,
  changes: unknown[],
): PushRequest {
  return { deviceId: 'test-device', sentAt: getInstant(clock), changes };
}

export function pushChanges(
  testServer: TestServer,
  caller: Caller,
  changes: unknown[],
): Promise<PushResponse> {
  return requestJson(
    testServer,
    caller,
    'POST /sync/push',
    createPushRequest(testServer, changes),
  );
}

export function pushRecords(
  testServer: TestServer,
  caller: Caller,
  entityType: EntityType,
  records: object[],
): Promise<PushResponse> {
  return pushChanges(
    testServer,
    caller,
    records.map(record => ({ entityType, record })),
  );
}

export function pullPage(
  testServer: TestServer,
  caller: Caller,
  since?: string,
): Promise<PullResponse> {
  return requestJson(
    testServer,
    caller,
    since ? `GET /sync/pull?since=${since}` : 'GET /sync/pull',
  );
}

/** Returns the records of `entityType` in the page after `since`. */
export async function pullRecords<Type extends EntityType>(
  testServer: TestServer,
  caller: Caller,
  entityType: Type,
  since?: string,
): Promise<RecordByType[Type][]> {
  const { changes } = await pullPage(testServer, caller, since);
  return changes
    .filter(change => change.entityType === entityType)
    .map(change => change.record as RecordByType[Type]);
}
