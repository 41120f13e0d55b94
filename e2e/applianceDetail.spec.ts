import {
  APPLIANCE_ID,
  createAppliance,
  createMaintenanceEvent,
  createReading,
} from '@frimas/domain/testing/factories';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ environment, owner }) => {
  const appliance = createAppliance({
    id: APPLIANCE_ID,
    maintenanceEveryDays: 90,
    createdAt: '2027-01-04T14:00:00.000Z',
  });
  const readings = [
    { takenAt: '2027-01-25T14:00:00.000Z', valueC: 1 },
    {
      takenAt: '2027-02-11T14:00:00.000Z',
      valueC: 7,
      correctiveAction: 'doorClosed' as const,
    },
    { takenAt: '2027-02-17T13:00:00.000Z', valueC: 3.5 },
  ].map(fields =>
    createReading({
      ...fields,
      createdAt: fields.takenAt,
      takenBy: owner.user.id,
    }),
  );
  await environment.api.pushChanges(owner, [
    { entityType: 'appliance', record: appliance },
    ...readings.map(record => ({ entityType: 'reading' as const, record })),
  ]);
});

async function openApplianceDetail(page: Page) {
  await page.getByRole('tab', { name: 'Appareils' }).click();
  await page.getByRole('button', { name: /Walk-in.*Dernier relevé/ }).click();
}

function getChart(page: Page) {
  return page.getByRole('img', { name: 'Graphique des températures' });
}

test('acceptance check 9: maintenance done today is next due in 90 days', async ({
  openDevice,
  staff,
}) => {
  const { page } = await openDevice(staff);
  await openApplianceDetail(page);
  await expect(page.getByText('4 avr. 2027 · Tous les 90 jours')).toBeVisible();

  await page.getByRole('button', { name: 'Noter un entretien' }).click();
  await page.getByRole('button', { name: 'Enregistrer' }).click();

  await expect(page.getByText('17 févr. 2027 · Samuel')).toBeVisible();
  await expect(page.getByText('18 mai 2027 · Tous les 90 jours')).toBeVisible();
});

test('the maintenance log loads its older entries on request', async ({
  environment,
  openDevice,
  owner,
}) => {
  const events = [1, 2, 3, 4, 5, 6, 7].map(day =>
    createMaintenanceEvent({
      date: `2027-02-0${day}`,
      createdAt: `2027-02-0${day}T14:00:00.000Z`,
      doneBy: owner.user.id,
    }),
  );
  await environment.api.pushChanges(
    owner,
    events.map(record => ({ entityType: 'maintenanceEvent' as const, record })),
  );
  const { page } = await openDevice(owner);
  await openApplianceDetail(page);
  await expect(page.getByText('Condenser cleaned')).toHaveCount(5);

  await page
    .getByRole('button', { name: 'Afficher les 7 inscriptions' })
    .click();

  await expect(page.getByText('Condenser cleaned')).toHaveCount(7);
});

test('the chart’s accessible name summarizes the selected period', async ({
  openDevice,
  owner,
}) => {
  const { page } = await openDevice(owner);
  await openApplianceDetail(page);

  await page.getByRole('radio', { name: '30 jours' }).click();

  await expect(getChart(page)).toHaveAccessibleName(
    'Graphique des températures. Relevés : 3. Plus basse : 1,0 °C. Plus haute : 7,0 °C. Hors limites : 1.',
  );
});

test('a horizontal drag on the chart shows the nearest reading', async ({
  openDevice,
  owner,
}) => {
  const { page } = await openDevice(owner);
  await openApplianceDetail(page);
  await getChart(page).hover();
  const { x, y, height } = (await getChart(page).boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + 50, y + height / 2, { steps: 5 });
  await page.mouse.up();

  await expect(
    page.getByRole('button', { name: '11 févr., 9 h 00' }),
  ).toContainText('7,0 °C');
});
