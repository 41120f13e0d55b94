import type { EntityType } from '@frimas/domain/records/entities';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { updatePreferences } from '../../store/preferencesSlice';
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
import {
  saveAppliance,
  saveReading,
  saveTask,
} from '../../testing/testRecords';

const QUESTION = 'Qui remplit le registre?';
const AMINA = { id: randomUUID(), displayName: 'Amina' };
const LUIS = { id: randomUUID(), displayName: 'Luis' };

let backend: FakeBackend;
let tablet: TestDevice;
let user: TestUser;

beforeEach(async () => {
  backend = createFakeBackend();
  const ownerDevice = await createOwnerDevice(backend);
  await saveAppliance(ownerDevice, { name: 'Chambre froide' });
  await saveTask(ownerDevice, { name: 'Assainir les comptoirs' });
  await ownerDevice.runtime.saveRecords(
    [AMINA, LUIS].map(record => ({ entityType: 'member', record })),
  );
  await ownerDevice.sync();
  tablet = await createStaffDevice(backend, ownerDevice);
  await tablet.runtime.store.dispatch(
    updatePreferences({ isSharedDevice: true }),
  );
});

async function openFromToday(text: string) {
  user = await renderApp(tablet);
  await user.press(await screen.findByText(text));
}

function waitForRecord(entityType: EntityType, expectedFields: object) {
  return waitFor(async () =>
    expect(await tablet.listRecords(entityType)).toContainEqual(
      expect.objectContaining(expectedFields),
    ),
  );
}

test('a reading names the selected member', async () => {
  await openFromToday('Chambre froide');

  await pressButton('Amina');
  await typeTemperature(user, '3');
  await pressButton('Enregistrer');

  await waitForRecord('reading', { takenBy: AMINA.id });
});

test('a task completion names the selected member', async () => {
  await openFromToday('Assainir les comptoirs');

  await pressButton('Amina');
  await pressButton('Marquer comme faite');

  await waitForRecord('taskCompletion', { doneBy: AMINA.id });
});

test('a maintenance event names the selected member', async () => {
  await openFromToday('Appareils');
  await user.press(await screen.findByText('Chambre froide'));
  await pressButton('Noter un entretien');

  await pressButton('Amina');
  await user.paste(
    await screen.findByLabelText(/^Travaux effectués/),
    'Joint remplacé',
  );
  await pressButton('Enregistrer');

  await waitForRecord('maintenanceEvent', { doneBy: AMINA.id });
});

test('a delivery names the selected member', async () => {
  await openFromToday('Inscrire une livraison');

  await pressButton('Amina');
  await user.paste(await screen.findByLabelText('Fournisseur'), 'Laiterie');
  await pressButton('Ajouter un produit');
  await user.paste(await screen.findByLabelText('Produit 1'), 'Lait');
  await pressButton('Enregistrer');

  await waitForRecord('delivery', { loggedBy: AMINA.id });
});

describe("a correction of another member's reading", () => {
  beforeEach(async () => {
    await saveReading(tablet, { valueC: 3, takenBy: LUIS.id });
    await openFromToday('Historique');
    await user.press(await screen.findByText('Chambre froide'));
  });

  test('an amendment keeps the member selected before the reason', async () => {
    await pressButton('Rectifier');

    await pressButton('Amina');
    await typeTemperature(user, '2');
    await pressButton('Enregistrer');
    await pressButton('Erreur de saisie');
    await pressButton('Enregistrer la rectification');

    await waitForRecord('reading', { takenBy: AMINA.id, valueC: 2 });
  });

  test('a void names the selected member', async () => {
    await pressButton('Annuler l’inscription');

    await pressButton('Amina');
    await pressButton('Inscrite par erreur');
    await pressButton('Confirmer l’annulation');

    await waitForRecord('reading', { takenBy: AMINA.id, isVoid: true });
  });
});

test('a change of author keeps the typed value', async () => {
  await openFromToday('Chambre froide');
  await pressButton('Amina');
  await typeTemperature(user, '3');

  await pressButton('Amina, changer de personne');
  await pressButton('Luis');
  await pressButton('Enregistrer');

  await waitForRecord('reading', { takenBy: LUIS.id, valueC: 3 });
});

test('the photo review shows the selected member', async () => {
  await openFromToday('Chambre froide');
  await pressButton('Amina');

  await pressButton('Lire par photo');
  await pressButton('Prendre la photo');
  await screen.findByText('Lecture par photo');

  expect(
    await screen.findByLabelText('Amina, changer de personne'),
  ).toBeVisible();
});

test('the next round asks for the author again', async () => {
  await openFromToday('Assainir les comptoirs');
  await pressButton('Amina');
  await pressButton('Marquer comme faite');

  await user.press(await screen.findByText('Chambre froide'));

  expect(await screen.findByText(QUESTION)).toBeVisible();
});

test('a form left open for 15 minutes asks for the author again', async () => {
  await openFromToday('Chambre froide');
  await pressButton('Amina');

  await act(async () => tablet.clock.advanceTime(15 * 60 * 1000));

  expect(await screen.findByText(QUESTION)).toBeVisible();
});

test('a member with an account is not offered', async () => {
  await openFromToday('Chambre froide');
  await screen.findByLabelText('Amina');

  expect(screen.queryByLabelText('Test owner')).toBeNull();
});

test('a duplicate name is refused', async () => {
  await openFromToday('Chambre froide');
  await pressButton('Ajouter mon nom');

  await user.paste(await screen.findByLabelText('Prénom et nom'), 'amina ');
  await pressButton('Ajouter');

  expect(
    await screen.findByText(/Ce nom est déjà dans la liste/),
  ).toBeVisible();
});

test('an account promoted to owner is not asked for an author', async () => {
  backend.setRole(tablet.getActor().userId, 'owner');
  await tablet.sync();

  await openFromToday('Chambre froide');

  expect(await screen.findByText('Nouveau relevé')).toBeVisible();
});
