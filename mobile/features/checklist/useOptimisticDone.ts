import type { Task } from '@boxturtle/domain';
import { startTransition, useOptimistic } from 'react';
import type { TaskActions } from './useTaskActions';

/** Returns a done state that changes before `setTaskDone` resolves and reverts if it is not saved. */
export function useOptimisticDone(
  task: Task,
  setTaskDone: TaskActions['setTaskDone'],
): [boolean, (isDone: boolean) => void] {
  const [pendingState, setPendingState] = useOptimistic<Pick<Task, 'id' | 'done'> | null>(null);
  const setIsDone = (done: boolean): void =>
    startTransition(async () => {
      setPendingState({ id: task.id, done });
      await setTaskDone(task, done);
    });
  // The list recycles rows, so `task` can change while a write is pending.
  return [pendingState?.id === task.id ? pendingState.done : task.done, setIsDone];
}
