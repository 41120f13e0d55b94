import { DEFAULT_LOCALE, type Locale } from '@frimas/domain/locale';

/** Returns `en` for an English BCP 47 `languageTag`, and French for any other. */
export function resolveLocale(languageTag: string): Locale {
  return /^en([-_]|$)/i.test(languageTag) ? 'en' : DEFAULT_LOCALE;
}
