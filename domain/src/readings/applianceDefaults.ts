import type { Appliance, ApplianceType } from '../records/appliance';
import { isInRange } from './safeRange';

export type ApplianceDefaults = Pick<
  Appliance,
  'minC' | 'maxC' | 'readingEveryHours'
>;

export const APPLIANCE_DEFAULTS: Record<ApplianceType, ApplianceDefaults> = {
  fridge: { minC: null, maxC: 4, readingEveryHours: 24 },
  freezer: { minC: null, maxC: -18, readingEveryHours: 24 },
  'hot-holding': { minC: 60, maxC: null, readingEveryHours: 4 },
  cooking: { minC: 74, maxC: null, readingEveryHours: 24 },
  other: { minC: null, maxC: null, readingEveryHours: 24 },
};

// The safe cooking temperature depends on the food, so its default cites no regulation.
const REGULATED_TYPES: ApplianceType[] = ['fridge', 'freezer', 'hot-holding'];

/** Whether the limits are exactly those of CQLR c. P-29, r. 1, s. 1.4.1. */
export function hasRegulatoryLimits({
  type,
  minC,
  maxC,
}: Pick<Appliance, 'type' | 'minC' | 'maxC'>): boolean {
  const defaults = APPLIANCE_DEFAULTS[type];
  return (
    REGULATED_TYPES.includes(type) &&
    minC === defaults.minC &&
    maxC === defaults.maxC
  );
}

/** Whether the limit applies to the food's internal temperature. */
export function isProbeRequired(type: ApplianceType): boolean {
  return type === 'hot-holding' || type === 'cooking';
}

/** Whether the limits accept a value that the regulation does not, such as 18 typed for −18. */
export function exceedsRegulatoryLimits({
  type,
  minC,
  maxC,
}: Pick<Appliance, 'type' | 'minC' | 'maxC'>): boolean {
  const defaults = APPLIANCE_DEFAULTS[type];
  return (
    REGULATED_TYPES.includes(type) &&
    !(
      isInRange(minC ?? -Infinity, defaults) &&
      isInRange(maxC ?? Infinity, defaults)
    )
  );
}
