import {
  MAX_BOX_NUMBER,
  parseBoxNumber,
  suggestBoxNumber,
  type BoxFormValues,
  type BoxRoom,
} from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FONT_FAMILIES, spacing } from '../../../shared/theme';
import { Banner, Button, FormTextField } from '../../../shared/ui';
import { BoxTile } from '../BoxTile';

interface NumberFieldProps {
  control: Control<BoxFormValues>;
  rooms: BoxRoom[];
  otherNumbers: number[];
  /** Undefined for a new box. */
  storedNumber: number | undefined;
}

export function NumberField({
  control,
  rooms,
  otherNumbers,
  storedNumber,
}: NumberFieldProps): ReactElement {
  const { field } = useController({ control, name: 'numberText' });
  const roomId = useWatch({ control, name: 'roomId' });
  const number = parseBoxNumber(field.value);
  const isStoredDuplicate =
    number !== undefined && number === storedNumber && otherNumbers.includes(number);
  const unusedNumber = suggestBoxNumber(otherNumbers);

  return (
    <>
      <View style={styles.row}>
        <BoxTile
          number={number !== undefined && number <= MAX_BOX_NUMBER ? number : undefined}
          roomColor={rooms.find(({ id }) => id === roomId)?.color}
          size={80}
        />
        <FormTextField
          control={control}
          name="numberText"
          label="Box number"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          containerStyle={styles.field}
          style={styles.input}
        />
      </View>
      {isStoredDuplicate && (
        <Banner
          icon="copy"
          tint="orange"
          title={`Another box is also number ${number}`}
          message="Give one of them a new number, and change it on the box too."
        >
          <Button
            label={`Make this Box ${unusedNumber}`}
            variant="secondary"
            size="compact"
            onPress={() => field.onChange(String(unusedNumber))}
          />
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  field: { flex: 1 },
  input: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, paddingVertical: spacing.sm },
});
