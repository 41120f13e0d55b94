import { z } from 'zod';

export const LOCALES = ['fr', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export const DEFAULT_LOCALE: Locale = 'fr';

export const localeSchema = z.enum(LOCALES);

export const LANGUAGE_TAGS: Record<Locale, string> = {
  fr: 'fr-CA',
  en: 'en-CA',
};

/** The user-facing name of each `Key`, in both languages. */
export type Labels<Key extends string> = Record<Key, Record<Locale, string>>;
