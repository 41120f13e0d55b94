import type { Delivery } from '@frimas/domain/records/delivery';
import { DEFAULT_TIMEZONE } from '@frimas/domain/records/restaurant';
import { createDelivery, createDish } from '@frimas/domain/testing/factories';
import { createIngredient } from '@frimas/domain/testing/ingredients';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import type { TestDevice } from './testDevice';

/** Saves today's delivery of lot L-2231 of Peanuts. */
export async function saveDelivery(
  device: TestDevice,
  overrides: Partial<Delivery> = {},
) {
  const nowMs = device.clock.getNowMs();
  const record = createDelivery({
    loggedBy: device.getActor().userId,
    date: getLocalDate(nowMs, DEFAULT_TIMEZONE),
    createdAt: new Date(nowMs).toISOString(),
    ...overrides,
  });
  await device.runtime.saveRecords([{ entityType: 'delivery', record }]);
  return record;
}

export async function savePeanutDish(
  device: TestDevice,
  lotOrOrigin: string,
  name = 'Pad thai',
) {
  const record = createDish({
    name,
    ingredients: [createIngredient({ lotOrOrigin })],
  });
  await device.runtime.saveRecords([{ entityType: 'dish', record }]);
  return record;
}
