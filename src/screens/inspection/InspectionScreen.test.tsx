import { DAY_MS } from '@frimas/domain/time/calendar';
import { act, screen, within } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import { createOwnerDevice, type TestDevice } from '../../testing/testDevice';
import { saveAppliance, saveReading } from '../../testing/testRecords';

let device: TestDevice;

// The only reading, and the last sync, are on Monday, March 2. The tests run on Thursday.
beforeEach(async () => {
  device = await createOwnerDevice();
  await saveAppliance(device);
  await saveReading(device, { valueC: 7, correctiveAction: 'foodMoved' });
  await device.sync();
  device.clock.advanceTime(3 * DAY_MS);
});

async function openInspection() {
  const user = await renderApp(device);
  await user.press(await screen.findByLabelText('Vue d’inspection'));
  return user;
}

test('a synced device shows a missed day as having no record', async () => {
  await openInspection();

  expect(
    await screen.findByLabelText('Walk-in, mardi 3 mars, Aucune inscription'),
  ).toBeOnTheScreen();
});

test('an offline device marks the days since its last sync as not synced', async () => {
  device.setOnline(false);

  await openInspection();

  expect(
    await screen.findByLabelText('Walk-in, mardi 3 mars, Non synchronisé'),
  ).toBeOnTheScreen();
});

test('an offline device says when it last synced', async () => {
  device.setOnline(false);

  await openInspection();

  await screen.findByText(/ne figure pas ici/);
  expect(
    screen.getByText('Synchronisé le 2 mars 2026, 9 h 00'),
  ).toBeOnTheScreen();
});

test('an out-of-range reading is listed with its corrective action', async () => {
  await openInspection();

  expect(await screen.findByText('Aliments déplacés')).toBeOnTheScreen();
});

test('a cell opens the readings of its day', async () => {
  await saveReading(device, { valueC: 2, note: 'Après le dégivrage' });
  const user = await openInspection();

  await user.press(await screen.findByLabelText(/^Walk-in, jeudi 5 mars/));

  expect(await screen.findByText('Après le dégivrage')).toBeOnTheScreen();
});

test('an open empty cell shows a reading that is stored for its day', async () => {
  const user = await openInspection();
  await user.press(await screen.findByLabelText(/^Walk-in, jeudi 5 mars/));

  await act(() => saveReading(device, { note: 'Après le dégivrage' }));

  expect(await screen.findByText('Après le dégivrage')).toBeOnTheScreen();
});

test('an open cell shows its status once its only reading is deleted', async () => {
  const { id, takenAt } = await saveReading(device);
  const user = await openInspection();
  await user.press(await screen.findByLabelText(/^Walk-in, jeudi 5 mars/));

  await act(() => saveReading(device, { amendsId: id, takenAt, isVoid: true }));

  const sheet = within(screen.getByLabelText('Jeudi 5 mars'));
  expect(await sheet.findByText('À venir')).toBeOnTheScreen();
});

test('a month before the first appliance has no grid', async () => {
  const user = await openInspection();

  await user.press(await screen.findByLabelText('Mois précédent'));

  expect(
    await screen.findByText(/Aucun appareil ni aucune tâche/),
  ).toBeOnTheScreen();
});

test('switching the view to English leaves the app in French', async () => {
  const user = await openInspection();

  await user.press(await screen.findByLabelText('English'));
  await user.press(await screen.findByLabelText('Back'));

  expect(await screen.findByLabelText('Historique')).toBeOnTheScreen();
});

test('a month with unsynced days is not reported as free of out-of-range readings', async () => {
  device.setOnline(false);
  device.clock.advanceTime(30 * DAY_MS);

  await openInspection();

  expect(
    await screen.findByText(/certains jours ne sont pas synchronisés/),
  ).toBeOnTheScreen();
});
