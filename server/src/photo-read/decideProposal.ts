import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from '@frimas/domain/limits';
import { convertFahrenheitToCelsius } from '@frimas/domain/readings/fahrenheit';
import type { Recognition } from './recognizeText';

const MIN_CONFIDENCE = 0.9;

/** Kitchen thermometers show at most one decimal, so a second one suggests a misread. */
const TEMPERATURE_PATTERN = /^-?\d{1,3}(\.\d)?$/;

export interface DisplayProposal {
  /** `null` when the reader declines. */
  valueC: number | null;
  /** From 0 to 1. It is 0 when the display shows no temperature. */
  confidence: number;
  /** `null` when the display shows no unit: its number is then taken as °C. */
  displayUnit: 'C' | 'F' | null;
  /** The number as displayed, before any conversion. */
  displayValue: number | null;
}

export const NO_PROPOSAL: DisplayProposal = {
  valueC: null,
  confidence: 0,
  displayUnit: null,
  displayValue: null,
};

function getMeanProbability(
  distributions: Map<string, number>[],
  key: string,
): number {
  return (
    distributions.reduce(
      (sum, distribution) => sum + (distribution.get(key) ?? 0),
      0,
    ) / distributions.length
  );
}

function findMostProbable(distributions: Map<string, number>[]): string {
  return distributions
    .flatMap(distribution => [...distribution.keys()])
    .reduce((best, key) =>
      getMeanProbability(distributions, key) >
      getMeanProbability(distributions, best)
        ? key
        : best,
    );
}

/** Proposes a temperature only if the crops agree on both its text and its scale. */
export function decideProposal(recognitions: Recognition[]): DisplayProposal {
  const texts = recognitions.map(recognition => recognition.textProbabilities);
  const units = recognitions.map(recognition => recognition.unitProbabilities);
  const text = findMostProbable(texts);
  const unit = findMostProbable(units);
  if (!TEMPERATURE_PATTERN.test(text) || unit === '%') {
    return NO_PROPOSAL;
  }

  // Adding 0 turns the "-0.0" that some displays show into 0.
  const displayValue = Number(text) + 0;
  const valueC =
    unit === 'F' ? convertFahrenheitToCelsius(displayValue) : displayValue;
  if (valueC < MIN_TEMPERATURE_C || valueC > MAX_TEMPERATURE_C) {
    return NO_PROPOSAL;
  }

  // "°C" and no unit give the same value, so doubt between those two does not count.
  const scaleProbability =
    unit === 'F'
      ? getMeanProbability(units, 'F')
      : getMeanProbability(units, 'C') + getMeanProbability(units, '');
  const confidence = Math.min(
    getMeanProbability(texts, text),
    scaleProbability,
    1,
  );
  if (confidence < MIN_CONFIDENCE) {
    return { ...NO_PROPOSAL, confidence };
  }
  return {
    valueC,
    confidence,
    displayValue,
    displayUnit: unit === 'C' || unit === 'F' ? unit : null,
  };
}
