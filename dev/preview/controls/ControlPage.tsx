import { useEffect, useState, type ReactElement } from 'react';
import {
  advanceServerClock,
  fetchEnvironmentState,
  type EnvironmentState,
} from '../controlApi';
import { ClockPanel } from './ClockPanel';
import { DeviceFrame } from './DeviceFrame';
import { InboxPanel } from './InboxPanel';

const POLL_INTERVAL_MS = 1000;

export function ControlPage(): ReactElement {
  const [environment, setEnvironment] = useState<EnvironmentState | null>(null);
  const [secondOrigin, setSecondOrigin] = useState<string | null>(null);

  useEffect(() => {
    function refreshEnvironment(): void {
      fetchEnvironmentState().then(setEnvironment, () => setEnvironment(null));
    }
    refreshEnvironment();
    const intervalId = setInterval(refreshEnvironment, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <>
      <aside>
        <h1>
          Frimas <small>preview</small>
        </h1>
        {environment ? (
          <>
            <button
              onClick={() =>
                setSecondOrigin(
                  secondOrigin
                    ? null
                    : `http://${window.location.hostname}:${environment.secondDevicePort}`,
                )
              }
            >
              {secondOrigin
                ? 'Close the second device'
                : 'Open a second device'}
            </button>
            <ClockPanel
              offsetMs={environment.clockOffsetMs}
              onAdvance={durationMs =>
                advanceServerClock(durationMs).then(setEnvironment)
              }
            />
            <InboxPanel messages={environment.messages} />
          </>
        ) : (
          <p className="hint">
            Waiting for <code>npm run dev</code>…
          </p>
        )}
      </aside>
      <main>
        <DeviceFrame
          name="Device 1"
          origin={window.location.origin}
          clockOffsetMs={environment?.clockOffsetMs}
        />
        {secondOrigin && (
          <DeviceFrame
            name="Device 2"
            origin={secondOrigin}
            clockOffsetMs={environment?.clockOffsetMs}
          />
        )}
      </main>
    </>
  );
}
