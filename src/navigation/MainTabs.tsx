import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {ProgressTab} from '../screens/progress/ProgressTab';
import {SettingsTab} from '../screens/settings/SettingsTab';
import {TodayTab} from '../screens/today/TodayTab';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function MainTabs(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      <Tabs.Screen name="TodayTab" component={TodayTab} />
      <Tabs.Screen name="ProgressTab" component={ProgressTab} />
      <Tabs.Screen name="SettingsTab" component={SettingsTab} />
    </Tabs.Navigator>
  );
}
