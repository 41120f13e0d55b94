import { createMaintenanceEvent } from '@frimas/domain/testing/factories';
import { DAY_MS } from '@frimas/domain/time/calendar';
import { act, screen } from '@testing-library/react-native';
import { holdResponse } from '../../testing/holdResponse';
import { pressButton } from '../../testing/pressButton';
import { renderApp, type TestUser } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  type FakeBackend,
  type TestDevice,
} from '../../testing/testDevice';
import { saveAppliance, saveReading } from '../../testing/testRecords';

let backend: FakeBackend;
let ownerDevice: TestDevice;
let user: TestUser;

beforeEach(async () => {
  backend = createFakeBackend();
  ownerDevice = await createOwnerDevice(backend);
});

async function openSetting(device: TestDevice, label: string | RegExp) {
  user = await renderApp(device);
  await pressButton('Réglages');
  await pressButton(label);
}

test('a new display name appears in Settings', async () => {
  await openSetting(ownerDevice, /^Modifier le profil/);

  await user.paste(await screen.findByLabelText('Votre nom'), 'Marie Roy');
  await pressButton('Enregistrer');

  expect(await screen.findByText('Marie Roy')).toBeVisible();
});

test('a slow profile save leaves open the screen that was opened meanwhile', async () => {
  await openSetting(ownerDevice, /^Modifier le profil/);
  const heldResponse = holdResponse(backend, 'PATCH /account');
  await pressButton('Enregistrer');
  const releaseResponse = await heldResponse;
  await pressButton('Supprimer mon compte');

  await act(async () => releaseResponse());
  await screen.findByText('Profil enregistré');

  expect(screen.getByLabelText('Supprimer le restaurant')).toBeVisible();
});

test('a region is saved as its IANA time zone', async () => {
  await openSetting(ownerDevice, /^Renseignements/);

  await pressButton('Fuseau horaire, Heure de l’Est');
  await pressButton(/^Basse-Côte-Nord/);
  await pressButton('Enregistrer');
  await screen.findByText('Restaurant enregistré');

  expect(await ownerDevice.listRecords('restaurant')).toMatchObject([
    { timezone: 'America/Blanc-Sablon' },
  ]);
});

describe('account deletion', () => {
  async function openDeleteAccount(device: TestDevice) {
    await openSetting(device, /^Modifier le profil/);
    await pressButton('Supprimer mon compte');
  }

  test('warns with the count of unsynced records', async () => {
    await saveAppliance(ownerDevice);
    await ownerDevice.sync();
    const staffDevice = await createStaffDevice(backend, ownerDevice);
    staffDevice.setOnline(false);
    await saveReading(staffDevice);

    await openDeleteAccount(staffDevice);

    expect(
      await screen.findByText(/1 inscription n’est pas synchronisée/),
    ).toBeVisible();
  });

  test('asks the last owner to appoint another', async () => {
    await openDeleteAccount(ownerDevice);

    expect(
      await screen.findByLabelText('Nommer un autre exploitant'),
    ).toBeVisible();
  });

  test("keeps the device's data when the request fails", async () => {
    const staffDevice = await createStaffDevice(backend, ownerDevice);
    await openDeleteAccount(staffDevice);
    await pressButton('Continuer');
    staffDevice.network.setFaults({ isOffline: true });

    await pressButton('Supprimer pour de bon');
    await screen.findByText(/Impossible de joindre le serveur/);

    expect(await staffDevice.listRecords('restaurant')).toHaveLength(1);
  });
});

describe('restaurant deletion', () => {
  beforeEach(() => {
    backend.routes['DELETE /restaurant'] = jest.fn();
  });

  async function openDeleteRestaurant() {
    await openSetting(ownerDevice, /^Renseignements/);
    await pressButton('Supprimer le restaurant');
  }

  async function confirmDeletion(typedName: string) {
    await pressButton('Continuer');
    await user.paste(
      await screen.findByLabelText(/^Pour confirmer/),
      typedName,
    );
    await pressButton('Supprimer pour de bon');
  }

  test('sends no request when the typed name differs', async () => {
    await openDeleteRestaurant();

    await confirmDeletion('Test');
    await screen.findByText('Ce n’est pas le nom du restaurant.');

    expect(backend.routes['DELETE /restaurant']).not.toHaveBeenCalled();
  });

  test("clears the device's records", async () => {
    await openDeleteRestaurant();

    await confirmDeletion('test restaurant');
    await screen.findByText('Restaurant supprimé');

    expect(await ownerDevice.listRecords('restaurant')).toEqual([]);
  });

  test("offers an export that starts at the restaurant's creation", async () => {
    await openDeleteRestaurant();
    await act(async () => ownerDevice.clock.advanceTime(100 * DAY_MS));

    await pressButton('Exporter le registre');

    expect(await screen.findByText(/^2 mars 2026/)).toBeVisible();
  });

  test.each([
    ['done', '2025-11-20', /^20 nov. 2025/],
    ['scheduled', '2026-09-15', /^15 sept. 2026/],
  ] as const)(
    'offers an export that covers maintenance %s on %s',
    async (kind, date, expectedText) => {
      const appliance = await saveAppliance(ownerDevice);
      const record = createMaintenanceEvent({
        applianceId: appliance.id,
        kind,
        date,
      });
      await ownerDevice.runtime.saveRecords([
        { entityType: 'maintenanceEvent', record },
      ]);
      await openDeleteRestaurant();

      await pressButton('Exporter le registre');

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  test('is unavailable while the restaurant has another owner', async () => {
    const staffDevice = await createStaffDevice(backend, ownerDevice);
    backend.setRole(staffDevice.getActor().userId, 'owner');
    await ownerDevice.sync();

    await openDeleteRestaurant();

    expect(
      await screen.findByText('Ce restaurant a d’autres exploitants'),
    ).toBeVisible();
  });
});
