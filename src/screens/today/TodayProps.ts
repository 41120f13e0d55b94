import type { Agenda } from '@frimas/domain/schedule/agenda';
import type { LocalSnapshot } from '../../database/scheduleSnapshot';

/** What each card and row of Today receives. */
export interface TodayProps {
  snapshot: LocalSnapshot;
  agenda: Agenda;
}
