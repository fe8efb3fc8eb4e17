import { customTaskSchema } from '@boxturtle/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import {
  Button,
  DateRow,
  FormTextField,
  RowGroup,
  ScreenLayout,
  useDiscardGuard,
} from '../../../shared/ui';
import type { ScreenProps } from '../../common/routes';
import { useToday } from '../../common/TodayProvider';
import { useTask } from '../useTasks';
import { useSaveCustomTask } from './useSaveCustomTask';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>): ReactElement {
  const { list, taskId } = route.params;
  const today = useToday();
  const [task] = useState(useTask(taskId));
  const [defaultValues] = useState({
    title: task?.title ?? '',
    dueDate: task?.dueDate ?? today,
    notes: task?.notes ?? '',
  });
  const { control, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: yupResolver(customTaskSchema),
  });
  const saveTask = useSaveCustomTask(list, task, defaultValues);
  const { discardSheet, closeScreen } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async (values) => {
    if (await saveTask(values)) closeScreen();
  });

  return (
    <ScreenLayout
      title={task ? 'Edit task' : 'New task'}
      exitButton="close"
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder={list === 'moving' ? 'Return the neighbor’s ladder' : 'Hang the porch light'}
        autoFocus={!task}
        returnKeyType="done"
      />
      {list === 'moving' && (
        <RowGroup>
          <Controller
            control={control}
            name="dueDate"
            render={({ field }) => (
              <DateRow title="Due date" value={field.value} onChange={field.onChange} />
            )}
          />
        </RowGroup>
      )}
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Anything to remember"
        multiline
      />
      {discardSheet}
    </ScreenLayout>
  );
}
