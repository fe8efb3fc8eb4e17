import { createAmountSchema, parseOptionalAmount, type AmountValidator } from '@boxturtle/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import { Button } from '../../shared/ui';
import { AmountField } from './AmountField';
import { useDecimalSeparator } from './useDecimalSeparator';

interface AmountFormProps {
  label: string;
  submitLabel: string;
  validateCents: AmountValidator;
  /** `cents` is undefined while the input is blank or invalid. */
  getHint: (cents: number | undefined) => string;
  /** Resolves to whether the amount was saved. */
  onSubmit: (cents: number) => Promise<boolean>;
}

/** The content of a sheet that asks for one amount. It saves at most once. */
export function AmountForm({
  label,
  submitLabel,
  validateCents,
  getHint,
  onSubmit,
}: AmountFormProps): ReactElement {
  const separator = useDecimalSeparator();
  const isSubmittedRef = useRef(false);
  const { control, handleSubmit } = useForm({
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
    <>
      <AmountField
        control={control}
        name="amount"
        label={label}
        hint={getHint(isValid ? cents : undefined)}
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
}
