import { formatTime } from '@frimas/domain/format/dateTime';
import { DEFAULT_TIMEZONE } from '@frimas/domain/records/restaurant';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { OptionRow } from '../../components/OptionRow';
import { SelectField } from '../../components/SelectField';
import { useNowMs } from '../../context/useNowMs';
import { useLocale } from '../../i18n/useLocale';

const QUEBEC_TIMEZONES = [
  { key: 'eastern', timezone: DEFAULT_TIMEZONE },
  { key: 'atlantic', timezone: 'America/Halifax' },
  { key: 'lowerNorthShore', timezone: 'America/Blanc-Sablon' },
] as const;

interface TimezoneFieldProps {
  value: string;
  onChange: (timezone: string) => void;
}

/** Offers Quebec's time zones by region, each with its current time. */
export function TimezoneField({
  value,
  onChange,
}: TimezoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const nowMs = useNowMs();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedKey = QUEBEC_TIMEZONES.find(
    ({ timezone }) => timezone === value,
  )?.key;

  function selectTimezone(timezone: string): void {
    onChange(timezone);
    setIsSheetVisible(false);
  }

  return (
    <>
      <SelectField
        label={t('account.restaurant.timezone')}
        hint={t('account.restaurant.timezoneHint')}
        valueText={
          selectedKey
            ? t(`account.restaurant.timezones.${selectedKey}.name`)
            : value
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('account.restaurant.timezone')}
        onClose={() => setIsSheetVisible(false)}
      >
        {QUEBEC_TIMEZONES.map(({ key, timezone }) => (
          <OptionRow
            key={key}
            label={t(`account.restaurant.timezones.${key}.name`)}
            detail={t('account.restaurant.timezoneDetail', {
              region: t(`account.restaurant.timezones.${key}.region`),
              time: formatTime(nowMs, timezone, locale),
            })}
            isSelected={timezone === value}
            onPress={() => selectTimezone(timezone)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
