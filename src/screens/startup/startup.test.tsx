import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import { createTestDevice } from '../../testing/testDevice';

/** Starts the app on an unreadable database, then makes the database readable. */
async function renderFailedStartup() {
  // A copy of the services gets a new runtime, which has not loaded its state.
  const services = { ...(await createTestDevice()).services };
  jest.spyOn(services.crashReporter, 'reportError').mockImplementation();
  const executeSql = jest
    .spyOn(services.sqlConnection, 'executeSql')
    .mockRejectedValue(new Error('disk I/O error'));
  const user = await renderApp({ services });
  await screen.findByText('Frimas n’a pas pu démarrer');
  executeSql.mockRestore();
  return { user, services };
}

test('retry after a start-up failure opens the app', async () => {
  const { user } = await renderFailedStartup();

  await user.press(screen.getByLabelText('Réessayer'));

  expect(await screen.findByLabelText('Courriel')).toBeVisible();
});

test('entering the foreground retries a failed start-up', async () => {
  const { services } = await renderFailedStartup();

  await act(async () => services.lifecycle.setForeground(true));

  expect(await screen.findByLabelText('Courriel')).toBeVisible();
});
