import type { Reading } from '@frimas/domain/records/reading';
import { createReading } from '@frimas/domain/testing/factories';
import type { TestDevice } from '../../src/testing/testDevice';

/** Saves `readingCount` readings in one transaction. */
export function saveReadings(
  device: TestDevice,
  readingCount: number,
  overrides: Partial<Reading> = {},
) {
  const now = new Date(device.clock.getNowMs()).toISOString();
  const fields = {
    takenBy: device.getActor().userId,
    takenAt: now,
    createdAt: now,
    ...overrides,
  };
  return device.runtime.saveRecords(
    Array.from({ length: readingCount }, () => ({
      entityType: 'reading',
      record: createReading(fields),
    })),
  );
}

/** Returns the number of readings in each `syncState` that has any. */
export async function countReadingsByState(device: TestDevice) {
  const counts: Record<string, number> = {};
  for (const { syncState } of await device.listRecords('reading')) {
    counts[syncState] = (counts[syncState] ?? 0) + 1;
  }
  return counts;
}
