import {
  calculateTaskProgress,
  countDaysBetween,
  formatCountdown,
  formatDate,
  MOVE_TYPE_LABELS,
  type Move,
} from '@boxturtle/domain';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../shared/theme';
import { Card, CheckMark, ProgressMeter, RowContent, Tag, Text, Touchable } from '../../shared/ui';
import { useGeneratedTasks } from '../checklist/useTasks';
import { useToday } from '../common/TodayProvider';
import { MOVE_TYPE_TILES } from './moveTypeAppearance';

interface MoveCardProps {
  move: Move;
  isSelected: boolean;
  tag?: ComponentProps<typeof Tag>;
  onPress: () => void;
}

export function MoveCard({ move, isSelected, tag, onPress }: MoveCardProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const tasks = useGeneratedTasks(move).filter((task) => task.list === 'moving');
  const { percentDone } = calculateTaskProgress(tasks);
  const typeLabel = MOVE_TYPE_LABELS[move.moveType];
  const countdown = formatCountdown(countDaysBetween(today, move.movingDate));
  const dateText = `${formatDate(move.movingDate, 'monthDayYear')} · ${countdown}`;
  const progressText = `${percentDone}% done`;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[move.name, typeLabel, dateText, progressText, tag?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <Card aria-hidden style={[styles.card, isSelected && styles.selected]}>
        <RowContent
          {...MOVE_TYPE_TILES[move.moveType]}
          title={move.name}
          subtitle={typeLabel}
          trailing={tag ? <Tag {...tag} /> : <CheckMark isChecked={isSelected} />}
        />
        <ProgressMeter label={progressText} percent={percentDone} />
        <View style={styles.details}>
          <Text variant="detail" color="onSurfaceVariant">
            {dateText}
          </Text>
          <Text variant="detail" weight="semibold">
            {progressText}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingTop: spacing.xs },
  selected: { borderColor: colors.accent },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
}));
