import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { DateField, type DateFieldProps } from '../DateField';
import {
  TemperatureField,
  type TemperatureFieldProps,
} from '../TemperatureField';
import { TextField, type TextFieldProps } from '../TextField';
import { TimeField, type TimeFieldProps } from '../TimeField';

/** The props of a field, with its value and error bound to `name` in a react-hook-form `control`. */
type BoundProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'onClear' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormTemperatureField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TemperatureFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TemperatureField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** With `isOptional`, the user can clear the value to `null`. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value ?? null}
      onChange={field.onChange}
      onClear={props.isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** With `isOptional`, the user can clear the value to `null`. */
export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TimeFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TimeField
      value={field.value ?? null}
      onChange={field.onChange}
      onClear={props.isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
