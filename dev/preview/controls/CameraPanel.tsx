import { useRef, type ChangeEvent, type ReactElement } from 'react';
import { fetchCameraPicture, type PicturedDisplay } from '../controlApi';
import type { DeviceCommand, DeviceSettings } from '../deviceProtocol';
import { PERMISSION_OPTIONS, SelectField } from './fields';

const GENERATED_DISPLAYS: PicturedDisplay[] = [
  { text: '2.8', unit: 'C' },
  { text: '-18.5', unit: 'C' },
  { text: '38', unit: 'F' },
  { text: 'dEF', unit: null },
];

interface CameraPanelProps {
  settings: DeviceSettings;
  sendCommand: (command: DeviceCommand) => void;
}

export function CameraPanel({
  settings,
  sendCommand,
}: CameraPanelProps): ReactElement {
  const nextSeed = useRef(1);

  function sendPicture(picture: Blob): void {
    const reader = new FileReader();
    reader.onload = () =>
      sendCommand({ type: 'setCameraPicture', dataUrl: String(reader.result) });
    reader.readAsDataURL(picture);
  }

  function sendSelectedFile(event: ChangeEvent<HTMLInputElement>): void {
    const file = event.target.files?.[0];
    if (file) {
      sendPicture(file);
    }
  }

  async function sendGeneratedDisplay(display: PicturedDisplay): Promise<void> {
    sendPicture(await fetchCameraPicture(display, nextSeed.current++));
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
      <p className="hint">Each press draws another thermometer.</p>
      <div className="button-row">
        {GENERATED_DISPLAYS.map(display => (
          <button
            key={display.text}
            onClick={() => sendGeneratedDisplay(display)}
          >
            {display.unit === 'F' ? `${display.text}°F` : display.text}
          </button>
        ))}
      </div>
      <input
        type="file"
        accept="image/*"
        aria-label="Camera picture"
        onChange={sendSelectedFile}
      />
    </section>
  );
}
