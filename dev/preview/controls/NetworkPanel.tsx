import type { ReactElement } from 'react';
import type { DeviceCommand, DeviceSettings } from '../deviceProtocol';
import { SelectField, SwitchField } from './fields';

const DELAY_OPTIONS_MS = { None: 0, '1 s': 1000, '5 s': 5000, '15 s': 15_000 };
const ERROR_CODE_OPTIONS = {
  Normal: undefined,
  'Error 400': 'invalid_request',
  'Error 429': 'rate_limited',
  'Error 500': 'internal_error',
  'Error 503': 'service_unavailable',
} as const;

interface NetworkPanelProps {
  settings: DeviceSettings;
  sendCommand: (command: DeviceCommand) => void;
}

export function NetworkPanel({
  settings,
  sendCommand,
}: NetworkPanelProps): ReactElement {
  function updateSettings(update: Partial<DeviceSettings>): void {
    sendCommand({ type: 'updateSettings', settings: update });
  }

  return (
    <section>
      <h2>Network</h2>
      <SwitchField
        label="Offline"
        value={settings.isOffline}
        onChange={isOffline => updateSettings({ isOffline })}
      />
      <SwitchField
        label="False offline flag"
        value={settings.hasFalseOfflineFlag}
        onChange={hasFalseOfflineFlag =>
          updateSettings({ hasFalseOfflineFlag })
        }
      />
      <SelectField
        label="Delay"
        options={DELAY_OPTIONS_MS}
        value={settings.delayMs}
        onChange={delayMs => updateSettings({ delayMs })}
      />
      <SelectField
        label="Response"
        options={ERROR_CODE_OPTIONS}
        value={settings.errorCode}
        onChange={errorCode => updateSettings({ errorCode })}
      />
    </section>
  );
}
