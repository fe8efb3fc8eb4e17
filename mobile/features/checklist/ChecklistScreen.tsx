import { getWeekOffset, type TaskFilter } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../shared/theme';
import { MessageView, TOAST_CLEARANCE } from '../../shared/ui';
import { CountdownHeader } from '../home/CountdownHeader';
import { SummaryBar } from '../home/SummaryBar';
import { ReadOnlyBanner } from '../moves/ReadOnlyBanner';
import { useDaysLeft } from '../moves/useDaysLeft';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { ChecklistToolbar } from './ChecklistToolbar';
import { buildChecklistItems } from './list/taskListItems';
import { TaskListView } from './list/TaskListView';
import { useTaskListState } from './list/useTaskListState';
import { useTasks } from './useTasks';

const EMPTY_MESSAGES: Record<TaskFilter, { title: string; message: string }> = {
  all: { title: 'No tasks here', message: 'Tap + to add one of your own.' },
  open: { title: 'Everything is done', message: 'Put your feet up. You’ve earned it.' },
  overdue: { title: 'Nothing is overdue', message: 'You’re right on pace.' },
};

/** The figures at the header's bottom edge are unreadable once less than this remains visible. */
const MIN_VISIBLE_HEADER_HEIGHT = 48;

export function ChecklistScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tasks = useTasks('moving');
  const currentWeekOffset = getWeekOffset(useDaysLeft());
  const listState = useTaskListState();
  const [headerHeight, setHeaderHeight] = useState(Infinity);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isHeaderOffScreen, setIsHeaderOffScreen] = useState(false);

  const handleScroll = (offset: number): void => {
    setIsScrolled(offset > spacing.lg);
    setIsHeaderOffScreen(offset > headerHeight - insets.top - MIN_VISIBLE_HEADER_HEIGHT);
  };

  return (
    <View style={styles.screen}>
      <TaskListView
        list="moving"
        state={listState}
        data={buildChecklistItems(tasks, currentWeekOffset, listState)}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
              <CountdownHeader onFilterChange={listState.selectFilter} />
            </View>
            <ReadOnlyBanner />
            <ChecklistToolbar filter={listState.filter} onFilterChange={listState.selectFilter} />
          </>
        }
        ListEmptyComponent={<MessageView {...EMPTY_MESSAGES[listState.filter]} />}
      />
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
      <ReminderOffer />
      {isHeaderOffScreen && <SummaryBar />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingBottom: TOAST_CLEARANCE },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
}));
