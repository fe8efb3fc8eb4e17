import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles, spacing, useColors, type Tint } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface RowAction {
  label: string;
  onTrigger: () => void;
}

export interface SwipeAction extends RowAction {
  icon: IconName;
  tint: Tint;
}

interface SwipeRowProps extends PropsWithChildren {
  /** Triggered by a swipe to the right. */
  leadingAction?: SwipeAction;
  /** Triggered by a swipe to the left. */
  trailingAction?: SwipeAction;
}

/** Returns the props that offer `actions` to screen readers; spread them on the row's control. */
export function getAccessibilityActionProps(
  actions: (RowAction | undefined)[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const definedActions = actions.filter((action) => action !== undefined);
  return {
    accessibilityActions: definedActions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      definedActions.find(({ label }) => label === nativeEvent.actionName)?.onTrigger(),
  };
}

function ActionPanel({ label, icon, tint }: SwipeAction): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors[`${tint}Container`] }]}>
      <Icon name={icon} size={18} color={tint} />
      <Text variant="small" weight="semibold" color={tint} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

/** A full-width row that triggers an action when swiped, then returns to rest. */
export function SwipeRow({ leadingAction, trailingAction, children }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [hasBeenDragged, setHasBeenDragged] = useState(false);

  // Until the first drag an empty view of the same width keeps the row cheap to mount.
  const renderPanel = (action: SwipeAction): ReactElement =>
    hasBeenDragged ? <ActionPanel {...action} /> : <View style={styles.panel} />;

  const triggerAction = (direction: SwipeDirection): void => {
    swipeableRef.current?.close();
    (direction === SwipeDirection.RIGHT ? leadingAction : trailingAction)?.onTrigger();
  };

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      leftThreshold={72}
      rightThreshold={72}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={leadingAction && (() => renderPanel(leadingAction))}
      renderRightActions={trailingAction && (() => renderPanel(trailingAction))}
      onSwipeableOpenStartDrag={() => setHasBeenDragged(true)}
      onSwipeableWillOpen={triggerAction}
      childrenContainerStyle={styles.row}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.background },
  panel: { width: 96, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
