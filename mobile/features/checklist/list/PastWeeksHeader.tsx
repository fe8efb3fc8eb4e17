import {
  countRescheduleDays,
  formatCount,
  isTaskOpen,
  isTaskOverdue,
  type Task,
} from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { saveOverdueTaskSchedules } from '../../../repositories/taskWrites';
import { GUTTER, spacing } from '../../../shared/theme';
import { Button, Text } from '../../../shared/ui';
import { useToday } from '../../common/TodayProvider';
import { useUndoableWrite } from '../../common/useUndoableWrite';
import { useCurrentMove } from '../../moves/MoveSelectionProvider';
import { useDaysLeft } from '../../moves/useDaysLeft';
import { useTasks } from '../useTasks';
import { GroupToggle } from './GroupToggle';

interface PastWeeksHeaderProps {
  pastWeekTasks: Task[];
  isExpanded: boolean;
  onToggle: () => void;
  isSelecting: boolean;
  /** Enters selection mode and adds `taskIds` to the selection. */
  onSelect: (taskIds: string[]) => void;
}

export function PastWeeksHeader({
  pastWeekTasks,
  isExpanded,
  onToggle,
  isSelecting,
  onSelect,
}: PastWeeksHeaderProps): ReactElement {
  const move = useCurrentMove();
  const today = useToday();
  const daysLeft = useDaysLeft();
  const tasks = useTasks('moving');
  const runUndoableWrite = useUndoableWrite();
  const openTaskIds = pastWeekTasks.filter(isTaskOpen).map(({ id }) => id);
  const hasOpenTasks = openTaskIds.length > 0;

  const rescheduleTasks = async (): Promise<void> => {
    const overdueTasks = tasks.filter((task) => isTaskOverdue(task, today));
    const dayCount = countRescheduleDays(overdueTasks.length, daysLeft);
    const outcome = dayCount === 1 ? 'moved to today' : `spread over ${dayCount} days`;
    const isSaved = await runUndoableWrite({
      message: `${formatCount(overdueTasks.length, 'task')} ${outcome}`,
      apply: (writer) => saveOverdueTaskSchedules(writer, move.id, overdueTasks, daysLeft),
      revert: (writer) =>
        writer.updateRecord('move', move.id, { taskSchedules: move.taskSchedules }),
    });
    if (isSaved) onToggle();
  };

  return (
    <View>
      <GroupToggle
        title="Catch-up"
        summary={hasOpenTasks ? formatCount(openTaskIds.length, 'earlier task') : 'all done'}
        icon={hasOpenTasks ? 'clock' : 'check-circle'}
        tint={hasOpenTasks ? 'orange' : 'green'}
        isExpanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && (
        <View style={styles.panel}>
          <Text variant="detail" color="onSurfaceVariant">
            Check off what you’ve already handled and hide what doesn’t apply.
            {daysLeft > 0 && ' Then spread the rest over the days you have left.'}
          </Text>
          <View style={styles.actions}>
            <Button
              label={isSelecting ? 'Select all' : 'Select'}
              icon="check-square"
              variant="secondary"
              size="compact"
              onPress={() => onSelect(isSelecting ? openTaskIds : [])}
              style={styles.action}
            />
            {daysLeft > 0 && (
              <Button
                label="Spread them out"
                icon="calendar"
                variant="tonal"
                size="compact"
                disabled={!hasOpenTasks}
                onPress={rescheduleTasks}
                style={styles.action}
              />
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
