import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  isConfirming?: boolean;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isConfirming,
  children,
  ...props
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet {...props}>
      <Text color="onSurfaceVariant">{message}</Text>
      {children}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant="danger"
          isLoading={isConfirming}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={props.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
