import { formatDate } from '@frimas/domain/format/dateTime';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../i18n/useLocale';
import { DatePickerModal } from './DatePickerModal';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

/** Dates are `YYYY-MM-DD`. */
export interface DateFieldProps extends FieldProps {
  value: string | null;
  /** Where the picker opens while `value` is `null`: usually the restaurant's current date. */
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (date: string) => void;
  onClear?: () => void;
}

export function DateField({
  value,
  initialDate,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const locale = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(date: string): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <View>
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value === null ? null : formatDate(value, locale)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerModal
          mode="date"
          title={fieldProps.label}
          value={value ?? initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
