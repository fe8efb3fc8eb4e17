import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { SignInScreen } from '../features/account/SignInScreen';
import { AssistantScreen } from '../features/assistant/AssistantScreen';
import { BoxFormScreen } from '../features/boxes/form/BoxFormScreen';
import { NewHomeScreen } from '../features/checklist/NewHomeScreen';
import { TaskDetailScreen } from '../features/checklist/detail/TaskDetailScreen';
import { TaskFormScreen } from '../features/checklist/form/TaskFormScreen';
import { TaskSearchScreen } from '../features/checklist/TaskSearchScreen';
import type { StackParamList } from '../features/common/routes';
import { DepositsScreen } from '../features/costs/deposits/DepositsScreen';
import { CostFormScreen } from '../features/costs/form/CostFormScreen';
import { BudgetReportScreen } from '../features/costs/report/BudgetReportScreen';
import { AccountScreen } from '../features/more/AccountScreen';
import { MoveDayScreen } from '../features/moveDay/MoveDayScreen';
import { MoveDayScannerScreen } from '../features/moveDay/scanner/MoveDayScannerScreen';
import { ActiveMoveSheet } from '../features/moves/ActiveMoveSheet';
import { useMoveSelection } from '../features/moves/MoveSelectionProvider';
import { MovesScreen } from '../features/moves/MovesScreen';
import { NewMoveScreen } from '../features/onboarding/NewMoveScreen';
import { WelcomeScreen } from '../features/onboarding/WelcomeScreen';
import { PaywallScreen } from '../features/premium/paywall/PaywallScreen';
import { BoxLinkScreen } from '../features/scanning/BoxLinkScreen';
import { BoxScannerScreen } from '../features/scanning/BoxScannerScreen';
import { RestoreGate } from '../features/sync/RestoreGate';
import { PrivacyScreen } from '../features/legal/PrivacyScreen';
import { TermsScreen } from '../features/legal/TermsScreen';
import { ShareCardScreen } from '../features/shareCard/ShareCardScreen';
import { ExportsScreen } from '../features/exports/ExportsScreen';
import { LabelsScreen } from '../features/labels/LabelsScreen';
import { RoomsScreen } from '../features/rooms/RoomsScreen';
import { MoveTypeScreen } from '../features/settings/MoveTypeScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { ToastDismissal } from '../shared/ui';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<StackParamList>();

// On iOS 26 the back gesture defaults to the full width, where it competes with SwipeRow.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// Not presentation: 'modal', because a native modal would cover sheets and toasts.
const FORM_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 220 } as const;

function renderLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <ActiveMoveSheet />
    </>
  );
}

/** These screens can open as a result of the action that the toast reports. */
const TOAST_PRESERVING_ROUTES = ['Home', 'Welcome'];

function renderScreenLayout({
  route,
  children,
}: PropsWithChildren<{ route: { name: string } }>): ReactElement {
  return (
    <>
      {!TOAST_PRESERVING_ROUTES.includes(route.name) && <ToastDismissal />}
      {children}
    </>
  );
}

export function RootStack(): ReactElement {
  const hasMove = useMoveSelection().currentMove !== undefined;
  return (
    <Stack.Navigator
      layout={renderLayout}
      screenLayout={renderScreenLayout}
      screenOptions={SCREEN_OPTIONS}
    >
      {hasMove ? (
        <>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
          <Stack.Screen name="TaskForm" component={TaskFormScreen} options={FORM_OPTIONS} />
          <Stack.Screen name="TaskSearch" component={TaskSearchScreen} />
          <Stack.Screen name="Assistant" component={AssistantScreen} />
          <Stack.Screen name="NewHome" component={NewHomeScreen} />
          <Stack.Screen name="CostForm" component={CostFormScreen} options={FORM_OPTIONS} />
          <Stack.Screen name="Deposits" component={DepositsScreen} />
          <Stack.Screen name="BudgetReport" component={BudgetReportScreen} />
          <Stack.Screen name="BoxForm" component={BoxFormScreen} options={FORM_OPTIONS} />
          <Stack.Screen name="MoveDay" component={MoveDayScreen} />
          <Stack.Screen
            name="MoveDayScanner"
            component={MoveDayScannerScreen}
            options={FORM_OPTIONS}
          />
          <Stack.Screen name="BoxScanner" component={BoxScannerScreen} options={FORM_OPTIONS} />
          <Stack.Screen name="BoxLink" component={BoxLinkScreen} options={{ animation: 'none' }} />
          <Stack.Screen name="ShareCard" component={ShareCardScreen} />
          <Stack.Screen name="Labels" component={LabelsScreen} />
          <Stack.Screen name="Exports" component={ExportsScreen} />
          <Stack.Screen name="Moves" component={MovesScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="MoveType" component={MoveTypeScreen} options={FORM_OPTIONS} />
          <Stack.Screen name="Rooms" component={RoomsScreen} />
        </>
      ) : (
        <Stack.Screen
          name="Welcome"
          component={WelcomeScreen}
          layout={({ children }) => <RestoreGate>{children}</RestoreGate>}
        />
      )}
      {/* These screens need no move. navigationKey closes them when the first move appears. */}
      <Stack.Group navigationKey={String(hasMove)}>
        <Stack.Screen name="Paywall" component={PaywallScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="SignIn" component={SignInScreen} options={FORM_OPTIONS} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        {/* The back gesture would close the whole form instead of showing its previous step. */}
        <Stack.Screen
          name="NewMove"
          component={NewMoveScreen}
          options={{ gestureEnabled: false }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
