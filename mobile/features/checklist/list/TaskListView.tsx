import { formatCount, type Task, type TaskList } from '@boxturtle/domain';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import union from 'lodash/union';
import { useRef, type ReactElement } from 'react';
import { useSelection } from '../../../shared/hooks/useSelection';
import { Button, SelectionBar } from '../../../shared/ui';
import { useTaskActions } from '../useTaskActions';
import { useTasks } from '../useTasks';
import { GroupToggle } from './GroupToggle';
import { PastWeeksHeader } from './PastWeeksHeader';
import { TaskListHeading } from './TaskListHeading';
import type { TaskListItem } from './taskListItems';
import { TaskRow } from './TaskRow';
import type { TaskListState } from './useTaskListState';

interface TaskListViewProps extends Omit<FlashListProps<TaskListItem>, 'renderItem'> {
  list: TaskList;
  state: TaskListState;
}

export function TaskListView({ list, state, ...listProps }: TaskListViewProps): ReactElement {
  const tasks = useTasks(list);
  const actions = useTaskActions(list);
  const { selectedIds, toggleId, selectIds, endSelection } = useSelection();
  const listRef = useRef<FlashListRef<TaskListItem>>(null);
  useScrollToTop(listRef);

  const selectedTasks = tasks.filter((task) => selectedIds?.includes(task.id));
  const applyToSelection = async (action: (tasks: Task[]) => Promise<boolean>): Promise<void> => {
    if (await action(selectedTasks)) endSelection();
  };

  const renderItem = ({ item }: { item: TaskListItem }): ReactElement => {
    switch (item.type) {
      case 'task':
        return (
          <TaskRow
            task={item.task}
            actions={actions}
            isSelected={selectedIds?.includes(item.task.id)}
            onSelectionToggle={toggleId}
            onDoneToggle={state.pinTask}
          />
        );
      case 'heading':
        return <TaskListHeading {...item.heading} />;
      case 'pastWeeksHeader':
        return (
          <PastWeeksHeader
            pastWeekTasks={item.tasks}
            isExpanded={state.arePastWeeksExpanded}
            onToggle={state.togglePastWeeks}
            isSelecting={selectedIds !== null}
            onSelect={(taskIds) => selectIds(union(selectedIds, taskIds))}
          />
        );
      case 'hiddenHeader':
        return (
          <GroupToggle
            title="Hidden"
            summary={formatCount(item.taskCount, 'task')}
            icon="eye-off"
            tint="gray"
            isExpanded={state.areHiddenTasksExpanded}
            onPress={state.toggleHiddenTasks}
          />
        );
    }
  };

  return (
    <>
      <FlashList
        {...listProps}
        ref={listRef}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {selectedIds && (
        <SelectionBar selectedCount={selectedTasks.length} onCancel={endSelection}>
          <Button
            label="Hide"
            variant="secondary"
            size="compact"
            disabled={selectedTasks.length === 0}
            onPress={() => applyToSelection(actions.hideTasks)}
          />
          <Button
            label="Mark done"
            size="compact"
            disabled={selectedTasks.length === 0}
            onPress={() => applyToSelection(actions.completeTasks)}
          />
        </SelectionBar>
      )}
    </>
  );
}
