import type { Locale } from '@frimas/domain/locale';
import { useTranslation } from 'react-i18next';
import { resolveLocale } from './resolveLocale';

/** Returns the locale of the nearest `LocaleProvider`. */
export function useLocale(): Locale {
  return resolveLocale(useTranslation().i18n.language);
}
