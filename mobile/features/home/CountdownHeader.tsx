import {
  formatCount,
  formatDate,
  getWeekName,
  getWeekOffset,
  type TaskFilter,
} from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProgressIllustration } from '../../shared/artwork/ProgressIllustration';
import { GUTTER, MIN_TOUCH_SIZE, spacing, TEXT_STYLES } from '../../shared/theme';
import { Icon, Span, Text, Touchable } from '../../shared/ui';
import { useStackNavigation } from '../common/routes';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { SummaryFigures } from './SummaryFigures';
import { useMoveSummary } from './useMoveSummary';

function getSubtitle(daysLeft: number, dateText: string): string {
  if (daysLeft < 0) return `${formatCount(-daysLeft, 'day')} ago · ${dateText}`;
  if (daysLeft === 0) return `Week 0 · ${dateText}`;
  return `${getWeekName(getWeekOffset(daysLeft))} · Moving ${dateText}`;
}

function Countdown({ daysLeft }: { daysLeft: number }): ReactElement {
  if (daysLeft <= 0) {
    return (
      <Text role="heading" variant="display">
        {daysLeft === 0 ? 'Moving day' : 'Moved'}
      </Text>
    );
  }
  return (
    <Text role="heading" variant="countdown">
      {daysLeft}
      <Span style={styles.unit}>{daysLeft === 1 ? ' day left' : ' days left'}</Span>
    </Text>
  );
}

interface CountdownHeaderProps {
  onFilterChange: (filter: TaskFilter) => void;
}

export function CountdownHeader({ onFilterChange }: CountdownHeaderProps): ReactElement {
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const move = useCurrentMove();
  const summary = useMoveSummary();
  const { daysLeft, percentDone } = summary;

  return (
    <View>
      <ProgressIllustration
        width={width}
        percentDone={percentDone}
        hasTruck={daysLeft === 0}
        hasChimneySmoke={daysLeft < 0}
        hasBalloons={percentDone === 100}
      >
        <View style={[styles.texts, { paddingTop: insets.top + spacing.sm }]}>
          <Touchable
            aria-label={`${move.name}, switch move`}
            onPress={() => navigation.navigate('Moves')}
            style={styles.moveButton}
          >
            <Text weight="medium" style={styles.moveName}>
              {move.name}
            </Text>
            <Icon name="chevron-down" size={18} />
          </Touchable>
          <Countdown daysLeft={daysLeft} />
          <Text variant="detail" style={styles.subtitle}>
            {getSubtitle(daysLeft, formatDate(move.movingDate, 'weekdayMonthDay'))}
          </Text>
        </View>
      </ProgressIllustration>
      <SummaryFigures summary={summary} onFilterChange={onFilterChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { paddingHorizontal: GUTTER },
  moveButton: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  moveName: { flexShrink: 1 },
  unit: { fontSize: TEXT_STYLES.headline.fontSize },
  // Wraps before it reaches the sun.
  subtitle: { maxWidth: '68%' },
});
