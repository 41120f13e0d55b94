import type { ReactElement } from 'react';
import type { PermissionStatus } from '../../../src/services/DeviceServices';

export const PERMISSION_OPTIONS: Record<string, PermissionStatus> = {
  'Not asked': 'undetermined',
  Allowed: 'granted',
  Denied: 'denied',
};

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SwitchField({
  label,
  value,
  onChange,
}: FieldProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

/** `options` maps each option's label to its value. */
export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
}: FieldProps<Value> & { options: Record<string, Value> }): ReactElement {
  const optionLabels = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={optionLabels.find(optionLabel => options[optionLabel] === value)}
        onChange={event => onChange(options[event.target.value] as Value)}
      >
        {optionLabels.map(optionLabel => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}
