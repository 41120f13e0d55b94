import axios from 'axios';
import type { DeviceServices } from '../DeviceServices';
import { addTimeoutDetection } from './addTimeoutDetection';
import { camera } from './camera';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { crashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { deviceInfo } from './deviceInfo';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { keystore } from './keystore';
import { lifecycle } from './lifecycle';
import { PdfView } from './PdfView';
import { pushGateway } from './pushGateway';
import { getServerUrl } from './serverUrl';
import { sharing } from './sharing';
import { sqlConnection } from './sqlConnection';
import { systemSettings } from './systemSettings';

export function createNativeServices(): DeviceServices {
  const serverUrl = getServerUrl();
  return {
    serverUrl,
    httpAdapter: addTimeoutDetection(axios.getAdapter('xhr')),
    sqlConnection,
    keystore,
    files: fileStore,
    clock,
    connectivity: createConnectivity(serverUrl),
    lifecycle,
    deviceInfo,
    systemSettings,
    camera,
    sharing,
    pushGateway,
    haptics,
    crashReporter,
    PdfView,
    DatePicker,
  };
}
