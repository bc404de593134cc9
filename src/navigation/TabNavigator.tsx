import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AlarmsScreen } from '../screens/alarms/AlarmsScreen';
import { DevicesScreen } from '../screens/devices/DevicesScreen';
import { LiveScreen } from '../screens/live/LiveScreen';
import { LogsScreen } from '../screens/logs/LogsScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import type { TabParamList } from '../types/navigation';
import { ScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ScreenLayout isTab>{children}</ScreenLayout>
      )}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Devices" component={DevicesScreen} />
      <Tab.Screen name="Live" component={LiveScreen} />
      <Tab.Screen name="Alarms" component={AlarmsScreen} />
      <Tab.Screen name="Logs" component={LogsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
