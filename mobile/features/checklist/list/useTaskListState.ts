import { matchesTaskFilter, type Task, type TaskFilter } from '@boxturtle/domain';
import { useState } from 'react';
import { useToday } from '../../common/TodayProvider';
import type { TaskListLayout } from './taskListItems';

export interface TaskListState extends TaskListLayout {
  filter: TaskFilter;
  selectFilter: (filter: TaskFilter) => void;
  /** Keeps `task` at its position until the filter changes or the past weeks are toggled. */
  pinTask: (task: Task) => void;
  togglePastWeeks: () => void;
  toggleHiddenTasks: () => void;
}

export function useTaskListState(): TaskListState {
  const today = useToday();
  const [filter, setFilter] = useState<TaskFilter>('all');
  const [pinnedDoneStates, setPinnedDoneStates] = useState<Record<string, boolean>>({});
  const [arePastWeeksExpanded, setArePastWeeksExpanded] = useState(false);
  const [areHiddenTasksExpanded, setAreHiddenTasksExpanded] = useState(false);

  const isPinnedDone = (task: Task): boolean => pinnedDoneStates[task.id] ?? task.done;
  const pinTask = (task: Task): void =>
    setPinnedDoneStates((doneStates) => ({ [task.id]: task.done, ...doneStates }));

  return {
    filter,
    arePastWeeksExpanded,
    areHiddenTasksExpanded,
    isPinnedDone,
    pinTask,
    isListed: (task) => matchesTaskFilter({ ...task, done: isPinnedDone(task) }, filter, today),
    selectFilter: (selectedFilter) => {
      setFilter(selectedFilter);
      setArePastWeeksExpanded(selectedFilter === 'overdue');
      setPinnedDoneStates({});
    },
    togglePastWeeks: () => {
      setArePastWeeksExpanded(!arePastWeeksExpanded);
      setPinnedDoneStates({});
    },
    toggleHiddenTasks: () => setAreHiddenTasksExpanded(!areHiddenTasksExpanded),
  };
}
