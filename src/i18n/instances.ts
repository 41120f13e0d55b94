// Hermes does not implement Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import type { Locale } from '@frimas/domain/locale';
import { createInstance, type i18n, type TFunction } from 'i18next';
import { englishCatalog, frenchCatalog } from './catalogs';
import { insertNoBreakSpaces, type Catalog } from './insertNoBreakSpaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof frenchCatalog };
  }
}

function createI18n(locale: Locale, catalog: Catalog): i18n {
  const instance = createInstance();
  instance.init({
    lng: locale,
    fallbackLng: false,
    resources: { [locale]: { translation: catalog } },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One fixed-language instance per locale. The current locale is in the store. */
export const I18N_INSTANCES: Record<Locale, i18n> = {
  fr: createI18n('fr', insertNoBreakSpaces(frenchCatalog)),
  en: createI18n('en', englishCatalog),
};

/** Returns `t` for code outside React, such as notification text. */
export function getTranslator(locale: Locale): TFunction {
  return I18N_INSTANCES[locale].getFixedT(locale);
}
