import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { PropsWithChildren, ReactElement } from 'react';
import { SessionExpiredPrompt } from '../features/account/SessionExpiredPrompt';
import { ReminderScheduler } from '../features/reminders/ReminderScheduler';
import { ArrivedMoveNotifier } from '../features/sync/ArrivedMoveNotifier';
import { useColors, useResolvedColorScheme } from '../shared/theme';
import { LINKING } from './linking';
import { RootStack } from './RootStack';

/** `children` render above the screens, with access to navigation and sheets. */
export function Navigation({ children }: PropsWithChildren): ReactElement {
  const { background } = useColors();
  const baseTheme = useResolvedColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background } };
  return (
    <NavigationContainer theme={theme} linking={LINKING} onReady={hideSplashScreen}>
      <BottomSheetModalProvider>
        <RootStack />
        <ReminderScheduler />
        <SessionExpiredPrompt />
        <ArrivedMoveNotifier />
        {children}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
