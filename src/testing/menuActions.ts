import type { Dish } from '@frimas/domain/records/dish';
import { createDish, DISH_ID } from '@frimas/domain/testing/factories';
import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import type { TestDevice } from './testDevice';

/** Creates or edits the dish `DISH_ID`, unless `overrides` has another id. */
export async function saveDish(
  device: TestDevice,
  overrides: Partial<Dish> = {},
) {
  const record = createDish({ id: DISH_ID, ...overrides });
  await device.runtime.saveRecords([{ entityType: 'dish', record }]);
  return record;
}

export async function openMenuTab(device: TestDevice) {
  const user = await renderApp(device);
  await user.press(await screen.findByLabelText('Menu'));
  await screen.findByText(/^\d+ plats?$|^Aucun plat au menu$|^Archivés$/);
  return user;
}
