import type { CalendarDate } from '@boxturtle/domain';
import { addDays, formatDate } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { spacing } from '../theme';
import { CalendarDay } from './CalendarDay';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface CalendarPickerProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Dates outside the range are struck through but selectable, so that the form can explain why. */
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

const WEEKDAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

function WeekdayHeader(): ReactElement {
  return (
    <View style={styles.row} aria-hidden>
      {WEEKDAY_LABELS.map((label) => (
        <Text
          key={label}
          variant="small"
          color="onSurfaceVariant"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.cell}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

export function CalendarPicker({ value, onChange, ...range }: CalendarPickerProps): ReactElement {
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const showMonthAtOffset = (dayOffset: number): void =>
    setMonthStart(getMonthStart(addDays(monthStart, dayOffset)));

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          variant="plain"
          onPress={() => showMonthAtOffset(-1)}
        />
        <Text variant="subheading" align="center" aria-live="polite" style={styles.cell}>
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          variant="plain"
          onPress={() => showMonthAtOffset(31)}
        />
      </View>
      <Calendar
        {...range}
        initialDate={monthStart}
        markedDates={{ [value]: { selected: true } }}
        onDayPress={(day) => onChange(day.dateString)}
        allowSelectionOutOfRange
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xs },
  cell: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
