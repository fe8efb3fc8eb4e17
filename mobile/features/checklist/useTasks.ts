import { generateTasks, type Move, type Task, type TaskList } from '@boxturtle/domain';
import { createContext } from 'react';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';
import { useRecords } from '../common/useRecords';
import { useRooms } from '../rooms/useRooms';

/** Generates the tasks of both lists; none when `move` is undefined. */
export function useGeneratedTasks(move: Move | undefined): Task[] {
  const moveId = move?.id ?? '';
  const rooms = useRooms(moveId);
  const records = useRecords('task', moveId);
  return move ? generateTasks(move, rooms, records) : [];
}

/** The current move's tasks, generated once for all screens. */
export const TasksContext = createContext<Task[] | null>(null);

export function useTasks(list: TaskList): Task[] {
  const tasks = useRequiredContext(TasksContext, 'TasksContext');
  return tasks.filter((task) => task.list === list);
}

export function useTask(taskId: string | undefined): Task | undefined {
  const tasks = useRequiredContext(TasksContext, 'TasksContext');
  return tasks.find((task) => task.id === taskId);
}
