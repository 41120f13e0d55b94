import type { Appliance } from '@frimas/domain/records/appliance';
import { screen } from '@testing-library/react-native';
import { renderApp, type TestUser } from '../../testing/renderApp';
import { createOwnerDevice, type TestDevice } from '../../testing/testDevice';
import { saveAppliance } from '../../testing/testRecords';

let device: TestDevice;
let user: TestUser;

beforeEach(async () => {
  device = await createOwnerDevice();
});

async function waitForSavedAppliances() {
  await screen.findByText(/^Appareil (enregistré|archivé|restauré)/);
  return device.listRecords('appliance');
}

describe('a new appliance', () => {
  beforeEach(async () => {
    user = await renderApp(device);
    await user.press(await screen.findByLabelText('Ajouter un appareil'));
    await user.paste(await screen.findByLabelText('Nom'), 'Walk-in');
  });

  test('takes the defaults of its type', async () => {
    await user.press(screen.getByLabelText('Maintien au chaud'));
    await user.press(screen.getByLabelText('Enregistrer'));

    expect(await waitForSavedAppliances()).toMatchObject([
      { name: 'Walk-in', minC: 60, maxC: null, readingEveryHours: 4 },
    ]);
  });

  test('takes a negative limit from the sign key', async () => {
    await user.paste(screen.getByLabelText('Maximum'), '20,5');
    await user.press(screen.getByLabelText('Changer le signe : Maximum'));
    await user.press(screen.getByLabelText('Enregistrer'));

    expect(await waitForSavedAppliances()).toMatchObject([{ maxC: -20.5 }]);
  });

  test.each([
    ['Minimum', '5', 'Le maximum ne peut pas être sous le minimum.'],
    ['Maximum', '1e2', 'Entrez un nombre, par exemple 3,5.'],
    ['Intervalle entre les relevés', '25', 'Le maximum est 24.'],
    ['Intervalle d’entretien', '1,5', 'Entrez un nombre entier.'],
  ])('is refused with %s set to %s', async (label, text, expectedError) => {
    await user.paste(screen.getByLabelText(label), text);
    await user.press(screen.getByLabelText('Enregistrer'));

    expect(await screen.findByText(expectedError)).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('can be followed by another in an empty form', async () => {
    await user.press(screen.getByLabelText('Enregistrer et ajouter'));
    await waitForSavedAppliances();

    expect(screen.getByLabelText('Nom')).toHaveDisplayValue('');
  });

  test('is not discarded without a question after a change of type', async () => {
    await user.press(screen.getByLabelText('Congélateur'));
    await user.press(screen.getByLabelText('Retour'));

    expect(await screen.findByText('Quitter sans enregistrer?')).toBeVisible();
  });
});

describe('an existing appliance', () => {
  async function openApplianceEdit(overrides?: Partial<Appliance>) {
    await saveAppliance(device, overrides);
    user = await renderApp(device);
    await user.press(await screen.findByText('Appareils'));
    await user.press(await screen.findByText('Walk-in'));
    await user.press(await screen.findByLabelText('Modifier l’appareil'));
  }

  test('is archived after a confirmation', async () => {
    await openApplianceEdit();

    await user.press(await screen.findByLabelText('Archiver l’appareil'));
    await user.press(screen.getByLabelText('Archiver'));

    expect(await waitForSavedAppliances()).toMatchObject([{ archived: true }]);
  });

  test('can be restored', async () => {
    await openApplianceEdit({ archived: true });

    await user.press(await screen.findByLabelText('Restaurer l’appareil'));

    expect(await waitForSavedAppliances()).toMatchObject([{ archived: false }]);
  });

  test('can have its own hours', async () => {
    await openApplianceEdit();

    await user.press(await screen.findByLabelText('Heures d’utilisation'));
    await user.press(screen.getByLabelText('Enregistrer'));

    expect(await waitForSavedAppliances()).toMatchObject([
      { usageHours: { opensAt: '11:00', closesAt: '14:00' } },
    ]);
  });
});
