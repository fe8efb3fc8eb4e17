import {
  BOX_STATUS_LABELS,
  countBoxesAtOrAfter,
  type BoxDetails,
  type ScanTargetStatus,
} from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/ui';

interface ScanCounterProps {
  boxes: BoxDetails[];
  targetStatus: ScanTargetStatus;
}

export function ScanCounter({ boxes, targetStatus }: ScanCounterProps): ReactElement {
  const count = countBoxesAtOrAfter(boxes, targetStatus);
  const caption = `of ${boxes.length} ${BOX_STATUS_LABELS[targetStatus].toLowerCase()}`;
  return (
    <View accessible role="status" aria-label={`${count} ${caption}`} style={styles.counter}>
      <Text variant="countdown" color="onMedia" align="center" isTabular>
        {count}
      </Text>
      <Text variant="label" color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flex: 1 },
});
