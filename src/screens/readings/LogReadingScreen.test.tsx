import { MINUTE_MS } from '@frimas/domain/time/calendar';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { typeTemperature } from '../../testing/readingActions';
import { renderApp, type TestUser } from '../../testing/renderApp';
import { createOwnerDevice, type TestDevice } from '../../testing/testDevice';
import { saveAppliance, saveReading } from '../../testing/testRecords';

const FREEZER = { type: 'freezer', maxC: -18 };
const HOT_HOLDING = { type: 'hot-holding', minC: 60, maxC: null };

let device: TestDevice;
let user: TestUser;

beforeEach(async () => {
  device = await createOwnerDevice();
});

async function openLogReading(applianceOverrides = {}) {
  await saveAppliance(device, {
    name: 'Chambre froide',
    ...applianceOverrides,
  });
  user = await renderApp(device);
  await user.press(await screen.findByText('Chambre froide'));
  await screen.findByText('Nouveau relevé');
}

/** Presses the first match, which is the sheet's when one is open. */
function pressButton(label: string | RegExp) {
  return user.press(screen.getAllByLabelText(label)[0]);
}

async function submitTemperature(text: string) {
  await typeTemperature(user, text);
  await pressButton('Enregistrer');
}

async function waitForSavedReadings() {
  await screen.findByText(/enregistré$/);
  return device.listRecords('reading');
}

test('negative value: -18.5 is saved from the keypad', async () => {
  await openLogReading(FREEZER);

  await submitTemperature('-18,5');

  expect(await waitForSavedReadings()).toMatchObject([{ valueC: -18.5 }]);
});

test('decimal comma: 4,9 is saved as 4.9', async () => {
  await openLogReading({ maxC: 5 });

  await submitTemperature('4,9');

  expect(await waitForSavedReadings()).toMatchObject([{ valueC: 4.9 }]);
});

test.each(['3,55', '-', ''])('the text "%s" cannot be saved', async text => {
  await openLogReading();

  await typeTemperature(user, text);

  expect(screen.getByLabelText('Enregistrer')).toBeDisabled();
});

test('a value above 300 is reported as implausible', async () => {
  await openLogReading();

  await typeTemperature(user, '301');

  expect(screen.getByText('Valeur hors de la plage plausible')).toBeVisible();
});

test('Fahrenheit input: 120 for hot-holding shows its conversion before saving', async () => {
  await openLogReading(HOT_HOLDING);

  await submitTemperature('120');

  expect(screen.getByText('120 °F équivaut à 48,9 °C.')).toBeVisible();
  expect(await device.listRecords('reading')).toEqual([]);
});

test('Keep saves a suspected value unchanged', async () => {
  await openLogReading(HOT_HOLDING);
  await submitTemperature('120');

  await pressButton('Conserver');

  expect(await waitForSavedReadings()).toMatchObject([{ valueC: 120 }]);
});

test('Retype clears a suspected value', async () => {
  await openLogReading(FREEZER);
  await submitTemperature('18');

  await pressButton('Ressaisir');

  expect(screen.getByLabelText('Aucune température saisie')).toBeVisible();
});

test('the confirmation of an out-of-range reading says so', async () => {
  await openLogReading();
  await submitTemperature('7');

  await pressButton('Aliments jetés');
  await pressButton('Enregistrer');

  expect(
    await screen.findByText(/\(hors limites\) enregistré$/),
  ).toBeOnTheScreen();
});

test('the corrective action "other" requires text', async () => {
  await openLogReading();
  await submitTemperature('7');

  await pressButton('Autre');
  await pressButton('Enregistrer');

  expect(screen.getByText('Décrivez la mesure prise.')).toBeVisible();
});

test('an out-of-range reading stores its corrective action', async () => {
  await openLogReading();
  await submitTemperature('7');

  await pressButton('Autre');
  await user.paste(screen.getByLabelText('Précisions'), 'Joint remplacé');
  await pressButton('Enregistrer');

  expect(await waitForSavedReadings()).toMatchObject([
    {
      inRange: false,
      correctiveAction: 'other',
      correctiveActionText: 'Joint remplacé',
    },
  ]);
});

test('a value retyped in range drops the selected corrective action', async () => {
  await openLogReading();
  await submitTemperature('7');
  await pressButton('Aliments jetés');
  await pressButton('Fermer');

  await pressButton('Effacer');
  await submitTemperature('1');

  expect(await waitForSavedReadings()).toMatchObject([
    { valueC: 1, correctiveAction: null },
  ]);
});

test('a note is saved with the reading', async () => {
  await openLogReading();
  await pressButton('Note');
  await user.paste(screen.getByDisplayValue(''), 'Après la livraison');
  await pressButton('Terminé');

  await submitTemperature('3');

  expect(await waitForSavedReadings()).toMatchObject([
    { note: 'Après la livraison' },
  ]);
});

test('an out-of-range reading from a slow clock opens an alert', async () => {
  device.setOnline(false);
  await openLogReading();
  await act(async () => {
    await saveReading(device);
    device.clock.advanceTime(-10 * MINUTE_MS);
  });
  await submitTemperature('9');

  await pressButton('Aliments jetés');
  await pressButton('Enregistrer');

  expect(await screen.findByText(/^À revérifier/)).toBeOnTheScreen();
});

test('a double tap saves once', async () => {
  await openLogReading();
  await typeTemperature(user, '3');
  const saveButton = screen.getByLabelText('Enregistrer');

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await waitForSavedReadings()).toHaveLength(1);
});

describe('"Save and next"', () => {
  const findNextHeading = () =>
    screen.findByRole('heading', { name: 'Frigo du bar' });

  beforeEach(async () => {
    await saveAppliance(device, { id: randomUUID(), name: 'Frigo du bar' });
    await openLogReading();
    await typeTemperature(user, '3');
    await pressButton('Enregistrer et suivant');
  });

  test('opens the next due appliance', async () => {
    expect(await findNextHeading()).toBeVisible();
  });

  test('clears the typed value', async () => {
    await findNextHeading();

    expect(screen.getByLabelText('Aucune température saisie')).toBeVisible();
  });
});

describe('after a failed local write', () => {
  beforeEach(async () => {
    device.services.crashReporter.reportError = jest.fn();
    await openLogReading();
    await device.services.sqlConnection.executeSql(
      "CREATE TRIGGER failInsert BEFORE INSERT ON reading BEGIN SELECT RAISE(ABORT, 'disk full'); END",
      [],
    );
    await submitTemperature('3,5');
    await screen.findByText(/L’enregistrement a échoué/);
  });

  test('the typed value stays on screen', () => {
    expect(screen.getByText('3,5')).toBeVisible();
  });

  test('a retry saves the reading', async () => {
    await device.services.sqlConnection.executeSql(
      'DROP TRIGGER failInsert',
      [],
    );

    await pressButton('Enregistrer');

    expect(await waitForSavedReadings()).toMatchObject([{ valueC: 3.5 }]);
  });
});

test('a default fridge limit names its source', async () => {
  await openLogReading();

  expect(screen.getByText(/art\. 1\.4\.1 \(MAPAQ\)/)).toBeVisible();
});
