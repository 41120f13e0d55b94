import type { Restaurant } from '@frimas/domain/records/restaurant';
import { findRestaurant } from '../database/records';
import { baseApi, createQueryFn } from './baseApi';

type RestaurantUpdater = (stored: Restaurant) => Partial<Restaurant>;

export const restaurantApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Applies an update to the stored record, so that a form opened earlier cannot revert another setting. */
    updateRestaurant: build.mutation<void, RestaurantUpdater>({
      queryFn: createQueryFn(({ saveRecords }, getUpdate) =>
        saveRecords(async transaction => {
          const stored = await findRestaurant(transaction);
          if (!stored) {
            throw new Error('updateRestaurant requires a stored restaurant');
          }
          const record = { ...stored, ...getUpdate(stored) };
          return [{ entityType: 'restaurant', record }];
        }),
      ),
    }),
  }),
});

export const { useUpdateRestaurantMutation } = restaurantApi;
