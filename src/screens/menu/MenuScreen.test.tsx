import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { openMenuTab, saveDish } from '../../testing/menuActions';
import type { TestUser } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  type FakeBackend,
  type TestDevice,
} from '../../testing/testDevice';

const UNSYNCED_NOTICE = 'Les clients ne voient pas encore vos changements';

let backend: FakeBackend;
let device: TestDevice;

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
});

async function savePublication(menuPublished: boolean) {
  const record = { id: device.getActor().restaurantId, menuPublished };
  await device.runtime.saveRecords([{ entityType: 'menuPublication', record }]);
}

describe('for an owner', () => {
  test('a pending change shows that diners do not see it yet', async () => {
    device.setOnline(false);
    await saveDish(device);

    await openMenuTab(device);

    expect(await screen.findByText(UNSYNCED_NOTICE)).toBeVisible();
  });

  test('a failed change shows that diners do not see it yet', async () => {
    await saveDish(device);
    backend.setRole(device.getActor().userId, 'staff');
    for (let attempt = 0; attempt < 3; attempt++) {
      await device.sync();
    }

    await openMenuTab(device);

    expect(await screen.findByText(UNSYNCED_NOTICE)).toBeVisible();
    expect(
      screen.getByText('Le serveur a refusé un changement.'),
    ).toBeVisible();
  });

  test('a synced menu shows no notice', async () => {
    await saveDish(device);
    await device.sync();

    await openMenuTab(device);

    expect(screen.queryByText(UNSYNCED_NOTICE)).toBeNull();
  });

  test('a pending unpublish shows that diners still see the menu', async () => {
    await savePublication(true);
    await device.sync();
    device.setOnline(false);
    await savePublication(false);

    await openMenuTab(device);

    expect(
      await screen.findByText('Les clients voient encore le menu'),
    ).toBeVisible();
  });

  test('publishing stops at a dish that declares no allergen', async () => {
    await saveDish(device, { allergens: [] });
    const user = await openMenuTab(device);

    await user.press(await screen.findByLabelText('Publier le menu'));
    await screen.findByText('1 plat ne déclare aucun allergène');

    expect(await device.listRecords('menuPublication')).toEqual([]);
  });

  test('a restored dish is hidden', async () => {
    await saveDish(device, { archived: true });
    const user = await openMenuTab(device);

    await user.press(await screen.findByText('Restaurer'));
    await screen.findByText(/^Plat restauré/);

    expect(await device.listRecords('dish')).toMatchObject([
      { archived: false, visible: false },
    ]);
  });
});

describe('for staff', () => {
  let user: TestUser;

  beforeEach(async () => {
    await saveDish(device);
    await saveDish(device, {
      id: randomUUID(),
      name: 'Soupe à l’orge',
      allergens: [],
    });
    await device.sync();
    user = await openMenuTab(await createStaffDevice(backend, device));
  });

  test('there is no editing control', () => {
    expect(
      screen.queryAllByLabelText(/Ajouter un plat|Publier|Réorganiser/),
    ).toEqual([]);
  });

  test('the filter marks a dish that declares the allergen', async () => {
    await user.press(screen.getByLabelText('Arachides'));

    expect(screen.getByText('Contient : Arachides')).toBeVisible();
  });

  test('the filter refers any other dish to the kitchen', async () => {
    await user.press(screen.getByLabelText('Arachides'));

    expect(screen.getByText('Non déclaré : vérifiez en cuisine')).toBeVisible();
  });

  test('the filter points out a name that suggests an undeclared allergen', async () => {
    await user.press(screen.getByLabelText('Gluten'));

    expect(
      screen.getByText('Possible dans : Soupe à l’orge. Vérifiez en cuisine.'),
    ).toBeVisible();
  });

  test('a search narrows the list', async () => {
    await user.paste(screen.getByLabelText(/^Chercher un plat/), 'SOUPE');

    expect(await screen.findByText('1 plat')).toBeVisible();
  });
});
