import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  createTestDevice,
  OWNER_EMAIL,
} from '../../testing/testDevice';

async function renderFailedInitialPull() {
  const backend = createFakeBackend();
  await createOwnerDevice(backend);
  const device = await createTestDevice(backend);
  await device.signIn(OWNER_EMAIL);
  device.network.setFaults({ isOffline: true });
  const user = await renderApp(device);
  await screen.findByText('Téléchargement interrompu');
  return { device, user };
}

test('the tabs are hidden until the initial pull completes', async () => {
  await renderFailedInitialPull();

  expect(screen.queryByLabelText('Réglages')).toBeNull();
});

test('a successful retry of the initial pull shows the tabs', async () => {
  const { device, user } = await renderFailedInitialPull();
  device.network.setFaults({});

  await user.press(screen.getByLabelText('Réessayer'));

  expect(await screen.findByLabelText('Réglages')).toBeVisible();
});
