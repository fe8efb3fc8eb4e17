import {
  countDaysBetween,
  formatCountdown,
  formatDate,
  type CalendarDate,
  type MovingDateRange,
} from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { CalendarPicker, FieldError, Tag, Text } from '../../../shared/ui';
import { useToday } from '../../common/TodayProvider';

interface MovingDateFieldProps {
  value: CalendarDate;
  range: MovingDateRange;
  error: string | undefined;
  onChange: (date: CalendarDate) => void;
}

/** The summary or `error` is above the calendar, which can extend below a small screen's edge. */
export function MovingDateField({
  value,
  range,
  error,
  onChange,
}: MovingDateFieldProps): ReactElement {
  const daysLeft = countDaysBetween(useToday(), value);
  return (
    <View style={styles.field}>
      <View style={styles.summary}>
        {error ? (
          <FieldError message={error} />
        ) : (
          <>
            <Text variant="rowTitle">{formatDate(value, 'full')}</Text>
            <Tag tint="green" label={formatCountdown(daysLeft)} />
          </>
        )}
      </View>
      <CalendarPicker {...range} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  summary: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
