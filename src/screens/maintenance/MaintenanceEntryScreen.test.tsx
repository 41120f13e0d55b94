import { formatDate } from '@frimas/domain/format/dateTime';
import { DEFAULT_TIMEZONE } from '@frimas/domain/records/restaurant';
import { addDays } from '@frimas/domain/time/calendar';
import { getLocalDate } from '@frimas/domain/time/zonedTime';
import { act, screen } from '@testing-library/react-native';
import { pickValue } from '../../testing/pickerActions';
import { pressButton } from '../../testing/pressButton';
import { renderApp, type TestUser } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  type FakeBackend,
  type TestDevice,
} from '../../testing/testDevice';
import { saveAppliance } from '../../testing/testRecords';

let backend: FakeBackend;
let device: TestDevice;
let user: TestUser;
let currentDate: string;

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
  currentDate = getLocalDate(device.clock.getNowMs(), DEFAULT_TIMEZONE);
  await saveAppliance(device);
  await device.sync();
});

async function openApplianceDetail(userDevice: TestDevice) {
  user = await renderApp(userDevice);
  await user.press(await screen.findByText('Appareils'));
  await user.press(await screen.findByText('Walk-in'));
}

describe('an owner', () => {
  beforeEach(() => openApplianceDetail(device));

  test.each([
    ['Noter un entretien', 1, /au plus tard/],
    ['Planifier', -1, /au plus tôt/],
  ])(
    'cannot submit "%s" dated %i day from today',
    async (label, dayOffset, expectedError) => {
      await pressButton(label);
      await user.paste(screen.getByLabelText(/^Travaux/), 'Condenseur');
      await pickValue(user, device, /^Date/, addDays(currentDate, dayOffset));
      await pressButton('Enregistrer');

      expect(await screen.findByText(expectedError)).toBeVisible();
      expect(screen.getByLabelText(/^Travaux/)).toHaveDisplayValue(
        'Condenseur',
      );
    },
  );

  test('schedules maintenance that Today shows three days ahead', async () => {
    const dueDate = addDays(currentDate, 3);
    await pressButton('Planifier');
    await pickValue(user, device, /^Date/, dueDate);
    await pressButton('Enregistrer');
    await screen.findByText('Prochain entretien');

    await pressButton('Retour');
    await user.press(screen.getByText('Aujourd’hui'));

    expect(
      await screen.findByText(`Prévu le ${formatDate(dueDate, 'fr', 'short')}`),
    ).toBeOnTheScreen();
  });
});

describe('staff', () => {
  let staffDevice: TestDevice;

  beforeEach(async () => {
    staffDevice = await createStaffDevice(backend, device);
    await openApplianceDetail(staffDevice);
  });

  test.each(['Planifier', 'Modifier l’appareil'])(
    'have no "%s" button',
    async label => {
      await screen.findByText('Aucun entretien prévu');

      expect(screen.queryByLabelText(label)).toBeNull();
    },
  );

  test.each([1000, -600_000])(
    'put an appliance back in service when the clock has moved by %i ms',
    async clockChangeMs => {
      // The server shares the test's clock, so it must not stamp the events.
      await act(async () => staffDevice.setOnline(false));
      await pressButton('Mettre hors service');
      await pressButton('Confirmer la mise hors service');
      await screen.findByText('Hors service');
      await act(async () => backend.clock.advanceTime(clockChangeMs));

      await user.press(screen.getAllByLabelText('Remettre en service')[0]);
      await pressButton('Confirmer la remise en service');

      expect(
        await screen.findByLabelText('Mettre hors service'),
      ).toBeOnTheScreen();
    },
  );
});
