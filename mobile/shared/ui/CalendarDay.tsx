import { formatDate } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../theme';
import { Text } from './Text';

/** The subset of the props that react-native-calendars passes to `dayComponent`. */
interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date: DateData) => void;
}

export function CalendarDay({
  date,
  state,
  marking,
  onPress,
}: CalendarDayProps): ReactElement | null {
  const styles = useStyles();
  const tapHandlers = useDoubleTapGuard(() => date && onPress?.(date));
  if (!date) return null;
  const isSelected = marking?.selected === true;
  const label = formatDate(date.dateString, 'full');
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={state === 'today' ? `${label}, today` : label}
      {...tapHandlers}
      style={styles.touchTarget}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.day,
            (pressed || state === 'today') && styles.highlighted,
            isSelected && styles.selected,
          ]}
        >
          <Text
            weight={state === 'disabled' ? 'regular' : 'medium'}
            maxFontSizeMultiplier={1.4}
            style={[
              state === 'disabled' && styles.outOfRangeText,
              isSelected && styles.selectedText,
            ]}
          >
            {date.day}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    alignSelf: 'stretch',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 38,
    height: 38,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.accentContainer },
  selected: { backgroundColor: colors.accent },
  outOfRangeText: { color: colors.onSurfaceVariant, textDecorationLine: 'line-through' },
  selectedText: { color: colors.onAccent },
}));
