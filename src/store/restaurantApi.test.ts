import type { Restaurant } from '@frimas/domain/records/restaurant';
import { createOwnerDevice } from '../testing/testDevice';
import { restaurantApi } from './restaurantApi';

test('concurrent updates of different fields are both kept', async () => {
  const device = await createOwnerDevice();
  const updateRestaurant = (update: Partial<Restaurant>) =>
    device.runtime.store
      .dispatch(restaurantApi.endpoints.updateRestaurant.initiate(() => update))
      .unwrap();

  await Promise.all([
    updateRestaurant({ closedDates: ['2027-12-25'] }),
    updateRestaurant({ taskReminderTime: '21:00' }),
  ]);

  expect(await device.listRecords('restaurant')).toMatchObject([
    { closedDates: ['2027-12-25'], taskReminderTime: '21:00' },
  ]);
});
