import { formatTimeOfDay } from '@frimas/domain/format/dateTime';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../i18n/useLocale';
import { DatePickerModal } from './DatePickerModal';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

/** Times are `HH:mm`. */
export interface TimeFieldProps extends FieldProps {
  value: string | null;
  placeholder?: string;
  /** Where the picker opens while `value` is `null`. */
  initialTime?: string;
  onChange: (time: string) => void;
  onClear?: () => void;
}

export function TimeField({
  value,
  initialTime = '12:00',
  onChange,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  const locale = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(time: string): void {
    setIsPickerOpen(false);
    onChange(time);
  }

  return (
    <View>
      <SelectField
        {...fieldProps}
        icon="time-outline"
        valueText={value === null ? null : formatTimeOfDay(value, locale)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerModal
          mode="time"
          title={fieldProps.label}
          value={value ?? initialTime}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
