import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  type TestDevice,
} from '../../testing/testDevice';
import { saveAppliance, saveReading } from '../../testing/testRecords';

async function openSettings(device: TestDevice) {
  const user = await renderApp(device);
  await user.press(await screen.findByLabelText('Réglages'));
  await screen.findByLabelText('Se déconnecter');
  return user;
}

test('staff see no team section', async () => {
  const backend = createFakeBackend();

  await openSettings(
    await createStaffDevice(backend, await createOwnerDevice(backend)),
  );

  expect(screen.queryByText('Équipe')).toBeNull();
});

test('a language change applies immediately', async () => {
  const user = await openSettings(await createOwnerDevice());

  await user.press(screen.getByLabelText('English'));

  expect(await screen.findByLabelText('Sign out')).toBeVisible();
});

test('sign-out warns with the count of unsynced records', async () => {
  const device = await createOwnerDevice();
  device.setOnline(false);
  await saveAppliance(device);
  await saveReading(device);
  const user = await openSettings(device);

  await user.press(screen.getByLabelText('Se déconnecter'));

  expect(
    await screen.findByText(/2 inscriptions ne sont pas synchronisées/),
  ).toBeVisible();
});
