import { searchTasks } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, spacing } from '../../shared/theme';
import { MessageView, ScreenFrame, SearchField } from '../../shared/ui';
import { buildTaskItems } from './list/taskListItems';
import { TaskListView } from './list/TaskListView';
import { useTaskListState } from './list/useTaskListState';
import { useTasks } from './useTasks';

export function TaskSearchScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const tasks = useTasks('moving');
  const listState = useTaskListState();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  return (
    <ScreenFrame title="Search tasks">
      <SearchField
        label="Search tasks"
        placeholder="Deposit, internet, fridge…"
        value={searchText}
        onChangeText={setSearchText}
        autoFocus
        style={styles.searchField}
      />
      <TaskListView
        list="moving"
        state={listState}
        data={buildTaskItems(searchTasks(tasks, query))}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        ListEmptyComponent={
          query === '' ? (
            <MessageView title="Find any task" message="Search titles, tips and your own notes." />
          ) : (
            <MessageView title={`No task mentions “${query}”`} message="Try a shorter word." />
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: GUTTER, marginVertical: spacing.sm },
});
