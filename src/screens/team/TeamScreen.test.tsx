import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../testing/pressButton';
import { renderApp } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  STAFF_EMAIL,
  type FakeBackend,
  type TestDevice,
} from '../../testing/testDevice';

let backend: FakeBackend;
let device: TestDevice;

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
  const staffDevice = await createStaffDevice(backend, device);
  await device.sync();
  backend.routes['GET /members'] = () => ({
    members: [
      {
        id: staffDevice.getActor().userId,
        displayName: 'Test cook',
        role: 'staff',
        isNameOnly: false,
        email: STAFF_EMAIL,
        lastSyncedAt: '2026-02-27T19:30:00.000Z',
      },
    ],
  });
  await renderApp(device);
  await pressButton('Réglages');
  await pressButton(/^Membres/);
});

test('the shared invitation contains the invite code', async () => {
  const [{ inviteCode }] = backend.listRecords(
    device.getActor().restaurantId,
    'restaurant',
  );
  const shareText = jest.spyOn(device.services.sharing, 'shareText');

  await pressButton('Partager le code');

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining(inviteCode!));
});

test("the removal dialog shows the member's last sync", async () => {
  await pressButton('Test cook, Personnel');

  await pressButton('Retirer de l’équipe');

  expect(await screen.findByLabelText('Retirer Test cook?')).toHaveTextContent(
    /Dernière synchronisation : 27 févr\., 14 h 30/,
  );
});

test('removal is disabled offline', async () => {
  await pressButton('Test cook, Personnel');

  await act(async () => device.setOnline(false));

  expect(screen.getByLabelText('Retirer de l’équipe')).toBeDisabled();
});

test('a failed promotion shows the failure in the dialog', async () => {
  await pressButton('Test cook, Personnel');
  await pressButton('Nommer exploitant');
  device.network.setFaults({ isOffline: true });

  await pressButton('Confirmer');

  expect(
    await screen.findByText(/Impossible de joindre le serveur/),
  ).toBeVisible();
});

test('the last owner cannot change role', async () => {
  await pressButton('Test owner (vous), Exploitant');
  await screen.findByText(/Vous êtes le seul exploitant/);

  expect(screen.queryByLabelText('Retirer le rôle d’exploitant')).toBeNull();
});

test('a demotion closes the owner-only screen', async () => {
  await screen.findByText('Code d’invitation');

  await act(async () => backend.setRole(device.getActor().userId, 'staff'));

  expect(await screen.findByLabelText('Se déconnecter')).toBeVisible();
});
