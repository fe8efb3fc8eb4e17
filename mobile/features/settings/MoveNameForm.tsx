import { getChangedFields, moveNameSchema } from '@boxturtle/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../shared/ui';
import { MoveNameField } from '../moves/fields/MoveNameField';
import type { MoveEdits } from './useUpdateMove';

interface MoveNameFormProps {
  name: string;
  onSubmit: (edits: MoveEdits) => Promise<void>;
}

export function MoveNameForm({ name, onSubmit }: MoveNameFormProps): ReactElement {
  const [defaultValues] = useState({ name });
  const { control, handleSubmit } = useForm({
    defaultValues,
    resolver: yupResolver(moveNameSchema),
  });
  const submitForm = handleSubmit((values) => onSubmit(getChangedFields(defaultValues, values)));
  return (
    <>
      <MoveNameField control={control} name="name" autoFocus onSubmitEditing={() => submitForm()} />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}
