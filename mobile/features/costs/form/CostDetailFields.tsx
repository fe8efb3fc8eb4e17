import { useEffect, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../shared/theme';
import { DateRow, RowGroup, SwitchRow } from '../../../shared/ui';
import { AmountField } from '../AmountField';
import type { CostForm } from './useCostForm';

interface CostDetailFieldsProps {
  form: CostForm;
  /** `refundable` is true for the deposits category until the user sets a switch. */
  isInitiallyInferred: boolean;
}

export function CostDetailFields({
  form,
  isInitiallyInferred,
}: CostDetailFieldsProps): ReactElement {
  const { control, setValue } = form;
  const { field: refundable } = useController({ control, name: 'refundable' });
  const { field: refunded } = useController({ control, name: 'refunded' });
  const { field: date } = useController({ control, name: 'date' });
  const [isInferred, setIsInferred] = useState(isInitiallyInferred);
  const isDeposit = useWatch({ control, name: 'category' }) === 'deposits';

  useEffect(() => {
    if (isInferred) setValue('refundable', isDeposit);
  }, [isInferred, isDeposit, setValue]);

  const setRefundable = (isRefundable: boolean): void => {
    setIsInferred(false);
    refundable.onChange(isRefundable);
    if (!isRefundable) refunded.onChange(false);
  };
  const setRefunded = (isRefunded: boolean): void => {
    setIsInferred(false);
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
