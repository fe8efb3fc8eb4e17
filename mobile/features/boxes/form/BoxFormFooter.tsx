import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/theme';
import { Button } from '../../../shared/ui';
import { useMoveSelection } from '../../moves/MoveSelectionProvider';

interface BoxFormFooterProps {
  onSave: () => void;
  /** Undefined hides the button. */
  onSaveAndAddNext: (() => void) | undefined;
}

export function BoxFormFooter({ onSave, onSaveAndAddNext }: BoxFormFooterProps): ReactElement {
  const { isReadOnly } = useMoveSelection();
  return (
    <View style={styles.footer}>
      {onSaveAndAddNext && (
        <Button
          label="Save and add next"
          variant="tonal"
          onPress={onSaveAndAddNext}
          style={styles.button}
        />
      )}
      <Button
        label="Save"
        icon={isReadOnly ? 'lock' : undefined}
        onPress={onSave}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
