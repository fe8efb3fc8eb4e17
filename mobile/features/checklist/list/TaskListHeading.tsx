import type { TaskProgress } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../../../shared/theme';
import { CompletionCount, Text } from '../../../shared/ui';

export interface TaskListHeadingProps {
  title: string;
  progress: TaskProgress;
  isCurrent?: boolean;
}

export function TaskListHeading({
  title,
  progress,
  isCurrent,
}: TaskListHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="label"
        weight="semibold"
        color={isCurrent ? 'accent' : 'onSurfaceVariant'}
        style={styles.title}
      >
        {title}
      </Text>
      <CompletionCount doneCount={progress.doneCount} totalCount={progress.taskCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: GUTTER,
    paddingTop: 20,
    paddingBottom: 2,
  },
  title: { flex: 1 },
});
