import type { MaintenanceKind } from '@frimas/domain/records/maintenanceEvent';
import type { CorrectedFields } from '@frimas/domain/corrections/buildCorrection';
import type { DateRange } from '@frimas/domain/time/calendar';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntryKey } from '../database/historyEntries';

export type TabParamList = {
  Today: undefined;
  Appliances: undefined;
  Menu: undefined;
  History: undefined;
  Settings: undefined;
};

/** On a shared device, a screen that continues another screen's record receives its author. */
export type AuthorParams = { authorId?: string | null };

export type StackParamList = {
  SignIn: undefined;
  CodeEntry: { email: string };
  MembershipRevoked: undefined;
  RestaurantSetup: { mode: 'create' | 'join' } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Sync: undefined;
  Profile: undefined;
  DeleteAccount: undefined;
  RestaurantDetails: undefined;
  DeleteRestaurant: undefined;
  Team: undefined;
  Member: { memberId: string };
  SharedDeviceGuide: undefined;
  Reminders: undefined;
  HistoryEntry: EntryKey;
  Correction: EntryKey;
  CorrectionReason: {
    entryKey: EntryKey;
    fields: CorrectedFields;
  } & AuthorParams;
  Inspection: undefined;
  Export: { range: DateRange | null };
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
  Delivery: undefined;
  Recall: undefined;
  DishEdit: { dishId: string } | undefined;
  DishOrder: undefined;
  MenuQrCode: undefined;
  ApplianceEdit: { applianceId: string } | undefined;
};

export type StackScreenProps<RouteName extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, RouteName>;
