import { formatCount, getCompletionMessage, type Task, type TaskList } from '@boxturtle/domain';
import useLatestCallback from 'use-latest-callback';
import { setTasksDone, setTasksHidden } from '../../repositories/taskWrites';
import { useShowToast } from '../../shared/ui';
import { useServices } from '../common/useServices';
import { useUndoableWrite } from '../common/useUndoableWrite';
import { useWrite } from '../common/useWrite';
import { useOfferReminders } from '../reminders/useOfferReminders';
import { useTasks } from './useTasks';

/** Each action resolves to whether it was saved. */
export interface TaskActions {
  setTaskDone: (task: Task, isDone: boolean) => Promise<boolean>;
  completeTasks: (tasks: Task[]) => Promise<boolean>;
  hideTasks: (tasks: Task[]) => Promise<boolean>;
  unhideTask: (task: Task) => Promise<boolean>;
}

/** The result keeps its identity when tasks change, so memoized rows do not render again. */
export function useTaskActions(list: TaskList): TaskActions {
  const { device } = useServices();
  const listTasks = useTasks(list);
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();
  const showToast = useShowToast();
  const offerReminders = useOfferReminders();

  const reopenInapplicableTask = (task: Task): Promise<boolean> =>
    runUndoableWrite({
      message: 'Removed, since it no longer applies to this move',
      apply: (writer) => setTasksDone(writer, [task], false),
      revert: (writer) => setTasksDone(writer, [task], true),
    });

  const setTaskDone = useLatestCallback(async (task: Task, isDone: boolean) => {
    if (!isDone && !task.isApplicable) return reopenInapplicableTask(task);
    const message = isDone ? getCompletionMessage(listTasks, task) : undefined;
    device.playHaptic(message ? 'success' : 'light');
    const isSaved = await runWrite((writer) => setTasksDone(writer, [task], isDone));
    if (isSaved && message) showToast({ message, icon: 'award' });
    if (isSaved && isDone) offerReminders();
    return isSaved;
  });

  const completeTasks = (tasks: Task[]): Promise<boolean> => {
    const openTasks = tasks.filter((task) => !task.done);
    device.playHaptic('light');
    return runUndoableWrite({
      message: `${formatCount(tasks.length, 'task')} done`,
      apply: (writer) => setTasksDone(writer, openTasks, true),
      revert: (writer) => setTasksDone(writer, openTasks, false),
    });
  };

  const hideTasks = (tasks: Task[]): Promise<boolean> => {
    const visibleTasks = tasks.filter((task) => !task.hidden);
    return runUndoableWrite({
      message: `${formatCount(tasks.length, 'task')} hidden`,
      apply: (writer) => setTasksHidden(writer, visibleTasks, true),
      revert: (writer) => setTasksHidden(writer, visibleTasks, false),
    });
  };

  const unhideTask = (task: Task): Promise<boolean> =>
    runWrite((writer) => setTasksHidden(writer, [task], false));

  return { setTaskDone, completeTasks, hideTasks, unhideTask };
}
