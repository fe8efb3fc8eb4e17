import type { Task } from '@boxturtle/domain';
import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOptimisticChecked } from '../../../shared/hooks/useOptimisticChecked';
import { GUTTER, spacing } from '../../../shared/theme';
import {
  Checkbox,
  Divider,
  getAccessibilityActionProps,
  IconTile,
  SwipeRow,
  Touchable,
  type SwipeAction,
} from '../../../shared/ui';
import { useStackNavigation } from '../../common/routes';
import { useToday } from '../../common/TodayProvider';
import { useDaysLeft } from '../../moves/useDaysLeft';
import { getTaskTile, listTaskDetails } from '../taskAppearance';
import type { TaskActions } from '../useTaskActions';
import { TaskRowText } from './TaskRowText';

interface TaskRowProps {
  task: Task;
  actions: TaskActions;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onSelectionToggle: (taskId: string) => void;
  /** Called before the done state changes. */
  onDoneToggle: (task: Task) => void;
}

function TaskRowView({
  task,
  actions,
  isSelected,
  onSelectionToggle,
  onDoneToggle,
}: TaskRowProps): ReactElement {
  const navigation = useStackNavigation();
  const today = useToday();
  const daysLeft = useDaysLeft();
  const [isDone, setIsDone] = useOptimisticChecked(task.id, task.done, (done) =>
    actions.setTaskDone(task, done),
  );
  const displayedTask = { ...task, done: isDone };
  const details = listTaskDetails(displayedTask, today, daysLeft);
  const isSelecting = isSelected !== undefined;

  const openTask = (): void => navigation.navigate('TaskDetail', { taskId: task.id });
  const toggleSelection = (): void => onSelectionToggle(task.id);
  const toggleDone = (): void => {
    onDoneToggle(task);
    setIsDone(!isDone);
  };
  const doneAction: SwipeAction = isDone
    ? { label: 'Not done', icon: 'rotate-ccw', tint: 'gray', onTrigger: toggleDone }
    : { label: 'Done', icon: 'check', tint: 'green', onTrigger: toggleDone };
  const hideAction: SwipeAction = task.hidden
    ? { label: 'Unhide', icon: 'eye', tint: 'blue', onTrigger: () => actions.unhideTask(task) }
    : { label: 'Hide', icon: 'eye-off', tint: 'gray', onTrigger: () => actions.hideTasks([task]) };

  return (
    <SwipeRow leadingAction={doneAction} trailingAction={hideAction}>
      <View style={styles.row}>
        {isSelecting ? (
          <Checkbox
            label={`Select ${task.title}`}
            shape="square"
            isChecked={isSelected}
            onChange={toggleSelection}
          />
        ) : (
          <Checkbox label={task.title} isChecked={isDone} onChange={toggleDone} />
        )}
        <Touchable
          aria-label={[task.title, ...details.map(({ text }) => text)].join(', ')}
          {...getAccessibilityActionProps([
            hideAction,
            { label: 'Select', onTrigger: toggleSelection },
          ])}
          onPress={isSelecting ? toggleSelection : openTask}
          onLongPress={toggleSelection}
          style={styles.body}
        >
          <TaskRowText task={displayedTask} details={details} />
          <IconTile {...getTaskTile(task)} />
        </Touchable>
      </View>
      <Divider style={styles.divider} />
    </SwipeRow>
  );
}

/** Compares props by value, because `generateTasks` returns new objects after every write. */
export const TaskRow = memo(TaskRowView, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: GUTTER,
    paddingVertical: 10,
  },
  divider: { marginHorizontal: GUTTER },
});
