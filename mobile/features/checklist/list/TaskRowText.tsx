import type { Task } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Span, Text } from '../../../shared/ui';
import type { TaskDetailText } from '../taskAppearance';

interface TaskRowTextProps {
  task: Task;
  details: TaskDetailText[];
}

export function TaskRowText({ task, details }: TaskRowTextProps): ReactElement {
  return (
    <View style={styles.texts}>
      <Text
        variant="rowTitle"
        color={task.done || task.hidden ? 'onSurfaceVariant' : 'onSurface'}
        style={task.done && styles.doneTitle}
      >
        {task.title}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {details.map(({ text, color }, index) => (
          <Span key={text}>
            {index > 0 && ' · '}
            <Span color={color} weight={color && 'semibold'}>
              {text}
            </Span>
          </Span>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  doneTitle: { textDecorationLine: 'line-through' },
});
