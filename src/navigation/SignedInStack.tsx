import type { ReactElement } from 'react';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { DeleteRestaurantScreen } from '../screens/account/DeleteRestaurantScreen';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { RestaurantDetailsScreen } from '../screens/account/RestaurantDetailsScreen';
import { ApplianceDetailScreen } from '../screens/appliance-detail/ApplianceDetailScreen';
import { ApplianceEditScreen } from '../screens/appliances/ApplianceEditScreen';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { DeliveryScreen } from '../screens/deliveries/DeliveryScreen';
import { HistoryEntryScreen } from '../screens/history/HistoryEntryScreen';
import { CorrectionScreen } from '../screens/corrections/CorrectionScreen';
import { CorrectionReasonScreen } from '../screens/corrections/CorrectionReasonScreen';
import { InspectionScreen } from '../screens/inspection/InspectionScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { PdfPreviewScreen } from '../screens/export/PdfPreviewScreen';
import { ClosedDatesScreen } from '../screens/hours/ClosedDatesScreen';
import { OpeningHoursScreen } from '../screens/hours/OpeningHoursScreen';
import { MaintenanceEntryScreen } from '../screens/maintenance/MaintenanceEntryScreen';
import { DishEditScreen } from '../screens/menu/DishEditScreen';
import { DishOrderScreen } from '../screens/menu/DishOrderScreen';
import { MenuQrCodeScreen } from '../screens/menu/MenuQrCodeScreen';
import { LogReadingScreen } from '../screens/readings/LogReadingScreen';
import { RecallScreen } from '../screens/recall/RecallScreen';
import { ReferencesScreen } from '../screens/references/ReferencesScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { useReminderNavigation } from '../screens/reminders/useReminderNavigation';
import { InitialPullScreen } from '../screens/sync/InitialPullScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { TaskCheckOffScreen } from '../screens/tasks/TaskCheckOffScreen';
import { TaskEditScreen } from '../screens/tasks/TaskEditScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { AuthorGate } from '../screens/team/AuthorGate';
import { MemberScreen } from '../screens/team/MemberScreen';
import { SharedDeviceGuideScreen } from '../screens/team/SharedDeviceGuideScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsOwner, selectSessionStatus } from '../store/sessionSlice';
import { selectIsInitialPullComplete } from '../store/syncSlice';
import { MainTabs } from './MainTabs';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';

/** A partial pull would show completed readings as overdue, so the tabs wait for the last page. */
function TabsScreen(): ReactElement {
  const isInitialPullComplete = useAppSelector(selectIsInitialPullComplete);
  useReminderNavigation();
  return isInitialPullComplete ? <MainTabs /> : <InitialPullScreen />;
}

function renderAuthorGate({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <AuthorGate>{children}</AuthorGate>;
}

export function SignedInStack(): ReactElement {
  const isOwner = useAppSelector(selectIsOwner);
  const status = useAppSelector(selectSessionStatus);
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabsScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="HistoryEntry" component={HistoryEntryScreen} />
      <Stack.Screen name="Inspection" component={InspectionScreen} />
      <Stack.Screen name="ApplianceDetail" component={ApplianceDetailScreen} />
      <Stack.Screen name="References" component={ReferencesScreen} />
      <Stack.Screen name="Recall" component={RecallScreen} />
      {/* Every screen on which staff write a record belongs in this group. */}
      <Stack.Group screenLayout={renderAuthorGate}>
        <Stack.Screen name="LogReading" component={LogReadingScreen} />
        <Stack.Screen name="TaskCheckOff" component={TaskCheckOffScreen} />
        <Stack.Screen
          name="MaintenanceEntry"
          component={MaintenanceEntryScreen}
        />
        <Stack.Screen name="Delivery" component={DeliveryScreen} />
        <Stack.Screen name="Correction" component={CorrectionScreen} />
        <Stack.Screen
          name="CorrectionReason"
          component={CorrectionReasonScreen}
        />
      </Stack.Group>
      {isOwner && (
        <>
          <Stack.Screen name="ApplianceEdit" component={ApplianceEditScreen} />
          <Stack.Screen name="DishEdit" component={DishEditScreen} />
          <Stack.Screen name="DishOrder" component={DishOrderScreen} />
          <Stack.Screen name="MenuQrCode" component={MenuQrCodeScreen} />
          <Stack.Screen name="Tasks" component={TasksScreen} />
          <Stack.Screen name="TaskEdit" component={TaskEditScreen} />
          <Stack.Screen name="OpeningHours" component={OpeningHoursScreen} />
          <Stack.Screen name="ClosedDates" component={ClosedDatesScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
          <Stack.Screen
            name="RestaurantDetails"
            component={RestaurantDetailsScreen}
          />
          <Stack.Screen
            name="DeleteRestaurant"
            component={DeleteRestaurantScreen}
          />
          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="Member" component={MemberScreen} />
          <Stack.Screen
            name="SharedDeviceGuide"
            component={SharedDeviceGuideScreen}
          />
        </>
      )}
      {status === 'sessionExpired' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
