import {
  countDaysBetween,
  createMovingDateSchema,
  formatCount,
  getChangedFields,
  getExistingMoveDateRange,
  type CalendarDate,
} from '@boxturtle/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button, FormSheet, Text } from '../../shared/ui';
import { useToday } from '../common/TodayProvider';
import { MovingDateField } from '../moves/fields/MovingDateField';
import type { MoveEdits } from './useUpdateMove';

interface MovingDateSheetProps {
  movingDate: CalendarDate;
  onSubmit: (edits: MoveEdits) => Promise<void>;
  onClose: () => void;
}

function formatDateChange(dayOffset: number): string {
  if (dayOffset === 0) return 'Due dates follow your moving date.';
  const direction = dayOffset > 0 ? 'later' : 'earlier';
  return `Every task will be due ${formatCount(Math.abs(dayOffset), 'day')} ${direction}.`;
}

export function MovingDateSheet({
  movingDate,
  onSubmit,
  onClose,
}: MovingDateSheetProps): ReactElement {
  const range = getExistingMoveDateRange(useToday());
  const [defaultValues] = useState({ movingDate });
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues,
    resolver: yupResolver(createMovingDateSchema(range)),
  });
  const { field, fieldState } = useController({ control, name: 'movingDate' });
  const submitForm = handleSubmit((values) => onSubmit(getChangedFields(defaultValues, values)));
  return (
    <FormSheet title="Moving date" hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <MovingDateField
        value={field.value}
        range={range}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <Text variant="detail" color="onSurfaceVariant" aria-live="polite">
        {formatDateChange(countDaysBetween(defaultValues.movingDate, field.value))} What you’ve
        checked off stays done.
      </Text>
      <Button label="Save" onPress={submitForm} />
    </FormSheet>
  );
}
