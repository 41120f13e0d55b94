import { updatePreferences } from '../store/preferencesSlice';
import {
  createFakeBackend,
  createOwnerDevice,
  createTestDevice,
  OWNER_EMAIL,
  type FakeBackend,
  type TestDevice,
} from '../testing/testDevice';

let backend: FakeBackend;
let device: TestDevice;

beforeEach(async () => {
  backend = createFakeBackend();
  device = await createOwnerDevice(backend);
});

function selectEnglish() {
  return device.runtime.store.dispatch(updatePreferences({ locale: 'en' }));
}

function getServerLocale() {
  return backend.state.usersById.get(device.getActor().userId)?.locale;
}

test('a language selected offline reaches the account after a restart', async () => {
  device.setOnline(false);
  await selectEnglish();
  await device.restartApp();
  device.setOnline(true);

  await device.sync();

  expect(getServerLocale()).toBe('en');
});

test('a language is sent once', async () => {
  const patchAccount = jest.spyOn(backend.routes, 'PATCH /account');
  await selectEnglish();

  await device.sync();
  await device.sync();

  expect(patchAccount).toHaveBeenCalledTimes(1);
});

test("the user's other device does not revert the language", async () => {
  const otherDevice = await createTestDevice(backend);
  await otherDevice.signIn(OWNER_EMAIL);
  await selectEnglish();
  await device.sync();

  await otherDevice.sync();

  expect(getServerLocale()).toBe('en');
});
