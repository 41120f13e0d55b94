import { sortDishes } from '@frimas/domain/menu/menuOrder';
import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { openMenuTab, saveDish } from '../../testing/menuActions';
import type { TestUser } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  createTestDevice,
  OWNER_EMAIL,
  type FakeBackend,
  type TestDevice,
} from '../../testing/testDevice';

let backend: FakeBackend;
let device: TestDevice;
let user: TestUser;

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
  await saveDish(device);
  await saveDish(device, { id: randomUUID(), name: 'Soupe', sortOrder: 1 });
  await device.sync();
  // Without the long poll, only the save itself pulls another device's edit.
  device.network.setFaults({ isOffline: true, url: '/events' });
  user = await openMenuTab(device);
  await user.press(await screen.findByLabelText('Réorganiser'));
  await user.press(await screen.findByLabelText(/^Monter\s: Soupe$/));
});

test("reordering keeps another device's allergen change", async () => {
  const otherDevice = await createTestDevice(backend);
  await otherDevice.signIn(OWNER_EMAIL);
  await otherDevice.sync();
  await saveDish(otherDevice, { allergens: ['peanuts', 'fish'] });
  await otherDevice.sync();

  await user.press(screen.getByLabelText('Enregistrer'));
  await screen.findByText('Ordre enregistré');

  expect(sortDishes(await device.listRecords('dish'))).toMatchObject([
    { name: 'Soupe' },
    { name: 'Pad thai', allergens: ['peanuts', 'fish'] },
  ]);
});

test('reordering saves nothing when the pull fails', async () => {
  await act(async () =>
    device.network.setFaults({ errorCode: 'internal_error' }),
  );

  await user.press(screen.getByLabelText('Enregistrer'));
  await screen.findByText(/serveur/);

  expect(sortDishes(await device.listRecords('dish'))).toMatchObject([
    { name: 'Pad thai' },
    { name: 'Soupe' },
  ]);
});
