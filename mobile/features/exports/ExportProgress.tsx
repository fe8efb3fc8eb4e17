import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../shared/theme';
import { Button, ProgressMeter, Text } from '../../shared/ui';

interface ExportProgressProps {
  percent: number;
  onCancel: () => void;
}

export function ExportProgress({ percent, onCancel }: ExportProgressProps): ReactElement {
  // At 100 the system renders the PDF, which cannot be canceled.
  const isRendering = percent === 100;
  return (
    <View style={styles.row}>
      <View style={styles.meter}>
        <Text variant="label" isTabular>
          {isRendering ? 'Finishing your pages…' : `Getting ready… ${Math.floor(percent)}%`}
        </Text>
        <ProgressMeter label="Getting your pages ready" percent={percent} />
      </View>
      <Button
        label="Cancel"
        variant="text"
        size="compact"
        disabled={isRendering}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  meter: { flex: 1, gap: spacing.xs },
});
