import {
  BOX_STATUS_LABELS,
  formatCount,
  getNextBoxStatus,
  getPreviousBoxStatus,
  type BoxDetails,
} from '@boxturtle/domain';
import noop from 'lodash/noop';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles, radii, spacing } from '../../shared/theme';
import { getAccessibilityActionProps, Icon, Span, Text, Touchable } from '../../shared/ui';
import { BoxTile } from '../boxes/BoxTile';
import type { BoardActions } from './useBoardActions';

/** Keeps the release of a long press, which activates at 500 ms, from also counting as a press. */
const SHORT_PRESS_PROPS = { delayLongPress: 450, onLongPress: noop };

interface BoardCardProps {
  box: BoxDetails;
  actions: BoardActions;
}

function formatAccessibilityLabel({ number, room, fragile, status }: BoxDetails): string {
  return `Box ${number}, ${room.name}, ${fragile ? 'Fragile, ' : ''}${BOX_STATUS_LABELS[status]}`;
}

function BoardCardView({ box, actions }: BoardCardProps): ReactElement {
  const styles = useStyles();
  const nextStatus = getNextBoxStatus(box.status);
  const previousStatus = getPreviousBoxStatus(box.status);
  const advanceBox = (): void => void actions.advanceBox(box);
  const revertBox = (): void => void actions.revertBox(box);
  const longPress = Gesture.LongPress()
    .withTestId(`revert-${box.id}`)
    .runOnJS(true)
    .onStart(revertBox);

  return (
    <GestureDetector gesture={longPress} touchAction="manipulation">
      <Touchable
        aria-label={formatAccessibilityLabel(box)}
        accessibilityHint={nextStatus && `Moves it to ${BOX_STATUS_LABELS[nextStatus]}`}
        {...getAccessibilityActionProps([
          nextStatus && {
            label: `Move to ${BOX_STATUS_LABELS[nextStatus]}`,
            onTrigger: advanceBox,
          },
          previousStatus && {
            label: `Move back to ${BOX_STATUS_LABELS[previousStatus]}`,
            onTrigger: revertBox,
          },
          { label: 'Open box', onTrigger: () => actions.openBox(box) },
        ])}
        {...SHORT_PRESS_PROPS}
        onPress={advanceBox}
        style={styles.card}
      >
        <BoxTile number={box.number} roomColor={box.room.color} />
        <View style={styles.texts}>
          <Text variant="rowTitle">{box.room.name}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {box.fragile && <Span color="warning">Fragile · </Span>}
            {formatCount(box.items.length, 'item')}
          </Text>
        </View>
        <Icon
          name={nextStatus ? 'arrow-right' : 'check'}
          size={18}
          color={nextStatus ? 'onSurfaceVariant' : 'accent'}
        />
      </Touchable>
    </GestureDetector>
  );
}

/** Removing a card changes the index of every card below it, which makes the list render those. */
export const BoardCard = memo(BoardCardView);

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2, marginLeft: spacing.md, marginRight: spacing.xs },
}));
