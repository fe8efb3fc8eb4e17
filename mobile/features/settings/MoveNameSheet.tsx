import { getChangedFields, moveNameSchema } from '@boxturtle/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormSheet } from '../../shared/ui';
import { MoveNameField } from '../moves/fields/MoveNameField';
import type { MoveEdits } from './useUpdateMove';

interface MoveNameSheetProps {
  name: string;
  onSubmit: (edits: MoveEdits) => Promise<void>;
  onClose: () => void;
}

export function MoveNameSheet({ name, onSubmit, onClose }: MoveNameSheetProps): ReactElement {
  const [defaultValues] = useState({ name });
  const { control, formState, handleSubmit } = useForm({
    defaultValues,
    resolver: yupResolver(moveNameSchema),
  });
  const submitForm = handleSubmit((values) => onSubmit(getChangedFields(defaultValues, values)));
  return (
    <FormSheet title="Rename move" hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <MoveNameField control={control} name="name" autoFocus onSubmitEditing={() => submitForm()} />
      <Button label="Save" onPress={submitForm} />
    </FormSheet>
  );
}
