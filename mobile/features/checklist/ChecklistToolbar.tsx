import { isCustomTask, type TaskFilter } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../../shared/theme';
import { IconButton, SegmentedControl } from '../../shared/ui';
import { useStackNavigation } from '../common/routes';
import { useRecords } from '../common/useRecords';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { usePremiumGuard } from '../premium/usePremiumGuard';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'overdue', label: 'Overdue' },
] as const;

interface ChecklistToolbarProps {
  filter: TaskFilter;
  onFilterChange: (filter: TaskFilter) => void;
}

export function ChecklistToolbar({ filter, onFilterChange }: ChecklistToolbarProps): ReactElement {
  const navigation = useStackNavigation();
  const { requireCapacity } = usePremiumGuard();
  const taskRecords = useRecords('task', useCurrentMove().id);

  const openTaskForm = (): void =>
    requireCapacity('customTasks', taskRecords.filter(isCustomTask).length, () =>
      navigation.navigate('TaskForm', { list: 'moving' }),
    );

  return (
    <View style={styles.toolbar}>
      <SegmentedControl
        label="Show tasks"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={onFilterChange}
        style={styles.filter}
      />
      <IconButton
        icon="search"
        label="Search tasks"
        onPress={() => navigation.navigate('TaskSearch')}
      />
      <IconButton icon="plus" label="Add task" variant="filled" onPress={openTaskForm} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
  },
  filter: { flex: 1 },
});
