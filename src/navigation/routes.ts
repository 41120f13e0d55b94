import type { MaintenanceKind } from '@frimas/domain/records/maintenanceEvent';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Today: undefined;
  Appliances: undefined;
  Settings: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  CodeEntry: { email: string };
  MembershipRevoked: undefined;
  RestaurantSetup: { mode: 'create' | 'join' } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Sync: undefined;
  PdfPreview: { path: string; title: string };
  LogReading: { applianceId: string };
  ApplianceDetail: { applianceId: string };
  MaintenanceEntry: { applianceId: string; kind: MaintenanceKind };
  TaskCheckOff: { taskId: string };
  Tasks: undefined;
  TaskEdit: { taskId: string } | undefined;
  OpeningHours: undefined;
  ClosedDates: undefined;
  References: undefined;
  ApplianceEdit: { applianceId: string } | undefined;
};

export type StackScreenProps<RouteName extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, RouteName>;
