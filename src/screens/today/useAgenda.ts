import { computeAgenda, type Agenda } from '@frimas/domain/schedule/agenda';
import type { ScheduleSnapshot } from '@frimas/domain/schedule/snapshot';
import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useNowMs } from '../../context/useNowMs';

/** Recomputes the agenda when `snapshot` changes and as time passes. */
export function useAgenda(
  snapshot: ScheduleSnapshot | null | undefined,
): Agenda | null {
  const { clock } = useServices();
  const tickMs = useNowMs();
  // `tickMs` lags, so it can be earlier than a record in a new snapshot.
  return useMemo(
    () =>
      snapshot
        ? computeAgenda(snapshot, Math.max(tickMs, clock.getNowMs()))
        : null,
    [clock, snapshot, tickMs],
  );
}
