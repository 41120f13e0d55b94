import type { PushGateway } from './PushGateway';

export async function cancelAllNotifications(
  pushGateway: PushGateway,
): Promise<void> {
  const notifications = [
    ...(await pushGateway.listScheduled()),
    ...(await pushGateway.listDisplayed()),
  ];
  await pushGateway.cancelNotifications(notifications.map(({ id }) => id));
}
