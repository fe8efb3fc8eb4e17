import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Plan } from '../../../services/billing/billing';
import { createThemedStyles, radii, spacing, useColors } from '../../../shared/theme';
import { CheckMark, Text, Touchable } from '../../../shared/ui';

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan | undefined;
  onSelect: (productId: string) => void;
  isDisabled: boolean;
}

const PLAN_NAMES: Record<Plan['period'], string> = { month: 'Monthly', year: 'Yearly' };
const MIN_CARD_HEIGHT = 100;

export function PlanPicker({
  plans,
  selectedPlan,
  onSelect,
  isDisabled,
}: PlanPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {plans.map(({ productId, period, displayPrice }) => {
        const isSelected = productId === selectedPlan?.productId;
        return (
          <Touchable
            key={productId}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${PLAN_NAMES[period]}, ${displayPrice} per ${period}`}
            disabled={isDisabled}
            onPress={() => onSelect(productId)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <View style={styles.nameRow}>
              <Text variant="rowTitle">{PLAN_NAMES[period]}</Text>
              <CheckMark isChecked={isSelected} />
            </View>
            <Text variant="headline">{displayPrice}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              per {period}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Has the height of `PlanPicker`, so that nothing shifts when the plans arrive. */
export function PlanPickerPlaceholder(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.placeholder}>
      <ActivityIndicator color={colors.accent} aria-hidden />
      <Text variant="detail" color="onSurfaceVariant">
        Getting prices…
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  plan: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: MIN_CARD_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedPlan: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  placeholder: {
    minHeight: MIN_CARD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
