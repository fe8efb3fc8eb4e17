import {
  BOX_STATUS_LABELS,
  formatPluralBoxStatus,
  getNextBoxStatus,
  type BoxDetails,
  type BoxStatus,
} from '@boxturtle/domain';
import { FlashList } from '@shopify/flash-list';
import isEqual from 'lodash/isEqual';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../shared/theme';
import { Button, Icon, Text, type IconName } from '../../shared/ui';
import { BoardCard } from './BoardCard';
import type { BoardActions } from './useBoardActions';

const EMPTY_CONTENT: Record<BoxStatus, { icon: IconName; message: string }> = {
  packed: { icon: 'package', message: 'Nothing left to load' },
  loaded: { icon: 'truck', message: 'Nothing on the truck' },
  unloaded: { icon: 'download', message: 'Nothing waiting at the door' },
  inRoom: { icon: 'home', message: 'Nothing waiting to be unpacked' },
  unpacked: { icon: 'check-circle', message: 'Nothing unpacked yet' },
};

/** Lets the last card scroll above the Undo toast. */
const LIST_BOTTOM_PADDING = 160;

interface BoardColumnProps {
  status: BoxStatus;
  boxes: BoxDetails[];
  width: number;
  /** When false on mount, the list renders after the first paint. */
  isOnScreen: boolean;
  actions: BoardActions;
}

function BoardColumnView({
  status,
  boxes,
  width,
  isOnScreen,
  actions,
}: BoardColumnProps): ReactElement {
  const styles = useStyles();
  const isListRendered = useDeferredValue(true, isOnScreen);
  const { icon, message } = EMPTY_CONTENT[status];
  const nextStatus = getNextBoxStatus(status);
  return (
    <View style={[styles.column, { width }]}>
      <View style={styles.header}>
        <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.4}>
          {BOX_STATUS_LABELS[status]}
        </Text>
        {nextStatus && boxes.length > 1 && (
          <Button
            label={`All ${formatPluralBoxStatus(nextStatus)}`}
            aria-label={`Mark all ${formatPluralBoxStatus(nextStatus)}`}
            icon="chevrons-right"
            variant="text"
            size="compact"
            onPress={() => actions.advanceBoxes(boxes, nextStatus)}
          />
        )}
      </View>
      {isListRendered && (
        <FlashList
          data={boxes}
          renderItem={({ item }) => <BoardCard box={item} actions={actions} />}
          keyExtractor={(box) => box.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListEmptyComponent={
            <View style={styles.emptyContent}>
              <Icon name={icon} size={28} color="onSurfaceVariant" />
              <Text variant="detail" color="onSurfaceVariant" align="center">
                {message}
              </Text>
            </View>
          }
        />
      )}
    </View>
  );
}

/** Compares `boxes` by value, so that a status change renders only its two columns. */
export const BoardColumn = memo(BoardColumnView, isEqual);

const useStyles = createThemedStyles((colors) => ({
  column: { borderRadius: radii.panel, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  content: { paddingBottom: LIST_BOTTOM_PADDING },
  emptyContent: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl },
}));
