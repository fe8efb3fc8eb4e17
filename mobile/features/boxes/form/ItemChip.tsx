import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../../shared/theme';
import { Icon, Text, Touchable } from '../../../shared/ui';

interface ItemChipProps {
  name: string;
  onEdit: () => void;
  onRemove: () => void;
}

export function ItemChip({ name, onEdit, onRemove }: ItemChipProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <View style={styles.background} />
      <Touchable aria-label={`Edit ${name}`} onPress={onEdit} style={styles.editButton}>
        <Text variant="label">{name}</Text>
      </Touchable>
      <Touchable aria-label={`Remove ${name}`} onPress={onRemove} style={styles.removeButton}>
        <Icon name="x" size={15} color="onSurfaceVariant" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, flexDirection: 'row' },
  background: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  editButton: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  removeButton: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
