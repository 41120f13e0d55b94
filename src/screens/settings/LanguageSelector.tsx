import type { Locale } from '@frimas/domain/locale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocale } from '../../i18n/useLocale';
import { useAppDispatch } from '../../store/hooks';
import { updatePreferences } from '../../store/preferencesSlice';

// Each language is named in that language, so the labels are not translated.
export const LANGUAGE_OPTIONS: { value: Locale; label: string }[] = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
];

export function LanguageSelector(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLocale = useLocale();
  return (
    <SegmentedControl
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={currentLocale}
      onChange={locale => dispatch(updatePreferences({ locale }))}
    />
  );
}
