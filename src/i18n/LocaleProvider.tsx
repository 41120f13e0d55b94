import type { Locale } from '@frimas/domain/locale';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { I18N_INSTANCES } from './instances';

interface LocaleProviderProps {
  locale: Locale;
  children: ReactNode;
}

export function LocaleProvider({
  locale,
  children,
}: LocaleProviderProps): ReactElement {
  return (
    <I18nextProvider i18n={I18N_INSTANCES[locale]}>{children}</I18nextProvider>
  );
}
