import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AlarmHistoryScreen } from '../screens/alarms/AlarmHistoryScreen';
import { AlarmRuleScreen } from '../screens/alarms/AlarmRuleScreen';
import { ReadinessScreen } from '../screens/alarms/ReadinessScreen';
import { CalculationEditorScreen } from '../screens/calculations/CalculationEditorScreen';
import { CellDetailsScreen } from '../screens/cells/CellDetailsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { LogDetailScreen } from '../screens/logDetail/LogDetailScreen';
import { PlanEditorScreen } from '../screens/plans/PlanEditorScreen';
import { ProofTestScreen } from '../screens/proofTests/ProofTestScreen';
import { ProofTestSetupScreen } from '../screens/proofTests/ProofTestSetupScreen';
import { ProofTestsScreen } from '../screens/proofTests/ProofTestsScreen';
import { RepeaterScreen } from '../screens/repeater/RepeaterScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SimulationScreen } from '../screens/simulation/SimulationScreen';
import { UpgradeScreen } from '../screens/upgrade/UpgradeScreen';
import type { StackParamList } from '../types/navigation';
import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** For a screen with a horizontal gesture of its own, which iOS 26 would take as a swipe back. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group
        screenLayout={({ children }) => (
          <ScreenLayout isTab={false}>{children}</ScreenLayout>
        )}
      >
        <Stack.Screen
          name="Dashboard"
          component={DashboardScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <Stack.Screen name="CellDetails" component={CellDetailsScreen} />
        <Stack.Screen name="Simulation" component={SimulationScreen} />
        <Stack.Screen name="AlarmRule" component={AlarmRuleScreen} />
        <Stack.Screen name="AlarmHistory" component={AlarmHistoryScreen} />
        <Stack.Screen name="Readiness" component={ReadinessScreen} />
        <Stack.Screen
          name="LogDetail"
          component={LogDetailScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <Stack.Screen
          name="PlanEditor"
          component={PlanEditorScreen}
          options={EDGE_SWIPE_ONLY}
        />
        <Stack.Screen
          name="CalculationEditor"
          component={CalculationEditorScreen}
        />
        <Stack.Screen name="ProofTests" component={ProofTestsScreen} />
        <Stack.Screen name="ProofTestSetup" component={ProofTestSetupScreen} />
        <Stack.Screen name="ProofTest" component={ProofTestScreen} />
        <Stack.Screen name="Repeater" component={RepeaterScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
