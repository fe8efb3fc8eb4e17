import type { EssentialItem } from '@boxturtle/domain';
import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOptimisticChecked } from '../../shared/hooks/useOptimisticChecked';
import { GUTTER, spacing } from '../../shared/theme';
import {
  CheckMark,
  Divider,
  getAccessibilityActionProps,
  IconButton,
  SwipeRow,
  Text,
  Touchable,
  type SwipeAction,
} from '../../shared/ui';
import type { EssentialActions } from './useEssentialActions';

interface EssentialRowProps {
  item: EssentialItem;
  actions: EssentialActions;
  onEdit: (item: EssentialItem) => void;
}

function EssentialRowView({ item, actions, onEdit }: EssentialRowProps): ReactElement {
  const [isPacked, setIsPacked] = useOptimisticChecked(item.id, item.packed, (packed) =>
    actions.setItemPacked(item, packed),
  );

  const togglePacked = (): void => setIsPacked(!isPacked);
  const packAction: SwipeAction = isPacked
    ? { label: 'Not packed', icon: 'rotate-ccw', tint: 'gray', onTrigger: togglePacked }
    : { label: 'Packed', icon: 'check', tint: 'green', onTrigger: togglePacked };
  const deleteAction: SwipeAction = {
    label: 'Delete',
    icon: 'trash-2',
    tint: 'red',
    onTrigger: () => actions.deleteItem(item),
  };

  return (
    <SwipeRow leadingAction={packAction} trailingAction={deleteAction}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={item.name}
          aria-checked={isPacked}
          {...getAccessibilityActionProps([deleteAction])}
          onPress={togglePacked}
          style={styles.checkbox}
        >
          <CheckMark isChecked={isPacked} />
          <Text
            color={isPacked ? 'onSurfaceVariant' : 'onSurface'}
            style={[styles.name, isPacked && styles.packedName]}
          >
            {item.name}
          </Text>
        </Touchable>
        <IconButton
          icon="more-horizontal"
          label={`Edit ${item.name}`}
          variant="plain"
          onPress={() => onEdit(item)}
        />
      </View>
      <Divider style={styles.divider} />
    </SwipeRow>
  );
}

/** Compares props by value, because `generateEssentials` returns new objects after every write. */
export const EssentialRow = memo(EssentialRowView, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  checkbox: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
    // Centers the check mark under the heading's icon tile.
    paddingLeft: GUTTER + 6,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
  packedName: { textDecorationLine: 'line-through' },
  divider: { marginHorizontal: GUTTER },
});
