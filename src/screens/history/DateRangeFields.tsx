import {
  findRangePreset,
  getPresetRange,
  RANGE_PRESETS,
} from '@frimas/domain/history/rangePresets';
import type { DateRange } from '@frimas/domain/time/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DateField } from '../../components/DateField';
import { FieldRow } from '../../components/FieldRow';

interface DateRangeFieldsProps {
  range: DateRange | null;
  currentDate: string;
  onChange: (range: DateRange) => void;
  /** Called after `onChange`, for a preset only. */
  onPresetSelect?: () => void;
}

/** Presets and two date pickers. A date picked beyond the other one moves both, so the range is never reversed. */
export function DateRangeFields({
  range,
  currentDate,
  onChange,
  onPresetSelect,
}: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const selectedPreset = range && findRangePreset(range, currentDate);
  const { startDate, endDate } = range ?? getPresetRange('today', currentDate);

  return (
    <>
      <ChipRow>
        {RANGE_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`history.presets.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => {
              onChange(getPresetRange(preset, currentDate));
              onPresetSelect?.();
            }}
          />
        ))}
      </ChipRow>
      <FieldRow>
        <DateField
          label={t('history.filters.startDate')}
          value={range && startDate}
          initialDate={currentDate}
          onChange={date =>
            onChange({
              startDate: date,
              endDate: date > endDate ? date : endDate,
            })
          }
        />
        <DateField
          label={t('history.filters.endDate')}
          value={range && endDate}
          initialDate={currentDate}
          onChange={date =>
            onChange({
              startDate: date < startDate ? date : startDate,
              endDate: date,
            })
          }
        />
      </FieldRow>
    </>
  );
}
