import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  OWNER_EMAIL,
  type FakeBackend,
  type TestDevice,
} from '../../testing/testDevice';
import { saveAppliance } from '../../testing/testRecords';

let backend: FakeBackend;
let device: TestDevice;

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
  await saveAppliance(device);
});

async function signInAfterExpiry(email: string) {
  backend.expireSessions();
  const user = await renderApp(device);
  await user.press(await screen.findByLabelText(/Session expirée/));
  await user.paste(await screen.findByLabelText('Courriel'), email);
  await user.press(screen.getByLabelText('Recevoir un code'));
  await fireEventAsync.changeText(
    await screen.findByLabelText('Code à 6 chiffres'),
    '123456',
  );
  return user;
}

test('an expired session keeps the tabs available', async () => {
  backend.expireSessions();

  await renderApp(device);
  await screen.findByLabelText(/Session expirée/);

  expect(screen.getByLabelText('Réglages')).toBeVisible();
});

test('signing in after expiry pushes the queued record', async () => {
  await signInAfterExpiry(OWNER_EMAIL);

  await waitFor(() =>
    expect(
      backend.listRecords(device.getActor().restaurantId, 'appliance'),
    ).toHaveLength(1),
  );
});

test('signing in after expiry returns to the tabs', async () => {
  await signInAfterExpiry(OWNER_EMAIL);

  expect(await screen.findByLabelText('Réglages')).toBeVisible();
});

test('cancelling the sign-in of another account keeps the queued record', async () => {
  const user = await signInAfterExpiry('other@frimas.example');

  await user.press(await screen.findByLabelText('Annuler'));

  expect(await device.listRecords('appliance')).toHaveLength(1);
});

test('confirming the sign-in of another account discards the queued record', async () => {
  const user = await signInAfterExpiry('other@frimas.example');

  await user.press(await screen.findByLabelText('Effacer et continuer'));
  await screen.findByLabelText('Créer le restaurant');

  expect(await device.listRecords('appliance')).toEqual([]);
});

test('a removed member is told that the queued record is kept', async () => {
  backend.removeMember(device.getActor().userId);

  await renderApp(device);

  expect(
    await screen.findByText(
      /1 inscription non synchronisée reste sur ce téléphone/,
    ),
  ).toBeVisible();
});
