import { getChangedFields, parseCostForm, validatePayment, type Cost } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import type { CostEdits } from '../../../repositories/costWrites';
import { Chip } from '../../../shared/ui';
import { usePremiumGuard } from '../../premium/usePremiumGuard';
import { AmountFormSheet } from '../AmountFormSheet';
import { formatPaidOfEstimated } from '../costAppearance';
import { useCostActions } from '../useCostActions';
import { useCosts } from '../useCosts';
import { useDecimalSeparator } from '../useDecimalSeparator';
import { useFormatAmount } from '../useFormatAmount';
import type { CostForm } from './useCostForm';

interface AddPaymentButtonProps {
  form: CostForm;
  /** The version that `form` was opened with. */
  cost: Cost;
  onSaved: () => void;
}

/** Asks for an installment, and saves it together with the unsaved edits of `form`. */
export function AddPaymentButton({ form, cost, onSaved }: AddPaymentButtonProps): ReactElement {
  const separator = useDecimalSeparator();
  const formatAmount = useFormatAmount();
  const { addPayment } = useCostActions();
  const { requireEditableMove } = usePremiumGuard();
  const storedCost = useCosts().find(({ id }) => id === cost.id) ?? cost;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [edits, setEdits] = useState<CostEdits>({});
  const { estimatedCents, paidCents } = { ...storedCost, ...edits };

  const openSheet = form.handleSubmit((values) => {
    setEdits(getChangedFields(cost, parseCostForm(values, separator)));
    setIsSheetOpen(true);
  });

  const savePayment = async (paymentCents: number): Promise<boolean> => {
    const isSaved = await addPayment(cost, paymentCents, edits);
    if (isSaved) {
      setIsSheetOpen(false);
      onSaved();
    }
    return isSaved;
  };

  const getHint = (paymentCents = 0): string => {
    const amounts = { estimatedCents, paidCents: paidCents + paymentCents };
    const progress = formatPaidOfEstimated(amounts, formatAmount);
    return paymentCents > 0 ? `That makes ${progress} paid` : `${progress} paid so far`;
  };

  return (
    <>
      <Chip label="Add payment" icon="plus" onPress={() => requireEditableMove(openSheet)} />
      {isSheetOpen && (
        <AmountFormSheet
          title="Add a payment"
          label="Payment"
          submitLabel="Save payment"
          validateCents={(paymentCents) => validatePayment(paymentCents, paidCents)}
          getHint={getHint}
          onSubmit={savePayment}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
