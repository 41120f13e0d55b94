import type { ApplianceType } from '../records/appliance';
import type { CorrectiveAction, Reading } from '../records/reading';
import { isInRange } from './safeRange';

const COLD_STORAGE_ACTIONS: CorrectiveAction[] = [
  'doorClosed',
  'thermostatAdjusted',
  'foodMoved',
  'foodDiscarded',
  'technicianCalled',
  'other',
];

export const CORRECTIVE_ACTIONS_BY_TYPE: Record<
  ApplianceType,
  CorrectiveAction[]
> = {
  fridge: COLD_STORAGE_ACTIONS,
  freezer: COLD_STORAGE_ACTIONS,
  'hot-holding': [
    'reheated',
    'thermostatAdjusted',
    'foodDiscarded',
    'technicianCalled',
    'other',
  ],
  cooking: ['cookedLonger', 'foodDiscarded', 'technicianCalled', 'other'],
  other: [
    'thermostatAdjusted',
    'foodMoved',
    'foodDiscarded',
    'technicianCalled',
    'other',
  ],
};

/** Returns the field that must be filled before `reading` can be saved, or `null` when it is complete. */
export function getMissingCorrectiveField(
  reading: Pick<
    Reading,
    'valueC' | 'minC' | 'maxC' | 'correctiveAction' | 'correctiveActionText'
  >,
): 'correctiveAction' | 'correctiveActionText' | null {
  if (reading.correctiveAction === null) {
    return isInRange(reading.valueC, reading) ? null : 'correctiveAction';
  }
  return reading.correctiveAction === 'other' &&
    !reading.correctiveActionText?.trim()
    ? 'correctiveActionText'
    : null;
}
