import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

const VALIDATION_KEYS = [
  'required',
  'tooShort',
  'tooLong',
  'invalidEmail',
  'weakPassword',
] as const;

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field whose schema comes from the core package. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorKey = VALIDATION_KEYS.find((key) => key === fieldState.error?.message) ?? 'invalid';
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error ? t(`validation.${errorKey}`) : error}
    />
  );
}
