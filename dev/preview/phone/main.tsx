/** The browser's counterpart of `index.js`: it renders the same `App` with the preview's services. */

import type { SessionResponse } from '@frimas/domain/api/auth';
import iconFontUri from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { createRoot } from 'react-dom/client';
import App from '../../../App';
import { getRuntime } from '../../../src/runtime';
import { updatePreferences } from '../../../src/store/preferencesSlice';
import { TEST_LOGINS } from '../../demo/testLogins';
import { fetchEnvironmentState } from '../controlApi';
import {
  PENDING_SESSION_STORAGE_KEY,
  type PreviewDevice,
} from '../deviceProtocol';
import { runDeviceCommand } from './deviceCommands';
import {
  getDeviceState,
  observeDeviceState,
  updateSettings,
} from './deviceState';
import { createPreviewServices } from './previewServices';
import {
  DATABASE_ID_STORAGE_KEY,
  eraseStorage,
  readJson,
  writeJson,
} from './storage';
import { SystemOverlay } from './SystemOverlay';

function connectToControlPage(device: PreviewDevice): void {
  window.addEventListener('message', event => {
    if (
      event.source === window.parent &&
      new URL(event.origin).hostname === window.location.hostname
    ) {
      device.runCommand(event.data);
    }
  });
  observeDeviceState(
    state => state,
    deviceState => window.parent.postMessage({ deviceState }, '*'),
  );
}

async function startPhone(): Promise<void> {
  document.fonts.add(
    await new FontFace('Ionicons', `url(${iconFontUri})`).load(),
  );

  const { databaseId, clockOffsetMs } = await fetchEnvironmentState();
  const pendingSession = readJson<SessionResponse>(PENDING_SESSION_STORAGE_KEY);
  if (pendingSession || readJson(DATABASE_ID_STORAGE_KEY) !== databaseId) {
    await eraseStorage();
    writeJson(DATABASE_ID_STORAGE_KEY, databaseId);
    updateSettings(getDeviceState().settings);
  }

  const services = await createPreviewServices(clockOffsetMs);
  if (pendingSession) {
    const runtime = getRuntime(services);
    await runtime.loadState();
    await runtime.accountManager.signIn(pendingSession);
    if (pendingSession.user.email === TEST_LOGINS.tablet.email) {
      await runtime.store.dispatch(updatePreferences({ isSharedDevice: true }));
    }
  }

  const device: PreviewDevice = {
    getState: getDeviceState,
    runCommand: command => runDeviceCommand(services, command),
  };
  createRoot(document.getElementById('app')!).render(
    <App services={services} />,
  );
  createRoot(document.getElementById('system')!).render(
    <SystemOverlay runCommand={device.runCommand} />,
  );
  window.previewDevice = device;
  if (window.parent !== window) {
    connectToControlPage(device);
  }
}

startPhone();
