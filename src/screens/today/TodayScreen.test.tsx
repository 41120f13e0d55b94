import { HOUR_MS, MINUTE_MS } from '@frimas/domain/time/calendar';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
} from '../../testing/testDevice';
import { saveAppliance, saveReading } from '../../testing/testRecords';

let backend;
let device;

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
  await saveAppliance(device);
  await device.sync();
});

function advanceTime(durationMs) {
  return act(async () => backend.clock.advanceTime(durationMs));
}

test('a due reading becomes overdue as time passes', async () => {
  await renderApp(device);
  await screen.findByRole('heading', { name: 'À faire' });

  await advanceTime(30 * MINUTE_MS);

  expect(
    await screen.findByRole('heading', { name: 'En retard' }),
  ).toBeOnTheScreen();
});

test('yesterday’s reading does not count as done today', async () => {
  await saveReading(device);
  await renderApp(device);
  await screen.findByText('1 sur 1 fait');

  await advanceTime(20 * HOUR_MS);

  expect(await screen.findByText('0 sur 1 fait')).toBeOnTheScreen();
});

test('a return to the foreground after midnight shows the new day', async () => {
  await saveReading(device);
  await renderApp(device);
  await screen.findByText('1 sur 1 fait');
  // Unlike `advanceTime`, this fires no timer, as in a suspended app.
  const nextDayMs = backend.clock.getNowMs() + 20 * HOUR_MS;
  jest.spyOn(backend.clock, 'getNowMs').mockReturnValue(nextDayMs);

  await act(async () => device.services.lifecycle.setForeground(true));

  expect(await screen.findByText('0 sur 1 fait')).toBeOnTheScreen();
});

test('the screen reader announces a lost connection', async () => {
  await renderApp(device);
  await screen.findByRole('heading', { name: 'À faire' });

  await act(async () => device.setOnline(false));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Hors ligne/),
  );
});

test('a closed restaurant shows when it reopens', async () => {
  const [restaurant] = await device.listRecords('restaurant');
  const openingHours = Array(7).fill({ opensAt: '11:00', closesAt: '22:00' });
  await device.runtime.saveRecords([
    { entityType: 'restaurant', record: { ...restaurant, openingHours } },
  ]);

  await renderApp(device);

  expect(
    await screen.findByText('Restaurant fermé. Réouverture à 11 h 00.'),
  ).toBeOnTheScreen();
});

describe('an out-of-range reading logged offline by staff', () => {
  const OWNER_NOTICE = /L’exploitant ne le sait pas encore/;
  let staffDevice;

  beforeEach(async () => {
    staffDevice = await createStaffDevice(backend, device);
    staffDevice.setOnline(false);
    await saveReading(staffDevice, {
      valueC: 7,
      correctiveAction: 'doorClosed',
    });
  });

  test('says that the owner does not know until it syncs', async () => {
    await renderApp(staffDevice);
    await screen.findByText(OWNER_NOTICE);

    await act(async () => staffDevice.setOnline(true));

    await waitFor(() =>
      expect(screen.queryByText(OWNER_NOTICE)).not.toBeOnTheScreen(),
    );
  });

  test('asks for a recheck after 30 minutes', async () => {
    await renderApp(staffDevice);
    await screen.findByText('À revérifier à 9 h 30');

    await advanceTime(30 * MINUTE_MS);

    expect(
      await screen.findByText('À revérifier maintenant'),
    ).toBeOnTheScreen();
  });

  test('opens an alert on the owner’s device', async () => {
    staffDevice.setOnline(true);
    await staffDevice.sync();

    await renderApp(device);

    expect(await screen.findByText('Hors limites à 9 h 00')).toBeOnTheScreen();
  });
});
