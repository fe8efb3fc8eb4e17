import { createAmountSchema, parseOptionalAmount, type AmountValidator } from '@boxturtle/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import { Button, FormSheet } from '../../shared/ui';
import { AmountField } from './AmountField';
import { useDecimalSeparator } from './useDecimalSeparator';

interface AmountFormSheetProps {
  title: string;
  label: string;
  submitLabel: string;
  validateCents: AmountValidator;
  /** `cents` is undefined while the input is blank or invalid. */
  getHint: (cents: number | undefined) => string;
  /** Resolves to whether the amount was saved. */
  onSubmit: (cents: number) => Promise<boolean>;
  onClose: () => void;
}

/** Asks for one amount. It saves at most once. */
export function AmountFormSheet({
  title,
  label,
  submitLabel,
  validateCents,
  getHint,
  onSubmit,
  onClose,
}: AmountFormSheetProps): ReactElement {
  const separator = useDecimalSeparator();
  const isSubmittedRef = useRef(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { amount: '' },
    resolver: yupResolver(object({ amount: createAmountSchema(separator, validateCents) })),
  });
  const cents = parseOptionalAmount(useWatch({ control, name: 'amount' }), separator);
  const isValid = cents !== undefined && validateCents(cents) === undefined;

  const submitForm = (): Promise<void> =>
    handleSubmit(async () => {
      if (!isValid || isSubmittedRef.current) return;
      isSubmittedRef.current = true;
      isSubmittedRef.current = await onSubmit(cents);
    })();

  return (
    <FormSheet title={title} hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <AmountField
        control={control}
        name="amount"
        label={label}
        hint={getHint(isValid ? cents : undefined)}
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} onPress={submitForm} />
    </FormSheet>
  );
}
