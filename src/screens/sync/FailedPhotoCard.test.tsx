import { screen, waitFor } from '@testing-library/react-native';
import { renderApp, type TestUser } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  type TestDevice,
} from '../../testing/testDevice';
import {
  acceptUploads,
  listFilePaths,
  savePhotoReading,
} from '../../testing/testPhotos';
import { saveAppliance } from '../../testing/testRecords';

let device: TestDevice;
let user: TestUser;
let uploadedIds: string[];

beforeEach(async () => {
  const backend = createFakeBackend();
  uploadedIds = acceptUploads(backend);
  device = await createOwnerDevice(backend);
  await saveAppliance(device);
  await savePhotoReading(device);
  device.network.setFaults({ errorCode: 'image_invalid', url: '/media' });
  await device.runtime.runBackgroundTask();
  user = await renderApp(device);
  await user.press(await screen.findByLabelText('1 inscription refusée'));
});

test('a refused photo shows its reason', async () => {
  expect(
    await screen.findByText('Le fichier de cette photo est endommagé.'),
  ).toBeVisible();
});

test('retry uploads the photo again', async () => {
  device.network.setFaults({});

  await user.press(await screen.findByLabelText('Réessayer'));

  await screen.findByText('Tout est synchronisé');
  expect(uploadedIds).toHaveLength(1);
});

test('discard deletes the file', async () => {
  await user.press(await screen.findByLabelText('Abandonner'));
  await user.press(await screen.findByLabelText('Abandonner la photo'));

  await waitFor(() => expect(listFilePaths(device)).toEqual([]));
});
