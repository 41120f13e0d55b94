import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import {
  createFakeBackend,
  createOwnerDevice,
  createStaffDevice,
  type FakeBackend,
  type TestDevice,
} from '../../testing/testDevice';
import { savePeanutDish } from '../../testing/traceabilityRecords';

let backend: FakeBackend;
let ownerDevice: TestDevice;

beforeEach(async () => {
  backend = createFakeBackend();
  ownerDevice = await createOwnerDevice(backend);
  await savePeanutDish(ownerDevice, 'L-2231');
  await ownerDevice.sync();
});

async function searchRecall(device: TestDevice, query: string) {
  const user = await renderApp(device);
  await user.press(await screen.findByLabelText('Menu'));
  await user.press(await screen.findByLabelText(/Rappel d’aliments/));
  await user.paste(
    await screen.findByLabelText('Lot, produit ou fournisseur'),
    query,
  );
  await screen.findByText(/ne lit pas les photos/);
  return user;
}

test('no match warns that the product may still have been received', async () => {
  await searchRecall(ownerDevice, 'X-9999');

  expect(
    screen.getByText(/Vous pouvez tout de même avoir reçu ce produit/),
  ).toBeOnTheScreen();
});

test('a device that cannot sync warns that results may be incomplete', async () => {
  ownerDevice.network.setFaults({ isOffline: true });

  await searchRecall(ownerDevice, 'L-2231');

  expect(
    await screen.findByText('Résultats peut-être incomplets'),
  ).toBeOnTheScreen();
});

test('staff cannot hide an affected dish', async () => {
  await searchRecall(await createStaffDevice(backend, ownerDevice), 'L-2231');

  expect(screen.getByText('Plats touchés')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Masquer des plats')).toBeNull();
});

test('only the selected dishes are hidden', async () => {
  await savePeanutDish(ownerDevice, 'L-1000', 'Satay');
  const user = await searchRecall(ownerDevice, 'L-2231');
  await user.press(screen.getByLabelText('Masquer des plats'));
  await user.press(screen.getByLabelText('Satay, Possiblement touché'));

  await user.press(screen.getByLabelText('Masquer 1 plat'));

  await screen.findByText('Masqué');
  const dishes = await ownerDevice.listRecords('dish');
  expect(dishes.filter(({ visible }) => visible)).toMatchObject([
    { name: 'Satay' },
  ]);
});
