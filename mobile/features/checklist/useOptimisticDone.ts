import type { Task } from '@boxturtle/domain';
import { useOptimisticChecked } from '../../shared/hooks/useOptimisticChecked';
import type { TaskActions } from './useTaskActions';

export function useOptimisticDone(
  task: Task,
  setTaskDone: TaskActions['setTaskDone'],
): [boolean, (isDone: boolean) => void] {
  return useOptimisticChecked(task.id, task.done, (isDone) => setTaskDone(task, isDone));
}
