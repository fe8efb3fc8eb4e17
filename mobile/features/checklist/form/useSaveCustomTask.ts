import {
  countDaysBetween,
  getChangedFields,
  getWeekName,
  getWeekOffset,
  type CustomTaskValues,
  type Task,
  type TaskList,
} from '@boxturtle/domain';
import { useState } from 'react';
import { createCustomTask, rescheduleTask, updateTask } from '../../../repositories/taskWrites';
import { createId } from '../../../services/ids/createId';
import { useShowToast } from '../../../shared/ui';
import { useWrite } from '../../common/useWrite';
import { useCurrentMove } from '../../moves/MoveSelectionProvider';

/** Returns a function that updates `task`, or creates a task in `list` when `task` is undefined. */
export function useSaveCustomTask(
  list: TaskList,
  task: Task | undefined,
  initialValues: CustomTaskValues,
): (values: CustomTaskValues) => Promise<boolean> {
  const move = useCurrentMove();
  const runWrite = useWrite();
  const showToast = useShowToast();
  // One id for the form's lifetime makes a repeated submit idempotent.
  const [newTaskId] = useState(createId);

  return async (values) => {
    const dayOffset = countDaysBetween(move.movingDate, values.dueDate);
    if (task) {
      const { dueDate, ...edits } = getChangedFields(initialValues, values);
      return runWrite(async (writer) => {
        await updateTask(writer, task, edits);
        if (dueDate !== undefined) await rescheduleTask(writer, task, dayOffset);
      });
    }

    const fields = { moveId: move.id, list, title: values.title, notes: values.notes, dayOffset };
    const isSaved = await runWrite((writer) => createCustomTask(writer, newTaskId, fields));
    const groupName = list === 'moving' ? getWeekName(getWeekOffset(-dayOffset)) : 'Your own tasks';
    if (isSaved) showToast({ message: `Added to “${groupName}”`, icon: 'check-circle' });
    return isSaved;
  };
}
