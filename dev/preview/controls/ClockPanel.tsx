import { DEFAULT_TIMEZONE } from '@frimas/domain/records/restaurant';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@frimas/domain/time/calendar';
import { getLocalDate, getLocalTime } from '@frimas/domain/time/zonedTime';
import type { ReactElement } from 'react';

const CLOCK_STEPS_MS = {
  '+15 min': 15 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
};

interface ClockPanelProps {
  offsetMs: number;
  onAdvance: (durationMs: number) => void;
}

export function ClockPanel({
  offsetMs,
  onAdvance,
}: ClockPanelProps): ReactElement {
  const nowMs = Date.now() + offsetMs;
  return (
    <section>
      <h2>Server and device clock</h2>
      <output>{getLocalTime(nowMs, DEFAULT_TIMEZONE)}</output>
      <p className="hint">
        {getLocalDate(nowMs, DEFAULT_TIMEZONE)}, {DEFAULT_TIMEZONE}
      </p>
      <div className="button-row">
        {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
          <button key={label} onClick={() => onAdvance(durationMs)}>
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
