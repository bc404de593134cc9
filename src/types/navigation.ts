import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntitlementKey } from './entitlement';

export type LiveSection = 'multiplex' | 'plans' | 'calculations';

export type TabParamList = {
  Devices: undefined;
  Live: { section: LiveSection } | undefined;
  Alarms: undefined;
  Logs: undefined;
  More: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Dashboard: { deviceId: string };
  CellDetails: { deviceId: string };
  Simulation: { deviceId: string } | undefined;
  /** `targetId` is a device id or a calculation id. Without `ruleId`, the form adds a rule. */
  AlarmRule: { targetId: string; ruleId?: string };
  AlarmHistory: undefined;
  Readiness: undefined;
  LogDetail: { sessionId: string };
  /** Without `planId`, the editor shows the unsaved draft. */
  PlanEditor: { planId?: string };
  CalculationEditor: { calculationId?: string };
  ProofTests: undefined;
  ProofTestSetup: { deviceId?: string };
  ProofTest: { testId: string };
  Repeater: undefined;
  Upgrade: { entitlementKey: EntitlementKey } | undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Route>;
