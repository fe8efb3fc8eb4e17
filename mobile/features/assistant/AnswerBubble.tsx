import { parseAnswer, type AnswerBlock } from '@boxturtle/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Mascot } from '../../shared/artwork/Mascot';
import { createThemedStyles, radii, spacing } from '../../shared/theme';
import { ColorDot, NumberedItem, Text } from '../../shared/ui';
import { QuestionSuggestions, type AskProps } from './QuestionSuggestions';

const MASCOT_WIDTH = 40;
const DOT_DELAYS_MS = [0, 150, 300];
const DOT_ANIMATION = {
  animationName: { to: { opacity: 0.25 } },
  animationDuration: 450,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

function MascotBubble({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View>
        <Mascot width={MASCOT_WIDTH} />
      </View>
      <View style={styles.bubble}>{children}</View>
    </View>
  );
}

export function TypingIndicator(): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <MascotBubble>
      <View accessible role="progressbar" aria-label="Looking for an answer" style={styles.dots}>
        {DOT_DELAYS_MS.map((animationDelay) => (
          <Animated.View
            key={animationDelay}
            style={!isMotionReduced && { ...DOT_ANIMATION, animationDelay }}
          >
            <ColorDot tint="green" />
          </Animated.View>
        ))}
      </View>
    </MascotBubble>
  );
}

function AnswerText({ block }: { block: AnswerBlock }): ReactElement {
  if (block.type === 'paragraph') return <Text selectable>{block.text}</Text>;
  return (
    <NumberedItem number={block.number}>
      <Text selectable weight="medium">
        {block.text}
      </Text>
      {block.caption !== undefined && (
        <Text variant="caption" color="onSurfaceVariant">
          {block.caption}
        </Text>
      )}
    </NumberedItem>
  );
}

export function AnswerBubble({ text, ...askProps }: AskProps & { text: string }): ReactElement {
  const styles = useStyles();
  const { blocks, relatedQuestions } = parseAnswer(text);
  return (
    <View>
      <MascotBubble>
        {blocks.map((block, index) => (
          <AnswerText key={index} block={block} />
        ))}
      </MascotBubble>
      {relatedQuestions.length > 0 && (
        <View style={styles.suggestions}>
          <QuestionSuggestions questions={relatedQuestions} {...askProps} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  bubble: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  dots: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm },
  suggestions: { paddingLeft: MASCOT_WIDTH + spacing.sm, paddingBottom: spacing.sm },
}));
