import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FONT_FAMILIES } from '../../shared/theme';
import { FormTextField, Text, type TextFieldProps } from '../../shared/ui';
import { useCurrencySymbol } from './useCurrencySymbol';

interface AmountFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function AmountField<Values extends FieldValues>(
  props: AmountFieldProps<Values>,
): ReactElement {
  const currencySymbol = useCurrencySymbol();
  return (
    <FormTextField
      inputMode="decimal"
      autoCorrect={false}
      placeholder="0"
      leading={
        <Text variant="heading" weight="regular" color="onSurfaceVariant" aria-hidden>
          {currencySymbol}
        </Text>
      }
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, fontVariant: ['tabular-nums'] },
});
