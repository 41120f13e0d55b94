import type { ReactElement } from 'react';
import { DeliveryActions } from '../deliveries/DeliveryActions';
import { RemindersBanner } from '../reminders/RemindersBanner';
import { AlertCard } from './AlertCard';
import { ProgressCard } from './ProgressCard';
import type { TodayProps } from './TodayProps';

/** The cards above the day's items. */
export function TodayHeader(props: TodayProps): ReactElement {
  return (
    <>
      <ProgressCard {...props} />
      {props.agenda.alerts.map(alert => (
        <AlertCard key={alert.appliance.id} alert={alert} {...props} />
      ))}
      <DeliveryActions />
      <RemindersBanner />
    </>
  );
}
