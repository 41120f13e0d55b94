import { screen } from '@testing-library/react-native';
import { pressButton } from '../../testing/pressButton';
import { renderApp, type TestUser } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  type FakeBackend,
  type TestDevice,
} from '../../testing/testDevice';
import { saveTask } from '../../testing/testRecords';

let backend: FakeBackend;
let device: TestDevice;
let user: TestUser;

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
});

async function waitForSavedTasks() {
  await screen.findByText(/^Tâche enregistrée/);
  return device.listRecords('cleaningTask');
}

describe('with no task', () => {
  beforeEach(async () => {
    user = await renderApp(device);
    await user.press(await screen.findByText('Réglages'));
    await pressButton(/^Tâches de nettoyage/);
  });

  test('one press adds a suggestion', async () => {
    await pressButton(/^Nettoyer la machine à glace/);

    expect(await waitForSavedTasks()).toMatchObject([
      { name: 'Nettoyer la machine à glace', frequency: 'monthly' },
    ]);
  });

  test('the other suggestions remain after the first is added', async () => {
    await pressButton(/^Nettoyer la machine à glace/);
    await screen.findByRole('heading', { name: 'Chaque mois' });

    expect(screen.getByLabelText(/^Laver les planchers/)).toBeOnTheScreen();
  });

  test('the form creates a task', async () => {
    await pressButton('Ajouter une tâche');
    await user.paste(screen.getByLabelText('Nom'), ' Laver le gril ');
    await pressButton('Chaque semaine');
    await pressButton('Enregistrer');

    expect(await waitForSavedTasks()).toMatchObject([
      { name: 'Laver le gril', area: '', frequency: 'weekly', active: true },
    ]);
  });

  test('the form refuses a blank name', async () => {
    await pressButton('Ajouter une tâche');
    await user.paste(screen.getByLabelText('Nom'), '  ');
    await pressButton('Enregistrer');

    expect(await screen.findByText('Ce champ est obligatoire.')).toBeVisible();
  });
});

test('an owner deactivates a task', async () => {
  const { id } = await saveTask(device, { name: 'Comptoirs' });
  user = await renderApp(device);

  await pressButton('Gérer les tâches de nettoyage');
  await pressButton(/^Comptoirs/);
  await pressButton('Tâche active');
  await pressButton('Enregistrer');

  expect(await waitForSavedTasks()).toMatchObject([{ id, active: false }]);
});

test('staff have no link to Tasks', async () => {
  await saveTask(device, { name: 'Comptoirs' });
  await device.sync();

  await renderApp(await createStaffDevice(backend, device));
  await screen.findByText('Comptoirs');

  expect(screen.queryByText('Gérer les tâches de nettoyage')).toBeNull();
});
