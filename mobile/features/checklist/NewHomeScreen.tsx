import { calculateTaskProgress } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, spacing } from '../../shared/theme';
import { IconButton, ProgressCard, ScreenFrame } from '../../shared/ui';
import type { ScreenProps } from '../common/routes';
import { PremiumBanner } from '../premium/PremiumBanner';
import { usePremiumGuard } from '../premium/usePremiumGuard';
import { buildNewHomeItems } from './list/taskListItems';
import { TaskListView } from './list/TaskListView';
import { useTaskListState } from './list/useTaskListState';
import { useTasks } from './useTasks';

export function NewHomeScreen({ navigation }: ScreenProps<'NewHome'>): ReactElement {
  const insets = useSafeAreaInsets();
  const tasks = useTasks('newHome');
  const listState = useTaskListState();
  const { requirePremium } = usePremiumGuard();
  const { doneCount, taskCount, percentDone } = calculateTaskProgress(tasks);

  const openTaskForm = (): void =>
    requirePremium('newHome', () => navigation.navigate('TaskForm', { list: 'newHome' }));

  return (
    <ScreenFrame
      title="New home setup"
      actions={<IconButton icon="plus" label="Add task" variant="filled" onPress={openTaskForm} />}
    >
      <TaskListView
        list="newHome"
        state={listState}
        data={buildNewHomeItems(tasks, listState)}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        ListHeaderComponent={
          <View style={styles.header}>
            <PremiumBanner
              feature="newHome"
              message="Your progress is saved. Get Premium to keep going."
            />
            <ProgressCard
              title={`${doneCount} of ${taskCount} done`}
              subtitle={
                percentDone === 100
                  ? 'Safe, set up and all yours.'
                  : 'Make it safe, then make it yours.'
              }
              percent={percentDone}
            />
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.sm },
});
