import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, type TestUser } from '../../testing/renderApp';
import { createOwnerDevice, type TestDevice } from '../../testing/testDevice';
import {
  saveDelivery,
  savePeanutDish,
} from '../../testing/traceabilityRecords';

let device: TestDevice;
let user: TestUser;

beforeEach(async () => {
  device = await createOwnerDevice();
  await savePeanutDish(device, '');
  await saveDelivery(device);
  await device.sync();
  user = await renderApp(device);
  await user.press(await screen.findByText('Lots à mettre à jour'));
});

test('applying a lot offline says that a connection is needed', async () => {
  await act(async () => device.setOnline(false));

  await user.press(screen.getByLabelText('Appliquer à 1 plat'));

  expect(await screen.findByText(/Il faut une connexion/)).toBeOnTheScreen();
});

test('a dismissed offer leaves Today', async () => {
  await user.press(screen.getByLabelText('Ignorer'));

  await waitFor(() =>
    expect(screen.queryByText('Lots à mettre à jour')).toBeNull(),
  );
});
