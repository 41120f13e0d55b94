/** What Today shows, computed from a snapshot and the current time. */

import { getLocalDate } from '../time/zonedTime';
import { getOpenAlert, type Alert } from './alert';
import { DUE_STATUSES, type DueStatus } from './dueStatus';
import { getMaintenanceStatus } from './maintenanceStatus';
import { isOpenDate, type RestaurantHours } from './openingHours';
import { isOutOfService } from './outOfService';
import { getReadingSchedule, type ReadingSchedule } from './readingSchedule';
import {
  listApplianceStates,
  listTaskStates,
  type ApplianceState,
  type ScheduleSnapshot,
  type TaskState,
} from './snapshot';
import { getTaskStatus } from './taskSchedule';
import { findNextUsageTimeMs } from './usageTime';

export interface ReadingItem extends ApplianceState, ReadingSchedule {
  kind: 'reading';
}

export interface TaskItem extends TaskState {
  kind: 'task';
  status: DueStatus;
}

export interface MaintenanceItem extends ApplianceState {
  kind: 'maintenance';
  status: DueStatus;
  nextMaintenanceDue: string;
}

export type AgendaItem = ReadingItem | TaskItem | MaintenanceItem;

export interface Agenda {
  nowMs: number;
  date: string;
  isOpen: boolean;
  /** `null` while open, or when the restaurant never opens. */
  nextOpeningMs: number | null;
  alerts: Alert[];
  /** Sorted by status, then readings, tasks and maintenance, each in snapshot order. */
  items: AgendaItem[];
  doneCount: number;
  /** Excludes upcoming items that belong to a later date. */
  totalCount: number;
}

function listReadingItems(
  restaurant: RestaurantHours,
  states: ApplianceState[],
  nowMs: number,
): ReadingItem[] {
  return states
    .filter(state => !isOutOfService(state.outOfServicePeriods))
    .map(state => ({
      kind: 'reading',
      ...state,
      ...getReadingSchedule(restaurant, state, nowMs),
    }));
}

function listTaskItems(
  restaurant: RestaurantHours,
  states: TaskState[],
  nowMs: number,
): TaskItem[] {
  return states.flatMap(state => {
    const status = getTaskStatus(restaurant, state, nowMs);
    return status ? [{ kind: 'task', ...state, status }] : [];
  });
}

function listMaintenanceItems(
  restaurant: RestaurantHours,
  states: ApplianceState[],
  nowMs: number,
): MaintenanceItem[] {
  return states.flatMap(state => {
    const status = getMaintenanceStatus(restaurant, state, nowMs);
    const { nextMaintenanceDue } = state;
    return status && nextMaintenanceDue
      ? [{ kind: 'maintenance', ...state, status, nextMaintenanceDue }]
      : [];
  });
}

function isExpectedOn(
  restaurant: RestaurantHours,
  item: AgendaItem,
  date: string,
): boolean {
  if (item.status !== 'upcoming') {
    return true;
  }
  switch (item.kind) {
    case 'reading':
      if (item.isMissed) {
        return isOpenDate(restaurant, date);
      }
      return (
        item.dueAtMs !== null &&
        getLocalDate(item.dueAtMs, restaurant.timezone) === date
      );
    case 'task':
      return isOpenDate(restaurant, date);
    case 'maintenance':
      return isOpenDate(restaurant, date) && item.nextMaintenanceDue <= date;
  }
}

export function computeAgenda(
  snapshot: ScheduleSnapshot,
  nowMs: number,
): Agenda {
  const { restaurant } = snapshot;
  const date = getLocalDate(nowMs, restaurant.timezone);
  const applianceStates = listApplianceStates(snapshot);
  const unsortedItems = [
    ...listReadingItems(restaurant, applianceStates, nowMs),
    ...listTaskItems(restaurant, listTaskStates(snapshot), nowMs),
    ...listMaintenanceItems(restaurant, applianceStates, nowMs),
  ];
  const items = DUE_STATUSES.flatMap(status =>
    unsortedItems.filter(item => item.status === status),
  );
  const nextOpenTimeMs = findNextUsageTimeMs(restaurant, null, nowMs);
  const isOpen = nextOpenTimeMs === nowMs;

  return {
    nowMs,
    date,
    isOpen,
    nextOpeningMs: isOpen ? null : nextOpenTimeMs,
    alerts: applianceStates.flatMap(
      state => getOpenAlert(restaurant, state) ?? [],
    ),
    items,
    doneCount: items.filter(({ status }) => status === 'done').length,
    totalCount: items.filter(item => isExpectedOn(restaurant, item, date))
      .length,
  };
}
