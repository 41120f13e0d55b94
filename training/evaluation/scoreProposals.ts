import { convertFahrenheitToCelsius } from '@frimas/domain/readings/fahrenheit';
import type { Label } from './parseLabels';

/** 0.05 °C, plus room for floating-point error. */
const TOLERANCE_C = 0.05 + 1e-9;

export type Outcome = 'correct' | 'wrong' | 'declined';

export interface Score {
  photoCount: number;
  /** Photos of a number with at most one decimal. The reader may decline the others. */
  readableCount: number;
  /** Correct proposals among the readable photos. */
  correctCount: number;
  /** Wrong proposals among all photos. */
  wrongCount: number;
}

export function getOutcome(
  { displayValue, isFahrenheit }: Label,
  valueC: number | null,
): Outcome {
  if (valueC === null) {
    return 'declined';
  }
  if (displayValue === null) {
    return 'wrong';
  }
  const expectedC = isFahrenheit
    ? convertFahrenheitToCelsius(displayValue)
    : displayValue;
  return Math.abs(valueC - expectedC) <= TOLERANCE_C ? 'correct' : 'wrong';
}

export function isReadable(label: Label): boolean {
  return label.displayValue !== null && label.decimalCount <= 1;
}

export function computeScore(
  results: { label: Label; outcome: Outcome }[],
): Score {
  const readableResults = results.filter(({ label }) => isReadable(label));
  return {
    photoCount: results.length,
    readableCount: readableResults.length,
    correctCount: readableResults.filter(({ outcome }) => outcome === 'correct')
      .length,
    wrongCount: results.filter(({ outcome }) => outcome === 'wrong').length,
  };
}
