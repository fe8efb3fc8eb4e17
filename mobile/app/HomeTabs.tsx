import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { BoxesScreen } from '../features/boxes/BoxesScreen';
import { ChecklistScreen } from '../features/checklist/ChecklistScreen';
import type { TabParamList } from '../features/common/routes';
import { CostListScreen } from '../features/costs/list/CostListScreen';
import { EssentialsScreen } from '../features/essentials/EssentialsScreen';
import { MoreScreen } from '../features/more/MoreScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function HomeTabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Checklist" component={ChecklistScreen} />
      <Tab.Screen name="Boxes" component={BoxesScreen} />
      <Tab.Screen name="Essentials" component={EssentialsScreen} />
      <Tab.Screen name="Costs" component={CostListScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
