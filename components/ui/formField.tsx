import type { ComponentProps } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Field } from './field';

type FormFieldProps<Values extends FieldValues> = Omit<ComponentProps<typeof Field>, 'value'> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

/** A `Field` whose value and error belong to a form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
