import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import { createTestDevice } from '../../testing/testDevice';

test('retry after a start-up failure opens the app', async () => {
  // A copy of the services gets a new runtime, which has not loaded its state.
  const services = { ...(await createTestDevice()).services };
  jest.spyOn(services.crashReporter, 'reportError').mockImplementation();
  const executeSql = jest
    .spyOn(services.sqlConnection, 'executeSql')
    .mockRejectedValue(new Error('disk I/O error'));
  const user = await renderApp({ services });
  await screen.findByText('Frimas n’a pas pu démarrer');
  executeSql.mockRestore();

  await user.press(screen.getByLabelText('Réessayer'));

  expect(await screen.findByLabelText('Courriel')).toBeVisible();
});
