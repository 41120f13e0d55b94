import type { Locale } from '../locale';
import type { SafeRange } from '../readings/safeRange';

export const MINUS_SIGN = '\u2212';
export const DECIMAL_MARKS: Record<Locale, string> = { fr: ',', en: '.' };

const RANGE_WORDS = {
  fr: { orLess: 'ou moins', orMore: 'ou plus', to: 'à', none: 'Aucune limite' },
  en: { orLess: 'or below', orMore: 'or above', to: 'to', none: 'No limit' },
};

/** Replaces the ASCII minus and point of `numberText` with the locale's. */
export function localizeNumber(numberText: string, locale: Locale): string {
  return numberText
    .replace('-', MINUS_SIGN)
    .replace('.', DECIMAL_MARKS[locale]);
}

/** Formats a measured value, always with one decimal: `−18,0 °C`. */
export function formatTemperature(valueC: number, locale: Locale): string {
  return `${localizeNumber(valueC.toFixed(1), locale)}\u00a0°C`;
}

/** Formats a limit, with a decimal only when it has one: `4 °C`. */
function formatLimit(limitC: number, locale: Locale): string {
  return `${localizeNumber(String(limitC), locale)}\u00a0°C`;
}

export function formatSafeRange(
  { minC, maxC }: SafeRange,
  locale: Locale,
): string {
  const words = RANGE_WORDS[locale];
  if (minC !== null && maxC !== null) {
    return `${formatLimit(minC, locale)} ${words.to} ${formatLimit(maxC, locale)}`;
  }
  if (maxC !== null) {
    return `${formatLimit(maxC, locale)} ${words.orLess}`;
  }
  if (minC !== null) {
    return `${formatLimit(minC, locale)} ${words.orMore}`;
  }
  return words.none;
}
