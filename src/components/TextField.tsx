import type { ReactElement } from 'react';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = FieldProps & Omit<InputProps, 'isInvalid'>;

export function TextField({
  label,
  isOptional,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}
