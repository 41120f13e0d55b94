import type { Dish } from '@frimas/domain/records/dish';
import { MINUTE_MS } from '@frimas/domain/time/calendar';
import { recallApi } from '../store/recallApi';
import {
  createFakeBackend,
  createOwnerDevice,
  createTestDevice,
  OWNER_EMAIL,
  type TestDevice,
} from '../testing/testDevice';
import { savePeanutDish } from '../testing/traceabilityRecords';

let staleDevice: TestDevice;
let onlineDevice: TestDevice;
let dish: Dish;

beforeEach(async () => {
  const backend = createFakeBackend();
  staleDevice = await createOwnerDevice(backend);
  dish = await savePeanutDish(staleDevice, 'L-2231');
  await staleDevice.sync();
  onlineDevice = await createTestDevice(backend);
  await onlineDevice.signIn(OWNER_EMAIL);
  await onlineDevice.sync();
  staleDevice.network.setFaults({ isOffline: true });
});

async function editDish(device: TestDevice, fields: Partial<Dish>) {
  device.clock.advanceTime(MINUTE_MS);
  const [storedDish] = await device.listRecords('dish');
  await device.runtime.saveRecords([
    { entityType: 'dish', record: { ...storedDish, ...fields } },
  ]);
}

async function pushNewerEdit(fields: Partial<Dish>) {
  await editDish(onlineDevice, fields);
  await onlineDevice.sync();
}

/** Returns the dish as the other device then has it. */
async function reconnectStaleDevice() {
  staleDevice.network.setFaults({ isOffline: false, isResponseLost: false });
  await staleDevice.sync();
  await onlineDevice.sync();
  const [syncedDish] = await onlineDevice.listRecords('dish');
  return syncedDish;
}

test('hiding from Recall keeps a newer allergen', async () => {
  await pushNewerEdit({ allergens: ['peanuts', 'soy'] });
  staleDevice.clock.advanceTime(MINUTE_MS);

  await staleDevice.runtime.store.dispatch(
    recallApi.endpoints.hideDishes.initiate([dish.id]),
  );

  expect(await reconnectStaleDevice()).toMatchObject({
    visible: false,
    allergens: ['peanuts', 'soy'],
  });
});

test.each([
  { visible: false },
  { archived: true },
  { description: 'Spicy' },
  { ingredients: [] },
])('the edit %j keeps a newer allergen', async fields => {
  await pushNewerEdit({ allergens: ['peanuts', 'soy'] });

  await editDish(staleDevice, fields);

  expect(await reconnectStaleDevice()).toMatchObject({
    ...fields,
    allergens: ['peanuts', 'soy'],
  });
});

test('hiding keeps a newer lot', async () => {
  const ingredients = [{ ...dish.ingredients[0], lotOrOrigin: 'L-3000' }];
  await pushNewerEdit({ ingredients });

  await editDish(staleDevice, { visible: false });

  expect((await reconnectStaleDevice()).ingredients).toEqual(ingredients);
});

test('a new description does not show a dish that was hidden meanwhile', async () => {
  await pushNewerEdit({ visible: false });

  await editDish(staleDevice, { description: 'Spicy' });

  expect((await reconnectStaleDevice()).visible).toBe(false);
});

test('only the allergen that was turned off is removed', async () => {
  await pushNewerEdit({ allergens: ['peanuts', 'soy'] });

  await editDish(staleDevice, { allergens: [] });

  expect((await reconnectStaleDevice()).allergens).toEqual(['soy']);
});

test('the later edit wins a field that both devices changed', async () => {
  await pushNewerEdit({ name: 'Satay' });

  await editDish(staleDevice, { name: 'Noodles' });

  expect((await reconnectStaleDevice()).name).toBe('Noodles');
});

test('every queued save of a dish reaches the server', async () => {
  await pushNewerEdit({ name: 'Satay' });

  await editDish(staleDevice, { description: 'Spicy' });
  await editDish(staleDevice, { visible: false });

  expect(await reconnectStaleDevice()).toMatchObject({
    description: 'Spicy',
    visible: false,
  });
});

describe('after a lost push response', () => {
  beforeEach(async () => {
    await pushNewerEdit({ allergens: ['peanuts', 'soy'] });
    await editDish(staleDevice, { visible: false });
    staleDevice.network.setFaults({ isOffline: false, isResponseLost: true });
    await expect(staleDevice.sync()).rejects.toThrow();
  });

  test('the retry raises no superseded notice', async () => {
    await reconnectStaleDevice();

    const { database } = staleDevice.runtime;
    expect(
      await database.selectFrom('supersededEdit').selectAll().execute(),
    ).toEqual([]);
  });

  test('a field that is changed back reaches the server', async () => {
    await editDish(staleDevice, { visible: true });

    expect((await reconnectStaleDevice()).visible).toBe(true);
  });
});
