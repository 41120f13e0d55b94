import type { CorrectableType } from '@frimas/domain/records/entities';
import {
  createCleaningTask,
  createMaintenanceEvent,
  createTaskCompletion,
  TASK_ID,
} from '@frimas/domain/testing/factories';
import { MINUTE_MS } from '@frimas/domain/time/calendar';
import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../testing/pressButton';
import { typeTemperature } from '../../testing/readingActions';
import { renderApp, type TestUser } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  type FakeBackend,
  type TestDevice,
} from '../../testing/testDevice';
import { saveAppliance, saveReading } from '../../testing/testRecords';

let backend: FakeBackend;
let device: TestDevice;
let user: TestUser;

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
  await saveAppliance(device);
  await device.sync();
});

async function openEntry(entryDevice: TestDevice, resultText: string | RegExp) {
  user = await renderApp(entryDevice);
  await pressButton('Historique');
  await user.press(await screen.findByText(resultText));
}

async function submitValue(text: string) {
  await typeTemperature(user, text);
  await pressButton('Enregistrer');
}

async function findCorrection(entityType: CorrectableType) {
  return (await device.listRecords(entityType)).find(
    ({ amendsId }) => amendsId !== null,
  );
}

test('an edit under 15 minutes is saved without a reason', async () => {
  await saveReading(device);
  await openEntry(device, '3,5 °C');

  await pressButton('Modifier');
  await submitValue('2');

  await screen.findByText('Modification enregistrée');
  expect(await findCorrection('reading')).toMatchObject({
    valueC: 2,
    amendmentReason: null,
  });
});

test('an unchanged form saves no correction', async () => {
  await saveReading(device);
  await openEntry(device, '3,5 °C');

  await pressButton('Modifier');
  await pressButton('Enregistrer');

  await screen.findByText('Aucun changement à enregistrer');
  expect(await findCorrection('reading')).toBeUndefined();
});

test('an out-of-range correction asks for a corrective action', async () => {
  await saveReading(device);
  await openEntry(device, '3,5 °C');

  await pressButton('Modifier');
  await submitValue('7');

  expect(await screen.findByLabelText('Aliments déplacés')).toBeOnTheScreen();
});

describe('a form opened at minute 14 and saved at minute 16', () => {
  beforeEach(async () => {
    await saveReading(device);
    backend.clock.advanceTime(14 * MINUTE_MS);
    await openEntry(device, '3,5 °C');
    await pressButton('Modifier');
    await typeTemperature(user, '2');
    await act(async () => backend.clock.advanceTime(2 * MINUTE_MS));
    await pressButton('Enregistrer');
    await screen.findByText('Motif de la rectification');
  });

  async function submitReason() {
    await pressButton('Erreur de saisie');
    await pressButton('Enregistrer la rectification');
    await screen.findByText('Inscription d’origine');
  }

  test('saves the typed value with a reason', async () => {
    await submitReason();

    expect(await findCorrection('reading')).toMatchObject({
      valueC: 2,
      amendmentReason: 'Erreur de saisie',
    });
  });

  test('saves nothing with an empty reason', async () => {
    await pressButton('Enregistrer la rectification');

    await screen.findByText(/obligatoire/);
    expect(await findCorrection('reading')).toBeUndefined();
  });

  test('can be submitted again after going back from the reason', async () => {
    await pressButton('Retour');
    await submitValue(',5');
    await submitReason();

    expect(await findCorrection('reading')).toMatchObject({ valueC: 2.5 });
  });
});

test('an owner’s deletion removes the entry from History', async () => {
  await saveReading(device);
  await openEntry(device, '3,5 °C');

  await pressButton('Supprimer');
  await user.press((await screen.findAllByLabelText('Supprimer')).at(-1)!);

  expect(await screen.findByText('Le registre est vide')).toBeOnTheScreen();
});

test('staff cannot delete their own recent reading', async () => {
  const staffDevice = await createStaffDevice(backend, device);
  await saveReading(staffDevice);

  await openEntry(staffDevice, '3,5 °C');

  await screen.findByLabelText('Annuler l’inscription');
  expect(screen.queryByLabelText('Supprimer')).toBeNull();
});

test('staff cannot correct scheduled maintenance', async () => {
  const record = createMaintenanceEvent({ kind: 'scheduled', doneBy: null });
  await device.runtime.saveRecords([
    { entityType: 'maintenanceEvent', record },
  ]);
  await device.sync();

  await openEntry(
    await createStaffDevice(backend, device),
    'Entretien planifié',
  );

  await screen.findByText('Reçu par le serveur');
  expect(screen.queryByLabelText('Rectifier')).toBeNull();
});

test('correcting a reading into range closes its alert on Today', async () => {
  await saveReading(device, { valueC: 9, correctiveAction: 'doorClosed' });
  await openEntry(device, '9,0 °C');

  await pressButton('Modifier');
  await submitValue('2');
  await screen.findByText('Inscription d’origine');
  await pressButton('Retour');
  await pressButton('Aujourd’hui');

  await screen.findByText('2,0 °C');
  expect(screen.queryByText(/À revérifier/)).toBeNull();
});

test('voiding the only reading makes the appliance overdue on Today', async () => {
  await saveReading(device);
  backend.clock.advanceTime(40 * MINUTE_MS);
  await openEntry(device, '3,5 °C');

  await pressButton('Annuler l’inscription');
  await pressButton('Inscrite par erreur');
  await pressButton('Confirmer l’annulation');
  await screen.findByLabelText('Rétablir l’inscription');
  await pressButton('Retour');
  await pressButton('Aujourd’hui');

  expect(
    await screen.findByRole('heading', { name: 'En retard' }),
  ).toBeOnTheScreen();
});

test('a completion’s note can be edited', async () => {
  await device.runtime.saveRecords([
    { entityType: 'cleaningTask', record: createCleaningTask({ id: TASK_ID }) },
    {
      entityType: 'taskCompletion',
      record: createTaskCompletion({ doneBy: device.getActor().userId }),
    },
  ]);
  await openEntry(device, 'Tâche faite');

  await pressButton('Modifier');
  await user.paste(await screen.findByLabelText(/^Note/), 'Rincé deux fois');
  await pressButton('Enregistrer');

  await screen.findByText('Modification enregistrée');
  expect(await findCorrection('taskCompletion')).toMatchObject({
    note: 'Rincé deux fois',
  });
});

test('a maintenance description can be edited', async () => {
  const record = createMaintenanceEvent({ doneBy: device.getActor().userId });
  await device.runtime.saveRecords([
    { entityType: 'maintenanceEvent', record },
  ]);
  await openEntry(device, 'Entretien effectué');

  await pressButton('Modifier');
  await user.paste(
    await screen.findByLabelText('Description'),
    'Joint remplacé',
  );
  await pressButton('Enregistrer');

  await screen.findByText('Modification enregistrée');
  expect(await findCorrection('maintenanceEvent')).toMatchObject({
    description: 'Joint remplacé',
  });
});
