import { patchAccount } from '../api/account';
import { requestRestaurantDeletion } from '../api/restaurants';
import { createAppThunk } from './createAppThunk';

export const changeDisplayName = createAppThunk(
  'account/changeDisplayName',
  async ({ accountManager, syncScheduler }, displayName: string) => {
    await patchAccount(accountManager.getSession().accountClient, {
      displayName,
    });
    await accountManager.updateProfile({ displayName });
    syncScheduler.requestSync();
  },
);

/** Discards queued records too: the screen warns first. */
export const deleteAccount = createAppThunk(
  'account/deleteAccount',
  async ({ accountManager }) => {
    await accountManager.deleteAccount();
    await accountManager.signOut();
  },
);

export const deleteRestaurant = createAppThunk(
  'account/deleteRestaurant',
  async ({ accountManager }) => {
    await requestRestaurantDeletion(
      accountManager.getSession().restaurantClient,
    );
    await accountManager.clearRestaurant();
  },
);
