import {
  APPLIANCE_ID,
  CREATED_AT,
  createCleaningTask,
  TASK_ID,
} from '@frimas/domain/testing/factories';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  type FakeBackend,
  type TestDevice,
} from '../../testing/testDevice';
import { saveAppliance } from '../../testing/testRecords';

const READING = {
  kind: 'reading',
  targetId: APPLIANCE_ID,
  dueAt: CREATED_AT,
} as const;
const TASK = { ...READING, kind: 'task', targetId: TASK_ID } as const;
const MAINTENANCE = { ...READING, kind: 'maintenance' } as const;

let backend: FakeBackend;
let device: TestDevice;
let gateway: TestDevice['services']['pushGateway'];

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
  gateway = device.services.pushGateway;
  gateway.setPermission('granted');
  await saveAppliance(device);
  await device.runtime.saveRecords([
    { entityType: 'cleaningTask', record: createCleaningTask({ id: TASK_ID }) },
  ]);
  await device.sync();
});

async function openRemindersScreen(testDevice = device) {
  const user = await renderApp(testDevice);
  await user.press(await screen.findByLabelText('Réglages'));
  await user.press(await screen.findByLabelText(/^Rappels,/));
  return user;
}

describe('a tap on a notification', () => {
  test.each([
    [READING, 'Virgule'],
    [TASK, 'Marquer comme faite'],
    [MAINTENANCE, 'Noter un entretien'],
  ])(
    'for %j opens the screen with the control "%s"',
    async (reminder, label) => {
      await renderApp(device);

      await act(async () =>
        gateway.emitMessage({ type: 'opened', reminders: [reminder] }),
      );

      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    },
  );

  test('for several items opens Today', async () => {
    await openRemindersScreen();

    await act(async () =>
      gateway.emitMessage({ type: 'opened', reminders: [READING, TASK] }),
    );

    expect(await screen.findByText('Premier relevé')).toBeVisible();
  });

  test('for several items does not interrupt a half-filled form', async () => {
    const user = await renderApp(device);
    await user.press(await screen.findByText('Premier relevé'));
    await user.press(await screen.findByLabelText('3'));

    await act(async () =>
      gateway.emitMessage({ type: 'opened', reminders: [READING, TASK] }),
    );

    expect(screen.getByLabelText('Température : 3 °C')).toBeVisible();
    expect(screen.queryByText('Quitter sans enregistrer?')).toBeNull();
  });

  test('that launched the app opens its item', async () => {
    const pushGateway: typeof gateway = {
      ...gateway,
      onMessage(listener) {
        listener({ type: 'opened', reminders: [READING] });
        return gateway.onMessage(listener);
      },
    };

    await renderApp({ services: { ...device.services, pushGateway } });

    expect(await screen.findByLabelText('Virgule')).toBeOnTheScreen();
  });
});

describe('with notifications denied', () => {
  beforeEach(() => gateway.setPermission('denied'));

  test('the banner on Today opens the system settings', async () => {
    const openAppSettings = jest.spyOn(
      device.services.systemSettings,
      'openAppSettings',
    );
    const user = await renderApp(device);

    await user.press(
      await screen.findByLabelText('Ouvrir les réglages du téléphone'),
    );

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('the banner is hidden on a return to the foreground with the permission', async () => {
    await renderApp(device);
    await screen.findByText('Notifications désactivées');

    gateway.setPermission('granted');
    await act(async () => device.services.lifecycle.setForeground(true));

    await waitFor(() =>
      expect(screen.queryByText('Notifications désactivées')).toBeNull(),
    );
  });
});

test('missing exact-alarm access leads to its system setting', async () => {
  jest.spyOn(gateway, 'hasExactAlarmAccess').mockResolvedValue(false);
  const openSettings = jest.spyOn(gateway, 'openExactAlarmSettings');
  const user = await openRemindersScreen();

  await user.press(await screen.findByLabelText('Autoriser l’accès'));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("muting cancels this device's notifications", async () => {
  const user = await openRemindersScreen();
  expect(await gateway.listScheduled()).not.toEqual([]);

  await user.press(await screen.findByLabelText('Mettre en sourdine'));

  await waitFor(async () => expect(await gateway.listScheduled()).toEqual([]));
});

test('an owner turns the overdue e-mail off', async () => {
  const user = await openRemindersScreen();

  await user.press(await screen.findByLabelText('Éléments en retard'));

  await waitFor(async () =>
    expect(await device.listRecords('restaurant')).toMatchObject([
      { isOverdueEmailEnabled: false, isAlertEmailEnabled: true },
    ]),
  );
});

test("staff do not see the restaurant's settings", async () => {
  await openRemindersScreen(await createStaffDevice(backend, device));
  await screen.findByLabelText('Mettre en sourdine');

  expect(screen.queryByText('Heures des rappels')).toBeNull();
});
