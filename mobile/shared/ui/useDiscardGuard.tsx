import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { DiscardSheet } from './DiscardSheet';

interface DiscardGuard {
  /** The form renders this element. */
  discardSheet: ReactElement;
  /** Closes the screen without asking; call it after a save or a delete. */
  closeScreen: () => void;
}

/** Asks before any navigation removes the screen while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const closeScreen = (): void => {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigation.goBack();
  };

  const discardSheet = (
    <DiscardSheet
      isOpen={blockedAction !== null}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, closeScreen };
}
