import { findRangePreset } from '@frimas/domain/history/rangePresets';
import type { DateRange } from '@frimas/domain/time/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { useLocale } from '../../i18n/useLocale';
import { DateRangeFields } from './DateRangeFields';
import { formatDateRange } from './formatDateRange';

interface DateRangeFilterProps {
  range: DateRange | null;
  currentDate: string;
  onChange: (range: DateRange | null) => void;
}

export function DateRangeFilter({
  range,
  currentDate,
  onChange,
}: DateRangeFilterProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  function getChipLabel(): string {
    if (!range) {
      return t('history.filters.range');
    }
    const preset = findRangePreset(range, currentDate);
    return preset
      ? t(`history.presets.${preset}`)
      : formatDateRange(range, locale);
  }

  function clearRange(): void {
    onChange(null);
    closeSheet();
  }

  return (
    <>
      <Chip
        role="button"
        label={getChipLabel()}
        isSelected={range !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('history.filters.range')}
        onClose={closeSheet}
        footer={
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('history.filters.allDates')}
              onPress={clearRange}
            />
            <Button label={t('common.done')} onPress={closeSheet} />
          </ButtonRow>
        }
      >
        <DateRangeFields
          range={range}
          currentDate={currentDate}
          onChange={onChange}
          onPresetSelect={closeSheet}
        />
      </BottomSheet>
    </>
  );
}
