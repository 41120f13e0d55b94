import type { ReactElement } from 'react';
import type { DeviceCommand, DeviceState } from '../deviceProtocol';
import { PERMISSION_OPTIONS, SelectField, SwitchField } from './fields';

interface AppPanelProps {
  state: DeviceState;
  sendCommand: (command: DeviceCommand) => void;
}

export function AppPanel({ state, sendCommand }: AppPanelProps): ReactElement {
  return (
    <section>
      <h2>App</h2>
      <SelectField
        label="Notifications"
        options={PERMISSION_OPTIONS}
        value={state.settings.notificationPermission}
        onChange={notificationPermission =>
          sendCommand({
            type: 'updateSettings',
            settings: { notificationPermission },
          })
        }
      />
      <p className="hint">
        {state.scheduledNotifications.length} scheduled,{' '}
        {state.displayedNotifications.length} displayed
      </p>
      <SwitchField
        label="In the background"
        value={!state.isInForeground}
        onChange={isInBackground =>
          sendCommand({
            type: 'setForeground',
            isInForeground: !isInBackground,
          })
        }
      />
      {!state.isInForeground && (
        <button onClick={() => sendCommand({ type: 'runBackgroundTask' })}>
          Run background sync
        </button>
      )}
      <div className="button-row">
        <button onClick={() => sendCommand({ type: 'restartApp' })}>
          Restart
        </button>
        <button onClick={() => sendCommand({ type: 'eraseDevice' })}>
          Erase
        </button>
      </div>
    </section>
  );
}
