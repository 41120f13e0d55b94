import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { DeviceCommand, DeviceState } from '../deviceProtocol';
import { AppPanel } from './AppPanel';
import { CameraPanel } from './CameraPanel';
import { SelectField } from './fields';
import { LoginPanel } from './LoginPanel';
import { NetworkPanel } from './NetworkPanel';

const SCREEN_SIZES = {
  Phone: { width: 360, height: 780 },
  'Small phone': { width: 360, height: 640 },
  Tablet: { width: 768, height: 1024 },
};

interface DeviceFrameProps {
  name: string;
  origin: string;
  clockOffsetMs: number | undefined;
}

/** One phone page in an iframe, beside its controls. */
export function DeviceFrame({
  name,
  origin,
  clockOffsetMs,
}: DeviceFrameProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [state, setState] = useState<DeviceState | null>(null);
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES.Phone);

  const sendCommand = useCallback(
    (command: DeviceCommand) => {
      iframeRef.current?.contentWindow?.postMessage(command, origin);
      // Without this, a switch reverts until the phone page reports its new state.
      if (command.type === 'updateSettings') {
        setState(
          previous =>
            previous && {
              ...previous,
              settings: { ...previous.settings, ...command.settings },
            },
        );
      }
    },
    [origin],
  );

  useEffect(() => {
    function receiveState(
      event: MessageEvent<{ deviceState?: DeviceState }>,
    ): void {
      if (
        event.source === iframeRef.current?.contentWindow &&
        event.data.deviceState
      ) {
        setState(event.data.deviceState);
      }
    }
    window.addEventListener('message', receiveState);
    return () => window.removeEventListener('message', receiveState);
  }, []);

  const isStarted = state !== null;
  useEffect(() => {
    if (isStarted && clockOffsetMs !== undefined) {
      sendCommand({ type: 'setClockOffset', offsetMs: clockOffsetMs });
    }
  }, [isStarted, clockOffsetMs, sendCommand]);

  return (
    <article aria-label={name}>
      <iframe
        ref={iframeRef}
        title={name}
        src={`${origin}/phone.html`}
        {...screenSize}
      />
      {state && (
        <div className="device-controls">
          <LoginPanel sendCommand={sendCommand} />
          <NetworkPanel settings={state.settings} sendCommand={sendCommand} />
          <CameraPanel settings={state.settings} sendCommand={sendCommand} />
          <AppPanel state={state} sendCommand={sendCommand} />
          <SelectField
            label="Screen"
            options={SCREEN_SIZES}
            value={screenSize}
            onChange={setScreenSize}
          />
        </div>
      )}
    </article>
  );
}
