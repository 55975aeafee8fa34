import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextInput, type TextInputProps } from '@/components/ui/text-input';

interface FormInputProps<Values extends FieldValues, Output> extends Omit<TextInputProps, 'value' | 'onChangeText'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextInput bound to a string value of a react-hook-form form. */
export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FormInputProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextInput ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error?.message} {...inputProps} />
  );
}
