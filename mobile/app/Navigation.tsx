import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { SessionExpiredPrompt } from '../features/account/SessionExpiredPrompt';
import type { StackParamList } from '../features/common/routes';
import { ReminderScheduler } from '../features/reminders/ReminderScheduler';
import { ArrivedMoveNotifier } from '../features/sync/ArrivedMoveNotifier';
import { useColors, useResolvedColorScheme } from '../shared/theme';
import { SheetProvider } from '../shared/ui';
import { NotificationLinkHandler } from './NotificationLinkHandler';
import { RootStack } from './RootStack';

interface NavigationProps extends PropsWithChildren {
  linking: LinkingOptions<StackParamList>;
}

/** `children` render above the screens, with access to navigation and sheets. */
export function Navigation({ linking, children }: NavigationProps): ReactElement {
  const { background } = useColors();
  const baseTheme = useResolvedColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background } };
  const [isReady, setIsReady] = useState(false);

  const handleReady = (): void => {
    setIsReady(true);
    hideSplashScreen();
  };

  return (
    <NavigationContainer theme={theme} linking={linking} onReady={handleReady}>
      <SheetProvider>
        <RootStack />
        {isReady && <NotificationLinkHandler />}
        <ReminderScheduler />
        <SessionExpiredPrompt />
        <ArrivedMoveNotifier />
        {children}
      </SheetProvider>
    </NavigationContainer>
  );
}
