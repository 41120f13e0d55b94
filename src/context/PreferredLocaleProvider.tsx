import type { ReactElement, ReactNode } from 'react';
import { LocaleProvider } from '../i18n/LocaleProvider';
import { useAppSelector } from '../store/hooks';
import { selectLocale } from '../store/preferencesSlice';

export function PreferredLocaleProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const locale = useAppSelector(selectLocale);
  return <LocaleProvider locale={locale}>{children}</LocaleProvider>;
}
