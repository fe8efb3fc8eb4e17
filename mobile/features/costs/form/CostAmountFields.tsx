import { calculateOutstandingCents, parseCostAmounts, type CostAmounts } from '@boxturtle/domain';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../../shared/theme';
import { Chip, ChipGroup, Text } from '../../../shared/ui';
import { AmountField } from '../AmountField';
import { getBalanceStatus, type CostStatus } from '../costAppearance';
import { useCurrencySymbol } from '../useCurrencySymbol';
import { useDecimalSeparator } from '../useDecimalSeparator';
import { useFormatAmount, type AmountFormatter } from '../useFormatAmount';
import type { CostForm } from './useCostForm';

/** `children` are further chips beside "Paid in full". */
interface CostAmountFieldsProps extends PropsWithChildren {
  form: CostForm;
  autoFocus: boolean;
}

/** Estimates the width that an `AmountField` needs, so that the two stack instead of clipping. */
const CHARACTER_WIDTH = 12;
const FIELD_PADDING = 34;
const MIN_CHARACTER_COUNT = 5;

function getAmountsStatus(amounts: CostAmounts, formatAmount: AmountFormatter): CostStatus {
  const balanceStatus = getBalanceStatus(amounts, formatAmount);
  if (balanceStatus) return balanceStatus;
  return amounts.paidCents > 0
    ? { text: `All ${formatAmount(amounts.paidCents)} paid`, color: 'accent' }
    : { text: 'One amount is enough. Add the other when you know it.', color: 'onSurfaceVariant' };
}

export function CostAmountFields({
  form,
  autoFocus,
  children,
}: CostAmountFieldsProps): ReactElement {
  const { control, setFocus, setValue, trigger } = form;
  const { fontScale } = useWindowDimensions();
  const separator = useDecimalSeparator();
  const currencySymbol = useCurrencySymbol();
  const formatAmount = useFormatAmount();
  const { isSubmitted } = useFormState({ control });
  const [estimated, paid] = useWatch({ control, name: ['estimated', 'paid'] });

  // The form revalidates only the field that the user edits, but these rules depend on `paid`.
  useEffect(() => {
    if (isSubmitted) void trigger(['estimated', 'paid', 'withheld']);
  }, [paid, isSubmitted, trigger]);

  const amounts = parseCostAmounts({ estimated, paid }, separator);
  const status = amounts && getAmountsStatus(amounts, formatAmount);
  const characterCount =
    currencySymbol.length + Math.max(estimated.length, paid.length, MIN_CHARACTER_COUNT);
  const fieldStyle = [
    styles.field,
    { flexBasis: characterCount * CHARACTER_WIDTH * fontScale + FIELD_PADDING },
  ];

  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        <AmountField
          control={control}
          name="estimated"
          label="Estimated"
          placeholder={amounts?.paidCents ? paid : '0'}
          autoFocus={autoFocus}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('paid')}
          containerStyle={fieldStyle}
        />
        <AmountField
          control={control}
          name="paid"
          label="Paid"
          returnKeyType="done"
          containerStyle={fieldStyle}
        />
      </View>
      <View style={styles.footer}>
        <Text variant="label" color={status?.color} isTabular style={styles.status}>
          {status?.text}
        </Text>
        <View style={styles.chips}>
          <ChipGroup>
            {children}
            {amounts && calculateOutstandingCents(amounts) > 0 && (
              <Chip
                label="Paid in full"
                icon="check"
                onPress={() => setValue('paid', estimated, { shouldDirty: true })}
              />
            )}
          </ChipGroup>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginBottom: -spacing.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
  },
  status: { flexGrow: 1, maxWidth: '100%', paddingRight: spacing.sm, paddingVertical: spacing.xs },
  chips: { maxWidth: '100%' },
});
