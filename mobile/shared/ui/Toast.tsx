import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { createThemedStyles, FADE_DURATION_MS, GUTTER, radii, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Toast {
  message: string;
  icon?: IconName;
  onUndo?: () => unknown;
}

const ToastContext = createContext<((toast: Toast | null) => void) | null>(null);
const IsToastVisibleContext = createContext(false);

const MESSAGE_TIMEOUT_MS = 4000;
const UNDO_TIMEOUT_MS = 7000;
/** Positions the toast above the tab bar, the summary bar and a screen's footer button. */
const BOTTOM_OFFSET = 108;
/** The bottom padding that lets the last row of a tab's list scroll above the toast. */
export const TOAST_CLEARANCE = 64;

/** Returns a function that shows `toast` in place of the current one. */
export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function useHideToast(): () => void {
  const setToast = useRequiredContext(ToastContext, 'ToastContext');
  return () => setToast(null);
}

export function useIsToastVisible(): boolean {
  return useContext(IsToastVisibleContext);
}

/** Hides the current toast on mount, so that it does not cover a new screen or sheet. */
export function ToastDismissal(): null {
  const setToast = useRequiredContext(ToastContext, 'ToastContext');
  useEffect(() => setToast(null), [setToast]);
  return null;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutMs = toast.onUndo ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const undoAction = (): void => {
    setToast(null);
    toast?.onUndo?.();
  };

  return (
    <ToastContext value={setToast}>
      <IsToastVisibleContext value={toast !== null}>{children}</IsToastVisibleContext>
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[
            styles.position,
            { bottom: insets.bottom + BOTTOM_OFFSET },
            !toast.onUndo && styles.nonInteractive,
          ]}
        >
          <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.toast}>
            {toast.icon && <Icon name={toast.icon} color="onInverseSurface" />}
            <Text role="alert" color="onInverseSurface" style={styles.message}>
              {toast.message}
            </Text>
            {toast.onUndo && (
              <Touchable onPress={undoAction} style={styles.undo}>
                <Text weight="bold" color="onInverseSurface">
                  Undo
                </Text>
              </Touchable>
            )}
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { position: 'absolute', left: GUTTER, right: GUTTER },
  nonInteractive: { pointerEvents: 'none' },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  undo: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
  },
}));
