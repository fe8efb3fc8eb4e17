import type { PropsWithChildren, ReactElement } from 'react';
import { useMoveSelection } from '../moves/MoveSelectionProvider';
import { TasksContext, useGeneratedTasks } from './useTasks';

export function TasksProvider({ children }: PropsWithChildren): ReactElement {
  const tasks = useGeneratedTasks(useMoveSelection().currentMove);
  return <TasksContext value={tasks}>{children}</TasksContext>;
}
