import {
  countDaysBetween,
  formatDate,
  getRelativeDayName,
  getWeekName,
  isTaskOverdue,
  TASK_CATEGORY_LABELS,
  type CalendarDate,
  type Task,
} from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { rescheduleTask } from '../../../repositories/taskWrites';
import { createThemedStyles, radii, spacing, type ColorName } from '../../../shared/theme';
import { DateSheet, Icon, Text, Touchable, type IconName } from '../../../shared/ui';
import { useToday } from '../../common/TodayProvider';
import { useWrite } from '../../common/useWrite';
import { useCurrentMove } from '../../moves/MoveSelectionProvider';
import { getTaskTile } from '../taskAppearance';

interface FactProps {
  icon: IconName;
  label: string;
  value: string;
  labelColor?: ColorName;
}

function Fact({ icon, label, value, labelColor = 'onSurfaceVariant' }: FactProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Icon name={icon} color={labelColor} />
      <View style={styles.factTexts}>
        <Text variant="caption" color={labelColor}>
          {label}
        </Text>
        <Text variant="rowTitle">{value}</Text>
      </View>
    </>
  );
}

function formatDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const dayName = getRelativeDayName(dueDate, today);
  if (dayName === undefined) return formatDate(dueDate, 'weekdayMonthDay');
  return `${dayName}, ${formatDate(dueDate, 'monthDay')}`;
}

export function TaskSchedule({ task }: { task: Task }): ReactElement {
  const styles = useStyles();
  const move = useCurrentMove();
  const today = useToday();
  const runWrite = useWrite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOverdue = isTaskOverdue(task, today);
  const dueLabel = isOverdue ? 'Overdue' : 'Due';
  const dueText = formatDueDate(task.dueDate, today);

  const saveDueDate = (dueDate: CalendarDate): Promise<boolean> =>
    runWrite((writer) => rescheduleTask(writer, task, countDaysBetween(move.movingDate, dueDate)));

  return (
    <View style={styles.facts}>
      <Touchable
        aria-label={`${dueLabel} ${dueText}, reschedule`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.fact}
      >
        <Fact
          icon="calendar"
          label={dueLabel}
          value={dueText}
          labelColor={isOverdue ? 'danger' : undefined}
        />
        <Icon name="chevron-down" size={16} color="onSurfaceVariant" />
      </Touchable>
      <View accessible style={styles.fact}>
        <Fact
          icon={getTaskTile(task).icon}
          label={getWeekName(task.weekOffset)}
          value={task.template ? TASK_CATEGORY_LABELS[task.template.category] : 'Your task'}
        />
      </View>
      <DateSheet
        title="Reschedule"
        value={task.dueDate}
        onChange={saveDueDate}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  factTexts: { flexGrow: 1, flexShrink: 1 },
}));
