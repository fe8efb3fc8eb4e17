import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../../shared/theme';
import { Banner, Button } from '../../shared/ui';
import { useMoveSelection } from './MoveSelectionProvider';

export function ReadOnlyBanner(): ReactElement | null {
  const { isReadOnly, activeMove, openMove } = useMoveSelection();
  if (!isReadOnly || !activeMove) return null;
  return (
    <Banner
      icon="lock"
      tint="orange"
      title="This move is read-only"
      message={`Without Premium you can edit one move: ${activeMove.name}.`}
      style={styles.banner}
    >
      <Button
        label="Back to my active move"
        variant="secondary"
        size="compact"
        onPress={() => openMove(activeMove.id)}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: spacing.md },
});
