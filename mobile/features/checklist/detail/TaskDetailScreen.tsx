import type { Task } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLastDefinedValue } from '../../../shared/hooks/useLastDefinedValue';
import { useOptimisticChecked } from '../../../shared/hooks/useOptimisticChecked';
import { spacing } from '../../../shared/theme';
import {
  Button,
  IconButton,
  MessageView,
  ScreenLayout,
  Tag,
  Text,
  TextField,
  useDiscardGuard,
} from '../../../shared/ui';
import { useStackNavigation, type ScreenProps } from '../../common/routes';
import { useToday } from '../../common/TodayProvider';
import { useDeleteRecords } from '../../common/useUndoableWrite';
import { useMoveSelection } from '../../moves/MoveSelectionProvider';
import { useDaysLeft } from '../../moves/useDaysLeft';
import { formatDoneText, getPriorityLabel } from '../taskAppearance';
import { useTaskActions } from '../useTaskActions';
import { useTask } from '../useTasks';
import { TaskAdvice } from './TaskAdvice';
import { TaskLinks } from './TaskLinks';
import { TaskSchedule } from './TaskSchedule';
import { useTaskNotes } from './useTaskNotes';

function TaskDetail({ task }: { task: Task }): ReactElement {
  const navigation = useStackNavigation();
  const today = useToday();
  const daysLeft = useDaysLeft();
  const { isReadOnly } = useMoveSelection();
  const actions = useTaskActions(task.list);
  const deleteTasks = useDeleteRecords('task');
  const [isDone, setIsDone] = useOptimisticChecked(task.id, task.done, (done) =>
    actions.setTaskDone(task, done),
  );
  const notes = useTaskNotes(task);
  const { discardSheet, closeScreen } = useDiscardGuard(notes.error !== undefined);
  const priorityLabel = getPriorityLabel(task, daysLeft);

  const deleteTask = async (): Promise<void> => {
    // A pending autosave after the delete would restore the task.
    notes.flushText();
    if (await deleteTasks([task.id], 'Task deleted')) closeScreen();
  };
  const hideTask = async (): Promise<void> => {
    if (await actions.hideTasks([task])) closeScreen();
  };
  const openForm = (): void =>
    navigation.navigate('TaskForm', { list: task.list, taskId: task.id });

  return (
    <ScreenLayout
      actions={
        <>
          {task.hidden && (
            <IconButton icon="eye" label="Unhide task" onPress={() => actions.unhideTask(task)} />
          )}
          {!task.hidden && !task.isCustom && (
            <IconButton icon="eye-off" label="Hide task" onPress={hideTask} />
          )}
          {task.isCustom && <IconButton icon="edit-2" label="Edit task" onPress={openForm} />}
          {task.isCustom && <IconButton icon="trash-2" label="Delete task" onPress={deleteTask} />}
        </>
      }
      footer={
        <Button
          role="checkbox"
          aria-checked={isDone}
          aria-label="Mark as done"
          label={isDone ? formatDoneText(task.doneAt, today) : 'Mark as done'}
          icon={isDone ? 'check-circle' : 'check'}
          variant={isDone ? 'tonal' : 'primary'}
          onPress={() => setIsDone(!isDone)}
        />
      }
    >
      <View style={styles.titleBlock}>
        {task.hidden && <Tag label="Hidden from your checklist" icon="eye-off" tint="gray" />}
        {priorityLabel !== undefined && <Tag label={priorityLabel} icon="flag" tint="orange" />}
        <Text role="heading" variant="title" style={styles.title}>
          {task.title}
        </Text>
      </View>
      {task.list === 'moving' && <TaskSchedule task={task} />}
      {task.template && <TaskAdvice why={task.why} tips={task.tips} />}
      {task.template && <TaskLinks link={task.template.link} cost={task.template.cost} />}
      <TextField
        label="Your notes"
        placeholder="Confirmation number, who you spoke to…"
        multiline
        editable={!isReadOnly}
        value={notes.text}
        error={notes.error}
        onChangeText={notes.setText}
        onBlur={notes.flushText}
      />
      {discardSheet}
    </ScreenLayout>
  );
}

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactElement {
  const task = useLastDefinedValue(useTask(route.params.taskId));
  if (task) return <TaskDetail task={task} />;
  return (
    <ScreenLayout>
      <MessageView title="This task is no longer on your list" />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  titleBlock: { alignItems: 'flex-start', gap: spacing.sm },
  title: { alignSelf: 'stretch' },
});
