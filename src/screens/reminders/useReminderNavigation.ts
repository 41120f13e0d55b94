import type { Reminder } from '@frimas/domain/api/events';
import { useEffect } from 'react';
import { useStackNavigation } from '../../navigation/stack';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  notificationHandled,
  selectOpenedReminders,
} from '../../store/remindersSlice';

type StackNavigation = ReturnType<typeof useStackNavigation>;

/** Pushing leaves a form that is already open as it was typed. */
function openItem(
  navigation: StackNavigation,
  { kind, targetId }: Reminder,
): void {
  switch (kind) {
    case 'reading':
      return navigation.push('LogReading', { applianceId: targetId });
    case 'task':
      return navigation.push('TaskCheckOff', { taskId: targetId });
    case 'maintenance':
      return navigation.push('ApplianceDetail', { applianceId: targetId });
  }
}

/** Opens the item of a tapped notification, or Today when it has several. */
export function useReminderNavigation(): void {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const reminders = useAppSelector(selectOpenedReminders);

  useEffect(() => {
    if (!reminders) {
      return;
    }
    dispatch(notificationHandled());
    const [firstReminder] = reminders;
    if (firstReminder && reminders.length === 1) {
      openItem(navigation, firstReminder);
    } else {
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  }, [reminders, navigation, dispatch]);
}
