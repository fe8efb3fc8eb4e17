import { formatDate, getPackByDate } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../../shared/theme';
import { Banner, ProgressCard } from '../../shared/ui';
import { useToday } from '../common/TodayProvider';
import { useCurrentMove } from '../moves/MoveSelectionProvider';

interface EssentialsSummaryProps {
  packedCount: number;
  itemCount: number;
}

export function EssentialsSummary({
  packedCount,
  itemCount,
}: EssentialsSummaryProps): ReactElement {
  const today = useToday();
  const { movingDate } = useCurrentMove();
  const packByDate = getPackByDate(movingDate);
  const isComplete = packedCount === itemCount;
  const isDue = !isComplete && today >= packByDate;

  return (
    <View style={styles.summary}>
      {today <= movingDate && (
        <Banner
          icon={isDue ? 'clock' : 'calendar'}
          tint={isDue ? 'orange' : 'green'}
          title={`Pack by ${formatDate(packByDate, 'weekdayMonthDay')}`}
          message={isDue ? 'It’s time to pack this bag.' : 'Keep this bag off the truck.'}
        />
      )}
      {itemCount > 0 && (
        <ProgressCard
          title={`${packedCount} of ${itemCount} packed`}
          subtitle={isComplete ? 'All set for the first night.' : 'Swipe left to delete an item.'}
          percent={(packedCount * 100) / itemCount}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: GUTTER },
});
