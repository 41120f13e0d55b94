import type { ReactElement } from 'react';
import NativeDatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../DeviceServices';
import { formatPickerValue, parsePickerValue } from './pickerValue';

function parseDateLimit(date: string | undefined): Date | undefined {
  return date === undefined ? undefined : parsePickerValue(date, 'date');
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <NativeDatePicker
      modal
      open
      theme="light"
      mode={props.mode}
      timeZoneOffsetInMinutes={0}
      date={parsePickerValue(props.value, props.mode)}
      minimumDate={parseDateLimit(props.minimumDate)}
      maximumDate={parseDateLimit(props.maximumDate)}
      locale={props.languageTag}
      is24hourSource="locale"
      title={props.title}
      confirmText={props.confirmLabel}
      cancelText={props.cancelLabel}
      onConfirm={date => props.onConfirm(formatPickerValue(date, props.mode))}
      onCancel={props.onCancel}
    />
  );
}
