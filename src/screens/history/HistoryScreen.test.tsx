import {
  createAppliance,
  createMaintenanceEvent,
  createReading,
} from '@frimas/domain/testing/factories';
import { HOUR_MS } from '@frimas/domain/time/calendar';
import { screen } from '@testing-library/react-native';
import { upsertRecords } from '../../database/upsertRecords';
import { renderApp } from '../../testing/renderApp';
import { createOwnerDevice, type TestDevice } from '../../testing/testDevice';
import { saveAppliance, saveReading } from '../../testing/testRecords';

let device: TestDevice;

beforeEach(async () => {
  device = await createOwnerDevice();
  await saveAppliance(device);
  await saveReading(device);
  device.setOnline(false);
});

async function openHistory() {
  const user = await renderApp(device);
  await user.press(await screen.findByLabelText('Historique'));
  return user;
}

test('an archived appliance can be used as a filter', async () => {
  const appliance = await saveAppliance(
    device,
    createAppliance({ name: 'Old fridge', archived: true }),
  );
  await saveReading(device, { applianceId: appliance.id, valueC: 1 });
  const user = await openHistory();

  await user.press(await screen.findByLabelText('Appareil'));
  await user.press(await screen.findByLabelText('Old fridge, Archivé'));

  await screen.findByText('1,0 °C');
  expect(screen.queryByText('3,5 °C')).toBeNull();
});

test('filters that match nothing can be cleared', async () => {
  const user = await openHistory();

  await user.press(await screen.findByLabelText('Hors limites'));
  await user.press(await screen.findByLabelText('Effacer les filtres'));

  expect(await screen.findByText('3,5 °C')).toBeOnTheScreen();
});

test('an entry shows the limits that applied when it was taken', async () => {
  await saveAppliance(device, { maxC: 2 });
  const user = await openHistory();

  await user.press(await screen.findByText('3,5 °C'));

  expect(await screen.findByText('4 °C ou moins')).toBeOnTheScreen();
});

test('an entry flagged for clock skew gives the size of the skew', async () => {
  await upsertRecords(
    device.runtime.database,
    'reading',
    [createReading({ clockSkewMs: -1.5 * HOUR_MS })],
    'synced',
  );
  const user = await openHistory();

  await user.press(await screen.findByText('Horloge décalée'));

  expect(await screen.findByText('En retard de 1 h 30 min')).toBeOnTheScreen();
});

describe('maintenance scheduled after today', () => {
  const description = 'Visite du frigoriste';

  beforeEach(() =>
    upsertRecords(
      device.runtime.database,
      'maintenanceEvent',
      [
        createMaintenanceEvent({
          kind: 'scheduled',
          date: '2026-03-03',
          description,
        }),
      ],
      'synced',
    ),
  );

  test('is omitted while no filter is set', async () => {
    await openHistory();

    await screen.findByText('3,5 °C');

    expect(screen.queryByText(description)).toBeNull();
  });

  test('is listed under the maintenance filter', async () => {
    const user = await openHistory();

    await user.press(await screen.findByLabelText('Type'));
    await user.press(await screen.findByLabelText('Entretien'));

    expect(await screen.findByText(description)).toBeOnTheScreen();
  });
});
