import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '../features/common/useServices';
import type { Services } from '../services/services';
import { ToastProvider } from '../shared/ui';
import { AppearanceProvider } from './AppearanceProvider';
import { DataProviders } from './DataProviders';
import { ErrorScreen } from './ErrorScreen';
import { createLinkingOptions } from './linking';
import { Navigation } from './Navigation';
import { StartupProvider } from './StartupProvider';

void preventAutoHideAsync();

/** `children` render above the screens, inside every provider. */
export function App({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [linking] = useState(createLinkingOptions);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ErrorBoundary FallbackComponent={ErrorScreen}>
              <StartupProvider>
                <AppearanceProvider>
                  <ErrorBoundary FallbackComponent={ErrorScreen}>
                    <ToastProvider>
                      <DataProviders>
                        <Navigation linking={linking}>{children}</Navigation>
                      </DataProviders>
                    </ToastProvider>
                  </ErrorBoundary>
                </AppearanceProvider>
              </StartupProvider>
            </ErrorBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
