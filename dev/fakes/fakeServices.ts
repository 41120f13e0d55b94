import type { DeviceServices } from '../../src/services/DeviceServices';
import {
  createFakeConnectivity,
  type FakeConnectivity,
} from './fakeConnectivity';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeKeystore } from './fakeKeystore';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { createFakePushGateway, type FakePushGateway } from './fakePushGateway';

export interface FakeServices extends DeviceServices {
  connectivity: FakeConnectivity;
  lifecycle: FakeLifecycle;
  files: FakeFileStore;
  pushGateway: FakePushGateway;
}

/** Completes `baseServices` with in-memory fakes. The camera, sharing, PDF view and date picker do nothing. */
export function createFakeServices(
  baseServices: Pick<
    DeviceServices,
    'serverUrl' | 'httpAdapter' | 'sqlConnection' | 'clock'
  >,
): FakeServices {
  return {
    ...baseServices,
    keystore: createFakeKeystore(),
    files: createFakeFileStore(),
    connectivity: createFakeConnectivity(),
    lifecycle: createFakeLifecycle(),
    pushGateway: createFakePushGateway(baseServices.clock),
    deviceInfo: {
      appVersion: '0.0.0',
      platform: 'fake',
      languageTag: 'fr-CA',
      getDeviceId: async () => 'fake-device',
    },
    systemSettings: { openAppSettings: async () => {} },
    camera: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      Viewfinder: () => null,
    },
    sharing: { shareText: async () => {}, shareFile: async () => {} },
    haptics: { triggerFeedback: () => {} },
    crashReporter: {
      setUserId: () => {},
      reportError: error => console.error(error),
    },
    PdfView: () => null,
    DatePicker: () => null,
  };
}
