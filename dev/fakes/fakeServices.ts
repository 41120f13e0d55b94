import type { DeviceServices } from '../../src/services/DeviceServices';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import {
  createFakeConnectivity,
  type FakeConnectivity,
} from './fakeConnectivity';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeKeystore } from './fakeKeystore';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { createFakePushGateway, type FakePushGateway } from './fakePushGateway';

interface FakeServices extends DeviceServices {
  connectivity: FakeConnectivity;
  lifecycle: FakeLifecycle;
  files: FakeFileStore;
  camera: FakeCamera;
  pushGateway: FakePushGateway;
}

/** Completes `baseServices` with in-memory fakes. Sharing, the PDF view and date picker do nothing. */
export function createFakeServices(
  baseServices: Pick<
    DeviceServices,
    'serverUrl' | 'httpAdapter' | 'sqlConnection' | 'clock'
  >,
): FakeServices {
  const files = createFakeFileStore();
  return {
    ...baseServices,
    keystore: createFakeKeystore(),
    files,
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
    camera: createFakeCamera(files),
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
