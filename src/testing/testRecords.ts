import type { Appliance } from '@frimas/domain/records/appliance';
import type { Reading } from '@frimas/domain/records/reading';
import {
  APPLIANCE_ID,
  createAppliance,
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
