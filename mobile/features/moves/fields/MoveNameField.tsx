import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../../../shared/ui';

export function MoveNameField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values, Values>, 'label'>,
): ReactElement {
  return (
    <FormTextField
      label="Move name"
      placeholder="Maple Street"
      autoCapitalize="words"
      returnKeyType="done"
      {...props}
    />
  );
}
