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
  ApplianceEdit: { applianceId: string } | undefined;
};

export type StackScreenProps<RouteName extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, RouteName>;
