import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../shared/theme';
import { DateRow, RowGroup, SwitchRow } from '../../../shared/ui';
import { AmountField } from '../AmountField';
import type { CostForm } from './useCostForm';

export function CostDetailFields({ form: { control } }: { form: CostForm }): ReactElement {
  const { field: refundable } = useController({ control, name: 'refundable' });
  const { field: refunded } = useController({ control, name: 'refunded' });
  const { field: date } = useController({ control, name: 'date' });

  const setRefundable = (isRefundable: boolean): void => {
    refundable.onChange(isRefundable);
    if (!isRefundable) refunded.onChange(false);
  };
  const setRefunded = (isRefunded: boolean): void => {
    refunded.onChange(isRefunded);
    if (isRefunded) refundable.onChange(true);
  };

  return (
    <RowGroup>
      <SwitchRow
        title="Refundable"
        subtitle="You expect this money back"
        icon="rotate-ccw"
        tint="blue"
        isOn={refundable.value}
        onChange={setRefundable}
      />
      <SwitchRow
        title="Refunded"
        subtitle="It has come back to you"
        icon="check-circle"
        isOn={refunded.value}
        onChange={setRefunded}
      />
      {refunded.value && (
        <AmountField
          control={control}
          name="withheld"
          label="Amount they kept"
          hint="Leave it empty if everything came back."
          returnKeyType="done"
          containerStyle={styles.withheldField}
        />
      )}
      <DateRow title="Date" value={date.value} onChange={date.onChange} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  withheldField: { paddingVertical: spacing.md },
});
