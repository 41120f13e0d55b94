import type { Delivery } from '@frimas/domain/records/delivery';
import type { Dish } from '@frimas/domain/records/dish';
import type { LotOffer } from '@frimas/domain/traceability/lotOffers';
import {
  createFakeBackend,
  createOwnerDevice,
  createTestDevice,
  OWNER_EMAIL,
  type TestDevice,
} from '../testing/testDevice';
import { saveDelivery, savePeanutDish } from '../testing/traceabilityRecords';
import { deliveriesApi } from './deliveriesApi';

const { applyLotOffer, listLotOffers } = deliveriesApi.endpoints;

let device: TestDevice;
let otherDevice: TestDevice;
let dish: Dish;
let delivery: Delivery;
let offer: LotOffer;

beforeEach(async () => {
  const backend = createFakeBackend();
  device = await createOwnerDevice(backend);
  dish = await savePeanutDish(device, '');
  delivery = await saveDelivery(device);
  await device.sync();
  otherDevice = await createTestDevice(backend);
  await otherDevice.signIn(OWNER_EMAIL);
  await otherDevice.sync();
  [offer] = await device.runtime.store
    .dispatch(listLotOffers.initiate())
    .unwrap();
  device.network.setFaults({ isOffline: true });
});

async function applyOfferAfterOtherDeviceSyncs() {
  await otherDevice.sync();
  device.network.setFaults({ isOffline: false });
  return device.runtime.store.dispatch(applyLotOffer.initiate(offer)).unwrap();
}

test('applying a lot keeps an allergen added on another device', async () => {
  await otherDevice.runtime.saveRecords([
    { entityType: 'dish', record: { ...dish, allergens: ['peanuts', 'soy'] } },
  ]);

  await applyOfferAfterOtherDeviceSyncs();

  expect(await device.listRecords('dish')).toMatchObject([
    { allergens: ['peanuts', 'soy'], ingredients: [{ lotOrOrigin: 'L-2231' }] },
  ]);
});

test('the lot of a delivery voided on another device is not applied', async () => {
  await saveDelivery(otherDevice, { amendsId: delivery.id, isVoid: true });

  const outcome = await applyOfferAfterOtherDeviceSyncs();

  expect(outcome).toBe('outdated');
  expect(await device.listRecords('lotAssignment')).toEqual([]);
});
