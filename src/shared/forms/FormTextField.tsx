import { memo } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to react-hook-form, which focuses it when it holds the first error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

function NumberField<Values extends FieldValues, Output>(props: FormTextFieldProps<Values, Output>) {
  return <FormTextField inputMode="decimal" returnKeyType="done" selectTextOnFocus {...props} />;
}

/** Holds text, which `createNumberSchema` parses. Pass `inputMode="numeric"` for whole numbers. */
export const FormNumberField = memo(NumberField) as typeof NumberField;
