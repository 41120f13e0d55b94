import type { Locale } from '@frimas/domain/locale';
import { getMonthRange } from '@frimas/domain/time/calendar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { LocaleProvider } from '../../i18n/LocaleProvider';
import { useLocale } from '../../i18n/useLocale';
import { useGetInspectionMonthQuery } from '../../store/inspectionApi';
import { useSyncNowMutation } from '../../store/syncApi';
import { sizes } from '../../theme/layout';
import { useEntryContext, type EntryContext } from '../history/useEntryContext';
import { InspectionList } from './InspectionList';
import { MonthSelector } from './MonthSelector';

function LanguageButton({
  onChange,
}: {
  onChange: (locale: Locale) => void;
}): ReactElement {
  const { t } = useTranslation();
  const otherLocale = useLocale() === 'fr' ? 'en' : 'fr';
  return (
    <Touchable
      aria-label={t('inspection.otherLanguage')}
      onPress={() => onChange(otherLocale)}
      style={styles.languageButton}
    >
      <Text
        variant="bodyStrong"
        color="primary"
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {otherLocale.toUpperCase()}
      </Text>
    </Touchable>
  );
}

function MonthContent({
  context,
  monthOffset,
}: {
  context: EntryContext;
  monthOffset: number;
}): ReactElement {
  const { currentDate } = context;
  const query = useGetInspectionMonthQuery({
    range: getMonthRange(currentDate, monthOffset),
    currentDate,
  });
  // `data` would keep the previous month on screen under the new month's title.
  return (
    <QueryContent query={{ ...query, data: query.currentData }}>
      {month => (
        <InspectionList
          key={month.grid.dates[0]}
          month={month}
          context={context}
        />
      )}
    </QueryContent>
  );
}

function InspectionView({
  onLocaleChange,
}: {
  onLocaleChange: (locale: Locale) => void;
}): ReactElement {
  const { t } = useTranslation();
  const contextQuery = useEntryContext();
  const [monthOffset, setMonthOffset] = useState(0);
  const [syncNow] = useSyncNowMutation();

  // Nothing waits for this sync. SyncNotice reports its outcome.
  useEffect(() => {
    syncNow();
  }, [syncNow]);

  return (
    <Screen
      title={t('inspection.title')}
      headerAction={<LanguageButton onChange={onLocaleChange} />}
      backgroundColor="surface"
      isScrollable={false}
      contentStyle={styles.content}
      footer={
        contextQuery.data && (
          <MonthSelector
            currentDate={contextQuery.data.currentDate}
            monthOffset={monthOffset}
            onChange={setMonthOffset}
          />
        )
      }
    >
      <QueryContent query={contextQuery}>
        {context => (
          <MonthContent context={context} monthOffset={monthOffset} />
        )}
      </QueryContent>
    </Screen>
  );
}

/** The view's language is its own: switching it for an inspector leaves the app's unchanged. */
export function InspectionScreen(): ReactElement {
  const [locale, setLocale] = useState(useLocale());
  return (
    <LocaleProvider locale={locale}>
      <InspectionView onLocaleChange={setLocale} />
    </LocaleProvider>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%' },
  languageButton: {
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
