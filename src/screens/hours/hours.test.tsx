import { createOpeningHours } from '@frimas/domain/testing/schedule';
import { act, screen, waitFor } from '@testing-library/react-native';
import { readDeviceState } from '../../database/deviceState';
import { pickValue } from '../../testing/pickerActions';
import { pressButton } from '../../testing/pressButton';
import { renderApp, type TestUser } from '../../testing/renderApp';
import { createOwnerDevice, type TestDevice } from '../../testing/testDevice';
import { saveAppliance } from '../../testing/testRecords';

let device: TestDevice;
let user: TestUser;

beforeEach(async () => {
  device = await createOwnerDevice();
  await saveAppliance(device);
  user = await renderApp(device);
});

async function waitForRestaurant(toastText: string) {
  await screen.findByText(toastText);
  const [restaurant] = await device.listRecords('restaurant');
  return restaurant;
}

async function saveClosedDates(closedDates: string[]) {
  const [restaurant] = await device.listRecords('restaurant');
  await act(() =>
    device.runtime.saveRecords([
      { entityType: 'restaurant', record: { ...restaurant, closedDates } },
    ]),
  );
}

test('dismissing the prompt on Today is stored on the device', async () => {
  await pressButton('Fermer');
  await waitFor(() =>
    expect(screen.queryByText('Indiquer mes heures')).not.toBeOnTheScreen(),
  );

  expect(
    await readDeviceState(device.runtime.database, 'preferences'),
  ).toMatchObject({ isHoursPromptDismissed: true });
});

describe('opening hours', () => {
  beforeEach(() => pressButton('Indiquer mes heures'));

  async function saveHours() {
    await pressButton('Enregistrer');
    return waitForRestaurant('Heures d’ouverture enregistrées');
  }

  test('one day is copied to the selected weekdays', async () => {
    await pressButton('Régler toute la semaine');
    await pressButton('Appliquer');
    await pressButton(/^Lundi, 10/);
    await pressButton('Fermé');
    await pressButton('Mardi');
    await pressButton('Appliquer');

    expect((await saveHours()).openingHours).toEqual(
      createOpeningHours({ opensAt: '10:00', closesAt: '22:00' }, [0, 1]),
    );
  });

  test('a closing time equal to the opening time is refused', async () => {
    await pressButton('Régler toute la semaine');
    await pickValue(user, device, /^Fermeture/, '10:00');
    await pressButton('Appliquer');

    expect(
      await screen.findByText(/une autre heure que l’ouverture/),
    ).toBeOnTheScreen();
  });

  test('closing an edited sheet asks for confirmation', async () => {
    await pressButton('Régler toute la semaine');
    await pickValue(user, device, /^Fermeture/, '23:00');

    await pressButton('Fermer');

    expect(await screen.findByText('Quitter sans enregistrer?')).toBeVisible();
  });

  test('saving keeps a setting that changed while the form was open', async () => {
    await pressButton('Régler toute la semaine');
    await pressButton('Appliquer');

    await saveClosedDates(['2027-12-25']);

    expect((await saveHours()).closedDates).toEqual(['2027-12-25']);
  });
});

describe('closed dates', () => {
  beforeEach(async () => {
    await user.press(await screen.findByText('Réglages'));
    await pressButton(/^Jours de fermeture/);
  });

  async function addClosure(startDate: string, endDate: string) {
    await pressButton('Ajouter une fermeture');
    await pickValue(user, device, /^Premier jour/, startDate);
    await pickValue(user, device, /^Dernier jour/, endDate);
    await pressButton('Ajouter');
  }

  test('a range stores each of its dates', async () => {
    await addClosure('2027-12-24', '2027-12-26');

    expect(await waitForRestaurant('Fermeture ajoutée')).toMatchObject({
      closedDates: ['2027-12-24', '2027-12-25', '2027-12-26'],
    });
  });

  test.each([
    ['2027-12-26', '2027-12-24', /ne peut pas précéder/],
    ['2020-01-01', '2027-12-24', /au plus tôt/],
    ['2027-12-24', '2099-01-01', /au plus tard/],
  ])(
    'the range %s to %s is refused',
    async (startDate, endDate, expectedError) => {
      await addClosure(startDate, endDate);

      expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    },
  );

  test('closing a half-filled closure asks for confirmation', async () => {
    await pressButton('Ajouter une fermeture');
    await pickValue(user, device, /^Premier jour/, '2027-12-24');

    await pressButton('Fermer');

    expect(await screen.findByText('Quitter sans enregistrer?')).toBeVisible();
  });

  test('an empty closure closes without confirmation', async () => {
    await pressButton('Ajouter une fermeture');

    await pressButton('Fermer');

    expect(screen.queryByText('Quitter sans enregistrer?')).toBeNull();
  });

  test('a closure with no date is refused', async () => {
    await pressButton('Ajouter une fermeture');
    await pressButton('Ajouter');

    expect(
      await screen.findByText('Ce champ est obligatoire.'),
    ).toBeOnTheScreen();
  });

  test('a closure is removed after a confirmation', async () => {
    await saveClosedDates(['2027-12-25']);

    await pressButton(/^Retirer la fermeture/);
    await pressButton('Retirer');

    expect(await waitForRestaurant('Fermeture retirée')).toMatchObject({
      closedDates: [],
    });
  });
});
