import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Field } from '../../components/Field';
import { useLocale } from '../../i18n/useLocale';
import { listWeekdayNames } from './listWeekdayNames';

interface WeekdaysFieldProps {
  /** Weekday indexes, where 0 is Monday. */
  value: number[];
  onChange: (value: number[]) => void;
  error?: string;
}

export function WeekdaysField({
  value,
  onChange,
  error,
}: WeekdaysFieldProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();

  function toggleWeekday(weekdayIndex: number): void {
    onChange(
      value.includes(weekdayIndex)
        ? value.filter(index => index !== weekdayIndex)
        : [...value, weekdayIndex],
    );
  }

  return (
    <Field label={t('hours.sheet.weekdays')} error={error}>
      <ChipRow>
        {listWeekdayNames(locale).map((name, index) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isSelected={value.includes(index)}
            onPress={() => toggleWeekday(index)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
