import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C } from '@frimas/domain/limits';
import { convertFahrenheitToCelsius } from '@frimas/domain/readings/fahrenheit';
import type { Recognition } from './recognizeText';

// The thresholds are calibrated on generated displays: see docs/photo-reader.md.
const MIN_TEXT_PROBABILITY = 0.7;
const MIN_SCALE_PROBABILITY = 0.8;
const MAX_VARIANT_PROBABILITY = 0.1;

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

/** Unlike the arithmetic mean, it is close to 0 when a single crop rules `key` out. */
function getGeometricMeanProbability(
  distributions: Map<string, number>[],
  key: string,
): number {
  return (
    distributions.reduce(
      (product, distribution) => product * (distribution.get(key) ?? 0),
      1,
    ) **
    (1 / distributions.length)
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

/** The probability of the texts that differ from `text` only by a minus sign or a decimal point. */
function getVariantProbability(
  distributions: Map<string, number>[],
  text: string,
): number {
  const getDigits = (key: string): string => key.replace(/[-.]/g, '');
  return (
    distributions
      .flatMap(distribution => [...distribution])
      .filter(([key]) => key !== text && getDigits(key) === getDigits(text))
      .reduce((sum, [, probability]) => sum + probability, 0) /
    distributions.length
  );
}

/** Digits alone can be valid upside down, as 6 and 9 are. A sign, a point or a unit shows which way is up. */
export function hasOrientationCue(recognitions: Recognition[]): boolean {
  const text = findMostProbable(
    recognitions.map(recognition => recognition.textProbabilities),
  );
  const unit = findMostProbable(
    recognitions.map(recognition => recognition.unitProbabilities),
  );
  return (
    TEMPERATURE_PATTERN.test(text) &&
    (/[-.]/.test(text) || unit === 'C' || unit === 'F')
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

  // Only °F changes the value, so doubt among the other units does not count.
  const fahrenheitProbability = getMeanProbability(units, 'F');
  const scaleProbability =
    unit === 'F' ? fahrenheitProbability : 1 - fahrenheitProbability;
  const textProbability = getGeometricMeanProbability(texts, text);
  const confidence = Math.min(textProbability, scaleProbability);
  if (
    textProbability < MIN_TEXT_PROBABILITY ||
    scaleProbability < MIN_SCALE_PROBABILITY ||
    getVariantProbability(texts, text) > MAX_VARIANT_PROBABILITY
  ) {
    return { ...NO_PROPOSAL, confidence };
  }
  return {
    valueC,
    confidence,
    displayValue,
    displayUnit: unit === 'C' || unit === 'F' ? unit : null,
  };
}
