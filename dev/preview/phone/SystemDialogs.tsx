import type { ReactElement, ReactNode } from 'react';
import type {
  DeviceSettings,
  PermissionName,
  SharedItem,
} from '../deviceProtocol';
import { updateDeviceState, updateSettings } from './deviceState';

const PERMISSION_LABELS: Record<PermissionName, string> = {
  cameraPermission: 'Camera',
  notificationPermission: 'Notifications',
};

function SystemDialog({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <div className="system-backdrop">
      <div className="system-dialog" role="dialog" aria-label={title}>
        <h2>{title}</h2>
        {children}
      </div>
    </div>
  );
}

export function PermissionDialog({
  name,
}: {
  name: PermissionName;
}): ReactElement {
  return (
    <SystemDialog title={PERMISSION_LABELS[name]}>
      <p>Frimas is asking for this permission.</p>
      <footer>
        <button onClick={() => updateSettings({ [name]: 'denied' })}>
          Deny
        </button>
        <button onClick={() => updateSettings({ [name]: 'granted' })}>
          Allow
        </button>
      </footer>
    </SystemDialog>
  );
}

export function ShareDialog({ item }: { item: SharedItem }): ReactElement {
  return (
    <SystemDialog title="Share">
      {item.type === 'text' ? (
        <p>{item.text}</p>
      ) : (
        <a href={item.uri} download={item.fileName}>
          {item.fileName}
        </a>
      )}
      <footer>
        <button onClick={() => updateDeviceState({ sharedItem: null })}>
          Done
        </button>
      </footer>
    </SystemDialog>
  );
}

export function SystemSettingsDialog({
  settings,
  onClose,
}: {
  settings: DeviceSettings;
  onClose: () => void;
}): ReactElement {
  return (
    <SystemDialog title="System settings">
      {(Object.keys(PERMISSION_LABELS) as PermissionName[]).map(name => (
        <label key={name}>
          {PERMISSION_LABELS[name]}
          <input
            type="checkbox"
            checked={settings[name] === 'granted'}
            onChange={event =>
              updateSettings({
                [name]: event.target.checked ? 'granted' : 'denied',
              })
            }
          />
        </label>
      ))}
      <footer>
        <button onClick={onClose}>Back to Frimas</button>
      </footer>
    </SystemDialog>
  );
}
