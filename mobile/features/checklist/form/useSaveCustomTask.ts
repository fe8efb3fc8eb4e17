import {
  countDaysBetween,
  getChangedFields,
  type CustomTaskValues,
  type Task,
  type TaskList,
} from '@boxturtle/domain';
import { useState } from 'react';
import { createCustomTask, rescheduleTask, updateTask } from '../../../repositories/taskWrites';
import { createId } from '../../../services/ids/createId';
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
  // One id for the form's lifetime makes a repeated submit idempotent.
  const [newTaskId] = useState(createId);

  return (values) =>
    runWrite(async (writer) => {
      const dayOffset = countDaysBetween(move.movingDate, values.dueDate);
      if (task) {
        const { dueDate, ...edits } = getChangedFields(initialValues, values);
        await updateTask(writer, task, edits);
        if (dueDate !== undefined) await rescheduleTask(writer, task, dayOffset);
      } else {
        const { title, notes } = values;
        await createCustomTask(writer, newTaskId, {
          moveId: move.id,
          list,
          title,
          notes,
          dayOffset,
        });
      }
    });
}
