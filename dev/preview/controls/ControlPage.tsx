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

/** Browsers resolve `*.localhost` to loopback. Its own origin gives the second device its own storage. */
const SECOND_DEVICE_ORIGIN = `http://device2.localhost:${window.location.port}`;

export function ControlPage(): ReactElement {
  const [environment, setEnvironment] = useState<EnvironmentState | null>(null);
  const [hasSecondDevice, setHasSecondDevice] = useState(false);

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
        <button onClick={() => setHasSecondDevice(!hasSecondDevice)}>
          {hasSecondDevice ? 'Close the second device' : 'Open a second device'}
        </button>
        {environment ? (
          <>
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
        {hasSecondDevice && (
          <DeviceFrame
            name="Device 2"
            origin={SECOND_DEVICE_ORIGIN}
            clockOffsetMs={environment?.clockOffsetMs}
          />
        )}
      </main>
    </>
  );
}
