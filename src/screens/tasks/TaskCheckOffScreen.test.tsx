import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../testing/pressButton';
import { renderApp, type TestUser } from '../../testing/renderApp';
import { createOwnerDevice, type TestDevice } from '../../testing/testDevice';
import { saveTask } from '../../testing/testRecords';

let device: TestDevice;
let user: TestUser;

beforeEach(async () => {
  device = await createOwnerDevice();
  await saveTask(device, { name: 'Comptoirs' });
  await saveTask(device, { name: 'Planchers' });
  user = await renderApp(device);
  await user.press(await screen.findByText('Comptoirs'));
});

test('a completion stores its note', async () => {
  await user.paste(screen.getByLabelText(/^Note/), ' Joint fendu ');
  await pressButton('Marquer comme faite');
  await screen.findByText(/^Tâche faite/);

  expect(await device.listRecords('taskCompletion')).toMatchObject([
    { note: 'Joint fendu' },
  ]);
});

test('a done task can be completed again', async () => {
  await pressButton('Marquer comme faite');
  await user.press(await screen.findByText(/^Faite à/));
  await pressButton('Marquer comme refaite');
  await screen.findByText('1 sur 2 fait');

  expect(await device.listRecords('taskCompletion')).toHaveLength(2);
});

test('a failed save keeps the note', async () => {
  device.services.crashReporter.reportError = jest.fn();
  await device.services.sqlConnection.executeSql(
    "CREATE TRIGGER failInsert BEFORE INSERT ON taskCompletion BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    [],
  );

  await user.paste(screen.getByLabelText(/^Note/), 'Joint fendu');
  await pressButton('Marquer comme faite');
  await screen.findByText(/L’enregistrement a échoué/);

  expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('Joint fendu');
});

describe('the next task', () => {
  beforeEach(async () => {
    await pressButton('Faite, passer à la suivante');
    await screen.findByRole('heading', { name: 'Planchers' });
  });

  test('ignores the second press of a double tap', () => {
    expect(screen.getByLabelText('Marquer comme faite')).toBeDisabled();
  });

  test('can be completed a second later', async () => {
    await act(async () => device.clock.advanceTime(1000));
    await pressButton('Marquer comme faite');

    expect(await screen.findByText('2 sur 2 faits')).toBeOnTheScreen();
  });
});
