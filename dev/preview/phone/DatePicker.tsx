import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { DatePickerProps } from '../../../src/services/DeviceServices';

export function DatePicker(props: DatePickerProps): ReactElement {
  const [value, setValue] = useState(props.value);

  // A Modal takes the focus from any bottom sheet that opened the picker.
  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <div className="system-backdrop" lang={props.languageTag}>
        <form
          className="system-dialog"
          onSubmit={event => {
            event.preventDefault();
            props.onConfirm(value);
          }}
        >
          <h2>{props.title}</h2>
          <input
            required
            data-testid="date-picker"
            aria-label={props.title}
            type={props.mode}
            min={props.minimumDate}
            max={props.maximumDate}
            value={value}
            onChange={event => setValue(event.target.value)}
          />
          <footer>
            <button type="button" onClick={props.onCancel}>
              {props.cancelLabel}
            </button>
            <button type="submit">{props.confirmLabel}</button>
          </footer>
        </form>
      </div>
    </Modal>
  );
}
