import { createAppliance } from '@frimas/domain/testing/factories';
import { createRestaurant, signIn } from './flows/account';
import { getTodayRow, logReading, typeTemperature } from './flows/readings';
import { expect, test } from './support/fixtures';

test('acceptance check 1: Today asks a new owner to add an appliance', async ({
  openDevice,
  readSignInCode,
}) => {
  const { page } = await openDevice();

  await signIn(page, 'marie@example.com', readSignInCode);
  await createRestaurant(page);

  await expect(
    page.getByText('Ajoutez un appareil pour commencer le registre.'),
  ).toBeVisible();
});

test('acceptance check 2: a new fridge is listed with the default range', async ({
  openDevice,
  owner,
}) => {
  const { page } = await openDevice(owner);
  await page.getByRole('tab', { name: 'Appareils' }).click();
  await page
    .getByRole('button', { name: 'Ajouter un appareil' })
    .last()
    .click();

  await page.getByRole('textbox', { name: 'Nom' }).fill('Walk-in');
  await page.getByRole('radio', { name: 'Réfrigérateur' }).click();
  await expect(page.getByRole('textbox', { name: 'Minimum' })).toHaveValue('');
  await expect(page.getByRole('textbox', { name: 'Maximum' })).toHaveValue('4');
  await page.getByRole('button', { name: 'Enregistrer', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Walk-in' })).toContainText(
    '4 °C ou moins',
  );
});

test('a double tap on Keep types nothing for the next appliance', async ({
  openDevice,
  environment,
  owner,
  clock,
}) => {
  await environment.api.pushChanges(
    owner,
    ['Soup kettle', 'Steam table'].map(name => ({
      entityType: 'appliance',
      record: createAppliance({
        name,
        type: 'hot-holding',
        minC: 60,
        maxC: null,
        createdAt: clock.getInstant(),
      }),
    })),
  );
  const { page } = await openDevice(owner);
  await getTodayRow(page, 'Soup kettle').click();
  await typeTemperature(page, '120');
  await page.getByRole('button', { name: 'Enregistrer et suivant' }).click();
  const nextHeading = page.getByRole('heading', { name: 'Steam table' });

  await page.getByRole('button', { name: 'Conserver' }).click();
  await nextHeading.waitFor();
  await page.mouse.down();
  await page.mouse.up();

  await expect(page.getByLabel('Aucune température saisie')).toBeVisible();
});

test.describe('with a fridge', () => {
  test.beforeEach(async ({ environment, owner, clock }) => {
    await environment.api.pushChanges(owner, [
      {
        entityType: 'appliance',
        record: createAppliance({
          name: 'Walk-in',
          createdAt: clock.getInstant(),
        }),
      },
    ]);
  });

  test('acceptance check 3: a reading logged offline reaches a second device', async ({
    openDevice,
    owner,
    staff,
  }) => {
    const staffDevice = await openDevice(staff);
    const ownerDevice = await openDevice(owner);
    const row = getTodayRow(staffDevice.page, 'Walk-in');
    await row.waitFor();

    await staffDevice.setOffline(true);
    await logReading(staffDevice.page, 'Walk-in', '3,5');
    await expect(row).toContainText('En attente');
    await staffDevice.setOffline(false);

    await expect(row).toContainText('Synchronisé', { timeout: 30_000 });
    await expect(getTodayRow(ownerDevice.page, 'Walk-in')).toContainText(
      '3,5 °C',
    );
  });

  test('a pending reading survives an app restart', async ({
    openDevice,
    owner,
  }) => {
    const device = await openDevice(owner);
    const row = getTodayRow(device.page, 'Walk-in');
    await row.waitFor();
    await device.setOffline(true);
    await logReading(device.page, 'Walk-in', '3,5');
    await expect(row).toContainText('En attente');

    await device.restartApp();

    await expect(row).toContainText(/3,5\s°C.*En attente/);
  });

  test('acceptance check 4: 7 °C needs a corrective action before History lists it as out of range', async ({
    openDevice,
    owner,
  }) => {
    const { page } = await openDevice(owner);
    const sheet = page.getByRole('dialog');

    await logReading(page, 'Walk-in', '7');
    await sheet.getByRole('button', { name: 'Enregistrer' }).click();
    await expect(sheet).toContainText('Choisissez une mesure corrective.');
    await sheet.getByRole('radio', { name: 'Aliments déplacés' }).click();
    await sheet.getByRole('button', { name: 'Enregistrer' }).click();

    await page.getByRole('tab', { name: 'Historique' }).click();
    await page.getByRole('button', { name: 'Période' }).waitFor();
    await expect(page.getByRole('button', { name: 'Walk-in' })).toContainText(
      /7,0\s°C.*Aliments déplacés.*Hors limites/,
    );
  });

  test('acceptance check 11: staff have neither Add in Appliances nor Export in History', async ({
    openDevice,
    staff,
  }) => {
    const { page } = await openDevice(staff);

    await page.getByRole('tab', { name: 'Appareils' }).click();

    await expect(page.getByText('Aucun relevé')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Ajouter' })).toHaveCount(0);

    await page.getByRole('tab', { name: 'Historique' }).click();

    await expect(page.getByText('Le registre est vide')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Exporter' })).toHaveCount(0);
  });
});
