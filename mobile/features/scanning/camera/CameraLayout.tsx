import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, ColorSchemeContext, GUTTER, spacing } from '../../../shared/theme';
import { ScreenHeader } from '../../../shared/ui';
import { useServices } from '../../common/useServices';
import { CameraButton } from './CameraButton';
import { CameraDeniedView } from './CameraDeniedView';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';

export interface CameraLayoutProps extends PropsWithChildren {
  title: string;
  hint: string;
  /** Renders below the preview. */
  modePicker?: ReactNode;
  /** Renders between the two buttons. */
  counter?: ReactNode;
  onFrame: (text: string) => void;
  onTypeNumber: () => void;
}

/** A camera screen, dark in both color schemes. `children` overlay the bottom of the preview. */
export function CameraLayout({
  title,
  hint,
  modePicker,
  counter,
  onFrame,
  onTypeNumber,
  children,
}: CameraLayoutProps): ReactElement {
  const { ScannerView } = useServices().scanner;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isGranted, openSettings } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasResult = Boolean(children);

  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
        {isFocused && <StatusBar style="light" />}
        <ScreenHeader title={title} exitButton="close" />
        <View style={styles.preview}>
          {isGranted && isFocused && <ScannerView isTorchOn={isTorchOn} onScan={onFrame} />}
          {isGranted && <Viewfinder hint={hasResult ? undefined : hint} />}
          {isGranted === false && <CameraDeniedView onOpenSettings={openSettings} />}
          {(isGranted || hasResult) && (
            <ScrollView
              alwaysBounceVertical={false}
              style={styles.result}
              contentContainerStyle={styles.resultContent}
            >
              {children}
            </ScrollView>
          )}
        </View>
        {modePicker}
        <View style={styles.controls}>
          <CameraButton
            icon={isTorchOn ? 'zap' : 'zap-off'}
            label="Flashlight"
            isOn={isTorchOn}
            disabled={isGranted === false}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          {counter}
          <CameraButton icon="hash" label="Type number" onPress={onTypeNumber} />
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.dark.mediaBackground },
  preview: {
    flex: 1,
    justifyContent: 'flex-end',
    marginTop: spacing.xs,
    borderRadius: 28,
    overflow: 'hidden',
    backgroundColor: COLORS.dark.background,
  },
  // minHeight centers the viewfinder while there is no result.
  result: { flexGrow: 0, minHeight: '30%' },
  resultContent: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
  },
});
