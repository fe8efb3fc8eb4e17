import { validateWithheld, type Cost } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { AmountFormSheet } from '../AmountFormSheet';
import { useCostActions } from '../useCostActions';
import { useFormatAmount } from '../useFormatAmount';

interface PartialRefundSheetProps {
  cost: Cost;
  onClose: () => void;
}

export function PartialRefundSheet({ cost, onClose }: PartialRefundSheetProps): ReactElement {
  const formatAmount = useFormatAmount();
  const { markRefunded } = useCostActions();

  const saveRefund = async (withheldCents: number): Promise<boolean> => {
    const isSaved = await markRefunded(cost, withheldCents);
    if (isSaved) onClose();
    return isSaved;
  };

  const getHint = (withheldCents: number | undefined): string =>
    withheldCents === undefined
      ? `You paid ${formatAmount(cost.paidCents)}`
      : `So ${formatAmount(cost.paidCents - withheldCents)} came back to you`;

  return (
    <AmountFormSheet
      title="How much did they keep?"
      label="Amount they kept"
      submitLabel="Save refund"
      validateCents={(withheldCents) => validateWithheld(withheldCents, cost.paidCents)}
      getHint={getHint}
      onSubmit={saveRefund}
      onClose={onClose}
    />
  );
}
