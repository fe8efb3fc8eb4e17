import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../hooks/useRequiredContext';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterOpenSheet(): void {
  const setOpenSheetCount = useRequiredContext(SheetCountContext, 'SheetCountContext');
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

/**
 * Renders sheets above `children`, and hides `children` from screen readers while one is open.
 * React Native ignores `aria-modal` on a `View`, and Android has no equivalent.
 */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const hasOpenSheet = openSheetCount > 0;
  return (
    <SheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          // View flattening would reparent the native screens each time a sheet opens or closes.
          collapsable={false}
          accessibilityElementsHidden={hasOpenSheet}
          importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
