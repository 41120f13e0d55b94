import { isPlausibleTemperature } from '../records/fields';

// Hyphens and dashes (U+2010 to U+2014) and the minus sign (U+2212).
const MINUS_PATTERN = /[\u2010-\u2014\u2212]/;
const UNIT_PATTERN = /[°º]?\s*c?$/i;
const DECIMAL_NUMBER_PATTERN = /^[+-]?\s*(\d+\.?\d*|\.\d+)$/;

type TemperatureError = 'empty' | 'notNumeric' | 'implausible';

type TemperatureParseResult =
  { valueC: number; error: null } | { valueC: null; error: TemperatureError };

/** Parses a Celsius temperature as users type it: `4,9`, `−18`, `3.5 °C`. */
export function parseTemperature(text: string): TemperatureParseResult {
  if (text.trim() === '') {
    return { valueC: null, error: 'empty' };
  }

  const numberText = text
    .trim()
    .replace(UNIT_PATTERN, '')
    .trim()
    .replace(MINUS_PATTERN, '-')
    .replace(',', '.');
  if (!DECIMAL_NUMBER_PATTERN.test(numberText)) {
    return { valueC: null, error: 'notNumeric' };
  }

  // Adding zero turns -0 into 0.
  const valueC = Number(numberText.replace(/\s/g, '')) + 0;
  return isPlausibleTemperature(valueC)
    ? { valueC, error: null }
    : { valueC: null, error: 'implausible' };
}
