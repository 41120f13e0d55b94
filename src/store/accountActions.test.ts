import { deleteAccount as deleteAccountOnServer } from '../../server/src/members/accounts';
import { startRealBackend, type RealBackend } from '../testing/realBackend';
import {
  createOwnerDevice,
  createStaffDevice,
  type TestDevice,
} from '../testing/testDevice';
import { deleteAccount, deleteRestaurant } from './accountActions';
import { selectSessionStatus } from './sessionSlice';

let backend: RealBackend;
let ownerDevice: TestDevice;

beforeEach(async () => {
  backend = await startRealBackend();
  ownerDevice = await createOwnerDevice(backend);
});
afterEach(() => backend.close());

describe('deleteAccount', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createStaffDevice(backend, ownerDevice);
  });

  const dispatchDeletion = () => device.runtime.store.dispatch(deleteAccount());

  test('signs out when only the response is lost', async () => {
    device.network.setFaults({ url: '/account', isResponseLost: true });

    await dispatchDeletion();

    expect(selectSessionStatus(device.getState())).toBe('signedOut');
  });

  test('signs out on a retry when the unanswered request succeeded', async () => {
    device.network.setFaults({ url: '/account', isOffline: true });
    await dispatchDeletion();
    await deleteAccountOnServer(
      backend.testServer.database,
      device.getActor().userId,
    );
    device.network.setFaults({});

    await dispatchDeletion();

    expect(selectSessionStatus(device.getState())).toBe('signedOut');
  });

  test('fails when the request does not reach the server', async () => {
    device.network.setFaults({ url: '/account', isOffline: true });

    await expect(dispatchDeletion().unwrap()).rejects.toEqual({
      kind: 'unreachable',
    });
  });

  test('fails when the session ended before the request', async () => {
    await backend.testServer.database.deleteFrom('sessions').execute();
    device.network.setFaults({ url: '/account', isOffline: true });

    await expect(dispatchDeletion().unwrap()).rejects.toMatchObject({
      errorCode: 'session_expired',
    });
  });
});

test('the next sync reports a restaurant deletion whose response was lost', async () => {
  ownerDevice.network.setFaults({ url: '/restaurant', isResponseLost: true });
  await ownerDevice.runtime.store.dispatch(deleteRestaurant());

  await expect(ownerDevice.sync()).rejects.toThrow();

  expect(selectSessionStatus(ownerDevice.getState())).toBe('membershipRevoked');
});
