import type {ReactElement} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

export interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<
  TextFieldProps,
  'value' | 'error'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** What to tell the user when the schema rejects the value. Without it, the error's own message shows. */
  problem?: string;
}

/** A text field bound to react-hook-form, which focuses the first wrong field on submit. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  problem,
  ...props
}: FormFieldProps<Values, Parsed>): ReactElement {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState: {error},
  } = useController({control, name});
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && (problem ?? error.message)}
      {...props}
    />
  );
}
