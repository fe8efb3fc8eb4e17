import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../shared/theme';
import { Icon, RowGroup, Text, Touchable } from '../../shared/ui';

export interface AskProps {
  canSend: boolean;
  onAsk: (text: string) => void;
}

export function QuestionSuggestions({
  questions,
  canSend,
  onAsk,
}: AskProps & { questions: string[] }): ReactElement {
  return (
    <RowGroup>
      {questions.map((question) => (
        <Touchable
          key={question}
          aria-label={question}
          disabled={!canSend}
          onPress={() => onAsk(question)}
          style={styles.row}
        >
          <Text weight="medium" style={styles.question}>
            {question}
          </Text>
          <Icon name="arrow-up-right" size={18} color="accent" />
        </Touchable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  question: { flex: 1 },
});
