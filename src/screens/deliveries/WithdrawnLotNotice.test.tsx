import { screen, waitFor } from '@testing-library/react-native';
import { deliveriesApi } from '../../store/deliveriesApi';
import { renderApp, type TestUser } from '../../testing/renderApp';
import { createOwnerDevice } from '../../testing/testDevice';
import {
  saveDelivery,
  savePeanutDish,
} from '../../testing/traceabilityRecords';

const { applyLotOffer, listLotOffers } = deliveriesApi.endpoints;
const NOTICE_PATTERN = /Pad thai.+L-2231.+livraison a été annulée/;

let user: TestUser;

beforeEach(async () => {
  const device = await createOwnerDevice();
  const { dispatch } = device.runtime.store;
  await savePeanutDish(device, '');
  const delivery = await saveDelivery(device);
  const [offer] = await dispatch(listLotOffers.initiate()).unwrap();
  await dispatch(applyLotOffer.initiate(offer)).unwrap();
  await saveDelivery(device, { amendsId: delivery.id, isVoid: true });
  user = await renderApp(device);
  await screen.findByText(NOTICE_PATTERN);
});

test('the notice of a voided lot opens its dish', async () => {
  await user.press(screen.getByLabelText('Modifier le plat'));

  expect(await screen.findByDisplayValue('Pad thai')).toBeOnTheScreen();
});

test('a dismissed notice leaves Today', async () => {
  await user.press(screen.getByLabelText('Fermer'));

  await waitFor(() => expect(screen.queryByText(NOTICE_PATTERN)).toBeNull());
});
