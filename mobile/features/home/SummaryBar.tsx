import { formatCountdown } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, GUTTER, spacing } from '../../shared/theme';
import { Span, Text } from '../../shared/ui';
import { useFormatAmount } from '../costs/useFormatAmount';
import { useMoveSummary } from './useMoveSummary';

/** The countdown and the running total, shown whenever the full header is off screen. */
export function SummaryBar(): ReactElement {
  const styles = useStyles();
  const { daysLeft, percentDone, paidCents } = useMoveSummary();
  const formatAmount = useFormatAmount();
  return (
    <View style={styles.bar}>
      <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
        <Span weight="semibold" color="onSurface">
          {formatCountdown(daysLeft)}
        </Span>
        {` · ${percentDone}% done`}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3} isTabular>
        <Span weight="semibold" color="onSurface">
          {formatAmount(paidCents)}
        </Span>
        {' paid'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
