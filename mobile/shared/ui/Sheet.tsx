import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { createThemedStyles, GUTTER, radii, spacing } from '../theme';
import { IconButton } from './IconButton';
import { useRegisterOpenSheet } from './SheetProvider';
import { Text } from './Text';
import { ToastDismissal } from './Toast';

export interface SheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  /** Called when the user dismisses the sheet; it must set `isOpen` to false. */
  onClose: () => void;
  /** Uses the full height instead of the content's, for a list that is filtered as the user types. */
  isFullHeight?: boolean;
}

/** Text inputs read this to use the sheet's keyboard handling. */
export const IsInSheetContext = createContext(false);

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const SHEET_ANIMATION = { duration: 220 };

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function PresentedSheet({
  title,
  onClose,
  isFullHeight = false,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  useBackButton(true, onClose);
  useRegisterOpenSheet();

  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMountedRef.current = false;
      modal?.dismiss();
    };
  }, []);

  // After unmounting, the portal animates out and then calls this; another sheet may be open by then.
  const handleDismiss = (): void => {
    if (isMountedRef.current) onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      animationConfigs={SHEET_ANIMATION}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label="Dismiss" onPress={onClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A scrolling bottom sheet. `children` render in a portal, outside the calling screen's contexts. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <>
      <ToastDismissal />
      <PresentedSheet {...props} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.lg, paddingHorizontal: GUTTER },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
