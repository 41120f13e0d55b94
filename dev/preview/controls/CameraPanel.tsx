import type { ChangeEvent, ReactElement } from 'react';
import type { DeviceCommand, DeviceSettings } from '../deviceProtocol';
import { PERMISSION_OPTIONS, SelectField } from './fields';

interface CameraPanelProps {
  settings: DeviceSettings;
  sendCommand: (command: DeviceCommand) => void;
}

export function CameraPanel({
  settings,
  sendCommand,
}: CameraPanelProps): ReactElement {
  function sendPicture(event: ChangeEvent<HTMLInputElement>): void {
    const file = event.target.files?.[0];
    if (file) {
      const reader = new FileReader();
      reader.onload = () =>
        sendCommand({
          type: 'setCameraPicture',
          dataUrl: String(reader.result),
        });
      reader.readAsDataURL(file);
    }
  }

  return (
    <section>
      <h2>Camera</h2>
      <SelectField
        label="Permission"
        options={PERMISSION_OPTIONS}
        value={settings.cameraPermission}
        onChange={cameraPermission =>
          sendCommand({
            type: 'updateSettings',
            settings: { cameraPermission },
          })
        }
      />
      <input
        type="file"
        accept="image/*"
        aria-label="Camera picture"
        onChange={sendPicture}
      />
    </section>
  );
}
