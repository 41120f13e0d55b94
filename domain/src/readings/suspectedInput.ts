import type { Appliance } from '../records/appliance';

export type SuspectedInputError =
  'missingMinus' | 'fahrenheit' | 'wrongAppliance';

/** Returns the input error to ask about before `valueC` is saved, or `null` when none is suspected. */
export function getSuspectedInputError(
  valueC: number,
  { type, minC }: Pick<Appliance, 'type' | 'minC'>,
): SuspectedInputError | null {
  switch (type) {
    case 'freezer':
      return valueC >= 10 && valueC <= 40 ? 'missingMinus' : null;
    case 'fridge':
      if (valueC <= -10) {
        return 'wrongAppliance';
      }
      return valueC >= 30 && valueC <= 50 ? 'fahrenheit' : null;
    case 'hot-holding':
    case 'cooking':
      // The value is in range, but 120 °F is an unsafe 48.9 °C.
      return valueC > 100 && (minC === null || minC < 100)
        ? 'fahrenheit'
        : null;
    case 'other':
      return null;
  }
}
