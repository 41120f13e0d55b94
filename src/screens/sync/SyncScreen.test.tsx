import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  createTestDevice,
  OWNER_EMAIL,
  type FakeBackend,
  type TestDevice,
} from '../../testing/testDevice';
import { saveAppliance, saveReading } from '../../testing/testRecords';

let backend: FakeBackend;
let device: TestDevice;

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
  await saveAppliance(device, { name: 'Chambre froide' });
});

async function openFailedRecord() {
  backend.setRole(device.getActor().userId, 'staff');
  for (let attempt = 0; attempt < 3; attempt++) {
    await device.sync();
  }
  const user = await renderApp(device);
  await user.press(await screen.findByLabelText('1 inscription refusée'));
  return user;
}

test('the offline bar counts the pending records', async () => {
  device.setOnline(false);
  await saveReading(device);

  await renderApp(device);

  expect(await screen.findByText('Hors ligne · 2 à envoyer')).toBeVisible();
});

test('a failed record shows the reason for its rejection', async () => {
  await openFailedRecord();

  expect(
    await screen.findByText('Votre rôle ne permet pas ce changement.'),
  ).toBeVisible();
});

test('retry pushes a failed record again', async () => {
  const user = await openFailedRecord();
  const { userId, restaurantId } = device.getActor();
  backend.setRole(userId, 'owner');

  await user.press(await screen.findByLabelText('Réessayer'));

  await waitFor(() =>
    expect(backend.listRecords(restaurantId, 'appliance')).toHaveLength(1),
  );
});

test('a confirmed discard deletes a failed record', async () => {
  const user = await openFailedRecord();

  await user.press(await screen.findByLabelText('Abandonner'));
  await user.press(screen.getByLabelText('Abandonner l’inscription'));
  await screen.findByText('Tout est synchronisé');

  expect(await device.listRecords('appliance')).toEqual([]);
});

test('a superseded edit shows a notice', async () => {
  await device.sync();
  const otherDevice = await createTestDevice(backend);
  await otherDevice.signIn(OWNER_EMAIL);
  await otherDevice.sync();
  await saveAppliance(device, { name: 'Earlier edit' });
  backend.clock.advanceTime(1000);
  await saveAppliance(otherDevice, { name: 'Later edit' });
  await otherDevice.sync();

  await renderApp(device);

  expect(
    await screen.findByText('1 modification a été remplacée'),
  ).toBeVisible();
});
