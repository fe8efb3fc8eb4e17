import type { CostSuggestion, PremiumFeature, TaskList } from '@boxturtle/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useNavigation } from '@react-navigation/native';

export const LINK_PREFIX = 'boxturtle://';

export type TabParamList = {
  Checklist: undefined;
  Boxes: undefined;
  Essentials: undefined;
  Costs: undefined;
  More: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  NewMove: undefined;
  Home: NavigatorScreenParams<TabParamList> | undefined;

  TaskDetail: { taskId: string };
  TaskForm: { list: TaskList; taskId?: string };
  TaskSearch: undefined;
  NewHome: undefined;

  CostForm: { costId?: string; suggestion?: CostSuggestion } | undefined;
  Deposits: undefined;
  BudgetReport: undefined;

  BoxForm: { boxId?: string; roomId?: string } | undefined;
  MoveDay: undefined;

  BoxLink: { boxId: string };
  BoxScanner: undefined;
  MoveDayScanner: undefined;
  Labels: { boxIds?: string[] } | undefined;
  Exports: undefined;

  Assistant: undefined;
  ShareCard: undefined;
  Moves: undefined;
  /** `feature` is the reason that the Paywall opened. */
  Paywall: { feature?: PremiumFeature } | undefined;
  Terms: undefined;
  Privacy: undefined;

  Settings: undefined;
  Account: undefined;
  MoveType: undefined;
  Rooms: undefined;
  SignIn: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
