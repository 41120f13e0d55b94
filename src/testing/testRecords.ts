import type { Appliance } from '@frimas/domain/records/appliance';
import type { CleaningTask } from '@frimas/domain/records/cleaningTask';
import type { Reading } from '@frimas/domain/records/reading';
import {
  APPLIANCE_ID,
  createAppliance,
  createCleaningTask,
  createReading,
} from '@frimas/domain/testing/factories';
import type { TestDevice } from './testDevice';

/** Creates or edits the appliance `APPLIANCE_ID`, unless `overrides` has another id. */
export async function saveAppliance(
  device: TestDevice,
  overrides: Partial<Appliance> = {},
) {
  const record = createAppliance({ id: APPLIANCE_ID, ...overrides });
  await device.runtime.saveRecords([{ entityType: 'appliance', record }]);
  return record;
}

/** Logs a reading of `APPLIANCE_ID`, taken now by the signed-in user. */
export async function saveReading(
  device: TestDevice,
  overrides: Partial<Reading> = {},
) {
  const now = new Date(device.clock.getNowMs()).toISOString();
  const record = createReading({
    takenBy: device.getActor().userId,
    takenAt: now,
    createdAt: now,
    ...overrides,
  });
  await device.runtime.saveRecords([{ entityType: 'reading', record }]);
  return record;
}

/** Creates a daily task now. */
export async function saveTask(
  device: TestDevice,
  overrides: Partial<CleaningTask> = {},
) {
  const record = createCleaningTask({
    createdAt: new Date(device.clock.getNowMs()).toISOString(),
    ...overrides,
  });
  await device.runtime.saveRecords([{ entityType: 'cleaningTask', record }]);
  return record;
}
