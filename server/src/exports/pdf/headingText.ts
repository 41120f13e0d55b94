import type { Locale } from '@frimas/domain/locale';
import { EXPORT_LABELS } from '../exportLabels';

/** Bounds the height of a heading whose text contains line breaks. */
export function joinLines(text: string): string {
  return text.replace(/[\n\r\u2028\u2029]+/g, ' ');
}

export function formatContinuedTitle(title: string, locale: Locale): string {
  return `${title} (${EXPORT_LABELS.continued[locale]})`;
}
