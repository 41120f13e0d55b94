import axios from 'axios';
import { version } from '../../../package.json';
import type { DeviceServices } from '../../../src/services/DeviceServices';
import {
  createOffsetClock,
  type OffsetClock,
} from '../../environment/offsetClock';
import { createFaultyNetwork } from '../../fake-server/networkFaults';
import type { FakeLifecycle } from '../../fakes/fakeLifecycle';
import type { FakePushGateway } from '../../fakes/fakePushGateway';
import { createFakeServices } from '../../fakes/fakeServices';
import { API_PATH } from '../controlApi';
import { DatePicker } from './DatePicker';
import {
  getDeviceState,
  observeDeviceState,
  requestPermission,
  updateDeviceState,
} from './deviceState';
import { fileStore } from './fileStore';
import { PdfView } from './PdfView';
import { createPreviewPushGateway } from './pushGateway';
import { sharing } from './sharing';
import { openSqlConnection } from './sqlConnection';
import { getDeviceId, keystore } from './storage';
import { Viewfinder } from './Viewfinder';

export interface PreviewServices extends DeviceServices {
  clock: OffsetClock;
  lifecycle: FakeLifecycle;
  pushGateway: FakePushGateway;
}

export async function createPreviewServices(
  clockOffsetMs: number,
): Promise<PreviewServices> {
  const clock = createOffsetClock(clockOffsetMs);
  const network = createFaultyNetwork(axios.getAdapter('xhr'));
  const fakes = createFakeServices({
    serverUrl: window.location.origin + API_PATH,
    httpAdapter: network.adapter,
    sqlConnection: await openSqlConnection(),
    clock,
  });

  observeDeviceState(state => state.settings, network.setFaults);
  observeDeviceState(
    ({ settings }) => !settings.isOffline && !settings.hasFalseOfflineFlag,
    fakes.connectivity.setOnline,
  );
  observeDeviceState(
    state => state.isInForeground,
    fakes.lifecycle.setForeground,
  );

  return {
    ...fakes,
    clock,
    keystore,
    files: fileStore,
    sharing,
    pushGateway: await createPreviewPushGateway(clock),
    deviceInfo: {
      appVersion: version,
      platform: 'preview',
      languageTag: navigator.language,
      getDeviceId,
    },
    systemSettings: {
      openAppSettings: async () =>
        updateDeviceState({
          areSystemSettingsOpen: true,
          isInForeground: false,
        }),
    },
    camera: {
      getPermission: async () => getDeviceState().settings.cameraPermission,
      requestPermission: () => requestPermission('cameraPermission'),
      Viewfinder,
    },
    // A crash report becomes an uncaught error, which fails a browser test.
    crashReporter: {
      setUserId: () => {},
      reportError: error => window.reportError(error),
    },
    PdfView,
    DatePicker,
  };
}
